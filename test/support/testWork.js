import { randomUUID } from 'node:crypto';

/** Adds a finished labor entry of `client`'s user: one hour, unless `fields` has other times. */
export function addLabor(client, workOrder, fields = {}) {
  const times = { startedAt: '2026-01-12T15:00:00Z', endedAt: '2026-01-12T16:00:00Z' };
  return client.create('labor-entries', { workOrderId: workOrder.id, ...times, ...fields });
}

export function createPart(admin, fields = {}) {
  return admin.create('parts', { sku: randomUUID(), name: 'Filter drier', ...fields });
}

/** Uses `quantity` of `part` from a new warehouse. */
export async function addPartUsage(admin, workOrder, part, quantity) {
  const warehouse = await admin.create('warehouses', { name: 'Truck 1' });
  return admin.create('part-usages', {
    workOrderId: workOrder.id,
    partId: part.id,
    warehouseId: warehouse.id,
    quantity,
  });
}
