const COOLER = /^Dairy walk-in/;

/** The steps that open the equipment list and then press `names`. */
function openList(...names) {
  return (app) => app.press('More', /^Equipment/, ...names);
}

async function openCoolerOffline(app) {
  await app.goOffline();
  await app.press(/Walk-in cooler not holding temp/, /^Serial KC-20931/);
}

export const scenarios = [
  { name: 'list-all', login: 'admin', run: openList() },
  { name: 'list-ending', login: 'admin', run: openList('Coverage ending') },
  { name: 'list-filter', login: 'admin', run: openList('Filter') },
  { name: 'list-new-company', login: 'newCompany', run: openList() },
  {
    name: 'list-no-matches',
    login: 'admin',
    async run(app) {
      await app.press('More', /^Equipment/);
      await app.type('Serial, model or customer', 'zzz');
    },
  },
  { name: 'detail-history', login: 'admin', height: 1000, run: openList(COOLER) },
  { name: 'detail-files', login: 'admin', height: 1000, run: openList(COOLER, /^Files/) },
  { name: 'detail-facts', login: 'admin', height: 1200, run: openList(COOLER, 'Details') },
  { name: 'detail-own', login: 'admin', run: openList('Filter', 'Our own', 'Show results', /^Recovery machine/) },
  { name: 'detail-subcontractor', login: 'subcontractor', run: (app) => app.press(/WO-\d+/, /^Serial/) },
  { name: 'history-offline', login: 'technician', height: 1200, run: openCoolerOffline },
  {
    name: 'history-summary',
    login: 'technician',
    async run(app) {
      await openCoolerOffline(app);
      await app.press(/^Door.*Closed/);
    },
  },
  {
    name: 'history-unavailable-order',
    login: 'technician',
    async run(app) {
      await openCoolerOffline(app);
      await app.press(/^Door.*Closed/, 'Open the full work order');
      await app.waitForText('This needs a connection');
    },
  },
  {
    name: 'form-duplicate',
    login: 'admin',
    height: 1500,
    async run(app) {
      await openList('New equipment')(app);
      await app.type('Serial number', 'kc-20931');
      await app.press('Save');
    },
  },
  { name: 'schedule-menu', login: 'admin', run: openList(COOLER, /^Every 3 months/) },
  { name: 'schedule-form', login: 'admin', height: 1400, run: openList(COOLER, /^Every 3 months/, 'Edit schedule') },
  { name: 'portal-list', login: 'portal', run: (app) => app.press('Equipment') },
  { name: 'portal-detail', login: 'portal', run: (app) => app.press('Equipment', COOLER) },
  { name: 'tablet', login: 'admin', device: 'tablet', run: openList(COOLER) },
];
