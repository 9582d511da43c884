import Big from 'big.js';
import { serializeQuantity } from '../values/decimals.js';
import { deriveId } from '../values/ids.js';
import { getStockId } from './stock.js';

/** Returns, as a Big, what `movement` adds to the stock of `warehouseId`. A transfer's quantity is positive. */
export function getMovementEffect(movement, warehouseId) {
  const quantity = new Big(movement.quantity);
  if (movement.destinationWarehouseId === warehouseId) return quantity;
  if (movement.warehouseId !== warehouseId) return new Big(0);
  return movement.kind === 'transfer' ? quantity.neg() : quantity;
}

async function postToWarehouse(unitOfWork, movement, warehouseId) {
  const { partId } = movement;
  const stockId = getStockId(partId, warehouseId);
  const stock = await unitOfWork.getRow('stock', stockId);
  const effect = getMovementEffect(movement, warehouseId);

  // A later count already includes this movement, so an opposite adjustment keeps the counted quantity.
  if (stock?.countedAt && movement.occurredAt < stock.countedAt) {
    unitOfWork.insertRow('stockMovement', {
      id: deriveId('offset', movement.id, warehouseId),
      kind: 'adjustment',
      partId,
      warehouseId,
      quantity: serializeQuantity(effect.neg()),
      occurredAt: stock.countedAt,
      offsetMovementId: movement.id,
    });
    return;
  }

  const fields = { onHand: serializeQuantity(effect.plus(stock?.onHand ?? 0)) };
  if (movement.kind === 'count') fields.countedAt = movement.occurredAt;
  if (stock) unitOfWork.updateRow('stock', stock, fields);
  else unitOfWork.insertRow('stock', { id: stockId, partId, warehouseId, ...fields });
}

/** Applies a stored `movement` to `onHand`. Nothing else changes stock, so movements always add up to it. */
export async function postMovement(unitOfWork, movement) {
  await postToWarehouse(unitOfWork, movement, movement.warehouseId);
  if (movement.destinationWarehouseId) await postToWarehouse(unitOfWork, movement, movement.destinationWarehouseId);
}

/** Stores and posts the movements that a usage or a reception causes. Each `quantity` is a signed Big. */
export async function recordMovements({ unitOfWork, mutation }, movements) {
  for (const [index, fields] of movements.entries()) {
    const id = index === 0 ? mutation.id : deriveId('movement', mutation.id, index);
    const quantity = serializeQuantity(fields.quantity);
    await postMovement(unitOfWork, unitOfWork.insertRow('stockMovement', { ...fields, id, quantity }));
  }
}
