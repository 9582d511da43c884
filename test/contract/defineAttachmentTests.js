import { randomUUID } from 'node:crypto';
import { signUpCompany } from '../support/testClients.js';
import { createImage } from '../support/testFiles.js';
import { pushUser, pushWorkOrder } from './pushRows.js';

export function defineAttachmentTests(server) {
  let admin;
  let workOrder;

  beforeEach(async () => {
    admin = await signUpCompany(server);
    workOrder = await pushWorkOrder(admin);
  });

  function uploadPhoto(bytes, id = randomUUID()) {
    const form = new FormData();
    form.append('id', id);
    form.append('ownerType', 'work_order');
    form.append('ownerId', workOrder.id);
    form.append('kind', 'photo');
    form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
    return admin.request('POST', '/attachments', form);
  }

  test('an upload returns its id, URL, type and size', async () => {
    const id = randomUUID();
    const bytes = await createImage();

    const { body } = await uploadPhoto(bytes, id);

    expect(body).toEqual({ id, fileUrl: `/attachments/${id}`, mime: 'image/jpeg', sizeBytes: bytes.length });
  });

  test('a download returns the uploaded bytes', async () => {
    const bytes = await createImage();
    const { body } = await uploadPhoto(bytes);

    const downloadedBytes = await admin.get(body.fileUrl);

    expect(downloadedBytes.toString('hex')).toBe(bytes.toString('hex'));
  });

  test('a repeated id stores one attachment', async () => {
    const id = randomUUID();
    await uploadPhoto(await createImage(), id);

    const response = await uploadPhoto(await createImage(), id);

    expect(response.status).toBe(201);
    expect((await admin.pull()).changes.attachment).toMatchObject([{ id, fileName: 'photo.jpg' }]);
  });

  test('a file of 25 MB and one byte is refused', async () => {
    const response = await uploadPhoto(Buffer.alloc(25 * 1024 * 1024 + 1));

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'file_too_large' } } });
  });

  test("a subcontractor cannot download an unassigned work order's file", async () => {
    const subcontractor = await pushUser(admin, 'subcontractor');
    const { body } = await uploadPhoto(await createImage());

    const response = await subcontractor.request('GET', body.fileUrl);

    expect(response.status).toBe(404);
  });
}
