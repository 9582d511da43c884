import { finished } from 'node:stream/promises';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { downloadCsvRows, importFile } from '../../test/support/testSpreadsheets.js';
import { addPartUsage, createPart } from '../../test/support/testWork.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { streamQuery } from '../src/repositories/exportQueries.js';
import { knex } from '../src/repositories/queryBuilder.js';
import { COLLECTIONS } from '../src/routes/collections.js';
import { openCsvDownload } from '../src/services/exports/openCsvDownload.js';

const server = setUpTestServer();

const exportRows = (client, collection) => downloadCsvRows(client, `/api/v1/exports/${collection}`);
const copyCollection = async (source, target, collection) =>
  importFile(target, collection, await source.get(`/api/v1/exports/${collection}`));

test('every collection exports with a byte order mark and CR LF line ends', async () => {
  const admin = await signUpCompany(server);

  for (const collection of COLLECTIONS.keys()) {
    expect(String(await admin.get(`/api/v1/exports/${collection}`))).toMatch(/^\ufeff.*\bid\b.*\r\n/);
  }
});

test('a technician may not export', async () => {
  const technician = await addUser(await signUpCompany(server), 'technician');

  expect((await technician.request('GET', '/api/v1/exports/customers')).status).toBe(403);
});

test("an export has only the company's own rows, with names beside ids", async () => {
  await createWorkOrder(await signUpCompany(server));
  const admin = await signUpCompany(server);
  const { customerId } = await createWorkOrder(admin, { assigneeIds: [admin.user.id] });

  expect(await exportRows(admin, 'work-orders')).toMatchObject([
    { number: 'WO-00001', customerId, customerName: 'Harbor Market', assigneeNames: 'Ines Park' },
  ]);
});

test('text that looks like a formula stays text', async () => {
  const admin = await signUpCompany(server);
  await createPart(admin, { sku: '-5', name: '=1+1' });

  expect(await exportRows(admin, 'parts')).toMatchObject([{ sku: "'-5", name: "'=1+1" }]);
});

test('a negative number stays a number', async () => {
  const admin = await signUpCompany(server);
  await addPartUsage(admin, await createWorkOrder(admin), await createPart(admin), '2');

  expect(await exportRows(admin, 'stock')).toMatchObject([{ onHand: '-2' }]);
});

test('a custom field is a column under its label', async () => {
  const admin = await signUpCompany(server);
  await admin.create('custom-field-defs', { entity: 'equipment', key: 'target', label: 'Set point', type: 'number' });
  await admin.create('equipment', { serial: 'A-1', customFields: { target: '-18.5' } });

  expect(await exportRows(admin, 'equipment')).toMatchObject([{ 'Set point': '-18.5' }]);
});

describe('importing an export', () => {
  const RECORDS = {
    customers: {
      name: '=Kälte "Süd"; GmbH',
      phone: '+49 30 1234',
      notes: "'- Gate 4\nRing twice",
      latitude: '41.878',
      longitude: '-87.629',
      defaultRate: '95.00',
      currency: 'EUR',
    },
    suppliers: { name: 'Cascade, Inc.', email: 'orders@example.com', address: '06905' },
    equipment: { serial: '123456789012345678', model: '12E3', ownership: 'rented', warrantyEnd: '2027-03-01' },
    parts: { sku: '00123', name: '3/8', cost: '1.235', price: '2.00', minQty: '1.125' },
  };

  test.each(Object.entries(RECORDS))('of %s into another company restores the values', async (collection, fields) => {
    const [source, target] = [await signUpCompany(server), await signUpCompany(server)];
    await source.create(collection, fields);

    await copyCollection(source, target, collection);

    expect(await target.list(collection)).toMatchObject([fields]);
  });

  test.each(Object.entries(RECORDS))('of %s into the same company changes nothing', async (collection, fields) => {
    const admin = await signUpCompany(server);
    await admin.create(collection, { ...fields, archivedAt: '2026-05-01T10:00:00Z' });

    expect(await copyCollection(admin, admin, collection)).toMatchObject({ unchangedCount: 1, errors: [] });
  });

  test('keeps apart two customers of the same name, and their equipment', async () => {
    const [source, target] = [await signUpCompany(server), await signUpCompany(server)];
    await source.create('customers', { name: 'J. Smith', address: '1 Elm Street' });
    const customerId = (await source.create('customers', { name: 'J. Smith', address: '9 Oak Road' })).id;
    await source.create('equipment', { serial: 'A-1', customerId });

    await copyCollection(source, target, 'customers');
    await copyCollection(source, target, 'equipment');

    const [equipment] = await target.list('equipment');
    expect(await target.list('customers')).toHaveLength(2);
    expect((await target.read('customers', equipment.customerId)).address).toBe('9 Oak Road');
  });

  test('restores a custom field that has the name of a built-in one', async () => {
    const [source, target] = [await signUpCompany(server), await signUpCompany(server)];
    for (const admin of [source, target]) await admin.create('custom-field-defs', { entity: 'part', label: 'Name' });
    await createPart(source, { name: 'Filter drier', customFields: { name: 'Drier' } });

    await copyCollection(source, target, 'parts');

    expect(await target.list('parts')).toMatchObject([{ name: 'Filter drier', customFields: { name: 'Drier' } }]);
  });
});

describe('a download that is not read', () => {
  const actor = { companyId: '00000000-0000-4000-8000-000000000000', role: 'admin' };

  function openLongDownload(idleTimeoutMs) {
    return openCsvDownload(server.context, actor, {
      fileName: 'numbers.csv',
      columns: [{ header: 'number', getCell: (row) => row.number }],
      readRows: (db) => streamQuery(db, knex.raw('SELECT generate_series(1, 100000000) AS number')),
      idleTimeoutMs,
    }).body;
  }

  async function waitForOpenCursors(expectedCount) {
    const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'FETCH %'";
    return waitUntil(async () => (await server.context.pool.query(sql)).rowCount === expectedCount);
  }

  test('gives its database connection back after the idle timeout', async () => {
    await expect(finished(openLongDownload(200))).rejects.toThrow('timed out');

    expect(await waitForOpenCursors(0)).toBe(true);
  });

  test('gives its database connection back when the client leaves', async () => {
    const body = openLongDownload();
    await waitForOpenCursors(1);

    body.destroy();

    expect(await waitForOpenCursors(0)).toBe(true);
  });

  test('is one of at most four at a time', () => {
    const bodies = [];

    expect(() => {
      while (bodies.length < 5) bodies.push(openLongDownload());
    }).toThrow('4 CSV downloads are running');

    for (const body of bodies) body.destroy();
  });
});
