import { MS_PER_DAY, MS_PER_HOUR } from '@wrenchbook/domain/values/dates.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { closeWorkOrder, reopenWorkOrder, setUpAssignedDevice, stopProxies } from './scenarioDevice.js';

const server = setUpTestServer();
afterAll(stopProxies);

const LABOR_TIMES = { startedAt: '2026-01-12T15:00:00Z', endedAt: '2026-01-12T16:30:00Z' };

let admin, assignee, device, workOrderId, customerId;
beforeEach(async () => {
  ({ admin, assignee, device, workOrderId, customerId } = await setUpAssignedDevice(server));
});

async function closeAndSync() {
  await closeWorkOrder(admin, workOrderId);
  await device.syncUntilIdle();
}

async function reopenAndSync() {
  await reopenWorkOrder(admin, workOrderId);
  await device.syncUntilIdle();
}

describe('offline work on a work order that the office closed', () => {
  test('is kept as rejected, also after a month and a restart', async () => {
    await device.createRow('laborEntry', { workOrderId, ...LABOR_TIMES, description: 'Replaced the fan' });
    await closeAndSync();

    device.clockOffsetMs = 30 * MS_PER_DAY;
    await device.syncUntilIdle();
    await device.restart();

    expect(device.getState().rejectedMutations).toMatchObject([
      { mutation: { fields: { description: 'Replaced the fan' } }, error: { code: 'work_order_closed' } },
    ]);
  });

  test('is applied after the reopening, with its edits and files', async () => {
    const entry = await device.createRow('laborEntry', { workOrderId, ...LABOR_TIMES });
    await device.updateRow('laborEntry', entry.id, { billableHours: '1.25' });
    await device.attachFile(workOrderId);
    await closeAndSync();

    await reopenAndSync();

    expect(await admin.list('labor-entries')).toMatchObject([{ workedHours: '1.50', billableHours: '1.25' }]);
    expect(await admin.list('attachments')).toHaveLength(1);
    expect(device.listRejectionCodes()).toEqual([]);
  });

  test('is retried without the fields that the device has changed again', async () => {
    await device.updateRow('workOrder', workOrderId, { description: 'Older text', priority: 'high' });
    await closeWorkOrder(admin, workOrderId);
    device.proxy.handleRequest = ({ request, forwardRequest }) =>
      request.method === 'POST' ? forwardRequest() : { status: 503 };
    await expect(device.client.runSync()).rejects.toThrow('503');
    device.proxy.handleRequest = null;
    await device.updateRow('workOrder', workOrderId, { description: 'Newer text' });

    await reopenAndSync();

    expect(await admin.read('work-orders', workOrderId)).toMatchObject({ description: 'Newer text', priority: 'high' });
  });

  test('is retried in the order of the edits when the clock was set back between them', async () => {
    await device.updateRow('workOrder', workOrderId, { description: 'Older text' });
    device.clockOffsetMs = -MS_PER_HOUR;
    await device.updateRow('workOrder', workOrderId, { description: 'Newer text' });
    await closeAndSync();

    await reopenAndSync();

    expect((await admin.read('work-orders', workOrderId)).description).toBe('Newer text');
  });
});

test('a note on a reassigned work order is applied once it is assigned back', async () => {
  await device.createRow('note', { workOrderId, body: 'Gate code 4411' });
  await admin.update('work-orders', workOrderId, { assigneeIds: [] });
  await device.syncUntilIdle();
  expect(device.listRejectionCodes()).toEqual(['not_assigned']);

  await admin.update('work-orders', workOrderId, { assigneeIds: [assignee.user.id] });
  await device.syncUntilIdle();

  expect(await admin.list('notes')).toMatchObject([{ body: 'Gate code 4411' }]);
});

describe('a rejected create with a work order, a note and a file that depend on it', () => {
  let mutation, upload;

  beforeEach(async () => {
    const equipment = await device.createRow('equipment', { customerId, serial: 'SN-1' });
    const workOrder = await device.createRow('workOrder', { equipmentId: equipment.id, description: 'Install' });
    await device.createRow('note', { workOrderId: workOrder.id, body: 'On the roof' });
    upload = await device.attachFile(workOrder.id);
    await admin.create('equipment', { customerId, serial: 'sn-1' });
    await device.syncUntilIdle();
    [{ mutation }] = device.getState().rejectedMutations;
  });

  test('keeps them all', () => {
    expect(device.listRejectionCodes()).toEqual(['duplicate_serial', 'reference_not_found', 'reference_not_found']);
    expect(device.getState().uploads).toMatchObject([{ status: 'waiting' }]);
  });

  test('sends them all when it is edited and retried', async () => {
    await device.client.retryRejected(mutation.id, { ...mutation.fields, serial: 'SN-2' });
    await device.syncUntilIdle();

    expect((await admin.read('equipment', mutation.rowId)).serial).toBe('SN-2');
    expect(await admin.list('notes')).toMatchObject([{ body: 'On the roof' }]);
    expect(await admin.list('attachments')).toMatchObject([{ id: upload.id }]);
    expect(device.listRejectionCodes()).toEqual([]);
  });

  test('keeps them all when the edit is refused', async () => {
    const retry = device.client.retryRejected(mutation.id, { ...mutation.fields, name: 'Rooftop unit' });

    await expect(retry).rejects.toMatchObject({ code: 'duplicate_serial' });
    expect(device.listRejectionCodes()).toHaveLength(3);
  });

  test('lists each of them once when an unchanged retry is rejected again', async () => {
    await device.client.retryRejected(mutation.id);
    await device.syncUntilIdle();

    expect(device.listRejectionCodes()).toEqual(['duplicate_serial', 'reference_not_found', 'reference_not_found']);
  });

  test('removes them all when it is discarded', async () => {
    await device.client.discardRejected(mutation.id);
    await device.restart();

    expect(device.getState()).toMatchObject({ pendingMutations: [], rejectedMutations: [], uploads: [] });
    expect(device.files.findFileUri(upload.path)).toBeNull();
  });
});
