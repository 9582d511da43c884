import { once } from 'node:events';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { runAdminStatement } from '../../dev/database.js';
import { createTestClient, signUpCompany, TEST_PASSWORD } from '../support/testClients.js';
import { waitForQueuedJobs } from '../support/waitForQueuedJobs.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment } from './createDeployment.js';
import { subscribeToChanges } from './subscribeToChanges.js';

let deployment;
let server;
let admin;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer({ LOG_LEVEL: 'debug' });
});
beforeEach(async () => {
  admin = await signUpCompany(server);
});
afterAll(() => deployment.close());

/** Ends the server's connections to this test's database, and waits until they are gone. */
function terminateConnections() {
  return deployment.db.query(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
  );
}

async function withDatabaseDown(runAction) {
  await runAdminStatement(`ALTER DATABASE ${deployment.db.database} ALLOW_CONNECTIONS false`);
  try {
    await terminateConnections();
    return await runAction();
  } finally {
    await runAdminStatement(`ALTER DATABASE ${deployment.db.database} ALLOW_CONNECTIONS true`);
  }
}

/** Invites a user while SMTP is down, and starts SMTP again after the first attempt has failed. */
async function inviteWithSmtpDown(email) {
  await deployment.stopSmtp();
  const user = await admin.create('users', { name: 'Marco Ortiz', email });
  const { url } = await admin.post(`/api/v1/users/${user.id}/invitation`);
  const failedJobQuery = 'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL';
  await waitUntil(async () => (await deployment.db.query(failedJobQuery)).rowCount > 0);
  await deployment.restartSmtp();
  return new URL(url).searchParams.get('token');
}

test('a push that loses its database connection gets 503, and its retry is applied once', async () => {
  const mutations = [buildCreate('customer', { name: 'Harbor Market' })];
  const { waitForBlockedWrites, unblockCommits } = await deployment.blockCommits();
  const response = admin.request('POST', '/sync', { mutations });
  await waitForBlockedWrites(1);

  await terminateConnections();
  await unblockCommits();

  expect(await response).toMatchObject({ status: 503, body: { error: { code: 'service_unavailable' } } });
  expect(await admin.push(mutations)).toMatchObject([{ status: 'applied' }]);
  expect(await admin.list('customers')).toHaveLength(1);
});

test.each(['/health', '/sync'])('GET %s gets 503 while the database is down, and 200 afterwards', async (path) => {
  const response = await withDatabaseDown(() => admin.request('GET', path));

  expect(response.status).toBe(503);
  expect((await admin.request('GET', path)).status).toBe(200);
});

test('a device is told to pull when the database is back, since it may have missed a change', async () => {
  const socket = await subscribeToChanges(server, admin);
  const outputLength = server.getOutput().length;
  const hasFailedToReconnect = () =>
    /not currently accepting.*change listener/.test(server.getOutput().slice(outputLength));

  await withDatabaseDown(() => waitUntil(hasFailedToReconnect));

  const [message] = await once(socket, 'message');
  expect(JSON.parse(message)).toEqual({ type: 'changed' });
});

test('mail is sent once after an SMTP outage', async () => {
  await inviteWithSmtpDown('delayed@example.com');

  await waitForQueuedJobs(deployment.db);

  expect(deployment.listMail('delayed@example.com')).toHaveLength(1);
});

test('the log holds no token or password', async () => {
  const linkToken = await inviteWithSmtpDown('logged@example.com');
  const { key } = await admin.create('api-keys', { label: 'Accounting' });
  const credentials = { email: admin.user.email, password: TEST_PASSWORD };
  await createTestClient(server, { token: key }).list('customers');
  await admin.request('GET', `/portal/link?token=${linkToken}`);
  await admin.request('GET', `/missing?token=${linkToken}`);
  await admin.request('POST', '/auth/login', credentials);
  await withDatabaseDown(async () => {
    await admin.request('POST', '/auth/login', credentials);
    await admin.request('POST', '/auth/magic/verify', { token: linkToken });
  });
  await admin.request('GET', '/last-request');
  await waitUntil(() => server.getOutput().includes('/last-request'));

  const secrets = [TEST_PASSWORD, admin.token, key, linkToken, deployment.environment.DATABASE_URL];
  expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
});

test('the worker resumes after it loses its connection while it records a result', async () => {
  const otherAdmin = await signUpCompany(server);
  await deployment.db.query(`
    CREATE FUNCTION end_connection() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NULL; END';
    CREATE TRIGGER end_connection AFTER DELETE ON graphile_worker._private_jobs EXECUTE FUNCTION end_connection()`);
  await admin.post('/auth/magic', { email: admin.user.email });
  await waitUntil(() => server.getOutput().includes('Failed to complete jobs'));
  await deployment.db.query('DROP FUNCTION end_connection CASCADE');

  await otherAdmin.post('/auth/magic', { email: otherAdmin.user.email });

  const mail = await waitUntil(() => deployment.listMail(otherAdmin.user.email)[0]);
  expect(mail.subject).toBe('Your sign-in link for Northside Refrigeration');
});
