import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import {
  buildUploadForm,
  createImage,
  HEIC_BYTES,
  listMediaFiles,
  requestUpload,
  uploadFile,
} from '../../test/support/testFiles.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { storeUpload } from '../src/services/files/storeUpload.js';

const NOTHING_STORED = { rows: [], files: [], temporaryFiles: [] };
const PART_HEADER = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n';

const server = setUpTestServer();
let admin;
let ownerId;

beforeEach(async () => {
  admin = await signUpCompany(server);
  ownerId = (await createWorkOrder(admin)).id;
});

async function readStorage() {
  return {
    rows: (await admin.list('attachments')).map((row) => row.id),
    files: await listMediaFiles(server, admin.user.companyId),
    temporaryFiles: await listMediaFiles(server, 'tmp'),
  };
}

function buildRawHeaders() {
  return { authorization: `Bearer ${admin.token}`, 'content-type': 'multipart/form-data; boundary=edge' };
}

describe('an upload', () => {
  test('returns the id, URL, type and size', async () => {
    const id = randomUUID();

    const response = await requestUpload(admin, { id, ownerId, kind: 'document' }, '%PDF-1.7 manual', 'manual.pdf');

    expect(response.status).toBe(201);
    expect(response.body).toEqual({ id, fileUrl: `/attachments/${id}`, mime: 'application/pdf', sizeBytes: 15 });
  });

  test('stores the optional fields', async () => {
    const fields = { fileName: 'Kälte Süd.jpg', isCustomerVisible: true };

    const { id } = await uploadFile(admin, { ownerId, ...fields, occurredAt: '2026-03-01T10:00:00Z' });

    expect(await admin.read('attachments', id)).toMatchObject({ ...fields, createdAt: '2026-03-01T10:00:00.000Z' });
  });

  test('is internal and named after its part by default', async () => {
    const { id } = await uploadFile(admin, { ownerId }, await createImage(), 'Холод Łódź.JPEG');

    expect(await admin.read('attachments', id)).toMatchObject({
      fileName: 'Холод Łódź.JPEG',
      isCustomerVisible: false,
    });
  });

  test('reads a field that follows the file', async () => {
    const id = randomUUID();
    const form = buildUploadForm({ ownerId }, Buffer.alloc(1_000_000));
    form.append('id', id);

    expect(await admin.post('/attachments', form)).toMatchObject({ id });
  });

  test('passes at exactly 25 MB', async () => {
    const { fileUrl } = await uploadFile(admin, { ownerId }, Buffer.alloc(26_214_400));

    expect((await admin.get(fileUrl)).length).toBe(26_214_400);
  });

  test.each([26_214_401, 30_000_000])('gets 413 at %i bytes and stores nothing', async (sizeBytes) => {
    const response = await requestUpload(admin, { ownerId }, Buffer.alloc(sizeBytes));

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'file_too_large', field: 'file' } } });
    expect(await readStorage()).toEqual(NOTHING_STORED);
  });

  test('leaves neither a row nor a file when the connection is cut', async () => {
    const request = http.request(`${server.url}/attachments`, { method: 'POST', headers: buildRawHeaders() });
    const closed = new Promise((resolve) => request.on('error', resolve));
    request.write(PART_HEADER + 'x'.repeat(100_000));
    await waitUntil(async () => (await listMediaFiles(server, 'tmp')).length === 1);

    request.destroy();

    await closed;
    await waitUntil(async () => (await listMediaFiles(server, 'tmp')).length === 0);
    expect(await readStorage()).toEqual(NOTHING_STORED);
  });
});

describe('invalid input', () => {
  test.each([
    ['an id that is a path', { id: '../../secret' }, 'text', 'id'],
    ['an unknown owner type', { ownerType: 'invoice' }, 'text', 'ownerType'],
    ['a missing owner', { ownerId: randomUUID() }, 'text', 'ownerId'],
    ['a declared type', { mime: 'text/html' }, 'text', 'mime'],
    ['a NUL character in the name', { fileName: 'a\0.txt' }, 'text', 'fileName'],
    ['an invalid time', { occurredAt: 'yesterday' }, 'text', 'occurredAt'],
    ['an empty file', {}, '', 'file'],
    ['a signature that is not a PNG', { kind: 'signature', signerName: 'Dana' }, HEIC_BYTES, 'file'],
    ['an SVG logo', { ownerType: 'company' }, '<svg xmlns="http://www.w3.org/2000/svg"/>', 'file'],
  ])('%s gets 400 and stores nothing', async (title, fields, bytes, field) => {
    const response = await requestUpload(admin, { ownerId, ...fields }, bytes);

    expect(response).toMatchObject({ status: 400, body: { error: { field } } });
    expect(await readStorage()).toEqual(NOTHING_STORED);
  });

  test('a truncated PNG is refused as a signature', async () => {
    const bytes = (await createImage({ format: 'png' })).subarray(0, 70);

    const response = await requestUpload(admin, { ownerId, kind: 'signature', signerName: 'Dana' }, bytes);

    expect(response).toMatchObject({ status: 400, body: { error: { field: 'file' } } });
  });

  test('a second file gets 400 and stores nothing', async () => {
    const form = buildUploadForm({ ownerId }, 'first');
    form.append('file', new Blob([Buffer.alloc(1_000_000)]), 'second.bin');

    const response = await admin.request('POST', '/attachments', form);

    expect(response).toMatchObject({ status: 400, body: { error: { field: 'file' } } });
    expect(await readStorage()).toEqual(NOTHING_STORED);
  });

  test.each([
    ['a form without a file', new FormData(), 'file'],
    ['a JSON body', { kind: 'photo' }, 'body'],
  ])('%s gets 400', async (title, body, field) => {
    const response = await admin.request('POST', '/attachments', body);

    expect(response).toMatchObject({ status: 400, body: { error: { field } } });
  });

  test('a body without its closing boundary gets 400 and stores nothing', async () => {
    const options = { method: 'POST', headers: buildRawHeaders(), body: `${PART_HEADER}half a file` };

    const response = await fetch(`${server.url}/attachments`, options);

    expect(await response.json()).toMatchObject({ error: { code: 'validation_failed', field: 'body' } });
    expect(await readStorage()).toEqual(NOTHING_STORED);
  });
});

describe('a repeated id', () => {
  const id = randomUUID();

  test('stores one row and one file for parallel retries', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => requestUpload(admin, { id, ownerId })));

    expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
    expect(await readStorage()).toEqual({ rows: [id], files: [id], temporaryFiles: [] });
  });

  test('never replaces the content', async () => {
    await uploadFile(admin, { id, ownerId }, 'first');

    const { fileUrl } = await uploadFile(admin, { id, ownerId }, 'second');

    expect(String(await admin.get(fileUrl))).toBe('first');
  });

  test("neither reveals nor replaces another user's file", async () => {
    const subcontractor = await addUser(admin, 'subcontractor');
    const { fileUrl } = await uploadFile(admin, { id, ownerId }, 'first');

    const response = await requestUpload(subcontractor, { id, ownerId }, 'second');

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'already_exists' } } });
    expect(String(await admin.get(fileUrl))).toBe('first');
  });

  test("leaves another company's file alone", async () => {
    const otherAdmin = await signUpCompany(server);
    const { fileUrl } = await uploadFile(admin, { id, ownerId }, 'first');

    await uploadFile(otherAdmin, { id, ownerId: (await createWorkOrder(otherAdmin)).id }, 'second');

    expect(String(await admin.get(fileUrl))).toBe('first');
  });

  test('is acknowledged after the work order has been cancelled', async () => {
    await uploadFile(admin, { id, ownerId });
    await admin.update('work-orders', ownerId, { status: 'cancelled' });

    expect((await requestUpload(admin, { id, ownerId })).status).toBe(201);
  });

  test('succeeds once the work order that rejected it is reopened', async () => {
    await admin.update('work-orders', ownerId, { status: 'cancelled' });
    const rejection = await requestUpload(admin, { id, ownerId });
    await admin.update('work-orders', ownerId, { status: 'new', statusReason: 'Late photos' });

    await uploadFile(admin, { id, ownerId });

    expect(rejection.body.error.code).toBe('work_order_closed');
    expect(await readStorage()).toEqual({ rows: [id], files: [id], temporaryFiles: [] });
  });

  test('does not restore a deleted file', async () => {
    await uploadFile(admin, { id, ownerId });
    await admin.delete('attachments', id);

    const response = await requestUpload(admin, { id, ownerId });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'already_exists' } } });
  });
});

test('deleting an attachment removes its file and thumbnail', async () => {
  const { id, fileUrl } = await uploadFile(admin, { ownerId });
  await admin.get(`${fileUrl}?size=thumbnail`);

  await admin.delete('attachments', id);

  await waitUntil(async () => (await readStorage()).files.length === 0);
  expect(await readStorage()).toEqual(NOTHING_STORED);
});

test("a new logo removes the previous logo's file", async () => {
  const fields = { ownerType: 'company', ownerId: admin.user.companyId };
  await uploadFile(admin, fields);

  const { id } = await uploadFile(admin, fields);

  await waitUntil(async () => (await readStorage()).files.length === 1);
  expect(await readStorage()).toEqual({ rows: [id], files: [id], temporaryFiles: [] });
});

test('a row that fails to commit leaves no file', async () => {
  await server.context.pool.query("ALTER TABLE attachments ADD CONSTRAINT refuse_name CHECK (file_name <> 'x.txt')");
  const fields = { ownerType: 'work_order', ownerId, kind: 'document', fileName: 'x.txt' };
  const file = await server.context.fileStore.writeTemporaryFile(['text']);

  await expect(storeUpload(server.context, admin.user, fields, file)).rejects.toThrow('refuse_name');

  expect(await readStorage()).toEqual(NOTHING_STORED);
});
