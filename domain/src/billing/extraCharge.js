import { refreshPartDemand } from '../inventory/partDemand.js';
import { defineEntity, FULL_ACCESS } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { WORKER_ROLES } from '../users/roles.js';
import { authorizeWorkOrderChild } from '../workOrders/workOrderAccess.js';
import { recordEvent } from '../workOrders/workOrderEvent.js';

const EVENT_KINDS = { create: 'charge_added', update: 'charge_edited', delete: 'charge_removed' };

async function applyEffects(change) {
  const { unitOfWork, action, row } = change;
  if (action === 'update' && !change.hasChanged('description', 'quantity', 'partId')) return;
  recordEvent(change, row.workOrderId, EVENT_KINDS[action], { name: row.description, quantity: row.quantity });
  await refreshPartDemand(unitOfWork, row.workOrderId);
}

export const extraCharge = defineEntity({
  name: 'extraCharge',
  fields: {
    workOrderId: types.defineReference('workOrder').required(),
    description: types.shortText.required(),
    partId: types.defineReference('part'),
    quantity: types.positiveQuantity.default('1').required(),
    unitPrice: types.money.default('0.00').required(),
  },
  createOnlyFields: ['workOrderId'],
  readRoles: WORKER_ROLES,
  hiddenFields: { subcontractor: ['unitPrice'] },
  writeAccess: { technician: FULL_ACCESS },
  isWorkOrderChild: true,
  getSearchValues: (row) => [row.description],
  authorize: authorizeWorkOrderChild,
  applyEffects,
});
