import { setImmediate } from 'node:timers/promises';
import { createValidationError } from '@wrenchbook/domain/errors/DomainError.js';
import { describeColumns } from '@wrenchbook/domain/imports/describeColumns.js';
import { listImportFields } from '@wrenchbook/domain/imports/importFields.js';
import { parseRow } from '@wrenchbook/domain/imports/parseRow.js';
import { reconcileRows } from '@wrenchbook/domain/imports/reconcileRows.js';
import { assertActionAccess } from '@wrenchbook/domain/mutations/writeAccess.js';
import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { validateValue } from '@wrenchbook/domain/schemas/validateValue.js';
import { getTranslator } from '../../i18n/getTranslator.js';
import { analyzeGrownTables } from '../../repositories/importQueries.js';
import { assertOffice } from '../assertOffice.js';
import { listCustomFieldDefinitions } from '../exports/listCustomFieldDefinitions.js';
import { readOfficeSettings } from '../reports/readOfficeSettings.js';
import { assertKnownHeaders, listLayoutProblems, parseImportChoices } from './importChoices.js';
import { customerImporter } from './importers/customerImporter.js';
import { equipmentImporter } from './importers/equipmentImporter.js';
import { partImporter } from './importers/partImporter.js';
import { supplierImporter } from './importers/supplierImporter.js';
import { saveImportRun } from './importRuns.js';
import { readTable } from './reading/readTable.js';
import { summarizeImport } from './summarizeImport.js';
import { createNameIndex } from './writing/createNameIndex.js';
import { previewBatch, saveBatch } from './writing/importBatch.js';

/** Other writes of the company wait for one batch at most. */
const BATCH_SIZE = 200;

const IMPORTERS = new Map([
  ['customers', customerImporter],
  ['equipment', equipmentImporter],
  ['parts', partImporter],
  ['suppliers', supplierImporter],
]);

export function assertImportAccess(actor, collection) {
  assertOffice(actor, 'import spreadsheets');
  if (!IMPORTERS.has(collection)) {
    throw createValidationError('collection', 'oneOf', `must be one of ${[...IMPORTERS.keys()].join(', ')}`);
  }
  assertActionAccess(actor, { entity: IMPORTERS.get(collection).entity, action: 'create' });
}

/** Returns what the batches of one import share. */
async function createRun(context, actor, importer) {
  const { language } = await readOfficeSettings(context, actor);
  const t = getTranslator(language, 'imports');
  const fields = listImportFields(importer.entity, await listCustomFieldDefinitions(context, actor, importer.entity));
  return {
    actor,
    importer,
    fields,
    keyName: fields[0].name,
    t,
    openingStockReason: t('field.openingStock'),
    nameIndex: createNameIndex(importer.namedEntities),
    newIdsByKey: new Map(),
    fileIdsByRecordId: new Map(),
  };
}

async function parseRows(rows, layout) {
  const parsedRows = [];
  for (const row of rows) {
    parsedRows.push(parseRow(row, layout));
    // Lets other requests run during a long file.
    if (parsedRows.length % BATCH_SIZE === 0) await setImmediate();
  }
  const matchedFields = layout.matches.map((match) => match.field);
  const validRows = parsedRows.filter((row) => row.problems.length === 0);
  return [...parsedRows.filter((row) => row.problems.length > 0), ...reconcileRows(validRows, matchedFields)];
}

async function importParsedRows(context, run, rows, { isDryRun, importId }) {
  const importBatch = isDryRun ? previewBatch : saveBatch;
  const outcomes = rows.filter((row) => row.problems.length > 0);
  const validRows = rows.filter((row) => row.problems.length === 0);
  for (const { values } of validRows) run.fileIdsByRecordId.set(values.id, values.id);

  for (let startIndex = 0; startIndex < validRows.length; startIndex += BATCH_SIZE) {
    await saveImportRun(context, run.actor, importId, { processedCount: outcomes.length, rowCount: rows.length });
    if (!isDryRun && startIndex > 0) await analyzeGrownTables(context.pool);
    outcomes.push(...(await importBatch(context, run, validRows.slice(startIndex, startIndex + BATCH_SIZE))));
  }
  return outcomes;
}

/**
 * Imports the CSV or XLSX file in `options.bytes` into `options.collection`; with `isDryRun` it only reports what
 * would happen. `mapping` and `formats` are the user's choices by header. With `importId`, progress is stored.
 */
export async function importSpreadsheet(context, actor, options) {
  assertImportAccess(actor, options.collection);
  const importId = validateValue(types.id, options.importId, 'importId');
  const run = await createRun(context, actor, IMPORTERS.get(options.collection));
  const { fields, importer } = run;

  const choices = parseImportChoices(options, fields);
  const { sheetNamePattern } = importer;
  const table = await readTable(options.bytes, { fields, mapping: choices.mapping, sheetNamePattern });
  assertKnownHeaders(choices, table.headers);
  const layout = describeColumns(table, fields, choices);

  const layoutProblems = listLayoutProblems(layout, run.keyName);
  const outcomes =
    layoutProblems.length > 0
      ? [{ rowNumber: table.headerRowNumber, cells: [], problems: layoutProblems }]
      : await importParsedRows(context, run, await parseRows(table.rows, layout), { ...options, importId });

  const result = summarizeImport(run, table, layout, outcomes);
  await saveImportRun(context, actor, importId, { processedCount: result.rowCount, rowCount: result.rowCount, result });
  return result;
}
