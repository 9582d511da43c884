import { defineEntity, FULL_ACCESS } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';

/** Revocation takes effect at once and is permanent, whatever instant the client sends. */
function deriveFields({ row, previousRow, now }) {
  return { revokedAt: previousRow?.revokedAt ?? (row.revokedAt ? now : null) };
}

export const apiKey = defineEntity({
  name: 'apiKey',
  fields: { label: types.shortText.required(), isReadOnly: types.flag, revokedAt: types.instant },
  computedFields: { keyPrefix: types.shortText, lastUsedAt: types.instant },
  createOnlyFields: ['isReadOnly'],
  readRoles: ['admin'],
  writeAccess: { admin: FULL_ACCESS, dispatcher: {} },
  isServerCreated: true,
  isSynced: false,
  getSearchValues: (row) => [row.label],
  deriveFields,
});
