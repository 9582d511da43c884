import { defineEntity, FULL_ACCESS } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { assertOwnRow, authorizeWorkOrderChild } from './workOrderAccess.js';

async function authorize(change) {
  await authorizeWorkOrderChild(change);
  assertOwnRow(change, 'authorId');
}

function deriveFields({ action, actor, row }) {
  if (action !== 'create') return {};
  return { authorId: actor.id, isCustomerVisible: row.isCustomerVisible || actor.role === 'portal' };
}

export const note = defineEntity({
  name: 'note',
  fields: {
    workOrderId: types.defineReference('workOrder').required(),
    body: types.longText.required(),
    isCustomerVisible: types.flag,
  },
  computedFields: { authorId: types.defineReference('user') },
  createOnlyFields: ['workOrderId'],
  writeAccess: {
    technician: FULL_ACCESS,
    subcontractor: FULL_ACCESS,
    portal: { create: ['workOrderId', 'body', 'isCustomerVisible'] },
  },
  isWorkOrderChild: true,
  getSearchValues: (row) => [row.body],
  authorize,
  deriveFields,
});
