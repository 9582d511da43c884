import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { listSchemaProblems } from '@wrenchbook/domain/imports/parseRow.js';
import { createUnitOfWork } from '@wrenchbook/domain/mutations/createUnitOfWork.js';
import { createRowSource } from '../../../repositories/createRowSource.js';
import { isDataError } from '../../../repositories/databaseErrors.js';
import { withReadTransaction } from '../../../repositories/transactions.js';
import { convertDataError } from '../../writes/convertDataError.js';
import { runWriteTransaction } from '../../writes/runWriteTransaction.js';
import { createBatchSource } from './createBatchSource.js';
import { createRecordWriter } from './createRecordWriter.js';
import { RowProblem } from './RowProblem.js';

function convertToProblem(error) {
  if (error instanceof RowProblem) return error.problem;
  if (error instanceof DomainError) return { field: error.field ?? null, error };
  throw error;
}

/** The row's changes reach the batch only when all of its mutations pass. */
async function importRow(run, batch, row) {
  const unitOfWork = createUnitOfWork(batch.unitOfWork);
  const writer = createRecordWriter(run, batch, unitOfWork);
  try {
    await run.importer.importRow(run, writer, row);
  } catch (error) {
    const problem = convertToProblem(error);
    const schemaProblems = listSchemaProblems(row.values, run.fields);
    return { ...row, problems: schemaProblems.length > 0 ? schemaProblems : [problem] };
  }
  const changes = unitOfWork.changes.listChanges();
  for (const change of changes) batch.unitOfWork.changes.setRow(change.entity, change.id, change.row);
  return { ...row, hasChanges: changes.length > 0, createdRecords: writer.createdRecords, warnings: writer.warnings };
}

async function importRows(run, rows, { db, source, changes, now }) {
  const valueList = rows.map((row) => row.values);
  await run.nameIndex.refreshNames(db);
  await source.prefetchRows(
    run.importer.entity,
    valueList.map((values) => values.id),
  );
  await run.importer.prefetchRecords(source, run.nameIndex, valueList);

  const batchSource = createBatchSource(source);
  const batch = { batchSource, now, unitOfWork: createUnitOfWork(batchSource, changes) };
  const outcomes = [];
  for (const row of rows) outcomes.push(await importRow(run, batch, row));
  return outcomes;
}

/** Returns what `saveBatch` would, without the company's lock and without saving. */
export function previewBatch(context, run, rows) {
  return withReadTransaction(context.pool, run.actor, (db) =>
    importRows(run, rows, { db, source: createRowSource(db), now: context.getNow() }),
  );
}

/**
 * Saves `rows` in one transaction and returns each with its `problems`, or with `hasChanges`, `createdRecords` and
 * `warnings`. When PostgreSQL refuses a value, the rows are saved one by one, so that only its row is refused.
 */
export async function saveBatch(context, run, rows) {
  try {
    return await runWriteTransaction(context, run.actor, (transaction) =>
      importRows(run, rows, { ...transaction, changes: transaction.unitOfWork.changes }),
    );
  } catch (error) {
    if (!isDataError(error)) throw error;
    if (rows.length === 1) return [{ ...rows[0], problems: [convertToProblem(convertDataError(error))] }];
    const outcomes = [];
    for (const row of rows) outcomes.push(...(await saveBatch(context, run, [row])));
    return outcomes;
  }
}
