import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { promisify } from 'node:util';
import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { dropDatabase } from '../../../dev/database.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { startTestServer } from '../../support/startTestServer.js';
import { createTemporaryDatabase } from '../../support/temporaryDatabase.js';
import { createTestClient } from '../../support/testClients.js';
import { createPart } from '../../support/testWork.js';
import { assertDeviceEqualsFreshPull } from '../assertRows.js';
import { openDevice, setUpAssignedDevice, stopProxies } from './scenarioDevice.js';

const runCommand = promisify(execFile);
const server = setUpTestServer();
afterAll(stopProxies);

let backupUrl, restoredServer, admin, devices;

/** Starts a server on a copy of the database and the files as they are now. */
async function startRestoredServer() {
  const { databaseUrl, mediaDirectory } = server.context.config;
  backupUrl = await createTemporaryDatabase();
  const dump = await runCommand('pg_dump', ['--format=custom', databaseUrl], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  const restore = runCommand('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${backupUrl}`]);
  restore.child.stdin.end(dump.stdout);
  await restore;

  restoredServer = await startTestServer({ DATABASE_URL: backupUrl });
  await cp(mediaDirectory, restoredServer.context.config.mediaDirectory, { recursive: true });
}

async function syncSequentially(...someDevices) {
  for (const device of someDevices) await device.syncUntilIdle();
}

beforeAll(async () => {
  const { device: technicianDevice, workOrderId, customerId, ...clients } = await setUpAssignedDevice(server);
  const part = await createPart(clients.admin);
  const warehouse = await clients.admin.create('warehouses', { name: 'Truck 1' });
  const usage = { workOrderId, partId: part.id, warehouseId: warehouse.id };
  await technicianDevice.createRow('partUsage', { ...usage, quantity: 3 });
  await technicianDevice.attachFile(workOrderId, 'Before the backup');
  await technicianDevice.syncUntilIdle();
  const [adminDevice, cameraDevice] = [await openDevice(clients.admin), await openDevice(clients.assignee)];

  await startRestoredServer();

  const workOrder = await adminDevice.createRow('workOrder', {
    customerId,
    description: 'Ice machine',
    assigneeIds: [clients.assignee.user.id],
  });
  adminDevice.clockOffsetMs = 10 * MS_PER_DAY;
  await syncSequentially(adminDevice, technicianDevice);
  await technicianDevice.createRow('partUsage', { ...usage, quantity: 4 });
  await technicianDevice.createRow('note', { workOrderId: workOrder.id, body: 'Needs a new pump' });
  await technicianDevice.attachFile(workOrder.id, 'After the backup');
  await technicianDevice.syncUntilIdle();
  await technicianDevice.client.clearCache();
  await technicianDevice.restart();
  // This device does not pull after its upload, so the backup knows its cursor.
  await cameraDevice.attachFile(workOrderId, 'Never pulled');
  await cameraDevice.client.runUploads();

  admin = createTestClient(restoredServer, clients.admin);
  const technician = createTestClient(restoredServer, clients.assignee);
  devices = [
    { ...technicianDevice, httpClient: technician },
    { ...adminDevice, httpClient: admin },
    { ...cameraDevice, httpClient: technician },
  ];
  for (const { proxy } of devices) proxy.serverUrl = restoredServer.url;
  await syncSequentially(...devices, ...devices);
});

afterAll(async () => {
  await restoredServer.stop();
  await dropDatabase(backupUrl);
});

describe('after a restore from a backup', () => {
  test('a usage from before the backup and one from after it each count once', async () => {
    expect(await admin.list('stock')).toMatchObject([{ onHand: '-7' }]);
  });

  test('a save that waited 10 days for its first sync is resent', async () => {
    expect(await admin.list('work-orders', { q: 'Ice machine' })).toHaveLength(1);
  });

  test("a note is applied although it was resent before another device's work order", async () => {
    expect(await admin.list('notes')).toMatchObject([{ body: 'Needs a new pump' }]);
  });

  test('every file is stored once', async () => {
    const attachments = await admin.list('attachments');

    const contents = await Promise.all(attachments.map(async ({ fileUrl }) => String(await admin.get(fileUrl))));

    expect(contents.sort()).toEqual(['After the backup', 'Before the backup', 'Never pulled']);
  });

  test('every device has the rows of a fresh pull and no rejection', async () => {
    for (const device of devices) await assertDeviceEqualsFreshPull(device);

    expect(devices.flatMap((device) => device.listRejectionCodes())).toEqual([]);
  });
});
