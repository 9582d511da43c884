import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { selectByName } from './createRecordWriter.js';

/**
 * Finds a customer or supplier by id, or else by name. Rows with different ids are different records, also when
 * they share a name and come from another company's export.
 */
export async function findNamedRecord({ importer: { entity }, fileIdsByRecordId }, writer, { id, name }) {
  if (!id) return writer.findByName(entity, name, 'name');
  const recordWithId = await writer.getRow(entity, id);
  if (recordWithId) return recordWithId;

  const candidates = await writer.listNameCandidates(entity, name);
  const freeCandidates = candidates.filter((candidate) => (fileIdsByRecordId.get(candidate.id) ?? id) === id);
  const record = selectByName(freeCandidates, name, 'name');
  if (record) fileIdsByRecordId.set(record.id, id);
  return record;
}

function pickRecordFields({ importer, fields }, values) {
  const writableFields = getEntityDefinition(importer.entity).fields;
  const recordFields = {};
  for (const { name, customKey, isKey } of fields.filter((field) => field.name in values)) {
    if (customKey) recordFields.customFields = { ...recordFields.customFields, [customKey]: values[name] };
    else if (name in writableFields && !isKey) recordFields[name] = values[name];
  }
  return recordFields;
}

/**
 * Creates or updates the record that the row is about. An empty cell leaves its field as it is. The key changes only
 * for a record that was found by its id.
 */
export function saveMainRecord(run, writer, record, values, referenceFields = {}) {
  const keyField = { [run.keyName]: values[run.keyName] };
  const fields = { ...pickRecordFields(run, values), ...referenceFields };
  if (record && record.id === values.id) Object.assign(fields, keyField);
  if ('isArchived' in values) fields.archivedAt = values.isArchived ? (record?.archivedAt ?? writer.now) : null;
  return writer.saveRecord(run.importer.entity, record, fields, { ...keyField, id: values.id });
}
