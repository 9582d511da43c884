import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import {
  createClientsForWorkOrder,
  createImage,
  HEIC_BYTES,
  listMediaFiles,
  requestUpload,
  uploadFile,
} from '../../test/support/testFiles.js';

const server = setUpTestServer();
let admin;
let workOrder;

beforeAll(async () => {
  admin = await signUpCompany(server);
  workOrder = await createWorkOrder(admin);
});

async function uploadAndDownload(bytes, fileName, query = '') {
  const { fileUrl } = await uploadFile(admin, { ownerId: workOrder.id, fileName }, bytes);
  return admin.request('GET', fileUrl + query);
}

test('a download has the uploaded bytes', async () => {
  const bytes = await createImage({ orientation: 6 });

  expect((await uploadAndDownload(bytes, 'a.jpg')).body).toEqual(bytes);
});

test('HEIC content named a.jpg is a download of the right type', async () => {
  const { headers } = await uploadAndDownload(HEIC_BYTES, 'a.jpg');

  expect(headers.get('content-type')).toBe('image/heic');
  expect(headers.get('content-disposition')).toBe('attachment; filename="a.heic"');
});

test('a text file is served as plain text', async () => {
  const { headers } = await uploadAndDownload('36 °F at noon', 'READINGS.TXT');

  expect(headers.get('content-type')).toBe('text/plain');
});

test.each([
  ['page.html', '<!doctype html><script>alert(1)</script>'],
  ['drawing.svg', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ['photo.png', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
])('markup named %s cannot run in the origin of the server', async (fileName, markup) => {
  const { headers } = await uploadAndDownload(markup, fileName);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': expect.not.stringMatching(/html|svg/),
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': expect.stringMatching(/^default-src 'none'.*sandbox$/),
    'x-content-type-options': 'nosniff',
  });
});

test.each(['Kälte Süd.txt', 'Холод Łódź.txt', 'a"\r\nSet-Cookie: b=1.txt'])(
  'the file name %j stays text in its header',
  async (fileName) => {
    const { headers } = await uploadAndDownload('text', fileName);

    expect(contentDisposition.parse(headers.get('content-disposition')).parameters.filename).toBe(fileName);
  },
);

test('a download is cached only for its user', async () => {
  const { headers } = await uploadAndDownload('text', 'a.txt');

  expect(headers.get('cache-control')).toMatch(/^private/);
  expect(headers.get('vary')).toBe('Authorization, Cookie');
});

test.each([
  ['/sync', 'no-store'],
  ['/api/v1/customers', 'no-store'],
  ['/api/v1/exports/customers', 'no-store'],
  ['/portal/sign-in', 'no-store'],
  ['/portal/assets/base.css', 'public, max-age=31536000, immutable'],
])('%s has the Cache-Control %s', async (path, expectedValue) => {
  expect((await admin.request('GET', path)).headers.get('cache-control')).toBe(expectedValue);
});

test('another origin may read a download', async () => {
  const { fileUrl } = await uploadFile(admin, { ownerId: workOrder.id });

  const { headers } = await admin.request('GET', fileUrl, undefined, { origin: 'https://app.example' });

  expect(headers.get('access-control-allow-origin')).toBe('*');
});

test('a file that is missing from the media directory gets 404', async () => {
  const { id, fileUrl } = await uploadFile(admin, { ownerId: workOrder.id });
  await server.context.fileStore.deleteFile(admin.user.companyId, id);

  expect((await admin.request('GET', fileUrl)).status).toBe(404);
});

describe('a thumbnail', () => {
  test('of a JPEG with EXIF orientation 6 is upright', async () => {
    const bytes = await createImage({ width: 1024, height: 768, orientation: 6 });

    const { body } = await uploadAndDownload(bytes, 'a.jpg', '?size=thumbnail');

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 384, height: 512 });
  });

  test.each([
    ['an SVG file', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a damaged JPEG', Buffer.from('ffd8ffe000104a46', 'hex')],
  ])('of %s gets 404', async (title, bytes) => {
    expect((await uploadAndDownload(bytes, 'a.jpg', '?size=thumbnail')).status).toBe(404);
  });

  test('of an unknown size gets 400', async () => {
    const response = await uploadAndDownload('text', 'a.txt', '?size=huge');

    expect(response).toMatchObject({ status: 400, body: { error: { field: 'size' } } });
  });
});

describe('access', () => {
  let clients;

  beforeAll(async () => {
    clients = await createClientsForWorkOrder(admin, workOrder);
  });

  test.each([
    ['unassignedTechnician', false, 200],
    ['subcontractor', false, 200],
    ['readOnlyKey', false, 200],
    ['portalUser', true, 200],
    ['portalUser', false, 404],
    ['unassignedSubcontractor', true, 404],
    ['otherPortalUser', true, 404],
    ['otherCompanyAdmin', true, 404],
    ['anonymous', true, 401],
  ])('a download by %s with isCustomerVisible %s gets %i', async (clientName, isCustomerVisible, status) => {
    const { fileUrl } = await uploadFile(admin, { ownerId: workOrder.id, isCustomerVisible });

    expect((await clients[clientName].request('GET', fileUrl)).status).toBe(status);
    expect((await clients[clientName].request('GET', `${fileUrl}?size=thumbnail`)).status).toBe(status);
  });

  test.each(['technician', 'subcontractor', 'portalUser'])('%s can download their own upload', async (clientName) => {
    const { fileUrl } = await uploadFile(clients[clientName], { ownerId: workOrder.id }, 'text');

    expect(String(await clients[clientName].get(fileUrl))).toBe('text');
  });

  test.each([
    ['unassignedTechnician', 403],
    ['unassignedSubcontractor', 403],
    ['readOnlyKey', 403],
    ['otherPortalUser', 404],
    ['otherCompanyAdmin', 400],
    ['anonymous', 401],
  ])('an upload by %s gets %i and stores nothing', async (clientName, status) => {
    const previousFiles = await listMediaFiles(server, admin.user.companyId);

    const response = await requestUpload(clients[clientName], { ownerId: workOrder.id });

    expect(response.status).toBe(status);
    expect(await listMediaFiles(server, admin.user.companyId)).toEqual(previousFiles);
  });

  test('a technician cannot replace the logo', async () => {
    const response = await requestUpload(clients.technician, { ownerType: 'company', ownerId: admin.user.companyId });

    expect(response.status).toBe(403);
  });
});
