import { getStockId } from '../src/inventory/stock.js';
import { toInstant } from './createTestCompany.js';
import { setUpWorkOrder } from './workOrderFixtures.js';

/** Adds to `setUpWorkOrder` an empty shop, and the worker's truck with 10 units of one part. */
export async function setUpInventory(options) {
  const fixture = await setUpWorkOrder(options);
  const { admin, worker } = fixture;
  const { id: partId } = await admin.create('part', { sku: 'F-1', name: 'Filter', cost: 4, price: 9 });
  const { id: truckId } = await admin.create('warehouse', { name: 'Truck 1', kind: 'truck' });
  const { id: shopId } = await admin.create('warehouse', { name: 'Shop' });
  await admin.update('user', worker.id, { defaultWarehouseId: truckId });
  const adjustment = { kind: 'adjustment', partId, warehouseId: truckId, quantity: 10 };
  await admin.create('stockMovement', adjustment, { occurredAt: toInstant('00:00') });

  const getOnHand = (warehouseId) => admin.getRow('stock', getStockId(partId, warehouseId))?.onHand ?? '0';
  return { ...fixture, partId, truckId, shopId, getOnHand };
}
