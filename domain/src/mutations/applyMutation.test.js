import { createTestCompany, toInstant } from '../../test/createTestCompany.js';
import { buildCreate, buildUpdate } from './buildMutations.js';

test('a created row records its writer and the time on the device', async () => {
  const admin = await createTestCompany();

  const customer = await admin.create('customer', { name: 'Harbor' }, { occurredAt: toInstant('09:00') });

  expect(customer).toMatchObject({ version: 1, createdBy: admin.id, createdAt: '2027-01-11T09:00:00.000Z' });
});

test("a device time in the future is replaced by the server's", async () => {
  const admin = await createTestCompany();

  const customer = await admin.create('customer', { name: 'Harbor' }, { occurredAt: '2031-01-01T00:00:00Z' });

  expect(customer.createdAt).toBe('2027-01-11T20:00:00.000Z');
});

test('an update increments the version', async () => {
  const admin = await createTestCompany();
  const { id } = await admin.create('customer', { name: 'Harbor' });

  expect((await admin.update('customer', id, { name: 'Harbor Market' })).version).toBe(2);
});

test('an update that changes no value keeps the version', async () => {
  const admin = await createTestCompany();
  const { id } = await admin.create('customer', { name: 'Harbor' });

  expect((await admin.update('customer', id, { name: ' Harbor ' })).version).toBe(1);
});

test('a create with the id of an existing row is refused', async () => {
  const admin = await createTestCompany();
  const { id } = await admin.create('customer', { name: 'Harbor' });

  const result = admin.apply(buildCreate('customer', { name: 'Bakery' }, id));

  await expect(result).rejects.toMatchObject({ code: 'already_exists' });
});

test('an update of a deleted row is refused', async () => {
  const admin = await createTestCompany();
  const customer = await admin.create('customer', { name: 'Harbor' });
  await admin.delete('customer', customer.id);

  const result = admin.apply(buildUpdate('customer', customer, { name: 'Bakery' }));

  await expect(result).rejects.toMatchObject({ code: 'not_found' });
});

test('a client cannot create a row that needs values from the server', async () => {
  const admin = await createTestCompany();

  await expect(admin.create('apiKey', { label: 'Billing' })).rejects.toMatchObject({ code: 'forbidden' });
});
