import { createWorkOrder } from '../../../test/support/testClients.js';
import { addLabor } from '../../../test/support/testWork.js';

const IMPORT_TIMEOUT_MS = 120_000;

const PARTS_CSV = `Part Number,Name,Cost,Quantity,Location,Shelf
TXV-410,Expansion valve R-410A,48.20,6,North depot,A4
BLT-A42,V-belt A42,7.15,24,North depot,B1
1.23E+17,Pressure switch,19.90,3,North depot,A2
IGN-120,Hot surface igniter,call,5,North depot,C3
CAP-035,Run capacitor 35 µF,9.80,,,B2
`;

const EQUIPMENT_CSV = `Sticker,Model,Customer,Purchase Date
KC-7001,Koldline WC-800,Harbor Market,01/02/2025
KC-7002,Koldline WC-900,Linden Clinic,03/04/2025
`;

async function startImport(app, collectionName, text) {
  await app.press('More', /^Import/);
  await app.page.getByRole('radio', { name: collectionName }).click();
  await app.chooseFile('Choose file', { name: 'Old system 2026.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function openReports(app, ...names) {
  await app.press('More', /^Reports/, 'Last week');
  await app.waitForText('Parts usage');
  await app.press(...names);
}

async function openDetails(app, ...names) {
  await openReports(app, ...names);
  await app.waitForText(/^WO-\d+ · /);
}

/** Completes an order that overdraws a bank, one without a rate, and a partly billed one in two currencies. */
async function createBillingExceptions(client) {
  async function createCompletedWorkOrder(customer) {
    const workOrder = await createWorkOrder(client, { customerId: customer.id });
    await addLabor(client, workOrder);
    await client.create('extra-charges', {
      workOrderId: workOrder.id,
      description: 'Call-out fee',
      quantity: 1,
      unitPrice: 65,
    });
    return client.update('work-orders', workOrder.id, { status: 'completed' });
  }

  const euroCustomer = await client.create('customers', {
    name: 'Kälte Süd Gebäudetechnik und Anlagenbau GmbH',
    defaultRate: 120,
    currency: 'EUR',
  });
  const { id: workOrderId } = await createCompletedWorkOrder(euroCustomer);
  await client.create('billing-records', { workOrderId, laborAmount: 60, invoiceReference: 'INV-1001' });
  const prepaidCustomer = await client.create('customers', { name: 'Harbor Market', defaultRate: 115 });
  await client.create('hours-banks', { customerId: prepaidCustomer.id, purchasedHours: 0.5 });
  await createCompletedWorkOrder(prepaidCustomer);
  await createCompletedWorkOrder(await client.create('customers', { name: 'Linden Clinic' }));
}

const OFFICE_SCENARIOS = [
  { name: 'reports', height: 1080, run: (app) => openReports(app) },
  { name: 'reports-new-company', login: 'newCompany', run: (app) => openReports(app) },
  {
    name: 'reports-loading',
    async run(app) {
      await app.stallRequests('**/api/v1/reports/**');
      await app.press('More', /^Reports/);
    },
  },
  { name: 'reports-filter', run: (app) => openReports(app, 'Custom') },
  {
    name: 'report-customers-offline',
    async run(app) {
      await openReports(app);
      await app.goOffline();
      await app.press(/^Billable vs worked/);
    },
  },
  { name: 'report-parts-export', run: (app) => openReports(app, /^Parts usage/, 'Export CSV') },
  { name: 'report-open-orders', run: (app) => openReports(app, /open orders/) },
  { name: 'details-hours', run: (app) => openDetails(app, /^Hours per technician/, /^Marco Ortiz/) },
  { name: 'details-open-orders', run: (app) => openDetails(app, /open orders/, /^Assigned/) },
  {
    name: 'billing-lines',
    height: 1200,
    run: (app) => app.press('More', /^Ready to bill/, /^\d+ lines/, /WO-\d+/),
  },
  { name: 'billing-record', run: (app) => app.press('More', /^Ready to bill/, 'Select all', 'Record billing') },
  {
    name: 'billing-warnings',
    login: 'newCompany',
    height: 1300,
    async run(app, { client }) {
      await createBillingExceptions(client);
      await app.press('More', /^Ready to bill/, '3 lines');
    },
  },
  { name: 'billing-empty', login: 'newCompany', run: (app) => app.press('More', /^Ready to bill/) },
  {
    name: 'billing-offline',
    async run(app) {
      await app.goOffline();
      await app.press('More', /^Ready to bill/);
      await app.waitForText('This needs a connection');
    },
  },
  { name: 'export', run: (app) => app.press('More', /^Export/) },
  {
    name: 'import-file-error',
    async run(app) {
      await startImport(app, /^Customers/, Buffer.from('Name\nKälte Süd\n', 'latin1'));
      await app.waitForText('not UTF-8');
    },
  },
  {
    name: 'import-columns',
    height: 1000,
    async run(app) {
      await startImport(app, /^Equipment/, EQUIPMENT_CSV);
      await app.waitForText('Match your columns');
    },
  },
  {
    name: 'import-preview',
    height: 1000,
    async run(app) {
      await startImport(app, /^Parts/, PARTS_CSV);
      await app.waitForText('Refused rows');
    },
  },
  {
    name: 'import-result',
    login: 'newCompany',
    async run(app) {
      await startImport(app, /^Parts/, PARTS_CSV);
      await app.press('Import 3 rows');
      await app.waitForText('3 rows imported');
    },
  },
  {
    name: 'import-progress',
    login: 'newCompany',
    async run(app) {
      const lines = Array.from({ length: 50_000 }, (_, index) => `P-${index},Part ${index},4,North depot`);
      await startImport(app, /^Parts/, ['Part Number,Name,Quantity,Location', ...lines].join('\n'));
      app.page.setDefaultTimeout(IMPORT_TIMEOUT_MS);
      await app.press('Import 50,000 rows');
      await app.waitForText(/^\d\d,\d+ of 50,000 rows/);
    },
  },
  { name: 'tablet-reports', device: 'tablet', run: (app) => openReports(app) },
];

export const scenarios = OFFICE_SCENARIOS.map((scenario) => ({ login: 'admin', ...scenario }));
