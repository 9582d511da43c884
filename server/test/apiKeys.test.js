import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createTestClient, createUniqueEmail, signUpCompany } from '../../test/support/testClients.js';

const RATE_LIMIT_PER_MINUTE = 40;
const server = setUpTestServer({ RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT_PER_MINUTE) });

async function setUpApiKey(fields) {
  const admin = await signUpCompany(server);
  const apiKey = await admin.create('api-keys', { label: 'Accounting', ...fields });
  return { admin, apiKey, client: createTestClient(server, { token: apiKey.key }) };
}

test('a new key writes rows of its company', async () => {
  const { admin, client } = await setUpApiKey();

  await client.create('customers', { name: 'Harbor Market' });

  expect(await admin.list('customers')).toMatchObject([{ name: 'Harbor Market' }]);
});

test('later reads return the prefix of the key but not the key', async () => {
  const { admin, apiKey } = await setUpApiKey();

  const row = await admin.read('api-keys', apiKey.id);

  expect(row.keyPrefix).toBe(apiKey.key.slice(0, 10));
  expect(JSON.stringify(row)).not.toContain(apiKey.key);
});

test('the database holds only a hash of the key', async () => {
  const { apiKey } = await setUpApiKey();

  const { rows } = await server.context.pool.query(
    'SELECT * FROM api_keys JOIN api_key_secrets ON api_key_id = id WHERE id = $1',
    [apiKey.id],
  );

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(apiKey.key.slice(10));
});

test('a read-only key cannot write', async () => {
  const { client } = await setUpApiKey({ isReadOnly: true });

  const response = await client.request('POST', '/api/v1/customers', { name: 'Harbor Market' });

  expect(response.status).toBe(403);
  expect(await client.list('customers')).toEqual([]);
});

test.each([
  ['users', { name: 'Eve Stone', email: createUniqueEmail() }],
  ['api-keys', { label: 'Second' }],
])('a read-write key cannot create %s', async (collection, fields) => {
  const { client } = await setUpApiKey();

  const response = await client.request('POST', `/api/v1/${collection}`, fields);

  expect(response.status).toBe(403);
});

test('a dispatcher cannot create a key', async () => {
  const dispatcher = await addUser(await signUpCompany(server), 'dispatcher');

  const response = await dispatcher.request('POST', '/api/v1/api-keys', { label: 'Accounting' });

  expect(response.status).toBe(403);
});

test('a key needs a label', async () => {
  const admin = await signUpCompany(server);

  const response = await admin.request('POST', '/api/v1/api-keys');

  expect(response.body.error).toMatchObject({ code: 'validation_failed', field: 'label' });
});

test('a revoked key is refused', async () => {
  const { admin, apiKey, client } = await setUpApiKey();

  await admin.update('api-keys', apiKey.id, { revokedAt: '2027-01-11T09:00:00Z' });

  expect((await client.request('GET', '/api/v1/customers')).status).toBe(401);
});

test('a deleted key is refused', async () => {
  const { admin, apiKey, client } = await setUpApiKey();

  await admin.delete('api-keys', apiKey.id);

  expect((await client.request('GET', '/api/v1/customers')).status).toBe(401);
});

test('a key records its last use', async () => {
  server.setNow('2027-01-11T09:00:00Z');
  const { admin, apiKey, client } = await setUpApiKey();

  await client.list('customers');

  expect((await admin.read('api-keys', apiKey.id)).lastUsedAt).toBe('2027-01-11T09:00:00.000Z');
});

test('a repeated Idempotency-Key creates no second key', async () => {
  const admin = await signUpCompany(server);
  const createKey = () =>
    admin.request('POST', '/api/v1/api-keys', { label: 'Accounting' }, { 'idempotency-key': '1' });
  await createKey();

  const response = await createKey();

  expect(response.body.error.code).toBe('already_exists');
  expect(await admin.list('api-keys')).toHaveLength(1);
});

test('a key past the rate limit gets 429 while other callers are served', async () => {
  const { admin, client } = await setUpApiKey();
  for (let index = 0; index < RATE_LIMIT_PER_MINUTE; index += 1) await client.get('/api/v1/company');

  const response = await client.request('GET', '/api/v1/company');

  expect(response.body.error.code).toBe('rate_limited');
  expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
  expect((await admin.request('GET', '/api/v1/company')).status).toBe(200);
});
