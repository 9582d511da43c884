import { setUpWorkOrder } from '../../test/workOrderFixtures.js';
import { getWorkOrderTitle } from './workOrderValues.js';

test('a customer and a description are enough for a work order', async () => {
  const { admin, customerId } = await setUpWorkOrder();

  const workOrder = await admin.create('workOrder', { customerId, description: 'Leak' });

  expect(workOrder).toMatchObject({ number: 'WO-00002', status: 'new', type: 'repair', priority: 'normal' });
});

test("numbering continues under the company's new prefix", async () => {
  const { admin, customerId } = await setUpWorkOrder();
  await admin.update('company', admin.companyId, { woPrefix: 'NR/' });

  expect((await admin.create('workOrder', { customerId, description: 'Leak' })).number).toBe('NR/00002');
});

test('the first line of the description is the title', () => {
  expect(getWorkOrderTitle({ description: 'Cooler is warm\r\nSince Monday' })).toBe('Cooler is warm');
});

test('a work order without equipment needs a customer', async () => {
  const { admin } = await setUpWorkOrder();

  await expect(admin.create('workOrder', { description: 'Leak' })).rejects.toMatchObject({ field: 'customerId' });
});

test("a work order on the company's own equipment has no customer", async () => {
  const { admin } = await setUpWorkOrder();
  const { id: equipmentId } = await admin.create('equipment', { serial: 'LIFT-1' });

  expect((await admin.create('workOrder', { equipmentId, description: 'Grease' })).customerId).toBeNull();
});

test.each([
  ['branch', 'branchId', { name: 'Pier' }],
  ['contact', 'contactId', { name: 'Hélène' }],
  ['equipment', 'equipmentId', { serial: 'A1' }],
])("another customer's %s is refused", async (entity, field, fields) => {
  const { admin, workOrderId } = await setUpWorkOrder();
  const otherCustomer = await admin.create('customer', { name: 'Bakery' });
  const { id } = await admin.create(entity, { customerId: otherCustomer.id, ...fields });

  const result = admin.update('workOrder', workOrderId, { [field]: id });

  await expect(result).rejects.toMatchObject({ code: 'customer_mismatch', field });
});

test("a change of customer cannot keep the previous customer's branch", async () => {
  const { admin, customerId, workOrderId } = await setUpWorkOrder();
  const branch = await admin.create('branch', { customerId, name: 'Pier' });
  await admin.update('workOrder', workOrderId, { branchId: branch.id });
  const otherCustomer = await admin.create('customer', { name: 'Bakery' });

  const result = admin.update('workOrder', workOrderId, { customerId: otherCustomer.id });

  await expect(result).rejects.toMatchObject({ code: 'customer_mismatch', field: 'branchId' });
});

test('an inactive user cannot be assigned', async () => {
  const { admin, workOrderId } = await setUpWorkOrder();
  const inactiveUser = await admin.addUser('technician', { active: false });

  const result = admin.update('workOrder', workOrderId, { assigneeIds: [inactiveUser.id] });

  await expect(result).rejects.toMatchObject({ code: 'invalid_assignee' });
});

test('the history records who changed what', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();

  await worker.update('workOrder', workOrderId, { priority: 'high' });

  expect(admin.listRows('workOrderEvent')).toMatchObject([
    { kind: 'created', createdBy: admin.id },
    { kind: 'assigned', createdBy: admin.id, details: { userIds: [worker.id] } },
    { kind: 'edited', createdBy: worker.id, details: { fields: ['priority'] } },
  ]);
});

test('a staff note is internal by default', async () => {
  const { worker, workOrderId } = await setUpWorkOrder();

  const note = await worker.create('note', { workOrderId, body: 'Gate code 4411' });

  expect(note).toMatchObject({ authorId: worker.id, isCustomerVisible: false });
});

test("a portal user's request names that user's contact", async () => {
  const { admin, customerId } = await setUpWorkOrder();
  const portalUser = await admin.addUser('portal', { customerId });
  await admin.create('contact', { customerId, name: 'Lee Chen', isPrimary: true });
  const contact = await admin.create('contact', { customerId, name: 'Dana Whitlock', portalUserId: portalUser.id });

  const workOrder = await portalUser.create('workOrder', { description: 'Cooler is warm' });

  expect(workOrder.contactId).toBe(contact.id);
});

test("a portal user's note is customer-visible", async () => {
  const { admin, customerId, workOrderId } = await setUpWorkOrder();
  const portalUser = await admin.addUser('portal', { customerId });

  expect((await portalUser.create('note', { workOrderId, body: 'Still warm' })).isCustomerVisible).toBe(true);
});

test('a billed work order cannot move to another customer', async () => {
  const { admin, workOrderId } = await setUpWorkOrder({ type: 'information' });
  await admin.update('workOrder', workOrderId, { status: 'completed' });
  await admin.create('billingRecord', { workOrderId, laborAmount: 100, partsAmount: 0 });
  const { id: customerId } = await admin.create('customer', { name: 'Summit Bakery' });

  await expect(admin.update('workOrder', workOrderId, { customerId })).rejects.toMatchObject({
    code: 'work_order_billed',
  });
});
