import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { addUser, createTestClient, signUpCompany } from './testClients.js';

/** The first bytes of an iPhone photo: enough to identify the type, and not decodable. */
export const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\x08meta', 'latin1');

/** Returns the bytes of a single-color image. `orientation` is the EXIF value. */
export function createImage({ format = 'jpeg', width = 80, height = 40, color = 'teal', orientation } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: color } }).toFormat(format);
  return (orientation ? image.withMetadata({ orientation }) : image).toBuffer();
}

export function buildUploadForm(fields, bytes, partName = 'photo.jpg') {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ownerType: 'work_order', kind: 'photo', ...fields })) {
    form.append(name, value);
  }
  form.append('file', new Blob([bytes]), partName);
  return form;
}

/** Returns the response of an upload. It is a photo on the work order `fields.ownerId` unless `fields` differ. */
export async function requestUpload(client, fields, bytes, partName) {
  return client.request('POST', '/attachments', buildUploadForm(fields, bytes ?? (await createImage()), partName));
}

/** Like `requestUpload`, but returns `{ id, fileUrl, mime, sizeBytes }` and throws on an error. */
export async function uploadFile(client, fields, bytes, partName) {
  return client.post('/attachments', buildUploadForm(fields, bytes ?? (await createImage()), partName));
}

export async function uploadSignature(client, workOrderId, fields = {}) {
  const bytes = await createImage({ format: 'png', width: 300, height: 100 });
  const signatureFields = { ownerId: workOrderId, kind: 'signature', signerName: 'Dana Whitfield', ...fields };
  return uploadFile(client, signatureFields, bytes, 'signature.png');
}

/** Returns the file names in one subdirectory of the media directory: a company id, or `tmp`. */
export async function listMediaFiles(server, subdirectory) {
  const filePaths = await readdir(server.context.config.mediaDirectory, { recursive: true });
  return filePaths
    .filter((filePath) => path.dirname(filePath) === subdirectory)
    .map((filePath) => path.basename(filePath));
}

/** Returns the text of a PDF in reading order, with single spaces. Needs `pdftotext` from poppler-utils. */
export function extractPdfText(pdf) {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' }).replace(/\s+/g, ' ');
}

/** Returns the pixel size of each image of a PDF. Needs `pdfimages` from poppler-utils. */
export function listPdfImages(pdf) {
  const table = execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' });
  return [...table.matchAll(/ image +(\d+) +(\d+)/g)].map(([, width, height]) => ({
    width: Number(width),
    height: Number(height),
  }));
}

/** Returns a client for each relation that a caller can have to `workOrder`. It replaces the assignees. */
export async function createClientsForWorkOrder(admin, workOrder) {
  const technician = await addUser(admin, 'technician');
  const subcontractor = await addUser(admin, 'subcontractor');
  await admin.update('work-orders', workOrder.id, { assigneeIds: [technician.user.id, subcontractor.user.id] });
  const otherCustomer = await admin.create('customers', { name: 'Lakeside Diner' });
  const { key } = await admin.create('api-keys', { label: 'Reader', isReadOnly: true });
  return {
    technician,
    subcontractor,
    portalUser: await addUser(admin, 'portal', { customerId: workOrder.customerId }),
    readOnlyKey: createTestClient(admin.server, { token: key }),
    unassignedTechnician: await addUser(admin, 'technician'),
    unassignedSubcontractor: await addUser(admin, 'subcontractor'),
    otherPortalUser: await addUser(admin, 'portal', { customerId: otherCustomer.id }),
    otherCompanyAdmin: await signUpCompany(admin.server),
    anonymous: createTestClient(admin.server),
  };
}
