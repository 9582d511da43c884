import { SHOWCASE } from '../showcase.js';

const SEARCH_LABEL = 'Name, phone or address';

/** The steps that open a customer and then press `names`. */
function openCustomer(customerName, ...names) {
  return (app) => app.press('Customers', new RegExp(`^${customerName}`), ...names);
}

const openHarbor = (...names) => openCustomer('Harbor Market', ...names);

function runOffline(run) {
  return async (app) => {
    await app.goOffline();
    await run(app);
  };
}

export const scenarios = [
  { name: 'list', login: 'admin', run: (app) => app.press('Customers') },
  { name: 'list-new-company', login: 'newCompany', run: (app) => app.press('Customers') },
  {
    name: 'list-no-matches',
    login: 'technician',
    async run(app) {
      await app.press('Customers');
      await app.type(SEARCH_LABEL, 'zzz');
    },
  },
  { name: 'detail-overview', login: 'admin', height: 1620, run: openHarbor() },
  { name: 'detail-equipment', login: 'admin', run: openHarbor('Equipment') },
  { name: 'detail-orders', login: 'technician', run: openHarbor('Orders') },
  { name: 'detail-files', login: 'admin', run: openHarbor('Files') },
  {
    name: 'detail-subcontractor',
    login: 'subcontractor',
    run: (app) => app.press(/Gym air handler squeals/, /^Fernwood School/),
  },
  { name: 'delete-blocked', login: 'admin', run: openHarbor('More actions', 'Delete') },
  { name: 'archived', login: 'admin', run: runOffline(openHarbor('More actions', /^Archive/)) },
  { name: 'form', login: 'admin', height: 1300, run: openHarbor('Edit', 'Use my current location') },
  {
    name: 'form-currency-changed',
    login: 'admin',
    run: (app) => openHarbor('Edit')(app).then(() => app.type('Currency', 'MXN')),
  },
  {
    name: 'deleted-elsewhere',
    login: 'newCompany',
    async run(app, { client }) {
      const { id } = await client.create('customers', { name: 'Summit Bakery' });
      await app.press('Customers', /Summit Bakery/);
      await client.delete('customers', id);
      await app.waitForText('Not available');
    },
  },
  { name: 'contact-menu', login: 'admin', run: openHarbor(/^Dana Whitlock/) },
  { name: 'contact-form', login: 'admin', run: openHarbor('Add contact') },
  { name: 'contact-portal', login: 'admin', run: openCustomer('Alder Legal', /^Tom Reyes/, /^Give portal access/) },
  { name: 'branch-menu', login: 'admin', run: openHarbor(/^Pier St/) },
  { name: 'branch-form', login: 'admin', run: openHarbor('Add branch') },
  { name: 'rate-form', login: 'admin', run: openHarbor(/^Maintenance/) },
  { name: 'bank-form', login: 'admin', run: openHarbor('Add hours bank') },
  { name: 'bank-statement', login: 'admin', run: openHarbor(/^Hours bank/) },
  { name: 'bank-offline', login: 'technician', run: runOffline(openHarbor(/^Hours bank/)) },
  { name: 'bank-top-up', login: 'admin', run: openHarbor(/^Hours bank/, 'Top up hours') },
  { name: 'bank-portal', login: 'portal', run: (app) => app.press('Hours') },
  { name: 'billing-section', login: 'admin', height: 1500, run: (app) => app.press(SHOWCASE) },
  { name: 'billing-type', login: 'admin', run: (app) => app.press(SHOWCASE, /^Labor billing/) },
  {
    name: 'billing-overdrawn',
    login: 'admin',
    run: runOffline(async (app) => {
      await app.press(SHOWCASE, 'Labor', 'Add time by hand');
      await app.type('Billable hours', '40');
      await app.press('Save');
    }),
  },
  { name: 'tablet', login: 'admin', device: 'tablet', run: openHarbor() },
];
