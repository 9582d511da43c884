import { setUpWorkOrder } from '../../test/workOrderFixtures.js';
import { buildUpdate } from './buildMutations.js';

/** `staleCustomer` is the copy on the worker's offline device. */
async function setUpCustomer() {
  const { admin, worker, customerId } = await setUpWorkOrder();
  await admin.create('customFieldDef', { entity: 'customer', label: 'Gate' });
  await admin.create('customFieldDef', { entity: 'customer', label: 'Floor' });
  return { admin, worker, customerId, staleCustomer: admin.getRow('customer', customerId) };
}

test('edits of different fields are both kept, with nothing overwritten', async () => {
  const { admin, worker, customerId, staleCustomer } = await setUpCustomer();
  await admin.update('customer', customerId, { phone: '555-0101' });

  const { row, conflict } = await worker.apply(buildUpdate('customer', staleCustomer, { address: '12 Pier Road' }));

  expect(row).toMatchObject({ phone: '555-0101', address: '12 Pier Road' });
  expect(conflict).toEqual({ overwrites: [] });
});

test('the last write of a field wins and reports the overwritten value with its writer', async () => {
  const { admin, worker, customerId, staleCustomer } = await setUpCustomer();
  await admin.update('customer', customerId, { phone: '555-0101' });

  const { row, conflict } = await worker.apply(buildUpdate('customer', staleCustomer, { phone: '555-0202' }));

  expect(row.phone).toBe('555-0202');
  expect(conflict.overwrites).toEqual([
    { field: 'phone', overwrittenValue: '555-0101', newValue: '555-0202', userId: admin.id },
  ]);
});

test('an overwrite is detected by version when the mutation has no baseFields', async () => {
  const { admin, worker, customerId, staleCustomer } = await setUpCustomer();
  await admin.update('customer', customerId, { phone: '555-0101' });
  const mutation = { ...buildUpdate('customer', staleCustomer, { phone: '555-0202' }), baseFields: undefined };

  const { conflict } = await worker.apply(mutation);

  expect(conflict.overwrites).toMatchObject([{ overwrittenValue: '555-0101' }]);
});

test('two writers of the same value overwrite nothing', async () => {
  const { admin, worker, customerId, staleCustomer } = await setUpCustomer();
  await admin.update('customer', customerId, { phone: '555-0101' });

  const { conflict } = await worker.apply(buildUpdate('customer', staleCustomer, { phone: '555-0101' }));

  expect(conflict.overwrites).toEqual([]);
});

test("a user's own consecutive edits are no conflict", async () => {
  const { worker, staleCustomer } = await setUpCustomer();
  await worker.apply(buildUpdate('customer', staleCustomer, { phone: '555-0101' }));

  const { conflict } = await worker.apply(buildUpdate('customer', staleCustomer, { phone: '555-0202' }));

  expect(conflict).toBeNull();
});

test("an edit of another user's value that the writer has seen is no conflict", async () => {
  const { admin, worker, customerId } = await setUpCustomer();
  const customer = await admin.update('customer', customerId, { phone: '555-0101' });

  const { conflict } = await worker.apply(buildUpdate('customer', customer, { phone: '555-0202' }));

  expect(conflict).toBeNull();
});

test('customFields merge by key', async () => {
  const { admin, worker, customerId, staleCustomer } = await setUpCustomer();
  await admin.update('customer', customerId, { customFields: { gate: '4411' } });

  const { row, conflict } = await worker.apply(
    buildUpdate('customer', staleCustomer, { customFields: { floor: 'B' } }),
  );

  expect(row.customFields).toEqual({ gate: '4411', floor: 'B' });
  expect(conflict.overwrites).toEqual([]);
});

test('an overwritten key is reported after the writer has changed another key', async () => {
  const { admin, worker, customerId, staleCustomer } = await setUpCustomer();
  await admin.update('customer', customerId, { customFields: { gate: '4411' } });
  await worker.apply(buildUpdate('customer', staleCustomer, { customFields: { floor: 'B' } }));

  const { conflict } = await worker.apply(buildUpdate('customer', staleCustomer, { customFields: { gate: '9000' } }));

  expect(conflict.overwrites).toEqual([
    { field: 'customFields', key: 'gate', overwrittenValue: '4411', newValue: '9000', userId: admin.id },
  ]);
});

test("a technician's offline join keeps an assignment made meanwhile, with nothing overwritten", async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder({ assigneeIds: [] });
  const join = buildUpdate('workOrder', admin.getRow('workOrder', workOrderId), { assigneeIds: [worker.id] });
  await admin.update('workOrder', workOrderId, { assigneeIds: [admin.id] });

  const { row, conflict } = await worker.apply(join);

  expect(row.assigneeIds).toEqual([admin.id, worker.id]);
  expect(conflict.overwrites).toEqual([]);
});
