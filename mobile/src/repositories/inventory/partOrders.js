import { getRemainingQuantity } from '@wrenchbook/domain/purchasing/purchaseOrderValues.js';
import { serializeQuantity } from '@wrenchbook/domain/values/decimals.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { sortOldestFirst } from '../ordering.js';

/** Returns `[{ id, workOrder, quantity }]` for those of `plannedParts` that are still needed. */
export function listPlannedDemand(database, plannedParts) {
  return plannedParts
    .filter(({ remainingQty }) => remainingQty !== '0')
    .sort(compareByCreation)
    .map(({ id, workOrderId, remainingQty }) => ({
      id,
      workOrder: database.getRow('workOrder', workOrderId),
      quantity: remainingQty,
    }))
    .filter(({ workOrder }) => workOrder);
}

/** Returns `[{ id, purchaseOrder, quantity }]` for what remains of `lines` on purchase orders in `statuses`. */
export function listPurchaseSupply(database, lines, statuses) {
  return sortOldestFirst(lines)
    .map((line) => ({
      id: line.id,
      purchaseOrder: database.getRow('purchaseOrder', line.purchaseOrderId),
      quantity: serializeQuantity(getRemainingQuantity(line)),
    }))
    .filter(({ purchaseOrder, quantity }) => statuses.includes(purchaseOrder?.status) && quantity !== '0');
}

/** Returns the held work orders that need a part of `lines`. A shipment to a customer serves only that customer's. */
export function listWaitingWorkOrders(database, { shipToKind, shipToId }, lines) {
  const plannedParts = lines.flatMap(({ partId }) => database.listRows('plannedPart', { partId }));
  const workOrders = new Set(listPlannedDemand(database, plannedParts).map(({ workOrder }) => workOrder));
  return [...workOrders].filter(
    ({ status, customerId }) => status === 'on_hold' && (shipToKind !== 'customer' || customerId === shipToId),
  );
}
