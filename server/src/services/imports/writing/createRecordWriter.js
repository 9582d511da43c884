import { randomUUID } from 'node:crypto';
import { toNameKey } from '@wrenchbook/domain/imports/reconcileRows.js';
import { applyMutation } from '@wrenchbook/domain/mutations/applyMutation.js';
import { checkReferences } from '@wrenchbook/domain/mutations/checkReferences.js';
import { validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import { RowProblem } from './RowProblem.js';

/** Returns the record called `name`, preferring one that is not archived. Several such records refuse the row. */
export function selectByName(records, name, field) {
  const namedRecords = records.filter((record) => record && toNameKey(record.name) === toNameKey(name));
  const activeRecords = namedRecords.filter((record) => !record.archivedAt);
  if (activeRecords.length > 1) throw new RowProblem(field, 'ambiguousName');
  return activeRecords[0] ?? namedRecords[0] ?? null;
}

/** Reads and writes the records of one spreadsheet row in `unitOfWork`. Every write is a validated mutation. */
export function createRecordWriter({ actor, nameIndex, newIdsByKey }, { batchSource, now }, unitOfWork) {
  const createdRecords = [];
  const warnings = [];

  async function writeRecord(entity, action, rowId, fields) {
    const mutation = validateMutation({ id: randomUUID(), entity, action, rowId, fields });
    await checkReferences(unitOfWork, mutation);
    return (await applyMutation(unitOfWork, mutation, { actor, now })).row;
  }

  /** A preview creates a record again in each batch that names it. The same id lets it be counted once. */
  function getNewId(entity, { customerId, sku, serial, name }) {
    const label = sku ?? serial ?? name;
    if (!label) return randomUUID();
    const key = `${entity}:${customerId}:${toNameKey(label)}`;
    if (!newIdsByKey.has(key)) newIdsByKey.set(key, randomUUID());
    return newIdsByKey.get(key);
  }

  async function createRecord(entity, fields, id = getNewId(entity, fields)) {
    batchSource.markNewId(id);
    const record = await writeRecord(entity, 'create', id, fields);
    if (nameIndex.hasEntity(entity)) nameIndex.addName(entity, record);
    createdRecords.push({ entity, id });
    return record;
  }

  /** Updates `record` with `fields`; without a record, creates one that also has `initialFields`. */
  function saveRecord(entity, record, fields, initialFields) {
    if (record) return writeRecord(entity, 'update', record.id, fields);
    const { id, ...otherFields } = initialFields;
    return createRecord(entity, { ...fields, ...otherFields }, id);
  }

  async function listNameCandidates(entity, name) {
    const records = [];
    for (const id of nameIndex.listIds(entity, name)) records.push(await unitOfWork.getRow(entity, id));
    return records.filter(Boolean);
  }

  async function findByName(entity, name, field) {
    return selectByName(await listNameCandidates(entity, name), name, field);
  }

  return {
    getRow: unitOfWork.getRow,
    listRows: unitOfWork.listRows,
    createRecord,
    saveRecord,
    listNameCandidates,
    findByName,
    addWarning: (field, cause) => warnings.push({ field, cause }),
    createdRecords,
    warnings,
    now,
  };
}
