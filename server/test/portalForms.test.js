import { createPortalClient, setUpPortalUser } from '../../test/support/portalClients.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { createImage } from '../../test/support/testFiles.js';

const server = setUpTestServer();

const MANUAL = new File(['Reset: hold the button for 5 seconds.'], 'manual.txt');

describe('a new request', () => {
  test('submitted three times at once makes one work order with one photo', async () => {
    const { admin, portal } = await setUpPortalUser(server);
    const fields = { ...(await portal.openPage('/portal/new-request')).hiddenFields, description: 'Cooler is warm' };
    const photo = new File([await createImage()], 'cooler.jpg');

    await Promise.all([1, 2, 3].map(() => portal.postForm('/portal/new-request', fields, [photo])));

    expect(await admin.list('work-orders')).toHaveLength(1);
    expect(await admin.list('attachments')).toHaveLength(1);
  });

  test('submitted again with another description makes a second work order', async () => {
    const { admin, portal } = await setUpPortalUser(server);
    const { hiddenFields } = await portal.openPage('/portal/new-request');
    await portal.postForm('/portal/new-request', { ...hiddenFields, description: 'Cooler is warm' }, []);

    await portal.postForm('/portal/new-request', { ...hiddenFields, description: 'Door will not seal' }, []);

    expect(await admin.list('work-orders')).toHaveLength(2);
  });

  test('without a description keeps the other values', async () => {
    const { portal } = await setUpPortalUser(server);
    const fields = { description: ' ', priority: 'high', customerReference: 'PO 77' };

    const page = await portal.submitForm('/portal/new-request', fields, []);

    expect(page.text).toContain('This is required.');
    expect(page.html).toContain('value="high" checked');
    expect(page.html).toContain('value="PO 77"');
  });

  test('with a photo over 25 MB keeps the description and creates nothing', async () => {
    const { admin, portal } = await setUpPortalUser(server);
    const photo = new File([Buffer.alloc(25 * 1024 * 1024 + 1)], 'large.jpg');

    const page = await portal.submitForm('/portal/new-request', { description: 'Cooler is warm' }, [photo]);

    expect(page.text).toMatch(/Cooler is warm.*This file is larger than 25 MB/);
    expect(await admin.list('work-orders')).toEqual([]);
  });

  test('whose photo cannot be stored is sent, and says so', async () => {
    const { portal } = await setUpPortalUser(server);

    const page = await portal.submitForm('/portal/new-request', { description: 'Noisy' }, [new File([], 'empty.jpg')]);

    expect(page.text).toMatch(/WO-00001.*some photos could not be saved/);
  });

  test("cannot name another customer's equipment", async () => {
    const { admin, portal } = await setUpPortalUser(server);
    const otherCustomer = await admin.create('customers', { name: 'Linden Clinic' });
    const equipment = await admin.create('equipment', { serial: 'KC-1', customerId: otherCustomer.id });

    const page = await portal.submitForm(
      '/portal/new-request',
      { description: 'Noisy', equipmentId: equipment.id },
      [],
    );

    expect(page.text).toContain('This belongs to a different customer.');
  });
});

describe("a customer's note", () => {
  test('submitted twice is stored once', async () => {
    const { admin, customerId, portal } = await setUpPortalUser(server);
    const path = `/portal/work-orders/${(await createWorkOrder(admin, { customerId })).id}`;
    const fields = { ...(await portal.openPage(path)).hiddenFields, body: 'Use the rear door' };
    await portal.postForm(`${path}/notes`, fields);

    await portal.postForm(`${path}/notes`, fields);

    expect(await admin.list('notes')).toMatchObject([{ body: 'Use the rear door', isCustomerVisible: true }]);
  });

  test('stays in its field when the work order was cancelled meanwhile', async () => {
    const { admin, customerId, portal } = await setUpPortalUser(server);
    const { id } = await createWorkOrder(admin, { customerId });
    await admin.update('work-orders', id, { status: 'cancelled', statusReason: 'Duplicate' });

    const page = await portal.submitForm(`/portal/work-orders/${id}/notes`, { body: 'Use the rear door' });

    expect(page.status).toBe(409);
    expect(page.html).toContain('>Use the rear door</textarea>');
  });
});

describe('an upload', () => {
  test('by a technician to equipment is hidden from the customer by default', async () => {
    const admin = await signUpCompany(server);
    const { id } = await admin.create('equipment', { serial: 'KC-1' });
    const portal = createPortalClient(server, await addUser(admin, 'technician'));

    await portal.submitForm(`/portal/equipment/${id}/files`, {}, [MANUAL]);

    expect(await admin.list('attachments')).toMatchObject([
      { ownerId: id, fileName: 'manual.txt', kind: 'document', isCustomerVisible: false },
    ]);
  });

  test('by a customer can be downloaded again', async () => {
    const { admin, customerId, portal } = await setUpPortalUser(server);
    const { id } = await createWorkOrder(admin, { customerId });

    const page = await portal.submitForm(`/portal/work-orders/${id}/files`, {}, [MANUAL]);

    const download = await portal.openPage(page.html.match(/\/portal\/attachments\/[\w-]+/)[0]);
    expect(download.text).toBe('Reset: hold the button for 5 seconds.');
  });

  test("to another customer's work order is refused", async () => {
    const { admin, portal } = await setUpPortalUser(server);
    const { id } = await createWorkOrder(admin);

    const page = await portal.submitForm(`/portal/work-orders/${id}/files`, {}, [MANUAL]);

    expect(page.status).toBe(404);
    expect(await admin.list('attachments')).toEqual([]);
  });
});

describe('a spreadsheet import', () => {
  test('is closed to technicians', async () => {
    const technician = await addUser(await signUpCompany(server), 'technician');

    const page = await createPortalClient(server, technician).openPage('/portal/import');

    expect(page.status).toBe(403);
  });

  test('maps a column that is named like a built-in property', async () => {
    const portal = createPortalClient(server, await signUpCompany(server));
    const fields = { collection: 'parts', mapping: '{"constructor":"name"}' };

    const page = await portal.submitForm('/portal/import/preview', fields, [
      new File(['sku,constructor\nF1,Filter'], 'parts.csv'),
    ]);

    expect(page.text).toContain('Import 1 row');
  });

  test('explains how to save a file that is not UTF-8', async () => {
    const portal = createPortalClient(server, await signUpCompany(server));
    const file = new File([Buffer.from('name\nKälte Süd\n', 'latin1')], 'customers.csv');

    const page = await portal.submitForm('/portal/import/preview', { collection: 'customers' }, [file]);

    expect(page.text).toContain('This file is not UTF-8 text.');
  });
});

test("a saved language replaces the company's", async () => {
  const { portal } = await setUpPortalUser(server);

  const page = await portal.submitForm('/portal/account', { name: 'Dana Whitlock', language: 'es' });

  expect(page.text).toContain('Tus cambios se guardaron.');
});
