import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { downloadCsvRows } from '../../test/support/testSpreadsheets.js';
import { addLabor, addPartUsage, createPart } from '../../test/support/testWork.js';

const server = setUpTestServer();
const JANUARY = 'from=2026-01-01&to=2026-01-31';

async function setUpChicagoCompany() {
  const admin = await signUpCompany(server, { timeZone: 'America/Chicago' });
  return { admin, workOrder: await createWorkOrder(admin), getReport: (path) => admin.get(`/api/v1/reports/${path}`) };
}

describe('technician-hours', () => {
  test('counts labor on January 31 from 21:00 to 22:30 in Chicago in January', async () => {
    const { admin, workOrder, getReport } = await setUpChicagoCompany();
    await addLabor(admin, workOrder, { startedAt: '2026-02-01T03:00:00Z', endedAt: '2026-02-01T04:30:00Z' });

    expect((await getReport(`technician-hours?${JANUARY}`)).totals.workedHours).toBe('1.50');
    expect((await getReport('technician-hours?from=2026-02-01&to=2026-02-28')).rows).toEqual([]);
  });

  test.each([
    ['23-hour', '2026-03-08', '2026-03-08T06:00:00Z', '2026-03-09T05:00:00Z'],
    ['25-hour', '2026-11-01', '2026-11-01T05:00:00Z', '2026-11-02T06:00:00Z'],
  ])('covers exactly the %s day of a daylight-saving change', async (name, day, dayStart, dayEnd) => {
    const { admin, workOrder, getReport } = await setUpChicagoCompany();
    const addMinutes = (instant, minutes) => new Date(Date.parse(instant) + minutes * 60_000).toISOString();
    const addEntry = (startedAt, minutes) =>
      addLabor(admin, workOrder, { startedAt, endedAt: addMinutes(startedAt, minutes) });
    await addEntry(addMinutes(dayStart, -1), 15);
    await addEntry(dayStart, 30);
    await addEntry(addMinutes(dayEnd, -1), 60);
    await addEntry(dayEnd, 120);

    const { totals } = await getReport(`technician-hours?from=${day}&to=${day}`);

    expect(totals.workedHours).toBe('1.50');
  });

  test('lists the technicians by hours, with their billable share', async () => {
    const { admin, workOrder, getReport } = await setUpChicagoCompany();
    const technicianId = (await addUser(admin, 'technician')).user.id;
    await addLabor(admin, workOrder);
    await addLabor(admin, workOrder, { technicianId, billableHours: '0.5' });
    await addLabor(admin, workOrder, { technicianId });

    const { rows, totals } = await getReport(`technician-hours?${JANUARY}`);

    expect(rows).toMatchObject([
      { technicianName: 'Marco Ortiz', workedHours: '2.00', billableHours: '1.50', billablePercent: 75 },
      { technicianName: 'Ines Park', workedHours: '1.00', billableHours: '1.00', billablePercent: 100 },
    ]);
    expect(totals).toEqual({ entryCount: 3, workedHours: '3.00', billableHours: '2.50', billablePercent: 83 });
  });

  test('leaves out a running timer', async () => {
    const { admin, workOrder, getReport } = await setUpChicagoCompany();
    await admin.create('labor-entries', { workOrderId: workOrder.id });

    expect((await getReport('technician-hours')).totals).toMatchObject({ entryCount: 0, billablePercent: null });
  });

  test("drills down to one customer's entries, page by page", async () => {
    const { admin, workOrder, getReport } = await setUpChicagoCompany();
    const entries = [
      await addLabor(admin, workOrder),
      await addLabor(admin, workOrder),
      await addLabor(admin, workOrder),
    ];
    await addLabor(admin, await createWorkOrder(admin));
    const path = `technician-hours/details?customerId=${workOrder.customerId}&limit=2`;

    const firstPage = await getReport(path);
    const lastPage = await getReport(`${path}&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.rows, ...lastPage.rows].map((row) => row.id)).toEqual(entries.map((entry) => entry.id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  test("writes the drill-down as CSV in the user's language and the company's time zone", async () => {
    const { admin, workOrder } = await setUpChicagoCompany();
    await addLabor(admin, workOrder);
    await admin.update('users', admin.user.id, { language: 'es' });

    const rows = await downloadCsvRows(admin, '/api/v1/reports/technician-hours/details?format=csv');

    expect(rows).toMatchObject([{ Inicio: '2026-01-12 09:00:00', Técnico: 'Ines Park', 'Horas trabajadas': '1.00' }]);
  });
});

describe('billable-hours', () => {
  test('keeps the amounts of different currencies apart', async () => {
    const { admin, workOrder, getReport } = await setUpChicagoCompany();
    const customer = await admin.create('customers', { name: 'Marché Nord', currency: 'CAD', defaultRate: '120' });
    await addLabor(admin, await createWorkOrder(admin, { customerId: customer.id }));
    await addLabor(admin, workOrder, { rate: '95' });

    expect((await getReport('billable-hours')).totals.amounts).toEqual([
      { currency: 'CAD', amount: '120.00' },
      { currency: 'USD', amount: '95.00' },
    ]);
  });

  test('rounds each entry half up before adding', async () => {
    const { admin, workOrder, getReport } = await setUpChicagoCompany();
    await addLabor(admin, workOrder, { billableHours: '0.25', rate: '90.10' });
    await addLabor(admin, workOrder, { billableHours: '0.25', rate: '90.10' });

    expect((await getReport('billable-hours')).rows).toMatchObject([
      { customerName: 'Harbor Market', amount: '45.06' },
    ]);
  });
});

test('parts-usage adds up the usages of the period at the prices that they had', async () => {
  const { admin, workOrder, getReport } = await setUpChicagoCompany();
  const part = await createPart(admin, { sku: 'DRY-038', cost: '4', price: '10' });
  server.setNow('2026-02-01T05:59:00Z');
  await addPartUsage(admin, workOrder, part, '2.5');
  await admin.update('parts', part.id, { price: '12' });
  await addPartUsage(admin, workOrder, part, '0.5');
  server.setNow('2026-02-01T06:00:00Z');
  await addPartUsage(admin, workOrder, part, '7');

  const { rows } = await getReport(`parts-usage?${JANUARY}`);

  expect(rows).toMatchObject([{ sku: 'DRY-038', quantity: '3', cost: '12.00', amount: '31.00', currency: 'USD' }]);
});

describe('open-orders', () => {
  async function setUpOpenOrders() {
    server.setNow('2026-03-03T05:00:00Z');
    const { admin, getReport } = await setUpChicagoCompany();
    server.setNow('2026-03-03T06:00:00Z');
    await createWorkOrder(admin, { assigneeIds: [admin.user.id], dueDate: '2026-03-09' });
    await admin.update('work-orders', (await createWorkOrder(admin)).id, { status: 'cancelled' });
    server.setNow('2026-03-10T12:00:00Z');
    return getReport;
  }

  test("counts by status, and by age in the company's calendar days", async () => {
    const getReport = await setUpOpenOrders();

    expect((await getReport('open-orders')).rows).toMatchObject([
      { status: 'new', orderCount: 1, overdueCount: 0, age0To7Count: 0, age8To30Count: 1 },
      { status: 'assigned', orderCount: 1, overdueCount: 1, age0To7Count: 1, age8To30Count: 0 },
    ]);
  });

  test('drills down to the orders of an age range', async () => {
    const getReport = await setUpOpenOrders();

    expect((await getReport('open-orders/details?maxAgeDays=7')).rows).toMatchObject([
      { workOrderNumber: 'WO-00002', title: 'Cooler is warm', ageDays: 7, assigneeNames: 'Ines Park' },
    ]);
  });
});

describe('every report', () => {
  const GROUPED_NAMES = ['technician-hours', 'billable-hours', 'parts-usage', 'open-orders'];
  const PATHS = [...GROUPED_NAMES, ...GROUPED_NAMES.map((name) => `${name}/details`), 'billing'];
  let admin;
  let technician;

  beforeAll(async () => {
    const company = await setUpChicagoCompany();
    admin = company.admin;
    technician = await addUser(admin, 'technician');
    await addLabor(admin, company.workOrder, { rate: '95' });
    await addPartUsage(admin, await createWorkOrder(admin), await createPart(admin), '1');
    await admin.update('work-orders', company.workOrder.id, { status: 'completed' });
  });

  test.each(PATHS)('%s is refused to a technician', async (path) => {
    expect((await technician.request('GET', `/api/v1/reports/${path}`)).status).toBe(403);
  });

  test.each(PATHS)('%s has a CSV with translated headers', async (path) => {
    const [row] = await downloadCsvRows(admin, `/api/v1/reports/${path}?format=csv`);

    expect(Object.keys(row).filter((header) => header.includes('.'))).toEqual([]);
  });

  test.each([
    ['from=2026-02-30', 'from'],
    ['from=2026-02-02&to=2026-02-01', 'to'],
    ['cursor=abc', 'cursor'],
    ['status=new', 'status'],
  ])('the query %s is refused, naming %s', async (query, field) => {
    const response = await admin.request('GET', `/api/v1/reports/technician-hours?${query}`);

    expect(response).toMatchObject({ status: 400, body: { error: { field } } });
  });
});

describe("a part's inventory", () => {
  test('combines stock, planned parts and sent purchase orders', async () => {
    const { admin, workOrder } = await setUpChicagoCompany();
    const partId = (await createPart(admin, { minQty: '5' })).id;
    const warehouseId = (await admin.create('warehouses', { name: 'Main' })).id;
    const supplierId = (await admin.create('suppliers', { name: 'Cascade Supply' })).id;
    const purchaseOrder = await admin.create('purchase-orders', { supplierId, receiveWarehouseId: warehouseId });
    await admin.create('purchase-order-lines', { purchaseOrderId: purchaseOrder.id, partId, qtyOrdered: '3' });
    await admin.update('purchase-orders', purchaseOrder.id, { status: 'sent' });
    await admin.create('stock-movements', { kind: 'adjustment', partId, warehouseId, quantity: '1.5' });
    await admin.create('planned-parts', { workOrderId: workOrder.id, partId, qty: '4' });

    const figures = await admin.get(`/api/v1/parts/${partId}/inventory`);

    expect(figures).toEqual({ minQty: '5', inStock: '1.5', toReceive: '3', toPlan: '4', toOrder: '4.5' });
  });

  test('is refused to a subcontractor', async () => {
    const admin = await signUpCompany(server);
    const subcontractor = await addUser(admin, 'subcontractor');

    const response = await subcontractor.request('GET', `/api/v1/parts/${(await createPart(admin)).id}/inventory`);

    expect(response.status).toBe(403);
  });
});
