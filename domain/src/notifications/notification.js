import { createNotFoundError } from '../errors/DomainError.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';

const RECIPIENT_ACCESS = { update: ['read'], delete: true };

function authorize({ actor, row }) {
  if (row.userId !== actor.id) throw createNotFoundError('notification', row.id);
}

export const notification = defineEntity({
  name: 'notification',
  fields: { read: types.flag },
  // The server writes `title` and `body` in the recipient's language. `entity` and `rowId` name the record to open.
  computedFields: {
    userId: types.defineReference('user').required(),
    kind: types.shortText.required(),
    title: types.longText.required(),
    body: types.longText,
    entity: types.shortText,
    rowId: types.id,
  },
  writeAccess: {
    office: RECIPIENT_ACCESS,
    technician: RECIPIENT_ACCESS,
    subcontractor: RECIPIENT_ACCESS,
    portal: RECIPIENT_ACCESS,
  },
  authorize,
});
