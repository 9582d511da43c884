import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { setUpAssignedDevice, stopProxies } from './scenarioDevice.js';
import { dropResponse } from './startFaultProxy.js';

const server = setUpTestServer();
afterAll(stopProxies);

let admin, device, workOrderId, customerId;
beforeEach(async () => {
  ({ admin, device, workOrderId, customerId } = await setUpAssignedDevice(server));
});

const createErrorHandler = (status, code) => () => ({ status, body: JSON.stringify({ error: { code } }) });

test.each([
  ['401', createErrorHandler(401, 'unauthenticated'), 'unauthenticated'],
  ['408', () => ({ status: 408 }), 'server_unreachable'],
  ['429', createErrorHandler(429, 'rate_limited'), 'rate_limited'],
  ['500', createErrorHandler(500, 'internal_error'), 'internal_error'],
  ["a proxy's 502 page", () => ({ status: 502, body: '<h1>Bad Gateway</h1>' }), 'server_unreachable'],
  ['a Wi-Fi sign-in page', () => ({ status: 200, body: '<h1>Accept the terms</h1>' }), 'server_unreachable'],
  ["a gateway's JSON with 200", () => ({ status: 200, body: '{"captive":true}' }), 'server_unreachable'],
  ['an empty 204', () => ({ status: 204 }), 'server_unreachable'],
  ['a lost response', dropResponse, 'server_unreachable'],
  ['a timeout', () => undefined, 'request_timeout'],
])('after %s, a write and a file are sent again and stored once', async (_, handleRequest, code) => {
  await device.restart(code === 'request_timeout' ? { timeoutMs: 200 } : {});
  await device.createRow('note', { workOrderId, body: 'Gate code 4411' });
  await device.attachFile(workOrderId);
  device.proxy.handleRequest = handleRequest;
  await expect(device.client.runSync()).rejects.toMatchObject({ code });
  await expect(device.client.runUploads()).rejects.toMatchObject({ code });

  device.proxy.handleRequest = null;
  await device.restart();
  await device.syncUntilIdle();

  expect(await admin.list('notes')).toMatchObject([{ body: 'Gate code 4411' }]);
  expect(await admin.list('attachments')).toMatchObject([{ fileName: 'log.txt' }]);
});

describe('an upload', () => {
  async function failUploads(handleRequest) {
    device.proxy.handleRequest = handleRequest;
    await expect(device.client.runUploads()).rejects.toMatchObject({ code: 'server_unreachable' });
    device.proxy.handleRequest = null;
  }

  test('is sent with its content after a restart', async () => {
    const { id } = await device.attachFile(workOrderId, 'Suction 38 psi');

    await device.restart();
    await device.syncUntilIdle();

    expect(String(await admin.get(`/attachments/${id}`))).toBe('Suction 38 psi');
  });

  test('waits until its owner is on the server', async () => {
    const draft = await device.createRow('workOrder', { customerId, description: 'Ice machine' });
    await device.attachFile(draft.id);

    await device.client.runUploads();
    expect(device.getState().uploads).toMatchObject([{ status: 'waiting' }]);

    await device.syncUntilIdle();
    expect(await admin.list('attachments')).toMatchObject([{ ownerId: draft.id }]);
  });

  test('that the server refuses does not block the next one', async () => {
    await device.attachFile(workOrderId, '');
    await device.attachFile(workOrderId);

    await device.syncUntilIdle();

    expect(device.getState().uploads.map(({ status }) => status)).toEqual(['failed', 'confirmed']);
  });

  test('that is cancelled before it is sent leaves nothing', async () => {
    const { id, path } = await device.attachFile(workOrderId);

    await device.client.cancelUpload(id);

    expect(device.listStoredKeys('upload:')).toEqual([]);
    expect(device.files.findFileUri(path)).toBeNull();
  });

  test('that is cancelled while its response is on the way is deleted from the server', async () => {
    const { id } = await device.attachFile(workOrderId);
    device.proxy.handleRequest = async ({ forwardRequest }) => {
      device.proxy.handleRequest = null;
      await forwardRequest();
      await device.client.cancelUpload(id);
    };

    await device.client.runUploads();
    await device.syncUntilIdle();

    expect(await admin.list('attachments')).toEqual([]);
  });

  test('that reaches the server only after its cancellation and a sync is deleted', async () => {
    const { id } = await device.attachFile(workOrderId);
    let deliverRequest;
    await failUploads(({ response, forwardRequest }) => {
      deliverRequest = forwardRequest;
      response.destroy();
    });
    await device.client.cancelUpload(id);
    await device.syncUntilIdle();

    expect((await deliverRequest()).status).toBe(201);
    await device.syncUntilIdle();

    expect(await admin.list('attachments')).toEqual([]);
  });

  test('is dropped when its retry finds that the stored file was deleted', async () => {
    const { id, path } = await device.attachFile(workOrderId);
    await failUploads(dropResponse);
    await admin.delete('attachments', id);

    await device.syncUntilIdle();

    expect(device.getState().uploads).toEqual([]);
    expect(device.files.findFileUri(path)).toBeNull();
  });

  test('keeps an edit that was made after the server had stored it', async () => {
    const { id } = await device.attachFile(workOrderId);
    await failUploads(dropResponse);

    await device.client.updateUploadFields(id, { isCustomerVisible: true });
    await device.syncUntilIdle();

    expect(await admin.list('attachments')).toMatchObject([{ isCustomerVisible: true }]);
  });

  test('loses its local copy after the resend window', async () => {
    const { path } = await device.attachFile(workOrderId);
    await device.syncUntilIdle();

    device.clockOffsetMs = 8 * MS_PER_DAY;
    await device.syncUntilIdle();

    expect(device.files.findFileUri(path)).toBeNull();
  });
});
