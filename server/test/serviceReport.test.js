import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createUniqueEmail, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import {
  createClientsForWorkOrder,
  createImage,
  extractPdfText,
  HEIC_BYTES,
  listPdfImages,
  uploadFile,
  uploadSignature,
} from '../../test/support/testFiles.js';
import { addLabor } from '../../test/support/testWork.js';

const server = setUpTestServer();
let admin;

beforeAll(async () => {
  admin = await signUpCompany(server, { timeZone: 'America/Chicago' });
});

function getReport(client, workOrder) {
  return client.get(`/api/v1/work-orders/${workOrder.id}/report.pdf`);
}

function requestMail(client, workOrder, body) {
  return client.request('POST', `/api/v1/work-orders/${workOrder.id}/report-email`, body);
}

/** Every price contains 777, every internal text contains INTERNAL, and the worked hours are 1.75. */
async function createDocumentedWorkOrder() {
  const customerFields = { name: 'Холод Łódź', email: createUniqueEmail(), defaultRate: '777.11', notes: 'INTERNAL' };
  const { id: customerId } = await admin.create('customers', customerFields);
  const { id: equipmentId } = await admin.create('equipment', { customerId, serial: 'KC-20931', notes: 'INTERNAL' });
  const { id: warehouseId } = await admin.create('warehouses', { name: 'INTERNAL' });
  const { id: partId } = await admin.create('parts', { sku: 'F1', name: 'Fan motor', cost: '777.22', price: '777.33' });
  const { id: workOrderId } = await createWorkOrder(admin, { customerId, equipmentId });
  const addRow = (collection, fields) => admin.create(collection, { workOrderId, ...fields });

  const period = { startedAt: '2026-02-01T03:00:00Z', endedAt: '2026-02-01T04:45:00Z' };
  await addRow('labor-entries', { ...period, billableHours: 1, description: 'Replaced the fan' });
  await addRow('part-usages', { partId, warehouseId, quantity: 1 });
  await addRow('extra-charges', { description: 'Trip', unitPrice: '777.44' });
  await addRow('work-order-tasks', { label: 'Clean the coil' });
  const questions = [{ key: 'leak', label: 'Leak found?', type: 'yesno' }];
  await addRow('questionnaire-responses', { name: 'Readings', questions, answers: { leak: false } });
  await addRow('notes', { body: 'Keep the door <closed> & {{locked}}', isCustomerVisible: true });
  await addRow('notes', { body: 'INTERNAL' });
  await uploadFile(admin, { ownerId: workOrderId, kind: 'document' }, 'text', 'INTERNAL.txt');
  await uploadFile(admin, { ownerId: workOrderId });
  await uploadSignature(admin, workOrderId, { signerName: 'Dana Whitlock' });
  return admin.update('work-orders', workOrderId, { status: 'on_hold', statusReason: 'INTERNAL' });
}

describe('the report of a documented work order', () => {
  let workOrder;
  let clients;
  let pdf;
  let text;

  beforeAll(async () => {
    workOrder = await createDocumentedWorkOrder();
    clients = await createClientsForWorkOrder(admin, workOrder);
    pdf = await getReport(admin, workOrder);
    text = extractPdfText(pdf);
  });

  test.each([
    ['the company', 'Northside Refrigeration'],
    ['every letter of the customer', 'Холод Łódź'],
    ['the equipment', 'Serial KC-20931'],
    ["the work on its day in the company's time zone", 'Jan 31, 2026 Replaced the fan'],
    ['the billable hours', 'Total billable hours 1.00 h'],
    ['the parts', 'Fan motor 1'],
    ['the tasks', 'Clean the coil Not done'],
    ['the answers', 'Leak found? No'],
    ['a customer-visible note as typed', 'Keep the door <closed> & {{locked}}'],
    ['the signer', 'Dana Whitlock'],
  ])('shows %s', (title, expectedText) => {
    expect(text).toContain(expectedText);
  });

  test.each([
    ['price', '777'],
    ['worked hours', '1.75'],
    ['internal text', 'INTERNAL'],
    ['warning about later changes', 'changed after'],
  ])('has no %s', (title, marker) => {
    expect(text).not.toContain(marker);
  });

  test('has the signature but not the internal photo', () => {
    expect(listPdfImages(pdf)).toEqual([{ width: 300, height: 100 }]);
  });

  test.each(['technician', 'subcontractor', 'portalUser'])('is the same for %s', async (clientName) => {
    expect(extractPdfText(await getReport(clients[clientName], workOrder))).toBe(text);
  });

  test('is the same by email', async () => {
    const to = createUniqueEmail();

    await requestMail(clients.technician, workOrder, { to });

    const { attachments } = await server.waitForMail(to);
    expect(extractPdfText(attachments[0].content)).toBe(text);
  });

  test.each([
    ['unassignedSubcontractor', 404],
    ['otherPortalUser', 404],
    ['otherCompanyAdmin', 404],
    ['anonymous', 401],
  ])('answers %s with %i', async (clientName, status) => {
    await expect(getReport(clients[clientName], workOrder)).rejects.toThrow(`returned ${status}`);
  });

  test.each([
    ['subcontractor', 202],
    ['unassignedTechnician', 403],
    ['portalUser', 403],
    ['readOnlyKey', 403],
    ['unassignedSubcontractor', 404],
    ['otherCompanyAdmin', 404],
  ])('answers an email request of %s with %i', async (clientName, status) => {
    expect((await requestMail(clients[clientName], workOrder)).status).toBe(status);
  });

  test('cannot be sent to another address by a subcontractor', async () => {
    const response = await requestMail(clients.subcontractor, workOrder, { to: createUniqueEmail() });

    expect(response).toMatchObject({ status: 403, body: { error: { field: 'to' } } });
  });
});

describe('hours added after the signature', () => {
  let workOrder;

  beforeEach(async () => {
    workOrder = await createWorkOrder(admin);
    await uploadSignature(admin, workOrder.id);
    await addLabor(admin, workOrder);
  });

  test('are pointed out to a portal user, who cannot read the history', async () => {
    const portalUser = await addUser(admin, 'portal', { customerId: workOrder.customerId });

    expect(extractPdfText(await getReport(portalUser, workOrder))).toContain('Hours changed after this signature.');
  });

  test('are not pointed out after a new signature', async () => {
    await uploadSignature(admin, workOrder.id);

    expect(extractPdfText(await getReport(admin, workOrder))).not.toContain('changed after');
  });
});

test('hours that were saved offline before the signature and synced after it are pointed out', async () => {
  const workOrder = await createWorkOrder(admin);
  const fields = { workOrderId: workOrder.id, startedAt: '2026-01-12T15:00:00Z', endedAt: '2026-01-12T16:00:00Z' };
  const offlineMutation = { ...buildCreate('laborEntry', fields), occurredAt: workOrder.createdAt };
  await uploadSignature(admin, workOrder.id);

  await admin.push([offlineMutation]);

  expect(extractPdfText(await getReport(admin, workOrder))).toContain('Hours changed after this signature.');
});

test('a JPEG with EXIF orientation 6 is upright', async () => {
  const workOrder = await createWorkOrder(admin);
  const bytes = await createImage({ width: 80, height: 40, orientation: 6 });
  await uploadFile(admin, { ownerId: workOrder.id, isCustomerVisible: true }, bytes);

  expect(listPdfImages(await getReport(admin, workOrder))).toEqual([{ width: 40, height: 80 }]);
});

test.each([
  ['HEIC content', HEIC_BYTES, 'Other files a.heic'],
  ['a damaged JPEG', Buffer.from('ffd8ffe000104a46', 'hex'), 'Other files a.jpg'],
])('%s named a.jpg is listed by name', async (title, bytes, expectedText) => {
  const workOrder = await createWorkOrder(admin);
  await uploadFile(admin, { ownerId: workOrder.id, isCustomerVisible: true }, bytes, 'a.jpg');

  expect(extractPdfText(await getReport(admin, workOrder))).toContain(expectedText);
});

test.each([
  ['Simplified Chinese', '压缩机不制冷'],
  ['Traditional Chinese', '壓縮機不製冷'],
  ['Japanese', 'ファンモーターを交換しました'],
  ['Korean', '모터를 교체했습니다'],
  ['emoji', 'Fixed 👍 ⚠️ 👨‍🔧'],
  ['Thai', 'ตรวจสอบ'],
  ['Devanagari', 'मोटर'],
  ['Arabic', 'عمل محمد'],
  ['Hebrew', 'הוחלף מנוע'],
])('a note in %s is printed', async (title, body) => {
  const workOrder = await createWorkOrder(admin);
  await admin.create('notes', { workOrderId: workOrder.id, body, isCustomerVisible: true });

  expect(extractPdfText(await getReport(admin, workOrder))).toContain(body);
});

test('a character that no font has is printed as a replacement character', async () => {
  const workOrder = await createWorkOrder(admin, { description: 'Ask for Անի' });

  expect(extractPdfText(await getReport(admin, workOrder))).toContain('Ask for \uFFFD\uFFFD\uFFFD');
});

test('a note that is taller than a page loses no line', async () => {
  const workOrder = await createWorkOrder(admin);
  await admin.create('notes', { workOrderId: workOrder.id, body: 'Reading\n'.repeat(150), isCustomerVisible: true });

  expect(extractPdfText(await getReport(admin, workOrder)).match(/Reading/g)).toHaveLength(150);
});

test('a word that is wider than the page loses no letter', async () => {
  const workOrder = await createWorkOrder(admin);
  await admin.create('notes', { workOrderId: workOrder.id, body: 'Z'.repeat(300), isCustomerVisible: true });

  expect(extractPdfText(await getReport(admin, workOrder)).match(/Z/g)).toHaveLength(300);
});

test("a work order on the company's own equipment has a report", async () => {
  const equipment = await admin.create('equipment', { serial: 'VAN-7' });
  const workOrder = await admin.create('work-orders', { equipmentId: equipment.id, description: 'Oil change' });

  expect(extractPdfText(await getReport(admin, workOrder))).toContain('Serial VAN-7');
});

describe('company settings', () => {
  let otherAdmin;

  beforeEach(async () => {
    otherAdmin = await signUpCompany(server);
  });

  test('the report has the logo', async () => {
    const logo = await createImage({ format: 'webp', width: 120, height: 30 });
    await uploadFile(otherAdmin, { ownerType: 'company', ownerId: otherAdmin.user.companyId }, logo);

    const pdf = await getReport(otherAdmin, await createWorkOrder(otherAdmin));

    expect(listPdfImages(pdf)).toEqual([{ width: 120, height: 30 }]);
  });

  test("the report is in the company's language", async () => {
    await otherAdmin.request('PATCH', '/api/v1/company', { language: 'es' });

    const pdf = await getReport(otherAdmin, await createWorkOrder(otherAdmin));

    expect(extractPdfText(pdf)).toContain('Informe de servicio WO-00001 Página 1 de 1');
  });

  test('Chinese text is printed in the letterhead, a panel and the footer', async () => {
    await otherAdmin.request('PATCH', '/api/v1/company', { name: '北方制冷', woPrefix: '工单-' });

    const pdf = await getReport(otherAdmin, await createWorkOrder(otherAdmin, { customerReference: '合同' }));

    expect(extractPdfText(pdf)).toMatch(/北方制冷.*Your reference 合同.*Service report 工单-00001 Page 1/);
  });

  test('a slash in the prefix stays out of the file name', async () => {
    await otherAdmin.request('PATCH', '/api/v1/company', { woPrefix: '27/' });
    const { id } = await createWorkOrder(otherAdmin);

    const { headers } = await otherAdmin.request('GET', `/api/v1/work-orders/${id}/report.pdf`);

    expect(headers.get('content-disposition')).toBe('inline; filename="Service report 27-00001.pdf"');
  });
});

describe('the recipient of the report', () => {
  test.each([
    ['the contact', 'dana@example.com', 'dana@example.com'],
    ['the customer when the contact has no address', null, 'office@example.com'],
  ])('defaults to %s', async (title, contactEmail, expectedAddress) => {
    const { id: customerId } = await admin.create('customers', { name: 'Harbor', email: 'office@example.com' });
    const { id: contactId } = await admin.create('contacts', { customerId, name: 'Dana', email: contactEmail });
    const workOrder = await createWorkOrder(admin, { customerId, contactId });

    await requestMail(admin, workOrder);

    const { subject } = await server.waitForMail(expectedAddress);
    expect(subject).toBe(`Service report ${workOrder.number} from Northside Refrigeration`);
  });

  test.each([undefined, 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    '%j gets 400 when the customer has no address',
    async (to) => {
      const response = await requestMail(admin, await createWorkOrder(admin), { to });

      expect(response).toMatchObject({ status: 400, body: { error: { field: 'to' } } });
    },
  );
});

test("a portal user's report names the serial of equipment that has since been returned", async () => {
  const { id: customerId } = await admin.create('customers', { name: 'Harbor Market' });
  const { id: equipmentId } = await admin.create('equipment', { customerId, serial: 'RENTAL-7' });
  const workOrder = await createWorkOrder(admin, { customerId, equipmentId });
  await admin.update('equipment', equipmentId, { customerId: null });

  const report = await getReport(await addUser(admin, 'portal', { customerId }), workOrder);

  expect(extractPdfText(report)).toContain('RENTAL-7');
});
