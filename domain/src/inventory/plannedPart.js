import { defineEntity, FULL_ACCESS } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { WORKER_ROLES } from '../users/roles.js';
import { authorizeWorkOrderChild } from '../workOrders/workOrderAccess.js';
import { refreshPartDemand, replaceDemand } from './partDemand.js';

async function applyEffects({ unitOfWork, action, row }) {
  if (action === 'delete') await replaceDemand(unitOfWork, row, 0);
  await refreshPartDemand(unitOfWork, row.workOrderId);
}

export const plannedPart = defineEntity({
  name: 'plannedPart',
  fields: {
    workOrderId: types.defineReference('workOrder').required(),
    partId: types.defineReference('part').required(),
    qty: types.positiveQuantity.required(),
  },
  // `remainingQty` is the share of `qty` that is neither used nor charged yet; 0 once the work order is not open.
  computedFields: { remainingQty: types.quantity.default('0').required() },
  createOnlyFields: ['workOrderId', 'partId'],
  readRoles: WORKER_ROLES,
  writeAccess: { technician: FULL_ACCESS },
  isWorkOrderChild: true,
  authorize: authorizeWorkOrderChild,
  applyEffects,
});
