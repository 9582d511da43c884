import assert from 'node:assert/strict';
import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { createSession } from '@wrenchbook/server/services/accounts/sessions.js';
import { createTestClient, createUniqueEmail, signUpCompany } from '../support/testClients.js';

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

  function addUser(role, fields) {
    const id = addRow('user', { name: role, email: createUniqueEmail(role), role, ...fields });
    return { id, role, companyId: admin.user.companyId };
  }

  const customerIds = ['Harbor Market', 'Pier Gym'].map((name) => addRow('customer', { name }));
  const warehouseIds = ['Main', 'Truck 1', 'Truck 2'].map((name) => addRow('warehouse', { name }));
  const partIds = ['FAN', 'BELT'].map((sku) => addRow('part', { sku, name: sku, cost: '4', price: '9' }));
  addRow('part', { sku: COUNTER_SKU, name: 'Counter' });
  const supplierId = addRow('supplier', { name: 'Cascade Supply' });
  const purchaseOrderId = addRow('purchaseOrder', { supplierId, receiveWarehouseId: warehouseIds[0] });
  for (const partId of partIds) addRow('purchaseOrderLine', { purchaseOrderId, partId, qtyOrdered: 10 });
  mutations.push(buildUpdate('purchaseOrder', { id: purchaseOrderId }, { status: 'sent' }));

  const workers = ['dispatcher', 'technician', 'subcontractor'].map((role, index) =>
    addUser(role, { defaultWarehouseId: warehouseIds[index] }),
  );
  const portalUser = addUser('portal', { customerId: customerIds[0] });

  const assigneeIds = workers.map((user) => user.id);
  for (const customerId of customerIds) {
    for (const hours of [3, 10]) addRow('hoursBankTopUp', { hoursBankId: addRow('hoursBank', { customerId }), hours });
    const equipmentId = addRow('equipment', { customerId, serial: customerId });
    const contactId = addRow('contact', { customerId, name: 'Dana Reyes' });
    addRow('workOrder', { customerId, equipmentId, assigneeIds, description: 'Cooler is warm' });
    addRow('workOrder', { customerId, contactId, assigneeIds, description: 'Question', type: 'information' });
  }
  assert.ifError((await admin.push(mutations)).find((result) => result.error));

  // Invitations would take a large part of a seed's time.
  const { pool, getNow } = server.context;
  const sessions = await Promise.all(
    [...workers, portalUser].map((user) => createSession(pool, user, { now: getNow() })),
  );
  return [admin, ...sessions.map((session) => createTestClient(server, session))];
}
