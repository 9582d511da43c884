import { createPortalClient, setUpPortalUser } from '../../test/support/portalClients.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { uploadFile } from '../../test/support/testFiles.js';

const server = setUpTestServer();

const LABOR_TIMES = { startedAt: '2026-01-12T09:00:00Z', endedAt: '2026-01-12T10:51:00Z' };

describe('a work order page', () => {
  async function setUpWorkOrder() {
    const { admin, customerId, portal } = await setUpPortalUser(server, { defaultRate: '987.65' });
    const { id: workOrderId } = await createWorkOrder(admin, { customerId });
    const { id: warehouseId } = await admin.create('warehouses', { name: 'Shop' });
    const { id: partId } = await admin.create('parts', {
      sku: 'M1',
      name: 'Fan motor',
      cost: '765.43',
      price: '876.54',
    });
    await admin.create('labor-entries', { workOrderId, ...LABOR_TIMES, billableHours: '1.5', description: 'New fan' });
    await admin.create('part-usages', { workOrderId, partId, warehouseId, quantity: '2' });
    await admin.create('notes', { workOrderId, body: 'Running cold again', isCustomerVisible: true });
    await admin.create('notes', { workOrderId, body: 'INTERNAL note' });
    await uploadFile(admin, { ownerId: workOrderId, fileName: 'INTERNAL.jpg' });
    await admin.update('work-orders', workOrderId, { status: 'on_hold', statusReason: 'INTERNAL reason' });
    return { admin, portal, workOrderId, path: `/portal/work-orders/${workOrderId}` };
  }

  test('shows the work performed, billable hours, parts and shared notes', async () => {
    const { portal, path } = await setUpWorkOrder();

    const { text } = await portal.openPage(path);

    expect(text).toMatch(/New fan.*Billable hours 1\.50 h.*Fan motor 2.*Running cold again/);
  });

  test('shows a customer no price, cost, worked hours or internal text', async () => {
    const { portal, path } = await setUpWorkOrder();

    const { status, text, html } = await portal.openPage(path);

    expect(status).toBe(200);
    expect(text).not.toContain('1.85');
    expect(html).not.toMatch(/987\.65|876\.54|765\.43|INTERNAL/);
  });

  test('links to the service report once the work is completed', async () => {
    const { admin, portal, workOrderId, path } = await setUpWorkOrder();
    await admin.update('work-orders', workOrderId, { status: 'completed' });

    const { html } = await portal.openPage(path);

    const report = await portal.openPage(html.match(/href="([^"]+report\.pdf)"/)[1]);
    expect(report.headers.get('content-type')).toBe('application/pdf');
  });

  test("shows a visit in the company's time zone", async () => {
    const { admin, customerId, portal } = await setUpPortalUser(server);
    await admin.request('PATCH', '/api/v1/company', { timeZone: 'America/Chicago' });
    const { id: workOrderId } = await createWorkOrder(admin, { customerId });
    await admin.create('visits', { workOrderId, startsAt: '2026-02-01T03:00:00Z', endsAt: '2026-02-01T04:30:00Z' });

    const { text } = await portal.openPage(`/portal/work-orders/${workOrderId}`);

    expect(text).toContain('Jan 31, 2026, 9:00 – 10:30 PM');
  });
});

describe('access', () => {
  test("another customer's work order is not found", async () => {
    const { admin, portal } = await setUpPortalUser(server);
    const { id } = await createWorkOrder(admin);

    const page = await portal.openPage(`/portal/work-orders/${id}`);

    expect(page.status).toBe(404);
    expect(page.text).toContain("We can't find that page");
  });

  test('an internal file of their own work order is not found for a customer', async () => {
    const { admin, customerId, portal } = await setUpPortalUser(server);
    const file = await uploadFile(admin, { ownerId: (await createWorkOrder(admin, { customerId })).id });

    expect((await portal.openPage(`/portal/attachments/${file.id}`)).status).toBe(404);
  });

  test('a subcontractor finds only assigned work orders', async () => {
    const admin = await signUpCompany(server);
    const subcontractor = await addUser(admin, 'subcontractor');
    await createWorkOrder(admin);
    await createWorkOrder(admin, { assigneeIds: [subcontractor.user.id] });

    const { text } = await createPortalClient(server, subcontractor).openPage('/portal/work-orders?q=cooler');

    expect(text.match(/WO-\d+/g)).toEqual(['WO-00002']);
  });

  test('a customer sees only the articles for everyone', async () => {
    const { admin, portal } = await setUpPortalUser(server);
    await admin.create('articles', { title: 'Guide for customers', audience: 'everyone' });
    await admin.create('articles', { title: 'Guide for staff' });

    const { text } = await portal.openPage('/portal/articles');

    expect(text.match(/Guide for \w+/g)).toEqual(['Guide for customers']);
  });

  test('an article shows its headings and bullets without their markup', async () => {
    const { admin, portal } = await setUpPortalUser(server);
    const body = '# Checks\n- Door closed';
    const { id } = await admin.create('articles', { title: 'Guide', body, audience: 'everyone' });

    const { text } = await portal.openPage(`/portal/articles/${id}`);

    expect(text).toContain('Checks • Door closed');
  });

  test('the logo is the only file that needs no session', async () => {
    const admin = await signUpCompany(server);
    const { companyId } = admin.user;
    const article = await admin.create('articles', { title: 'Guide', audience: 'everyone' });
    const logo = await uploadFile(admin, { ownerType: 'company', ownerId: companyId });
    const photo = await uploadFile(admin, { ownerType: 'article', ownerId: article.id });
    const { openPage } = createPortalClient(server);

    expect((await openPage(`/portal/logos/${companyId}/${logo.id}`)).status).toBe(200);
    expect((await openPage(`/portal/logos/${companyId}/${photo.id}`)).status).toBe(404);
  });
});

test('the hours page lists the statement with a running balance', async () => {
  const { admin, customerId, portal } = await setUpPortalUser(server);
  await admin.create('hours-banks', { customerId, purchasedHours: '10' });
  const { id: workOrderId } = await createWorkOrder(admin, { customerId });
  await admin.create('labor-entries', { workOrderId, ...LABOR_TIMES, billableHours: '1.5' });

  const { text } = await portal.openPage('/portal/hours');

  expect(text).toMatch(/8\.5 h left of 10.*WO-00001.*−1\.50 h Balance 8\.50 h.*\+10\.00 h Balance 10\.00 h/);
});

test('an equipment page counts the days of a warranty that is ending', async () => {
  server.setNow('2027-01-11T12:00:00Z');
  const { admin, customerId, portal } = await setUpPortalUser(server);
  const { id } = await admin.create('equipment', { serial: 'KC-1', customerId, warrantyEnd: '2027-02-10' });

  const { text } = await portal.openPage(`/portal/equipment/${id}`);

  expect(text).toContain('Warranty Ends Feb 10, 2027 30 days left');
});

test('a list continues on its next page', async () => {
  const { admin, customerId, portal } = await setUpPortalUser(server);
  for (let index = 0; index < 31; index += 1) await createWorkOrder(admin, { customerId });
  const [, nextPath] = (await portal.openPage('/portal')).html.match(/rel="next" href="([^"]+)"/);

  const { text } = await portal.openPage(nextPath.replaceAll('&amp;', '&'));

  expect(text.match(/WO-\d+/g)).toEqual(['WO-00001']);
});

test("pages use the company's colors", async () => {
  const { admin, portal } = await setUpPortalUser(server);
  await admin.request('PATCH', '/api/v1/company', { primaryColor: '#7A1F3D' });
  const [themePath] = (await portal.openPage('/portal')).html.match(/\/portal\/theme\.css[^"]*/);

  expect((await portal.openPage(themePath)).text).toContain('--toolbar: #7A1F3D;');
});

test("markup in users' text stays text on every page", async () => {
  const markup = '"><marquee>';
  const { admin, customerId, contact, portal } = await setUpPortalUser(server, { name: markup });
  await admin.request('PATCH', '/api/v1/company', { name: markup, phone: markup });
  await admin.update('users', contact.user.id, { name: markup });
  await admin.update('users', admin.user.id, { name: markup });
  await admin.create('hours-banks', { customerId, purchasedHours: '10' });
  const { id: branchId } = await admin.create('branches', { customerId, name: markup });
  const { id: equipmentId } = await admin.create('equipment', { customerId, branchId, serial: markup });
  const { id: workOrderId } = await createWorkOrder(admin, { customerId, branchId, equipmentId, description: markup });
  const article = await admin.create('articles', { title: markup, body: markup, tags: [markup], audience: 'everyone' });
  await admin.create('notes', { workOrderId, body: markup, isCustomerVisible: true });
  await admin.create('labor-entries', { workOrderId, ...LABOR_TIMES, description: markup });
  await uploadFile(contact, { ownerId: workOrderId, fileName: markup });
  const listPaths = ['', `work-orders?q=${markup}`, 'new-request', 'equipment', 'hours', 'articles', 'account'];
  const rowPaths = [`work-orders/${workOrderId}`, `equipment/${equipmentId}`, `articles/${article.id}`];

  const pages = await Promise.all([...listPaths, ...rowPaths].map((path) => portal.openPage(`/portal/${path}`)));

  for (const { status, html } of pages) {
    expect(status).toBe(200);
    expect(html).toContain('&quot;&gt;&lt;marquee&gt;');
    expect(html).not.toContain('<marquee>');
  }
});
