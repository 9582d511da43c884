import { once } from 'node:events';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { addCalendarDays } from '@wrenchbook/domain/values/dates.js';
import { createTemporaryDatabase } from '../support/temporaryDatabase.js';
import { createTestClient, createWorkOrder, signUpCompany } from '../support/testClients.js';
import { uploadFile } from '../support/testFiles.js';
import { waitForQueuedJobs } from '../support/waitForQueuedJobs.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment } from './createDeployment.js';
import { subscribeToChanges } from './subscribeToChanges.js';

let deployment;
let servers;
let initialCounts;
let firstClient;
let secondClient;

beforeAll(async () => {
  deployment = await createDeployment(await createTemporaryDatabase());
  servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  const { rows } = await deployment.db.query(
    'SELECT (SELECT count(*)::int FROM companies) AS companies, (SELECT count(*)::int FROM users) AS users',
  );
  [initialCounts] = rows;
});
beforeEach(async () => {
  firstClient = await signUpCompany(servers[0]);
  secondClient = createTestClient(servers[1], firstClient);
});
afterAll(() => deployment.close());

test('servers that start together on an empty database migrate it and load no demo data', () => {
  expect(initialCounts).toEqual({ companies: 0, users: 0 });
});

test('a push that reaches both servers at once is applied once', async () => {
  const { id: customerId } = await firstClient.create('customers', { name: 'Harbor Market' });
  const buildDraft = () => buildCreate('workOrder', { customerId, description: 'Cooler is warm' });
  const repeatedDraft = buildDraft();

  await Promise.all([
    firstClient.push([repeatedDraft, buildDraft()]),
    secondClient.push([repeatedDraft, buildDraft()]),
  ]);

  const { changes } = await secondClient.pull();
  expect(changes.workOrder.map(({ number }) => number).sort()).toEqual(['WO-00001', 'WO-00002', 'WO-00003']);
});

test('a write on one server is announced to a device on the other', async () => {
  const socket = await subscribeToChanges(servers[1], firstClient);

  const [[message]] = await Promise.all([once(socket, 'message'), firstClient.create('customers', { name: 'Harbor' })]);

  expect(JSON.parse(message)).toEqual({ type: 'changed' });
});

test('a file uploaded to one server is served by the other', async () => {
  const { id: ownerId } = await createWorkOrder(firstClient);

  const { fileUrl } = await uploadFile(firstClient, { ownerId, kind: 'document' }, 'Wiring notes', 'notes.txt');

  expect(String(await secondClient.get(fileUrl))).toBe('Wiring notes');
});

test('a starting server and jobs:daily at once create one work order and one mail', async () => {
  const warrantyEnd = addCalendarDays(new Date().toISOString().slice(0, 10), 10);
  const { id: equipmentId } = await firstClient.create('equipment', { serial: 'KC-1', warrantyEnd });
  await firstClient.create('maintenance-schedules', { equipmentId, intervalValue: 3, intervalUnit: 'month' });
  await firstClient.create('notification-rules', {
    event: 'warranty_ending',
    leadDays: 30,
    recipients: ['technician'],
  });
  const { waitForBlockedWrites, unblockCommits } = await deployment.blockCommits();

  const command = deployment.runEntryPoint('runDailyJobs.js');
  const server = await deployment.startServer();
  await waitForBlockedWrites(2);
  await unblockCommits();

  expect(await command.exitCode).toBe(0);
  await waitUntil(() => server.getOutput().includes('"errorCount":0'));
  await waitForQueuedJobs(deployment.db);
  expect(await firstClient.list('work-orders')).toHaveLength(1);
  expect(deployment.listMail(firstClient.user.email)).toHaveLength(1);
});
