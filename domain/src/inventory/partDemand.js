import Big from 'big.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';
import { serializeQuantity } from '../values/decimals.js';
import { compareByCreation } from '../values/sorting.js';
import { isOpen } from '../workOrders/workOrderValues.js';

/**
 * A part's "to plan" figure: the sum of `remainingQty` over its planned parts. Its id is the part's id.
 * It is a row of its own so that technicians get the total without holding every work order.
 */
export const partDemand = defineEntity({
  name: 'partDemand',
  fields: {},
  computedFields: {
    partId: types.defineReference('part', 'cascade').required(),
    toPlan: types.quantity.default('0').required(),
  },
  readRoles: EMPLOYEE_ROLES,
  writeAccess: { office: {} },
});

/** Replaces the share of `plannedPart` in its part's total by `remainingQty`. */
export async function replaceDemand(unitOfWork, plannedPart, remainingQty) {
  const { partId } = plannedPart;
  const demand = await unitOfWork.getRow('partDemand', partId);
  // A share without a total means that the source hides totals, as a subcontractor's does.
  if (!demand && plannedPart.remainingQty !== '0') return;
  const toPlan = serializeQuantity(new Big(demand?.toPlan ?? 0).minus(plannedPart.remainingQty).plus(remainingQty));
  if (demand) unitOfWork.updateRow('partDemand', demand, { toPlan });
  else unitOfWork.insertRow('partDemand', { id: partId, partId, toPlan });
}

async function sumConsumedByPart(unitOfWork, workOrderId) {
  const usages = await unitOfWork.listRows('partUsage', { workOrderId });
  const charges = await unitOfWork.listRows('extraCharge', { workOrderId });
  const quantities = new Map();
  for (const { partId, quantity } of [...usages, ...charges]) {
    quantities.set(partId, new Big(quantity).plus(quantities.get(partId) ?? 0));
  }
  return quantities;
}

/** Recomputes `remainingQty` for the planned parts of one work order, and the totals that include them. */
export async function refreshPartDemand(unitOfWork, workOrderId) {
  const plannedParts = await unitOfWork.listRows('plannedPart', { workOrderId });
  if (plannedParts.length === 0) return;
  const workOrder = await unitOfWork.getRow('workOrder', workOrderId);
  const unmatchedQuantities = await sumConsumedByPart(unitOfWork, workOrderId);

  for (const plannedPart of [...plannedParts].sort(compareByCreation)) {
    const shortage = new Big(plannedPart.qty).minus(unmatchedQuantities.get(plannedPart.partId) ?? 0);
    unmatchedQuantities.set(plannedPart.partId, shortage.gt(0) ? 0 : shortage.abs());
    const remainingQty = isOpen(workOrder) && shortage.gt(0) ? serializeQuantity(shortage) : '0';
    if (remainingQty === plannedPart.remainingQty) continue;
    await replaceDemand(unitOfWork, plannedPart, remainingQty);
    unitOfWork.updateRow('plannedPart', plannedPart, { remainingQty });
  }
}
