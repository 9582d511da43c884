import isEqual from 'fast-deep-equal';
import { getEntityDefinition } from '../entities.js';
import { createId } from '../values/ids.js';

// These builders leave out `occurredAt`: whoever queues or applies the mutation stamps it.

export function buildCreate(entity, fields, rowId = createId()) {
  return { id: createId(), entity, action: 'create', rowId, fields };
}

function pickChangedValues(currentValues, values) {
  const entries = Object.entries(values).filter(
    ([key, value]) => value !== undefined && !isEqual(value === '' ? null : value, currentValues?.[key] ?? null),
  );
  return Object.fromEntries(entries);
}

/** Returns an update of `row` with only those of `values` that differ from it. */
export function buildUpdate(entity, row, values) {
  const fields = pickChangedValues(row, values);
  for (const field of getEntityDefinition(entity).mergedFields) {
    if (!fields[field]) continue;
    fields[field] = pickChangedValues(row[field], fields[field]);
    if (Object.keys(fields[field]).length === 0) delete fields[field];
  }
  // A status change clears the stored reason, so it carries its own even when the text is the same.
  if (fields.status && values.statusReason) fields.statusReason = values.statusReason;
  const baseFields = Object.fromEntries(Object.keys(fields).map((field) => [field, row[field] ?? null]));
  return { id: createId(), entity, action: 'update', rowId: row.id, fields, baseVersion: row.version, baseFields };
}

export function buildDelete(entity, rowId) {
  return { id: createId(), entity, action: 'delete', rowId, fields: {} };
}

export function isEmptyUpdate(mutation) {
  return mutation.action === 'update' && Object.keys(mutation.fields).length === 0;
}
