import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { createTestClient, createWorkOrder, signUpCompany } from '../support/testClients.js';
import { uploadFile } from '../support/testFiles.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment } from './createDeployment.js';
import { subscribeToChanges } from './subscribeToChanges.js';

let deployment;
let server;
let admin;

beforeAll(async () => {
  deployment = await createDeployment();
});
beforeEach(async () => {
  if (!server?.isRunning()) server = await deployment.startServer();
  admin = await signUpCompany(server);
});
afterAll(() => deployment.close());

async function killAndRestartServer(environment) {
  await server.kill('SIGKILL');
  server = await deployment.startServer(environment);
  admin = createTestClient(server, admin);
}

/** Kills the server while the transaction of `sendRequest` is about to commit, and starts a new one. */
async function killServerDuringRequest(sendRequest) {
  const { waitForBlockedWrites, unblockCommits } = await deployment.blockCommits();
  const failure = expect(sendRequest()).rejects.toThrow('fetch failed');
  await waitForBlockedWrites(1);
  await killAndRestartServer();
  await unblockCommits();
  await failure;
}

test('after a kill during a push, resending applies each mutation once and leaves no gap in the numbers', async () => {
  const { id: customerId } = await admin.create('customers', { name: 'Harbor Market' });
  const acknowledged = buildCreate('workOrder', { customerId, description: 'Acknowledged' });
  const interrupted = buildCreate('workOrder', { customerId, description: 'Interrupted' });
  await admin.push([acknowledged]);
  const { cursor } = await admin.pull();

  await killServerDuringRequest(() => admin.push([interrupted], cursor));

  expect(await admin.list('work-orders')).toMatchObject([{ number: 'WO-00001', description: 'Acknowledged' }]);
  await admin.push([acknowledged, interrupted], cursor);
  const { changes } = await admin.pull(cursor);
  expect(changes.workOrder).toMatchObject([{ number: 'WO-00002', description: 'Interrupted' }]);
});

test('after a kill during an upload, acknowledged files remain and the retry stores the whole file', async () => {
  const bytes = randomBytes(500_000);
  const fields = { ownerId: (await createWorkOrder(admin)).id, kind: 'document' };
  const interruptedFields = { ...fields, id: randomUUID() };
  await uploadFile(admin, fields, bytes);

  await killServerDuringRequest(() => uploadFile(admin, interruptedFields, bytes));
  await uploadFile(admin, interruptedFields, bytes);

  const downloads = await Promise.all((await admin.list('attachments')).map(({ fileUrl }) => admin.get(fileUrl)));
  expect(downloads.map((download) => download.equals(bytes))).toEqual([true, true]);
});

test('mail that a killed server was sending goes out once its lock is 5 minutes old', async () => {
  const unresponsiveSmtpServer = createServer().listen(0, '127.0.0.1');
  await once(unresponsiveSmtpServer, 'listening');
  await killAndRestartServer({ SMTP_URL: `smtp://127.0.0.1:${unresponsiveSmtpServer.address().port}` });
  await Promise.all([
    once(unresponsiveSmtpServer, 'connection'),
    admin.post('/auth/magic', { email: admin.user.email }),
  ]);
  await deployment.db.query("UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '5 minutes'");

  await killAndRestartServer();
  unresponsiveSmtpServer.close();

  const mail = await waitUntil(() => deployment.listMail(admin.user.email)[0]);
  expect(mail.subject).toBe('Your sign-in link for Northside Refrigeration');
});

test('SIGTERM lets a running request finish, then ends the process although clients keep their connections', async () => {
  await subscribeToChanges(server, admin);
  const { waitForBlockedWrites, unblockCommits } = await deployment.blockCommits();
  const response = admin.request('POST', '/api/v1/customers', { name: 'Harbor Market' });
  await waitForBlockedWrites(1);

  server.kill('SIGTERM');
  await waitUntil(() => server.getOutput().includes('shutting down'));
  await unblockCommits();

  expect((await response).status).toBe(201);
  await waitUntil(() => !server.isRunning());
  expect(await server.exitCode).toBe(0);
});

test('a server does not start with a MEDIA_DIRECTORY that it cannot create', async () => {
  const { exitCode, getOutput } = deployment.runEntryPoint('main.js', { MEDIA_DIRECTORY: '/dev/null/media' });

  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('MEDIA_DIRECTORY must be a writable directory');
});
