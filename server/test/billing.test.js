import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { downloadCsvRows } from '../../test/support/testSpreadsheets.js';
import { addLabor, addPartUsage, createPart } from '../../test/support/testWork.js';
import { runDailyJobs } from '../src/jobs/daily/runDailyJobs.js';
import { findBillingCheckpoint, listChangedWorkOrderIds } from '../src/repositories/reports/billingCheckpoints.js';
import { withReadTransaction } from '../src/repositories/transactions.js';

const server = setUpTestServer();

const getBilling = (client, query = '') => client.get(`/api/v1/reports/billing?${query}`);
const requestBilling = (client, workOrders) =>
  client.request('POST', '/api/v1/billing', { invoiceReference: 'INV-1001', workOrders });

/** Creates a completed work order with one hour at 100.00, parts for 37.00 and a trip fee of 25.00. */
async function createCompletedOrder(admin, fields) {
  const workOrder = await createWorkOrder(admin, fields);
  const laborEntry = await addLabor(admin, workOrder, { rate: '100' });
  await addPartUsage(admin, workOrder, await createPart(admin, { price: '18.50' }), '2');
  await admin.create('extra-charges', { workOrderId: workOrder.id, description: 'Trip fee', unitPrice: '25' });
  await admin.update('work-orders', workOrder.id, { status: 'completed' });
  return { workOrder, laborEntry };
}

async function setUpBilledOrder() {
  const admin = await signUpCompany(server);
  const order = await createCompletedOrder(admin);
  await requestBilling(admin, (await getBilling(admin)).rows);
  // Stores a checkpoint in which the order has nothing due.
  await getBilling(admin);
  return { admin, ...order };
}

test('a completed order is ready to bill with its labor, part and charge lines', async () => {
  const admin = await signUpCompany(server);
  await createCompletedOrder(admin);

  const { rows } = await getBilling(admin);

  expect(rows).toMatchObject([{ workOrderNumber: 'WO-00001', laborDue: '100.00', partsDue: '62.00' }]);
  expect(rows[0].lines).toMatchObject([
    { kind: 'labor', quantity: '1.00', unitPrice: '100.00', amount: '100.00' },
    { kind: 'part', description: 'Filter drier', amount: '37.00' },
    { kind: 'charge', description: 'Trip fee', amount: '25.00' },
  ]);
});

test('an open order is not ready to bill', async () => {
  const admin = await signUpCompany(server);
  await addLabor(admin, await createWorkOrder(admin), { rate: '100' });

  expect(await getBilling(admin)).toMatchObject({ rows: [], totals: { orderCount: 0, amounts: [] } });
});

test('a cancelled order with a trip fee is ready to bill', async () => {
  const admin = await signUpCompany(server);
  const { id } = await createWorkOrder(admin);
  await admin.create('extra-charges', { workOrderId: id, description: 'Trip fee', unitPrice: '25' });
  await admin.update('work-orders', id, { status: 'cancelled' });

  expect((await getBilling(admin)).rows).toMatchObject([{ laborDue: '0.00', partsDue: '25.00' }]);
});

test("labor is totaled in the customer's currency, and parts in the company's", async () => {
  const admin = await signUpCompany(server);
  const customer = await admin.create('customers', { name: 'Marché Nord', currency: 'CAD' });
  await createCompletedOrder(admin, { customerId: customer.id });
  await createCompletedOrder(admin);

  expect((await getBilling(admin)).totals.amounts).toEqual([
    { currency: 'CAD', amount: '100.00' },
    { currency: 'USD', amount: '224.00' },
  ]);
});

test('labor under warranty is listed at nothing due', async () => {
  const admin = await signUpCompany(server);
  await createCompletedOrder(admin, { laborBillingType: 'warranty' });

  const [row] = (await getBilling(admin)).rows;

  expect(row.lines[0]).toMatchObject({ kind: 'labor', billingType: 'warranty', amount: '0.00' });
  expect(row.amountsDue).toEqual([{ currency: 'USD', amount: '62.00' }]);
});

test('hours charged to an overdrawn bank are prepaid and flagged', async () => {
  const admin = await signUpCompany(server);
  const customerId = (await admin.create('customers', { name: 'Linden Clinic' })).id;
  await admin.create('hours-banks', { customerId, purchasedHours: '0.25' });
  await createCompletedOrder(admin, { customerId });

  const { rows, overdrawnBanks } = await getBilling(admin);

  expect(rows[0].lines[0]).toMatchObject({ billingType: 'prepaid', amount: '0.00', hasOverdrawnBank: true });
  expect(overdrawnBanks).toMatchObject([{ customerName: 'Linden Clinic', overdrawnHours: '0.75' }]);
});

test('an order that has nothing due because of a zero rate is listed apart', async () => {
  const admin = await signUpCompany(server);
  const workOrder = await createWorkOrder(admin);
  await addLabor(admin, workOrder);
  await admin.update('work-orders', workOrder.id, { status: 'completed' });

  expect(await getBilling(admin)).toMatchObject({ rows: [], zeroRateOrders: [{ workOrderNumber: 'WO-00001' }] });
});

test('pages continue where the last one ended, and the totals cover all of them', async () => {
  const admin = await signUpCompany(server);
  await createCompletedOrder(admin);
  await createCompletedOrder(admin);
  const { nextCursor } = await getBilling(admin, 'limit=1');

  const lastPage = await getBilling(admin, `limit=1&cursor=${nextCursor}`);

  expect(lastPage).toMatchObject({
    rows: [{ workOrderNumber: 'WO-00002' }],
    nextCursor: null,
    totals: { orderCount: 2 },
  });
});

test('recording the billing of a closed order takes it off the list', async () => {
  const admin = await signUpCompany(server);
  const { workOrder } = await createCompletedOrder(admin);
  await admin.update('work-orders', workOrder.id, { status: 'closed' });

  await requestBilling(admin, (await getBilling(admin)).rows);

  expect((await getBilling(admin)).rows).toEqual([]);
  expect(await admin.list('billing-records')).toMatchObject([
    { laborAmount: '100.00', partsAmount: '62.00', invoiceReference: 'INV-1001' },
  ]);
});

test('two users who record the same billing at once bill it once', async () => {
  const admin = await signUpCompany(server);
  const dispatcher = await addUser(admin, 'dispatcher');
  await createCompletedOrder(admin);
  const { rows } = await getBilling(admin);

  const responses = await Promise.all([requestBilling(admin, rows), requestBilling(dispatcher, rows)]);

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  expect(await admin.list('billing-records')).toHaveLength(1);
});

test('an order that is named twice in one call is refused', async () => {
  const admin = await signUpCompany(server);
  await createCompletedOrder(admin);
  const [row] = (await getBilling(admin)).rows;

  expect(await requestBilling(admin, [row, row])).toMatchObject({
    status: 400,
    body: { error: { field: 'workOrders' } },
  });
});

test('one stale amount refuses the billing of all the chosen orders', async () => {
  const admin = await signUpCompany(server);
  await createCompletedOrder(admin);
  const { workOrder } = await createCompletedOrder(admin);
  const { rows } = await getBilling(admin);
  await addLabor(admin, workOrder, { rate: '100' });

  const { body } = await requestBilling(admin, rows);

  expect(body.error).toMatchObject({ code: 'billing_amount_changed', details: { workOrderIds: [workOrder.id] } });
  expect(await admin.list('billing-records')).toEqual([]);
});

test('late work on a billed order comes back as the difference', async () => {
  const { admin, workOrder } = await setUpBilledOrder();

  await addLabor(admin, workOrder, { rate: '100', billableHours: '0.5' });

  expect((await getBilling(admin)).rows).toMatchObject([
    { laborAmount: '150.00', laborBilled: '100.00', laborDue: '50.00', partsDue: '0.00' },
  ]);
});

test('a reduction after billing comes back as a credit', async () => {
  const { admin, laborEntry } = await setUpBilledOrder();

  await admin.update('labor-entries', laborEntry.id, { billableHours: '0.75' });

  expect((await getBilling(admin)).totals.amounts).toEqual([{ currency: 'USD', amount: '-25.00' }]);
});

test('deleting a billing record makes its order due again', async () => {
  const { admin } = await setUpBilledOrder();

  await admin.delete('billing-records', (await admin.list('billing-records'))[0].id);

  expect((await getBilling(admin)).totals.amounts).toEqual([{ currency: 'USD', amount: '162.00' }]);
});

test('lowering a billing record makes the difference due', async () => {
  const { admin } = await setUpBilledOrder();

  await admin.update('billing-records', (await admin.list('billing-records'))[0].id, { laborAmount: '90' });

  expect((await getBilling(admin)).totals.amounts).toEqual([{ currency: 'USD', amount: '10.00' }]);
});

test('deleting a billing record leaves only its own order to be added up again', async () => {
  const { admin, workOrder } = await setUpBilledOrder();
  await createWorkOrder(admin);
  await getBilling(admin);

  await admin.delete('billing-records', (await admin.list('billing-records'))[0].id);

  const changedIds = await withReadTransaction(server.context.pool, admin.user, async (db) =>
    listChangedWorkOrderIds(db, (await findBillingCheckpoint(db)).sequence),
  );
  expect(changedIds).toEqual([workOrder.id]);
});

describe('the daily jobs', () => {
  const readCheckpoint = (admin) => withReadTransaction(server.context.pool, admin.user, findBillingCheckpoint);

  test('store a checkpoint for a company that has never requested billing', async () => {
    const admin = await signUpCompany(server);
    const { workOrder } = await createCompletedOrder(admin);

    await runDailyJobs(server.context);

    expect(await readCheckpoint(admin)).toMatchObject({ workOrderIds: [workOrder.id] });
  });

  test('add late work to a stored checkpoint', async () => {
    const { admin, workOrder } = await setUpBilledOrder();
    await addLabor(admin, workOrder, { rate: '100' });

    await runDailyJobs(server.context);

    expect(await readCheckpoint(admin)).toMatchObject({ workOrderIds: [workOrder.id] });
  });
});

test('an unbilled order stays on the list when another one is billed', async () => {
  const admin = await signUpCompany(server);
  await createCompletedOrder(admin);
  await createCompletedOrder(admin);

  await requestBilling(admin, (await getBilling(admin)).rows.slice(0, 1));

  expect((await getBilling(admin)).rows).toMatchObject([{ workOrderNumber: 'WO-00002' }]);
});

test('the CSV lines of a chosen order add up to its amount due', async () => {
  const { admin, workOrder } = await setUpBilledOrder();
  await admin.create('extra-charges', { workOrderId: workOrder.id, description: 'Disposal', unitPrice: '8' });
  await createCompletedOrder(admin);

  const rows = await downloadCsvRows(admin, `/api/v1/reports/billing?format=csv&workOrderId=${workOrder.id}`);

  expect(rows.map((row) => [row.Type, row.Description, row.Amount])).toEqual([
    ['Labor', '', '100.00'],
    ['Part', 'Filter drier', '37.00'],
    ['Extra charge', 'Trip fee', '25.00'],
    ['Extra charge', 'Disposal', '8.00'],
    ['Labor already billed', 'INV-1001', '-100.00'],
    ['Parts already billed', 'INV-1001', '-62.00'],
  ]);
});

test('a technician may not record billing', async () => {
  const admin = await signUpCompany(server);
  await createCompletedOrder(admin);

  const response = await requestBilling(await addUser(admin, 'technician'), (await getBilling(admin)).rows);

  expect(response.status).toBe(403);
});
