import { setUpPortalUser } from '../support/portalClients.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createWorkOrder, signUpCompany, TEST_PASSWORD } from '../support/testClients.js';
import { createImage } from '../support/testFiles.js';
import { waitUntil } from '../support/waitUntil.js';
import { recordFailures, setUpBrowser } from './setUpBrowser.js';

const server = setUpTestServer();
const { createPage } = setUpBrowser(server);

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

async function createPhotoFile(imageOptions) {
  return { name: 'cooler.jpg', mimeType: 'image/jpeg', buffer: await createImage(imageOptions) };
}

function createTextFile(name, text) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

test("acceptance check 10: a portal user's request appears in the admin's list as new, for that customer", async () => {
  const { admin, contact } = await setUpPortalUser(server);
  await contact.post('/auth/password', { password: TEST_PASSWORD });
  const page = await createPage();
  await page.goto('/portal');
  await page.getByLabel('Email').fill(contact.user.email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await page.getByRole('link', { name: 'New request' }).click();
  await page.getByLabel('What do you need?').fill('Ice machine is noisy');
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByText('Request sent.').waitFor();

  const adminPage = await createPage(admin, DESKTOP_VIEWPORT);
  await adminPage.goto('/portal');
  const cardText = await adminPage.getByRole('link', { name: 'WO-00001' }).innerText();
  expect(cardText).toMatch(/New\s+Ice machine is noisy\s+Harbor Market/);
});

test('a request carries its type, urgency, branch, unit, reference and photo', async () => {
  const { admin, contact, customerId } = await setUpPortalUser(server);
  const { id: branchId } = await admin.create('branches', { customerId, name: 'Pier St' });
  const { id: equipmentId } = await admin.create('equipment', { customerId, serial: 'KC-1' });
  const page = await createPage(contact);
  await page.goto('/portal/new-request');

  await page.getByLabel('What do you need?').fill('Yearly check');
  await page.getByRole('radio', { name: 'Maintenance' }).check();
  await page.getByRole('radio', { name: 'High' }).check();
  await page.getByLabel('Branch').selectOption('Pier St');
  await page.getByLabel('Equipment').selectOption('KC-1');
  await page.getByLabel('Your reference').fill('PO 77');
  await page.getByLabel('Photos').setInputFiles(await createPhotoFile());
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('img', { name: 'cooler.jpg' }).waitFor();

  expect(await admin.list('work-orders')).toMatchObject([
    { type: 'maintenance', priority: 'high', branchId, equipmentId, customerReference: 'PO 77' },
  ]);
});

test('leaving a request with typed text asks first', async () => {
  const page = await createPage((await setUpPortalUser(server)).contact);
  await page.goto('/portal/new-request');
  await page.getByLabel('What do you need?').pressSequentially('Noisy');

  const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);

  expect(dialog.type()).toBe('beforeunload');
  await dialog.accept();
});

test('staff find a work order by serial', async () => {
  const { admin, customerId } = await setUpPortalUser(server);
  const { id: equipmentId } = await admin.create('equipment', { customerId, serial: 'KC-20931' });
  await createWorkOrder(admin, { customerId });
  const workOrder = await createWorkOrder(admin, { customerId, equipmentId });
  const page = await createPage(admin, DESKTOP_VIEWPORT);
  await page.goto('/portal');

  await page.getByRole('searchbox').fill('kc-20931');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.waitForURL(/q=kc-20931/);

  expect(await page.getByRole('link', { name: 'Cooler is warm' }).getAttribute('href')).toContain(workOrder.id);
});

test('staff attach a file from a computer', async () => {
  const { admin, customerId } = await setUpPortalUser(server);
  const workOrder = await createWorkOrder(admin, { customerId });
  const page = await createPage(admin, DESKTOP_VIEWPORT);
  await page.goto('/portal');
  await page.getByRole('link', { name: 'Cooler is warm' }).click();

  await page.getByLabel('Add photos or files').setInputFiles(createTextFile('Kälte Süd.txt', 'Wiring notes'));
  await page.getByLabel('Visible to customer').check();
  await page.getByRole('button', { name: 'Upload' }).click();
  await page.getByText('Upload complete.').waitFor();

  expect(await admin.list('attachments')).toMatchObject([
    { ownerId: workOrder.id, fileName: 'Kälte Süd.txt', sizeBytes: 12, isCustomerVisible: true },
  ]);
});

test('an uploaded JPEG with EXIF orientation 6 shows upright', async () => {
  const { admin, contact, customerId } = await setUpPortalUser(server);
  const page = await createPage(contact);
  await page.goto(`/portal/work-orders/${(await createWorkOrder(admin, { customerId })).id}`);

  const photoFile = await createPhotoFile({ width: 80, height: 40, orientation: 6 });
  await page.getByLabel('Add photos or files').setInputFiles(photoFile);
  await page.getByRole('button', { name: 'Upload' }).click();

  const photo = page.getByRole('img', { name: 'cooler.jpg' });
  expect(await waitUntil(() => photo.evaluate((image) => image.naturalHeight))).toBe(80);
});

test('pages load from this server only, without a script or policy error', async () => {
  const page = await createPage((await setUpPortalUser(server)).contact);
  const failures = recordFailures(page, server.url);

  await page.goto('/portal');
  await page.goto('/portal/new-request');
  await page.getByLabel('Photos').setInputFiles(await createPhotoFile());
  await page.getByText('cooler.jpg').waitFor();

  expect(failures).toEqual([]);
});

test('a long name causes no horizontal scrolling at 320 pixels', async () => {
  const longName = 'Kältetechnik'.repeat(10);
  const { admin, contact, customerId } = await setUpPortalUser(server, { name: longName });
  await createWorkOrder(admin, { customerId, description: longName });
  const page = await createPage(contact, { width: 320, height: 568 });

  await page.goto('/portal');

  expect(await page.locator('html').evaluate((element) => element.scrollWidth)).toBe(320);
});

test('the API viewer lists the operations without a script or policy error', async () => {
  const page = await createPage({}, DESKTOP_VIEWPORT);
  const failures = recordFailures(page, server.url);

  await page.goto('/api/docs');
  await page.getByRole('link', { name: 'work-orders', exact: true }).click();
  await page.getByText('Create a row').waitFor();

  expect(failures).toEqual([]);
});

describe('spreadsheet import', () => {
  async function openPreview(admin, collectionLabel, text) {
    const page = await createPage(admin, DESKTOP_VIEWPORT);
    await page.goto('/portal/import');
    await page.getByRole('radio', { name: collectionLabel }).check();
    await page.getByLabel('Spreadsheet').setInputFiles(createTextFile('rows.csv', text));
    await page.getByRole('heading', { name: 'Preview' }).waitFor();
    return page;
  }

  test('the preview names a refused row and writes nothing', async () => {
    const admin = await signUpCompany(server);

    const page = await openPreview(admin, 'Parts', 'sku,name,cost\nF1,Filter,4.50\nF2,Belt,cheap\n');

    expect(await page.getByRole('main').innerText()).toMatch(/1\s+To create[^]*1\s+Refused[^]*Row 3 · cost · cheap/);
    expect(await admin.list('parts')).toEqual([]);
  });

  test('the office maps a column, answers a date question and imports', async () => {
    const admin = await signUpCompany(server);
    const page = await openPreview(admin, 'Equipment', 'Sticker,Warranty end\nKC-1,03/04/2027\n');

    await page.getByLabel('Sticker').selectOption('Serial number');
    await page.getByLabel('How is “Warranty end” written?').selectOption('dayFirst');
    await page.getByRole('button', { name: 'Import 1 row' }).click();
    await page.getByText('The import is finished.').waitFor();

    expect(await admin.list('equipment')).toMatchObject([{ serial: 'KC-1', warrantyEnd: '2027-04-03' }]);
  });
});
