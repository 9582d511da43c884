import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { addDays } from 'date-fns/addDays';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { uploadFile } from '../../test/support/testFiles.js';

const server = setUpTestServer();

const listIds = (rows = []) => rows.map(({ id }) => id);

async function setUpPortalUser() {
  const admin = await signUpCompany(server);
  const { id: customerId } = await admin.create('customers', { name: 'Harbor Market' });
  return { admin, customerId, portalUser: await addUser(admin, 'portal', { customerId }) };
}

describe('a work order', () => {
  test('arrives whole on assignment', async () => {
    const admin = await signUpCompany(server);
    const technician = await addUser(admin, 'technician');
    const workOrder = await createWorkOrder(admin);
    await admin.create('notes', { workOrderId: workOrder.id, body: 'Gate code 4411' });
    const { cursor } = await technician.pull();

    await admin.update('work-orders', workOrder.id, { assigneeIds: [technician.user.id] });

    const { changes } = await technician.pull(cursor);
    expect(changes.workOrder).toMatchObject([{ number: 'WO-00001', status: 'assigned' }]);
    expect(changes.note).toMatchObject([{ body: 'Gate code 4411' }]);
  });

  test('keeps its earlier children when it gets a child of another entity', async () => {
    const admin = await signUpCompany(server);
    const { id: workOrderId } = await createWorkOrder(admin);
    const note = await admin.create('notes', { workOrderId, body: 'Gate code 4411' });
    const { cursor } = await admin.pull();

    const task = await admin.create('work-order-tasks', { workOrderId, label: 'Clean the coil' });

    expect((await admin.pull(cursor)).changes).toMatchObject({ note: [note], workOrderTask: [task] });
  });

  test('brings its customer to a newly assigned subcontractor', async () => {
    const admin = await signUpCompany(server);
    const subcontractor = await addUser(admin, 'subcontractor');
    const workOrder = await createWorkOrder(admin);
    const { cursor } = await subcontractor.pull();

    await admin.update('work-orders', workOrder.id, { assigneeIds: [subcontractor.user.id] });

    expect(listIds((await subcontractor.pull(cursor)).changes.customer)).toEqual([workOrder.customerId]);
  });

  test.each(['technician', 'subcontractor'])("leaves a %s's scope on unassignment", async (role) => {
    const admin = await signUpCompany(server);
    const worker = await addUser(admin, role);
    const workOrder = await createWorkOrder(admin, { assigneeIds: [worker.user.id] });
    const { cursor } = await worker.pull();

    await admin.update('work-orders', workOrder.id, { assigneeIds: [] });

    expect((await worker.pull(cursor)).workOrderCount).toBe(0);
    expect(await worker.get('/sync/work-order-ids')).toEqual({ ids: [] });
  });

  test('is sent again, at the same version, with the children that remain after a deletion', async () => {
    const admin = await signUpCompany(server);
    const { id: workOrderId } = await createWorkOrder(admin);
    const keptNote = await admin.create('notes', { workOrderId, body: 'Gate code 4411' });
    const deletedNote = await admin.create('notes', { workOrderId, body: 'Wrong order' });
    const { cursor } = await admin.pull();

    await admin.delete('notes', deletedNote.id);

    expect((await admin.pull(cursor)).changes).toMatchObject({ workOrder: [{ version: 1 }], note: [keptNote] });
  });

  test.each([
    ['cancelled', 29, 1],
    ['cancelled', 32, 0],
    ['completed', 32, 1],
  ])('that was %s %d days ago gives a workOrderCount of %d', async (status, dayCount, expectedCount) => {
    const admin = await signUpCompany(server);
    const workOrder = await createWorkOrder(admin, { type: 'information' });
    await admin.update('work-orders', workOrder.id, { status });
    const { cursor } = await admin.pull();

    server.setNow(addDays(Date.now(), dayCount));

    expect((await admin.pull(cursor)).workOrderCount).toBe(expectedCount);
    expect(listIds((await admin.pull()).changes.workOrder)).toHaveLength(expectedCount);
  });

  test("outside a technician's scope can be read whole", async () => {
    const admin = await signUpCompany(server);
    const technician = await addUser(admin, 'technician');
    const workOrder = await createWorkOrder(admin);
    const note = await admin.create('notes', { workOrderId: workOrder.id, body: 'Gate code 4411' });

    const { changes } = await technician.get(`/sync/work-orders/${workOrder.id}`);

    expect(changes).toMatchObject({ workOrder: [workOrder], note: [note] });
  });
});

test('a pull without changes still carries workOrderCount', async () => {
  const admin = await signUpCompany(server);
  await createWorkOrder(admin);
  const { cursor } = await admin.pull();

  expect(await admin.pull(cursor)).toMatchObject({ cursor, hasMore: false, workOrderCount: 1 });
});

describe('deletions', () => {
  test('list a deleted row and its dependents', async () => {
    const admin = await signUpCompany(server);
    const { id: customerId } = await admin.create('customers', { name: 'Harbor Market' });
    const contact = await admin.create('contacts', { customerId, name: 'Hélène' });
    const { cursor } = await admin.pull();

    await admin.delete('customers', customerId);

    expect((await admin.pull(cursor)).deletions).toEqual({ customer: [customerId], contact: [contact.id] });
  });

  test('list an article with a narrowed audience only for those who lose it', async () => {
    const { admin, portalUser } = await setUpPortalUser();
    const { id } = await admin.create('articles', { title: 'Defrosting', audience: 'everyone' });
    const [adminPage, portalPage] = [await admin.pull(), await portalUser.pull()];

    await admin.update('articles', id, { audience: 'staff' });

    expect((await portalUser.pull(portalPage.cursor)).deletions).toEqual({ article: [id] });
    expect((await admin.pull(adminPage.cursor)).deletions).toEqual({});
  });

  test('list a file that changed in the same push that narrowed its article', async () => {
    const { admin, portalUser } = await setUpPortalUser();
    const article = await admin.create('articles', { title: 'Defrosting', audience: 'everyone' });
    const { id } = await uploadFile(admin, { ownerType: 'article', ownerId: article.id });
    const { cursor } = await portalUser.pull();

    await admin.push([
      buildUpdate('attachment', { id }, { fileName: 'coil.jpg' }),
      buildUpdate('article', article, { audience: 'staff' }),
    ]);

    expect((await portalUser.pull(cursor)).deletions.attachment).toEqual([id]);
  });

  test('list equipment that moved to another customer', async () => {
    const { admin, customerId, portalUser } = await setUpPortalUser();
    const { id } = await admin.create('equipment', { serial: 'A1', customerId });
    const otherCustomer = await admin.create('customers', { name: 'Bakery' });
    const { cursor } = await portalUser.pull();

    await admin.update('equipment', id, { customerId: otherCustomer.id });

    expect((await portalUser.pull(cursor)).deletions).toEqual({ equipment: [id] });
  });
});

test('a note made internal is missing when the portal user receives its work order again', async () => {
  const { admin, customerId, portalUser } = await setUpPortalUser();
  const { id: workOrderId } = await createWorkOrder(admin, { customerId });
  const note = await admin.create('notes', { workOrderId, body: 'Pays late', isCustomerVisible: true });
  const { cursor } = await portalUser.pull();

  await admin.update('notes', note.id, { isCustomerVisible: false });

  expect(Object.keys((await portalUser.pull(cursor)).changes)).toEqual(['workOrder']);
});

test('scopeKey changes with the default warehouse, the role and the customer', async () => {
  const admin = await signUpCompany(server);
  const client = await addUser(admin, 'technician');
  const updates = [
    { defaultWarehouseId: (await admin.create('warehouses', { name: 'Truck' })).id },
    { role: 'subcontractor' },
    { role: 'portal', customerId: (await admin.create('customers', { name: 'Harbor Market' })).id },
    { customerId: (await admin.create('customers', { name: 'Bakery' })).id },
  ];
  const scopeKeys = new Set([(await client.pull()).scopeKey]);

  for (const fields of updates) {
    await admin.update('users', client.user.id, fields);
    scopeKeys.add((await client.pull()).scopeKey);
  }

  expect(scopeKeys.size).toBe(5);
});

describe('a technician receives, computed from work orders that they do not hold,', () => {
  test("the last five finished work orders of an assigned order's equipment", async () => {
    server.setNow('2027-01-01T09:00:00Z');
    const admin = await signUpCompany(server);
    const technician = await addUser(admin, 'technician');
    const { id: equipmentId } = await admin.create('equipment', { serial: 'A1' });
    for (const day of ['1', '2', '3', '4', '5', '6']) {
      server.setNow(`2027-01-0${day}T10:00:00Z`);
      const { id } = await admin.create('work-orders', { equipmentId, type: 'information', description: day });
      await admin.update('work-orders', id, { status: 'completed' });
    }
    const { cursor } = await technician.pull();

    await admin.create('work-orders', { equipmentId, description: 'Leak', assigneeIds: [technician.user.id] });

    const [history] = (await technician.pull(cursor)).changes.equipmentHistory;
    expect(history.id).toBe(equipmentId);
    expect(history.workOrders.map(({ description }) => description)).toEqual(['6', '5', '4', '3', '2']);
  });

  test("each part's planned quantity", async () => {
    const admin = await signUpCompany(server);
    const technician = await addUser(admin, 'technician');
    const { id: partId } = await admin.create('parts', { sku: 'F1', name: 'Filter' });

    await admin.create('planned-parts', { workOrderId: (await createWorkOrder(admin)).id, partId, qty: 4 });

    expect((await technician.pull()).changes.partDemand).toMatchObject([{ partId, toPlan: '4' }]);
  });
});
