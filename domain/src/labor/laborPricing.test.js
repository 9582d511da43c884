import { logLabor, setUpWorkOrder } from '../../test/workOrderFixtures.js';

test("an entry takes the customer's rate for the work order's type", async () => {
  const { admin, worker, customerId, workOrderId } = await setUpWorkOrder({ type: 'repair' });
  await admin.create('laborRate', { customerId, workType: 'repair', hourlyRate: 120 });

  expect((await logLabor(worker, workOrderId)).rate).toBe('120.00');
});

test("an entry takes the customer's default rate when its type has none", async () => {
  const { admin, worker, customerId, workOrderId } = await setUpWorkOrder({ type: 'repair' });
  await admin.create('laborRate', { customerId, workType: 'support', hourlyRate: 120 });

  expect((await logLabor(worker, workOrderId)).rate).toBe('80.00');
});

test('an entry keeps its rate when it is edited after a change of the rate table', async () => {
  const { admin, worker, customerId, workOrderId } = await setUpWorkOrder();
  const { id } = await logLabor(worker, workOrderId);
  await admin.update('customer', customerId, { defaultRate: 95 });

  expect((await worker.update('laborEntry', id, { billableHours: 3 })).rate).toBe('80.00');
});

test('a change of type stamps the rate again', async () => {
  const { admin, worker, customerId, workOrderId } = await setUpWorkOrder();
  await admin.create('laborRate', { customerId, workType: 'support', hourlyRate: 60 });
  const { id } = await logLabor(worker, workOrderId);

  await admin.update('workOrder', workOrderId, { type: 'support' });

  expect(admin.getRow('laborEntry', id).rate).toBe('60.00');
});

test('a change of customer stamps the rate again', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  const otherCustomer = await admin.create('customer', { name: 'Bakery', defaultRate: 70 });
  const { id } = await logLabor(worker, workOrderId);

  await admin.update('workOrder', workOrderId, { customerId: otherCustomer.id });

  expect(admin.getRow('laborEntry', id).rate).toBe('70.00');
});

test("the office overrides an entry's rate", async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  const { id } = await logLabor(worker, workOrderId);

  expect((await admin.update('laborEntry', id, { rate: '55,5' })).rate).toBe('55.50');
});

test('a customer has one rate per work type', async () => {
  const { admin, customerId } = await setUpWorkOrder();
  await admin.create('laborRate', { customerId, workType: 'repair', hourlyRate: 120 });

  const result = admin.create('laborRate', { customerId, workType: 'repair', hourlyRate: 130 });

  await expect(result).rejects.toMatchObject({ code: 'duplicate_labor_rate' });
});
