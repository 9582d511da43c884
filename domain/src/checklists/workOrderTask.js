import { createForbiddenError } from '../errors/DomainError.js';
import { defineEntity, FULL_ACCESS } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { canRemoveItems } from '../workOrders/canRemoveItems.js';
import { authorizeWorkOrderChild } from '../workOrders/workOrderAccess.js';

async function authorize(change) {
  const { actor, action, previousRow } = change;
  await authorizeWorkOrderChild(change);
  if (!previousRow || canRemoveItems(actor.role, [previousRow])) return;
  if (action === 'delete' || change.hasChanged('required', 'label')) {
    throw createForbiddenError(actor, 'remove or relax a required task');
  }
}

function deriveFields({ actor, row, occurredAt, hasChanged }) {
  if (!hasChanged('done')) return {};
  return row.done ? { doneBy: actor.id, doneAt: occurredAt } : { doneBy: null, doneAt: null };
}

export const workOrderTask = defineEntity({
  name: 'workOrderTask',
  fields: {
    workOrderId: types.defineReference('workOrder').required(),
    label: types.shortText.required(),
    checklistName: types.shortText,
    required: types.flag,
    sortIndex: types.defineInteger(0, 100_000).default(0).required(),
    done: types.flag,
  },
  computedFields: { doneBy: types.defineReference('user'), doneAt: types.instant },
  createOnlyFields: ['workOrderId'],
  writeAccess: { technician: FULL_ACCESS, subcontractor: { update: ['done'] } },
  isWorkOrderChild: true,
  getSearchValues: (row) => [row.label],
  authorize,
  deriveFields,
});
