import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { createApiClient } from '@wrenchbook/mobile/services/api/createApiClient.js';
import { createAccountStorage } from '@wrenchbook/mobile/services/storage/createAccountStorage.js';
import { openSyncClient } from '@wrenchbook/mobile/sync/openSyncClient.js';
import { createBlobFiles } from '../../../dev/createBlobFiles.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { addUser, createWorkOrder, signUpCompany } from '../../support/testClients.js';
import { startFaultProxy } from './startFaultProxy.js';

const proxies = [];

/** Stops the proxy of every device opened so far. */
export function stopProxies() {
  proxies.splice(0).forEach((proxy) => proxy.stop());
}

/** The app's sync client after its first pull, behind its own proxy. It sends only when a test tells it to. */
export async function openDevice({ server, token, user }) {
  const proxy = await startFaultProxy(server.url);
  proxies.push(proxy);
  const device = { proxy, keyValueStorage: createMemoryStorage(), files: createBlobFiles(), clockOffsetMs: 0 };
  const getState = () => device.client.store.getState();
  const getRow = (entity, id) => device.client.database.getRow(entity, id);

  async function restart({ timeoutMs } = {}) {
    device.client = await openSyncClient({
      user: { id: user.id, companyId: user.companyId, role: user.role },
      api: createApiClient({ serverUrl: proxy.url, token, timeoutMs }),
      storage: createAccountStorage(device.keyValueStorage, 'test'),
      files: device.files,
      uploadDirectory: 'uploads',
      getNow: () => new Date(Date.now() + device.clockOffsetMs).toISOString(),
    });
  }

  async function syncUntilIdle() {
    do {
      await device.client.runSync();
      await device.client.runUploads();
    } while (getState().pendingMutations.length > 0 || getState().uploads.some(({ status }) => status === 'uploaded'));
  }

  async function createRow(entity, fields) {
    const mutation = buildCreate(entity, fields);
    await device.client.save([mutation]);
    return getRow(entity, mutation.rowId);
  }

  function attachFile(ownerId, content = 'Readings') {
    const file = { uri: URL.createObjectURL(new Blob([content])), mime: 'text/plain', sizeBytes: content.length };
    return device.client.addUpload(file, { ownerType: 'work_order', ownerId, kind: 'document', fileName: 'log.txt' });
  }

  await restart();
  await syncUntilIdle();
  return Object.assign(device, {
    getState,
    getRow,
    listRows: (entity) => device.client.database.listRows(entity),
    listRejectionCodes: () => getState().rejectedMutations.map(({ error }) => error.code),
    listStoredKeys: (prefix) => [...device.keyValueStorage.values.keys()].filter((key) => key.includes(prefix)),
    createRow,
    updateRow: (entity, id, values) => device.client.save([buildUpdate(entity, getRow(entity, id), values)]),
    attachFile,
    restart,
    syncUntilIdle,
  });
}

/** Creates a company in which one work order is assigned to a technician, and opens the technician's device. */
export async function setUpAssignedDevice(server) {
  const admin = await signUpCompany(server);
  const assignee = await addUser(admin, 'technician');
  const { id: workOrderId, customerId } = await createWorkOrder(admin, {
    type: 'information',
    assigneeIds: [assignee.user.id],
  });
  return { admin, assignee, workOrderId, customerId, device: await openDevice(assignee) };
}

export async function closeWorkOrder(admin, workOrderId) {
  await admin.update('work-orders', workOrderId, { status: 'completed' });
  await admin.update('work-orders', workOrderId, { status: 'closed' });
}

export function reopenWorkOrder(admin, workOrderId) {
  return admin.update('work-orders', workOrderId, { status: 'assigned', statusReason: 'Late work' });
}
