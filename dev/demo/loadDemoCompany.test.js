import { rm } from 'node:fs/promises';
import path from 'node:path';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { signInToDemo } from '../../test/support/signInToDemo.js';
import { createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { DEMO_COMPANY_ID, getDemoId } from './getDemoId.js';
import { loadDemoCompany } from './loadDemoCompany.js';

const server = setUpTestServer();

describe('after an interrupted load and a complete one', () => {
  let otherAdmin;

  beforeAll(async () => {
    otherAdmin = await signUpCompany(server);
    await createWorkOrder(otherAdmin);
    const failingFileStore = { writeTemporaryFile: () => Promise.reject(new Error('disk is full')) };
    await expect(loadDemoCompany({ ...server.context, fileStore: failingFileStore })).rejects.toThrow('disk is full');
    await loadDemoCompany(server.context);
  }, 180_000);

  test.each([
    ['admin', 14],
    ['dispatcher', 14],
    ['technician', 3],
    ['subcontractor', 1],
    ['portal', 3],
  ])('the %s signs in and pulls %i open work orders', async (role, expectedCount) => {
    const client = await signInToDemo(server, role);

    const { changes } = await client.pull();

    expect(client.user.role).toBe(role);
    expect(changes.workOrder.filter(isOpen)).toHaveLength(expectedCount);
  });

  test("another company's rows are intact", async () => {
    expect(await otherAdmin.list('work-orders')).toMatchObject([{ number: 'WO-00001' }]);
  });

  test('a further load restores missing files', async () => {
    const admin = await signInToDemo(server, 'admin');
    await rm(path.join(server.context.config.mediaDirectory, DEMO_COMPANY_ID), { recursive: true });

    await loadDemoCompany(server.context);

    const response = await admin.request('GET', `/attachments/${getDemoId('attachment', 'showcase:gauges')}`);
    expect(response.status).toBe(200);
  });

  test('a further load keeps edits', async () => {
    const admin = await signInToDemo(server, 'admin');
    await admin.update('customers', getDemoId('customer', 'alder'), { name: 'Alder and Partners' });

    await loadDemoCompany(server.context);

    expect(await admin.read('customers', getDemoId('customer', 'alder'))).toMatchObject({ name: 'Alder and Partners' });
  });
});
