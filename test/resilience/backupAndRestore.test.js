import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { runAdminStatement } from '../../dev/database.js';
import { createTemporaryDatabase } from '../support/temporaryDatabase.js';
import { addUser, createTestClient, createWorkOrder, signUpCompany } from '../support/testClients.js';
import { uploadFile } from '../support/testFiles.js';
import { createDeployment } from './createDeployment.js';

// The steps are those of docs/deployment.md, run as a role with only the rights that it lists.

const runCommand = promisify(execFile);
const owner = {
  username: `wrenchbook_test_${randomBytes(6).toString('hex')}`,
  password: randomBytes(16).toString('hex'),
};
const deployments = [];

let backupDirectory;
let admin;
let earlierCursor;
let laterCursor;
let mutations;

async function createOwnedDeployment() {
  const url = new URL(await createTemporaryDatabase());
  await runAdminStatement(`ALTER DATABASE ${url.pathname.slice(1)} OWNER TO ${owner.username}`);
  const deployment = await createDeployment(Object.assign(url, owner).href);
  deployments.push(deployment);
  return deployment;
}

async function writeBackup({ DATABASE_URL, MEDIA_DIRECTORY }) {
  await runCommand('pg_dump', ['--format=custom', `--file=${backupDirectory}/wrenchbook.dump`, DATABASE_URL]);
  await cp(MEDIA_DIRECTORY, `${backupDirectory}/media`, { recursive: true });
}

async function restoreBackup({ DATABASE_URL, MEDIA_DIRECTORY }) {
  const options = ['--no-owner', '--single-transaction', `--dbname=${DATABASE_URL}`];
  await runCommand('pg_restore', [...options, `${backupDirectory}/wrenchbook.dump`]);
  await cp(`${backupDirectory}/media`, MEDIA_DIRECTORY, { recursive: true });
}

beforeAll(async () => {
  await runAdminStatement(`CREATE ROLE ${owner.username} LOGIN PASSWORD '${owner.password}' IN ROLE wrenchbook_app`);
  backupDirectory = await mkdtemp(path.join(tmpdir(), 'wrenchbook-backup-'));
  const original = await createOwnedDeployment();
  admin = await signUpCompany(await original.startServer());
  const { id: workOrderId } = await createWorkOrder(admin);
  mutations = ['Before the backup', 'After the backup'].map((body) => buildCreate('note', { workOrderId, body }));
  await uploadFile(admin, { ownerId: workOrderId, kind: 'document' }, 'Wiring notes', 'notes.txt');
  await admin.push([mutations[0]]);
  earlierCursor = (await admin.pull()).cursor;

  await writeBackup(original.environment);
  await admin.push([mutations[1]]);
  laterCursor = (await admin.pull()).cursor;

  const restored = await createOwnedDeployment();
  await restoreBackup(restored.environment);
  admin = createTestClient(await restored.startServer(), admin);
});

afterAll(async () => {
  await Promise.all(deployments.map(({ close }) => close()));
  await runAdminStatement(`DROP ROLE ${owner.username}`);
  await rm(backupDirectory, { recursive: true });
});

test('a session from before the backup reads the restored file', async () => {
  const [attachment] = await admin.list('attachments');

  expect(String(await admin.get(attachment.fileUrl))).toBe('Wiring notes');
});

test('a cursor from before the backup stays valid', async () => {
  expect((await admin.request('GET', `/sync?since=${earlierCursor}`)).status).toBe(200);
});

test('a cursor from after the backup is refused, also once new writes have passed its sequence', async () => {
  await createWorkOrder(admin);

  const pull = await admin.request('GET', `/sync?since=${laterCursor}`);
  const push = await admin.request('POST', '/sync', { cursor: laterCursor, mutations });

  expect([pull.body.error.code, push.body.error.code]).toEqual(['cursor_invalid', 'cursor_invalid']);
});

test('resent mutations restore the lost work and repeat nothing', async () => {
  const results = await admin.push(mutations);

  expect(results.map(({ status }) => status)).toEqual(['applied', 'applied']);
  expect((await admin.list('notes')).map(({ body }) => body).sort()).toEqual(['After the backup', 'Before the backup']);
});

test('row policies apply in the restored database', async () => {
  const subcontractor = await addUser(admin, 'subcontractor');

  expect(await subcontractor.list('work-orders')).toEqual([]);
});
