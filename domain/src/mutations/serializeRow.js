import { getEntityDefinition } from '../entities.js';

export function canRead(role, entity, field) {
  const { readRoles, hiddenFields } = getEntityDefinition(entity);
  return readRoles.includes(role) && !hiddenFields[role]?.includes(field);
}

/** Returns the descriptors of the fields of `entity` that `role` may see. Every output is built from this list. */
export function listVisibleFields(entity, role) {
  const { fieldList, hiddenFields } = getEntityDefinition(entity);
  return fieldList.filter((field) => !hiddenFields[role]?.includes(field.name));
}

/** Returns a copy of `row` without internal fields and those hidden from `role`. */
export function serializeRow(entity, row, role) {
  return Object.fromEntries(listVisibleFields(entity, role).map(({ name }) => [name, row[name]]));
}
