import Big from 'big.js';
import { createNotFoundError, createRequiredError, createValidationError, DomainError } from '../errors/DomainError.js';
import { recordMovements } from '../inventory/stockLedger.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';
import { serializeQuantity } from '../values/decimals.js';
import { getRemainingQuantity, isReceivable } from './purchaseOrderValues.js';

const lineSchema = types.defineObject({ poLineId: types.id.required(), qty: types.positiveQuantity.required() });

async function deriveFields({ unitOfWork, row, occurredAt }) {
  const purchaseOrder = await unitOfWork.getRow('purchaseOrder', row.purchaseOrderId);
  if (!purchaseOrder) throw createNotFoundError('purchaseOrder', row.purchaseOrderId);
  if (row.lines.length === 0) throw createRequiredError('lines');
  if (['draft', 'cancelled'].includes(purchaseOrder.status)) {
    throw new DomainError('purchase_order_not_sent', `purchase order ${purchaseOrder.id} is ${purchaseOrder.status}`);
  }
  return { receivedAt: row.receivedAt && row.receivedAt < occurredAt ? row.receivedAt : occurredAt };
}

/** Adds the signed `quantity` to the received total of a line and returns the line. */
async function receiveLine(unitOfWork, purchaseOrder, poLineId, quantity) {
  const line = await unitOfWork.getRow('purchaseOrderLine', poLineId);
  if (line?.purchaseOrderId !== purchaseOrder.id) {
    throw createValidationError('lines', 'invalid', `has poLineId ${poLineId}, which is not on this purchase order`);
  }
  const remaining = isReceivable(purchaseOrder) ? serializeQuantity(getRemainingQuantity(line)) : '0';
  if (quantity.gt(remaining)) {
    throw new DomainError('quantity_exceeds_remaining', `qty ${quantity} exceeds the remaining ${remaining}`, {
      field: 'lines',
      details: { poLineId, remaining },
    });
  }
  const qtyReceived = serializeQuantity(quantity.plus(line.qtyReceived));
  return unitOfWork.updateRow('purchaseOrderLine', line, { qtyReceived });
}

function deriveReceivedStatus(lines) {
  if (lines.every((line) => getRemainingQuantity(line).eq(0))) return 'received';
  return lines.some((line) => Number(line.qtyReceived) > 0) ? 'partially_received' : 'sent';
}

async function applyEffects(change) {
  const { unitOfWork, action, row } = change;
  const { purchaseOrderId } = row;
  const purchaseOrder = await unitOfWork.getRow('purchaseOrder', purchaseOrderId);
  const warehouseId = purchaseOrder.receiveWarehouseId;
  // A reversal has the delivery's time too, so a later count stands.
  const occurredAt = row.receivedAt;

  const movements = [];
  for (const { poLineId, qty } of row.lines) {
    const quantity = action === 'delete' ? new Big(qty).neg() : new Big(qty);
    const { partId } = await receiveLine(unitOfWork, purchaseOrder, poLineId, quantity);
    movements.push({ kind: 'reception', partId, warehouseId, quantity, purchaseOrderId, occurredAt });
  }
  if (purchaseOrder.shipToKind !== 'customer') await recordMovements(change, movements);

  const lines = await unitOfWork.listRows('purchaseOrderLine', { purchaseOrderId });
  unitOfWork.updateRow('purchaseOrder', purchaseOrder, { status: deriveReceivedStatus(lines) });
}

export const reception = defineEntity({
  name: 'reception',
  fields: {
    purchaseOrderId: types.defineReference('purchaseOrder').required(),
    receivedAt: types.instant,
    lines: types.defineList(lineSchema, 500),
  },
  readRoles: EMPLOYEE_ROLES,
  writeAccess: { office: { create: true, delete: true } },
  deriveFields,
  applyEffects,
});
