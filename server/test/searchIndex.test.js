import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { indexPendingSearchEntries } from '../src/repositories/indexPendingSearchEntries.js';
import { withReadTransaction } from '../src/repositories/transactions.js';

const server = setUpTestServer();

async function searchNames(client, collection, q) {
  return (await client.list(collection, { q })).map((row) => row.name);
}

function searchCustomerIds(client, pattern, maxCount) {
  return withReadTransaction(server.context.pool, client.user, async (db) => {
    const { rows } = await db.query("SELECT search_row_ids('customers', $1, $2) AS ids", [pattern, maxCount]);
    return rows[0].ids;
  });
}

describe.each([
  ['pending', () => undefined],
  ['in the trigram index', () => indexPendingSearchEntries(server.context.pool)],
])('a text that is %s', (state, prepareIndex) => {
  async function setUpCustomer() {
    const admin = await signUpCompany(server);
    const customer = await admin.create('customers', { name: 'Harbor Market' });
    await prepareIndex();
    return { admin, customer };
  }

  test('finds its row', async () => {
    const { admin } = await setUpCustomer();

    expect(await searchNames(admin, 'customers', 'harbor')).toEqual(['Harbor Market']);
  });

  test('is replaced when its row is renamed', async () => {
    const { admin, customer } = await setUpCustomer();

    await admin.update('customers', customer.id, { name: 'Summit Bakery' });

    expect(await searchNames(admin, 'customers', 'summit')).toEqual(['Summit Bakery']);
    expect(await searchNames(admin, 'customers', 'harbor')).toEqual([]);
  });

  test('is removed with its row', async () => {
    const { admin, customer } = await setUpCustomer();

    await admin.delete('customers', customer.id);

    expect(await searchCustomerIds(admin, '%harbor%', 10)).toEqual([]);
  });

  test('is not found by another company', async () => {
    await setUpCustomer();

    expect(await searchCustomerIds(await signUpCompany(server), '%harbor%', 10)).toEqual([]);
  });
});

test('indexing continues past a full batch', async () => {
  const { pool } = server.context;
  const admin = await signUpCompany(server);
  await admin.push(['Harbor Market', 'Harbor Hotel', 'Summit Bakery'].map((name) => buildCreate('customer', { name })));

  await indexPendingSearchEntries(pool, { batchSize: 2 });

  expect((await pool.query('SELECT FROM pending_search_entries')).rowCount).toBe(0);
});

test('the index returns null instead of an incomplete list', async () => {
  const admin = await signUpCompany(server);
  await admin.push(['Harbor Market', 'Harbor Hotel'].map((name) => buildCreate('customer', { name })));

  expect(await searchCustomerIds(admin, '%harbor%', 1)).toBeNull();
});

test.each([1, 10])("a customer's name finds all of its %i work orders", async (workOrderCount) => {
  const admin = await signUpCompany(server);
  await createWorkOrder(admin);
  const { id: customerId } = await admin.create('customers', { name: 'Summit Bakery' });
  await admin.push(
    Array.from({ length: workOrderCount }, () => buildCreate('workOrder', { customerId, description: 'Leak' })),
  );

  expect(await admin.list('work-orders', { q: 'summit' })).toHaveLength(workOrderCount);
});

test('a term too short for the index still matches', async () => {
  const admin = await signUpCompany(server);
  await admin.push(['A1 Diner', 'Harbor Hotel'].map((name) => buildCreate('customer', { name })));

  expect(await searchNames(admin, 'customers', 'a1')).toEqual(['A1 Diner']);
});

test('a supplier number finds its part only for roles that read supplier numbers', async () => {
  const admin = await signUpCompany(server);
  const part = await admin.create('parts', { sku: 'F1', name: 'Filter' });
  const supplier = await admin.create('suppliers', { name: 'Baker Supply' });
  await admin.create('supplier-parts', { partId: part.id, supplierId: supplier.id, supplierSku: 'BK9041' });

  expect(await searchNames(admin, 'parts', 'BK9041')).toEqual(['Filter']);
  expect(await searchNames(await addUser(admin, 'subcontractor'), 'parts', 'BK9041')).toEqual([]);
});
