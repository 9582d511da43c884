import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { addUser, signUpCompany } from '../support/testClients.js';

/** Only the admin's device moves this part, one unit at a time, so its stock there is known at every step. */
export const COUNTER_SKU = 'COUNTER';

/** Creates a small company with ids from `random`. Returns one HTTP client per role, the admin's first. */
export async function setUpCompany(server, random) {
  const admin = await signUpCompany(server);
  const mutations = [];

  function addRow(entity, fields) {
    mutations.push(buildCreate(entity, fields, random.drawId()));
    return mutations.at(-1).rowId;
  }

  async function pushRows() {
    const rejection = (await admin.push(mutations.splice(0))).find((result) => result.error);
    if (rejection) throw new Error(`set-up mutation was rejected: ${rejection.error.message}`);
  }

  const customerIds = ['Harbor Market', 'Pier Gym'].map((name) => addRow('customer', { name }));
  const warehouseIds = ['Main', 'Truck 1', 'Truck 2'].map((name) => addRow('warehouse', { name }));
  const partIds = ['FAN', 'BELT'].map((sku) => addRow('part', { sku, name: sku, cost: '4', price: '9' }));
  addRow('part', { sku: COUNTER_SKU, name: 'Counter' });
  const supplierId = addRow('supplier', { name: 'Cascade Supply' });
  const purchaseOrderId = addRow('purchaseOrder', { supplierId, receiveWarehouseId: warehouseIds[0] });
  for (const partId of partIds) addRow('purchaseOrderLine', { purchaseOrderId, partId, qtyOrdered: 10 });
  mutations.push(buildUpdate('purchaseOrder', { id: purchaseOrderId }, { status: 'sent' }));
  await pushRows();

  const colleagues = [
    await addUser(admin, 'dispatcher', { defaultWarehouseId: warehouseIds[0] }),
    await addUser(admin, 'technician', { defaultWarehouseId: warehouseIds[1] }),
    await addUser(admin, 'subcontractor', { defaultWarehouseId: warehouseIds[2] }),
  ];
  const portal = await addUser(admin, 'portal', { customerId: customerIds[0] });

  const assigneeIds = colleagues.map(({ user }) => user.id);
  for (const customerId of customerIds) {
    for (const hours of [3, 10]) addRow('hoursBankTopUp', { hoursBankId: addRow('hoursBank', { customerId }), hours });
    const equipmentId = addRow('equipment', { customerId, serial: customerId });
    const contactId = addRow('contact', { customerId, name: 'Dana Reyes' });
    addRow('workOrder', { customerId, equipmentId, assigneeIds, description: 'Cooler is warm' });
    addRow('workOrder', { customerId, contactId, assigneeIds, description: 'Question', type: 'information' });
  }
  await pushRows();
  return [admin, ...colleagues, portal];
}
