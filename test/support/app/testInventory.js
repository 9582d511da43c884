import { waitFor } from '@testing-library/react-native';
import { addUser, createWorkOrder, signUpCompany } from '../testClients.js';
import { createPart } from '../testWork.js';
import { server } from './testDevice.jsx';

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

/** Creates a user of `role` who is assigned to "Cooler is warm" and has 10 of "Filter drier" on "Truck 2". */
export async function setUpTruck(role = 'technician') {
  const admin = await signUpCompany(server);
  const mainWarehouse = await admin.create('warehouses', { name: 'Main warehouse' });
  const truck = await admin.create('warehouses', { name: 'Truck 2', kind: 'truck' });
  const part = await createStockedPart(admin, truck, 10, { sku: 'DRY-038', cost: '9.80', price: '18.50' });
  const worker = await addUser(admin, role, { defaultWarehouseId: truck.id });
  const workOrder = await createWorkOrder(admin, { type: 'information', assigneeIds: [worker.user.id] });
  const expectTruckStock = (onHand) => waitFor(async () => expect(await readOnHand(admin, part, truck)).toBe(onHand));
  return { admin, worker, workOrder, part, truck, mainWarehouse, expectTruckStock };
}
