import { createPart } from '../testWork.js';

/** Creates the part "Filter drier", unless `fields` names it, with `onHand` of it in `warehouse`. */
export async function createStockedPart(admin, warehouse, onHand, fields) {
  const part = await createPart(admin, fields);
  await admin.create('stock-movements', {
    kind: 'count',
    partId: part.id,
    warehouseId: warehouse.id,
    countedQuantity: onHand,
  });
  return part;
}

/** Returns the server's stock of `part` in `warehouse`. */
export async function readOnHand(admin, part, warehouse) {
  const [stock] = await admin.list('stock', { partId: part.id, warehouseId: warehouse.id });
  return stock?.onHand ?? '0';
}
