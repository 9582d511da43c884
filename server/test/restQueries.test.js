import { randomUUID } from 'node:crypto';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createTestClient, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { describeResponse } from './support/responses.js';

const server = setUpTestServer();

describe('a list of work orders', () => {
  let admin;

  beforeAll(async () => {
    admin = await signUpCompany(server);
    const { id: customerId } = await admin.create('customers', { name: 'Kälte Süd' });
    const { id: equipmentId } = await admin.create('equipment', { customerId, serial: 'TRU-4410' });
    await createWorkOrder(admin, { description: 'Fan at 50%', priority: 'high', dueDate: '2027-03-01' });
    await createWorkOrder(admin, { description: 'Fan is loud', customerId, dueDate: '2027-03-31' });
    await createWorkOrder(admin, { description: 'Leak', priority: 'low', customerId, equipmentId });
    await createWorkOrder(admin, { description: 'Door seal', assigneeIds: [admin.user.id] });
  });

  const listNumbers = async (query) => (await admin.list('work-orders', query)).map(({ number }) => number);

  test.each([
    ['order=desc&limit=2', ['WO-00004', 'WO-00003']],
    ['priority=high', ['WO-00001']],
    ['priority=high&priority=low', ['WO-00001', 'WO-00003']],
    ['priority=normal&status=new', ['WO-00002']],
    ['dueDate=', ['WO-00003', 'WO-00004']],
    ['dueDateFrom=2027-03-02&dueDateTo=2027-03-31', ['WO-00002']],
    ['q=wo-00002', ['WO-00002']],
    ['q=tru-44', ['WO-00003']],
    ['q=KALTE fan', ['WO-00002']],
    ['q=%25', ['WO-00001']],
    ['q=f_n', []],
    ["q=' OR 1=1 --", []],
  ])('for ?%s has %j', async (query, expectedNumbers) => {
    expect(await listNumbers(query)).toEqual(expectedNumbers);
  });

  test('can be filtered by assignee', async () => {
    expect(await listNumbers({ assigneeIds: admin.user.id })).toEqual(['WO-00004']);
  });

  test.each([
    ['limit=0', 'limit'],
    ['limit=1001', 'limit'],
    ['cursor=abc', 'cursor'],
    ['status=open', 'status'],
    ['customerId=7', 'customerId'],
    ['dueDateFrom=2027-02-30', 'dueDateFrom'],
    ['colour=red', 'colour'],
    ['searchText=fan', 'searchText'],
  ])('for ?%s is refused, naming %s', async (query, field) => {
    const response = await admin.request('GET', `/api/v1/work-orders?${query}`);

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'validation_failed', field } } });
  });
});

test.each(['asc', 'desc'])('pages in %s order hold once each row created in the same instant', async (order) => {
  const admin = await signUpCompany(server);
  await admin.push(['A', 'B', 'C', 'D'].map((name) => buildCreate('customer', { name })));

  const firstPage = await admin.get(`/api/v1/customers?limit=2&order=${order}`);
  const secondPage = await admin.get(`/api/v1/customers?limit=2&order=${order}&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ name }) => name).sort()).toEqual(['A', 'B', 'C', 'D']);
  expect(secondPage.nextCursor).toBeNull();
});

test("a part is found by its supplier's number", async () => {
  const admin = await signUpCompany(server);
  const { id: partId } = await admin.create('parts', { sku: 'F1', name: 'Filter' });
  const { id: supplierId } = await admin.create('suppliers', { name: 'Polar Supply' });
  await admin.create('supplier-parts', { partId, supplierId, supplierSku: 'PS-9931' });

  expect(await admin.list('parts', { q: 'ps-9931' })).toMatchObject([{ id: partId }]);
});

test('a renamed row is found by its new name only', async () => {
  const admin = await signUpCompany(server);
  const { id } = await admin.create('customers', { name: 'Harbor Market' });

  await admin.update('customers', id, { name: 'Bakery' });

  expect(await admin.list('customers', { q: 'harbor' })).toEqual([]);
  expect(await admin.list('customers', { q: 'bakery' })).toMatchObject([{ id }]);
});

test('a row has the common fields, decimals as strings and calendar dates as sent', async () => {
  server.setNow('2027-01-11T09:00:00Z');
  const admin = await signUpCompany(server, { timeZone: 'Pacific/Honolulu' });
  const { id: customerId } = await admin.create('customers', { name: 'Harbor Market' });

  const bank = await admin.create('hours-banks', { customerId, purchasedHours: 7.5, expiresOn: '2027-03-01' });

  expect(bank).toEqual({
    id: expect.any(String),
    companyId: admin.user.companyId,
    version: 1,
    createdAt: '2027-01-11T09:00:00.000Z',
    createdBy: admin.user.id,
    updatedAt: '2027-01-11T09:00:00.000Z',
    customFields: {},
    customerId,
    purchasedHours: '7.50',
    usedHours: '0.00',
    expiresOn: '2027-03-01',
  });
});

describe('Idempotency-Key', () => {
  const createCustomer = (client, key) =>
    client.request('POST', '/api/v1/customers', { name: 'Harbor Market' }, { 'idempotency-key': key });

  test('makes concurrent repeats of a POST return one row', async () => {
    const admin = await signUpCompany(server);

    const responses = await Promise.all([createCustomer(admin, 'key-1'), createCustomer(admin, 'key-1')]);

    const [customer, ...otherCustomers] = await admin.list('customers');
    expect(otherCustomers).toEqual([]);
    expect(responses.map(({ body }) => body)).toEqual([customer, customer]);
  });

  test('keeps a repeated PATCH from undoing a later one', async () => {
    const admin = await signUpCompany(server);
    const renameCompany = () =>
      admin.request('PATCH', '/api/v1/company', { name: 'A' }, { 'idempotency-key': 'key-1' });
    await renameCompany();
    await admin.request('PATCH', '/api/v1/company', { name: 'B' });

    expect((await renameCompany()).body.name).toBe('B');
  });

  test('makes a repeated DELETE succeed', async () => {
    const admin = await signUpCompany(server);
    const { id } = await admin.create('customers', { name: 'Harbor Market' });
    const deleteCustomer = () =>
      admin.request('DELETE', `/api/v1/customers/${id}`, undefined, { 'idempotency-key': 'key-1' });
    await deleteCustomer();

    expect((await deleteCustomer()).status).toBe(204);
  });

  test('is scoped to its caller', async () => {
    const admin = await signUpCompany(server);
    await createCustomer(admin, 'key-1');

    await createCustomer(await addUser(admin, 'dispatcher'), 'key-1');

    expect(await admin.list('customers')).toHaveLength(2);
  });
});

describe('an error response', () => {
  test.each([
    ['GET', '/api/v1/customers/not-an-id', undefined, '404 not_found'],
    ['GET', '/api/v1/invoices', undefined, '404 not_found'],
    ['GET', '/api/v1/customers/%E0%A4%A', undefined, '400 validation_failed'],
    ['POST', '/api/v1/customers', ['Harbor Market'], '400 validation_failed'],
  ])('to %s %s with the body %j is %s', async (method, path, body, expected) => {
    const admin = await signUpCompany(server);

    expect(describeResponse(await admin.request(method, path, body))).toBe(expected);
  });

  test('to a request without a token is 401', async () => {
    const response = await createTestClient(server).request('GET', '/api/v1/customers');

    expect(describeResponse(response)).toBe('401 unauthenticated');
  });

  test('to a reference to a missing row names the field', async () => {
    const admin = await signUpCompany(server);

    const { body } = await admin.request('POST', '/api/v1/branches', { customerId: randomUUID(), name: 'Pier' });

    expect(body.error).toMatchObject({ code: 'reference_not_found', field: 'customerId' });
  });

  test('to a body over 1 MB is 413', async () => {
    const admin = await signUpCompany(server);

    const response = await admin.request('POST', '/api/v1/customers', { name: 'a'.repeat(1024 * 1024) });

    expect(describeResponse(response)).toBe('413 request_too_large');
  });
});
