import isEqual from 'fast-deep-equal';
import { getEntityDefinition } from '../entities.js';
import { getWritePath } from './detectConflicts.js';

function listWritePaths(definition, field, currentValue, newValue) {
  if (!(field in definition.fields)) return [];
  if (!definition.mergedFields.includes(field)) return [field];
  return Object.keys({ ...currentValue, ...newValue })
    .filter((key) => currentValue?.[key] !== newValue[key])
    .map((key) => getWritePath(field, key));
}

/**
 * Adds `insertRow`, `updateRow` and `deleteRow` to `unitOfWork`. They stamp versions and times, and record in
 * `fieldWrites` who last changed each client-writable field, for conflict detection.
 */
export function createRowWriter(unitOfWork, { actor, now, occurredAt = now }) {
  function insertRow(entity, fields) {
    const row = {
      ...getEntityDefinition(entity).defaults,
      ...fields,
      companyId: actor.companyId,
      version: 1,
      createdAt: occurredAt,
      createdBy: actor.id,
      updatedAt: now,
    };
    unitOfWork.changes.setRow(entity, row.id, row);
    return row;
  }

  /** `currentRow` must be the row's latest state. Fields that already have their value change nothing. */
  function updateRow(entity, currentRow, fields) {
    const changedFields = Object.keys(fields).filter((field) => !isEqual(fields[field], currentRow[field]));
    if (changedFields.length === 0) return currentRow;

    const version = currentRow.version + 1;
    const fieldWrites = { ...currentRow.fieldWrites };
    for (const field of changedFields) {
      const paths = listWritePaths(getEntityDefinition(entity), field, currentRow[field], fields[field]);
      for (const path of paths) fieldWrites[path] = { userId: actor.id, version };
    }
    const row = { ...currentRow, ...fields, version, updatedAt: now, fieldWrites };
    unitOfWork.changes.setRow(entity, row.id, row);
    return row;
  }

  function deleteRow(entity, id) {
    unitOfWork.changes.setRow(entity, id, null);
  }

  const { changes, getRow, listRows } = unitOfWork;
  return { changes, getRow, listRows, insertRow, updateRow, deleteRow };
}
