import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@wrenchbook/domain/values/dates.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createUniqueEmail, signUpCompany } from '../../test/support/testClients.js';
import { importFile, requestImport } from '../../test/support/testSpreadsheets.js';
import { waitForQueuedJobs } from '../../test/support/waitForQueuedJobs.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await signUpCompany(server);
});

const listByName = async (collection) =>
  (await admin.list(collection)).sort((first, second) => first.name.localeCompare(second.name));

/** More rows than one batch holds, with customers and branches that occur in every batch. */
const LONG_EQUIPMENT_FILE = [
  'serial,customer,branch',
  ...Array.from({ length: 210 }, (_, index) => `S-${index},Customer ${index % 3},Downtown`),
].join('\n');

describe('customers', () => {
  const FILE = [
    'Customer,Contact,Email,Branch,Address',
    'Harbor Market,Dana Whitfield,dana@example.com,Downtown,1 Pier Road',
    'HARBOR MARKET,Lee Chen,lee@example.com,Uptown,9 Hill Street',
  ].join('\n');

  test('rows of one customer add its contacts and branches', async () => {
    await importFile(admin, 'customers', FILE);

    expect(await admin.list('customers')).toMatchObject([{ name: 'Harbor Market', address: '1 Pier Road' }]);
    expect(await listByName('branches')).toMatchObject([{ address: '1 Pier Road' }, { address: '9 Hill Street' }]);
    expect(await listByName('contacts')).toMatchObject([
      { email: 'dana@example.com', isPrimary: true },
      { email: 'lee@example.com', isPrimary: false },
    ]);
  });

  test('the same file again changes nothing', async () => {
    await importFile(admin, 'customers', FILE);
    const { cursor } = await admin.pull();

    const result = await importFile(admin, 'customers', FILE);

    expect(result).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 2 });
    expect((await admin.pull(cursor)).changes).toEqual({});
  });

  test('the same file twice at once creates each customer once', async () => {
    await Promise.all([importFile(admin, 'customers', FILE), importFile(admin, 'customers', FILE)]);

    expect(await admin.list('customers')).toHaveLength(1);
  });

  test('address columns are joined, and a postal code keeps its leading zero', async () => {
    await importFile(admin, 'customers', 'Name,Address,City,State,Zip\nHarbor Market,1 Pier Road,Stamford,,06905');

    expect(await admin.list('customers')).toMatchObject([{ address: '1 Pier Road, Stamford, 06905' }]);
  });

  test('an update leaves the fields of empty cells as they are', async () => {
    await admin.create('customers', { name: 'Harbor Market', phone: '555-0100' });

    await importFile(admin, 'customers', 'name,phone,rate\nharbor market,,95');

    expect(await admin.list('customers')).toMatchObject([
      { name: 'Harbor Market', phone: '555-0100', defaultRate: '95.00' },
    ]);
  });

  test('a row whose contact is invalid creates no customer', async () => {
    const result = await importFile(admin, 'customers', 'customer,contact,contact email\nHarbor Market,Dana,dana@');

    expect(result.errors).toMatchObject([
      { rowNumber: 2, field: 'contactEmail', header: 'contact email', value: 'dana@' },
    ]);
    expect(await admin.list('customers')).toEqual([]);
  });

  test('a row that contradicts an earlier row of the same name is refused', async () => {
    const result = await importFile(admin, 'customers', 'name,address\nJ. Smith,1 Elm Street\nJ. Smith,9 Oak Road');

    expect(result.errors).toMatchObject([
      { rowNumber: 3, field: 'address', message: expect.stringContaining('Row 2') },
    ]);
  });

  test('a name that two customers have is refused', async () => {
    await admin.create('customers', { name: 'J. Smith' });
    await admin.create('customers', { name: 'J. Smith' });

    expect((await importFile(admin, 'customers', 'name\nJ. Smith')).errors).toMatchObject([{ cause: 'ambiguousName' }]);
  });
});

describe('parts', () => {
  const FILE =
    'Part Number,Name,Quantity,Location,Vendor,Vendor SKU\nF1,Filter,10,Main,Cascade,C-083\nF1,Filter,2,Van,,';
  const listOnHand = async () => (await admin.list('stock')).map((stock) => stock.onHand).sort();

  test('a part gets its opening stock per warehouse and its supplier number', async () => {
    const result = await importFile(admin, 'parts', FILE);

    expect(result).toMatchObject({ createdCount: 1, relatedCounts: { warehouse: 2, supplier: 1 } });
    expect(await listOnHand()).toEqual(['10', '2']);
    expect(await admin.list('supplier-parts')).toMatchObject([{ supplierSku: 'C-083' }]);
  });

  test('the same file again doubles no stock, also after a warehouse was renamed', async () => {
    await importFile(admin, 'parts', FILE);
    await admin.update('warehouses', (await admin.list('warehouses', { name: 'Van' }))[0].id, { name: 'Truck 1' });

    const result = await importFile(admin, 'parts', FILE);

    expect(result).toMatchObject({ unchangedCount: 2, warnings: [] });
    expect(await listOnHand()).toEqual(['10', '2']);
  });

  test('another quantity for a part that has stock is a warning and changes no stock', async () => {
    await importFile(admin, 'parts', 'sku,name,qty\nF1,Filter,10');

    const result = await importFile(admin, 'parts', 'sku,qty\nF1,4');

    expect(result.warnings).toMatchObject([{ rowNumber: 2, cause: 'stockKept' }]);
    expect(await listOnHand()).toEqual(['10']);
  });

  test('a new part without a name is refused and leaves no supplier behind', async () => {
    const result = await importFile(admin, 'parts', 'sku,supplier\nF1,Cascade');

    expect(result.errors).toMatchObject([{ field: 'name', message: 'Name: This is required.' }]);
    expect(await admin.list('suppliers')).toEqual([]);
  });

  test("errors are in the user's language", async () => {
    await admin.update('users', admin.user.id, { language: 'es' });

    const { errors } = await importFile(admin, 'parts', 'sku,name,cost\nF1,Filtro,caro');

    expect(errors).toMatchObject([{ message: 'Costo: "caro" no es un número.' }]);
  });
});

describe('equipment', () => {
  test('nothing is imported until a column is mapped to the serial', async () => {
    const result = await importFile(admin, 'equipment', 'Asset Tag,Name\nA-1,Cooler');

    expect(result).toMatchObject({ missingFields: ['serial'], createdCount: 0, refusedCount: 1 });
  });

  test('a mapping assigns and skips columns', async () => {
    await importFile(admin, 'equipment', 'Asset Tag,Name\nA-1,Cooler', {
      mapping: { 'Asset Tag': 'serial', Name: null },
    });

    expect(await admin.list('equipment')).toMatchObject([{ serial: 'A-1', name: null }]);
  });

  test('equipment is linked to the existing customer and technician of those names', async () => {
    const customer = await admin.create('customers', { name: 'Harbor Market' });

    await importFile(admin, 'equipment', 'serial,customer,technician,ownership\nA-1,harbor  market,ines park,Vendido');

    expect(await admin.list('equipment')).toMatchObject([
      { customerId: customer.id, technicianId: admin.user.id, ownership: 'sold' },
    ]);
  });

  test('custom fields are matched by label and read by their type', async () => {
    await admin.create('custom-field-defs', { entity: 'equipment', label: 'Charge', type: 'number' });
    await admin.create('custom-field-defs', { entity: 'equipment', label: 'Gas', type: 'choice', options: ['R-410A'] });

    await importFile(admin, 'equipment', 'serial;charge;gas\nA-1;2,5;r-410a');

    expect(await admin.list('equipment')).toMatchObject([{ customFields: { charge: '2.5', gas: 'R-410A' } }]);
  });
});

describe('a preview', () => {
  test('saves nothing', async () => {
    const { cursor } = await admin.pull();

    await importFile(admin, 'equipment', 'serial,customer\nA-1,Harbor Market', { dryRun: true });

    expect((await admin.pull(cursor)).changes).toEqual({});
  });

  test('of several batches equals the result of the import', async () => {
    const preview = await importFile(admin, 'equipment', LONG_EQUIPMENT_FILE, { dryRun: true });

    expect(preview).toMatchObject({ createdCount: 210, relatedCounts: { customer: 3, branch: 3 } });
    expect(await importFile(admin, 'equipment', LONG_EQUIPMENT_FILE)).toEqual(preview);
  });
});

describe('an import run', () => {
  const requestRun = (client, importId) => client.request('GET', `/api/v1/import-runs/${importId}`);

  test('reports its progress while rows are being saved', async () => {
    const importId = randomUUID();
    const blockingConnection = await server.context.pool.connect();
    await blockingConnection.query('BEGIN; LOCK equipment IN SHARE MODE');
    const pendingImport = importFile(admin, 'equipment', 'serial,name\nA-1,Cooler\n,Freezer', { importId });

    await waitUntil(async () => (await requestRun(admin, importId)).status === 200);
    const { body } = await requestRun(admin, importId);
    blockingConnection.release(true);
    await pendingImport;

    expect(body).toEqual({ processedCount: 1, rowCount: 2, result: null });
  });

  test('keeps the result', async () => {
    const importId = randomUUID();

    const result = await importFile(admin, 'suppliers', 'name\nCascade', { importId });

    expect((await requestRun(admin, importId)).body).toEqual({ processedCount: 1, rowCount: 1, result });
  });

  test('is hidden from another company', async () => {
    const importId = randomUUID();
    await importFile(admin, 'suppliers', 'name\nCascade', { importId });

    expect((await requestRun(await signUpCompany(server), importId)).status).toBe(404);
  });
});

test('an import sends no mail, although a rule matches its rows', async () => {
  const email = createUniqueEmail('contact');
  const warrantyEnd = addCalendarDays(new Date().toISOString().slice(0, 10), 10);
  const recipients = ['technician', 'customer_contact'];
  await admin.create('notification-rules', { event: 'warranty_ending', leadDays: 30, recipients });

  await importFile(admin, 'customers', `Customer,Contact,Email\nHarbor Market,Dana Whitfield,${email}`);
  await importFile(admin, 'equipment', `serial,customer,warrantyEnd\nKC-1,Harbor Market,${warrantyEnd}`);

  await waitForQueuedJobs(server.context.pool);
  expect(await admin.list('equipment')).toMatchObject([{ warrantyEnd }]);
  expect([...server.listMail(email), ...server.listMail(admin.user.email)]).toEqual([]);
});

test('a technician may not import', async () => {
  const technician = await addUser(admin, 'technician');

  expect((await requestImport(technician, 'customers', 'name\nHarbor Market')).status).toBe(403);
});
