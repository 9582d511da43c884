import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { MAX_PUSH_MUTATIONS } from '@wrenchbook/domain/sync/syncScope.js';
import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { createSessionStore } from '@wrenchbook/mobile/store/createSessionStore.js';
import { PAGE_SIZE } from '@wrenchbook/server/services/sync/readPage.js';
import { vi } from 'vitest';
import { WebSocket } from 'ws';
import { createBlobFiles } from '../../../dev/createBlobFiles.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { createWorkOrder, TEST_PASSWORD } from '../../support/testClients.js';
import { createPart } from '../../support/testWork.js';
import { waitUntil } from '../../support/waitUntil.js';
import { setUpAssignedDevice, stopProxies } from './scenarioDevice.js';
import { dropRequest } from './startFaultProxy.js';

// Node 20 has no global WebSocket.
beforeEach(() => vi.stubGlobal('WebSocket', WebSocket));

const server = setUpTestServer();
afterAll(stopProxies);

const getStoredText = ({ values }) => [...values.values()].join();

let admin, assignee, device, workOrderId;
beforeEach(async () => {
  ({ admin, assignee, device, workOrderId } = await setUpAssignedDevice(server));
});

test('a role change rebuilds the cache without prices', async () => {
  await createPart(admin, { price: '98.76' });
  await device.syncUntilIdle();

  await admin.update('users', assignee.user.id, { role: 'subcontractor' });
  await device.syncUntilIdle();

  expect(device.listRows('part')).toHaveLength(1);
  expect(getStoredText(device.keyValueStorage)).not.toContain('"98.76"');
});

test('a role change keeps the queue', async () => {
  await device.createRow('note', { workOrderId, body: 'Gate code 4411' });

  await admin.update('users', assignee.user.id, { role: 'subcontractor' });
  await device.syncUntilIdle();

  expect(await admin.list('notes')).toHaveLength(1);
});

test("a subcontractor's unsent part usage still shows after a restart", async () => {
  const [part, warehouse] = [await createPart(admin), await admin.create('warehouses', { name: 'Truck 2' })];
  await admin.update('users', assignee.user.id, { role: 'subcontractor', defaultWarehouseId: warehouse.id });
  await device.syncUntilIdle();
  await device.createRow('partUsage', { workOrderId, partId: part.id, warehouseId: warehouse.id, quantity: 3 });

  await device.restart();

  expect(device.listRows('stock')).toMatchObject([{ onHand: '-3' }]);
});

test('a queue of several pushes survives a pull that fails on its second page', async () => {
  const rowCount = Math.max(PAGE_SIZE, MAX_PUSH_MUTATIONS) + 1;
  await device.client.save(Array.from({ length: rowCount }, () => buildCreate('customer', { name: 'Pier Gym' })));
  let pageCount = 0;
  device.proxy.handleRequest = ({ request, forwardRequest }) => {
    if (request.method === 'GET') pageCount += 1;
    return pageCount === 2 ? { status: 503 } : forwardRequest();
  };
  await expect(device.client.runSync()).rejects.toThrow('503');
  expect(device.getState().pendingMutations).toHaveLength(rowCount);

  device.proxy.handleRequest = null;
  await device.syncUntilIdle();
  await device.restart();

  expect(device.listRows('customer').filter(({ name }) => name === 'Pier Gym')).toHaveLength(rowCount);
});

test('a work order that an id list wrongly left out comes back', async () => {
  const other = await createWorkOrder(admin, { assigneeIds: [assignee.user.id] });
  await device.syncUntilIdle();
  await admin.update('work-orders', other.id, { assigneeIds: [] });
  device.proxy.handleRequest = ({ request, forwardRequest }) =>
    request.url === '/sync/work-order-ids' ? { status: 200, body: '{"ids":[]}' } : forwardRequest();
  await device.syncUntilIdle();

  await device.syncUntilIdle();

  expect(device.listRows('workOrder')).toMatchObject([{ id: workOrderId }]);
});

test('a fetched work order loses its deleted note when it starts to sync', async () => {
  const other = await createWorkOrder(admin);
  const note = await admin.create('notes', { workOrderId: other.id, body: 'Wrong site' });
  await device.client.fetchWorkOrder(other.id);

  await admin.delete('notes', note.id);
  await admin.update('work-orders', other.id, { assigneeIds: [assignee.user.id] });
  await device.syncUntilIdle();

  expect(device.listRows('note')).toEqual([]);
});

test('an applied save leaves the storage after the resend window', async () => {
  await device.createRow('note', { workOrderId, body: 'Gate code 4411' });
  await device.syncUntilIdle();

  device.clockOffsetMs = 8 * MS_PER_DAY;
  await device.syncUntilIdle();

  expect(device.listStoredKeys('save:')).toEqual([]);
});

describe('a session with an unsent note', () => {
  let keyValueStorage, sessionStore;
  const getSession = () => sessionStore.getState().session;
  const buildNote = () => buildCreate('note', { workOrderId, body: 'Gate code 4411' });

  async function signIn() {
    device.proxy.handleRequest = null;
    const credentials = await admin.post('/auth/login', { email: admin.user.email, password: TEST_PASSWORD });
    await sessionStore.getState().startSession({ ...credentials, serverUrl: device.proxy.url });
    await getSession().triggerSync();
  }

  beforeEach(async () => {
    keyValueStorage = createMemoryStorage();
    sessionStore = createSessionStore({
      keyValueStorage,
      secureStorage: createMemoryStorage(),
      files: createBlobFiles(),
      connectivity: { subscribe: () => () => undefined },
    });
    await signIn();
    device.proxy.handleRequest = dropRequest;
    await getSession().syncClient.save([buildNote()]);
    await getSession().triggerSync();
  });
  afterEach(() => sessionStore.getState().closeSession());

  test('loses its cache at sign-out', async () => {
    expect(getStoredText(keyValueStorage)).toContain('Harbor Market');

    await sessionStore.getState().signOut();

    expect(getStoredText(keyValueStorage)).not.toContain('Harbor Market');
  });

  test('sends the note after a sign-out and the next sign-in', async () => {
    await sessionStore.getState().signOut();

    await signIn();

    expect(await admin.list('notes')).toMatchObject([{ body: 'Gate code 4411' }]);
  });

  test('leaves nothing when the user discards the note at sign-out', async () => {
    await sessionStore.getState().signOut({ isUnsentWorkDiscarded: true });

    expect(getStoredText(keyValueStorage)).toBe('');
  });

  test('ends at a 401, losing its cache and keeping the note', async () => {
    await admin.request('POST', '/auth/logout', {}, { authorization: `Bearer ${getSession().token}` });
    device.proxy.handleRequest = null;

    await getSession().triggerSync();
    await waitUntil(() => !getStoredText(keyValueStorage).includes('Harbor Market'));

    expect(sessionStore.getState()).toMatchObject({ session: null, isExpired: true });
    expect(getStoredText(keyValueStorage)).toContain('Gate code 4411');
  });

  test('refuses a save after it has ended', async () => {
    const { syncClient } = getSession();

    await sessionStore.getState().signOut();

    await expect(syncClient.save([buildNote()])).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
