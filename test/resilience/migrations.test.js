import { readFile } from 'node:fs/promises';
import { readConfig } from '@wrenchbook/server/config.js';
import { closeContext, createContext } from '@wrenchbook/server/createContext.js';
import { migrateDatabase } from '@wrenchbook/server/repositories/migrateDatabase.js';
import { createTemporaryDatabase } from '../support/temporaryDatabase.js';
import { createTestClient, TEST_PASSWORD } from '../support/testClients.js';
import { extractPdfText } from '../support/testFiles.js';
import { createDeployment } from './createDeployment.js';

/** The migrations that define the tables of the fixture. Every later migration runs over its rows. */
const FIXTURE_MIGRATION_COUNT = 6;
const CUSTOMER_ID = '00000000-0000-4000-8000-000000000003';
const WORK_ORDER_ID = '00000000-0000-4000-8000-000000000005';
const STORED_CURSOR = '00000000-0000-4000-8000-0000000000ff.6.6.0.0.1';

let deployment;
let admin;

beforeAll(async () => {
  deployment = await createDeployment(await createTemporaryDatabase());
  const context = createContext(readConfig(deployment.environment));
  await migrateDatabase(context, FIXTURE_MIGRATION_COUNT);
  await closeContext(context);
  await deployment.db.query(await readFile(new URL('version1Rows.sql', import.meta.url), 'utf8'));

  const server = await deployment.startServer();
  const credentials = { email: 'ines@example.com', password: TEST_PASSWORD };
  admin = createTestClient(server, await createTestClient(server).post('/auth/login', credentials));
});
afterAll(() => deployment.close());

test('stored rows keep their values', async () => {
  const { changes } = await admin.pull();

  expect(changes.customer).toMatchObject([{ name: 'Harbor Market', defaultRate: '95.50' }]);
  expect(changes.equipment).toMatchObject([{ serial: 'KC-20931', warrantyEnd: '2027-03-01' }]);
  expect(changes.note).toMatchObject([{ workOrderId: WORK_ORDER_ID, body: 'Gate code 4411' }]);
});

test('a stored signature, which has no digests, is reported without a warning', async () => {
  const reportText = extractPdfText(await admin.get(`/api/v1/work-orders/${WORK_ORDER_ID}/report.pdf`));

  expect(reportText).toContain('Dana Whitlock');
  expect(reportText).not.toContain('changed after');
});

test('numbering continues after the stored work order', async () => {
  const workOrder = await admin.create('work-orders', { customerId: CUSTOMER_ID, description: 'Ice machine is noisy' });

  expect(workOrder.number).toBe('WO-00042');
});

test("a device's stored cursor still gets only what changed", async () => {
  await admin.update('work-orders', WORK_ORDER_ID, { priority: 'high' });

  const { changes } = await admin.pull(STORED_CURSOR);

  expect(changes.workOrder).toContainEqual(expect.objectContaining({ number: 'WO-00041', priority: 'high' }));
  expect(changes.customer).toBeUndefined();
});
