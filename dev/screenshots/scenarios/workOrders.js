import { SHOWCASE } from '../showcase.js';

export const scenarios = [
  { name: 'list-office', login: 'admin' },
  { name: 'list-technician', login: 'technician' },
  { name: 'list-subcontractor', login: 'subcontractor' },
  { name: 'list-new-company', login: 'newCompany' },
  { name: 'list-empty-view', login: 'admin', run: (app) => app.press('Mine') },
  { name: 'list-filter', login: 'admin', run: (app) => app.press('Filter') },
  {
    name: 'list-search',
    login: 'technician',
    async run(app) {
      await app.type('Number, customer or serial', 'linden');
      await app.waitForText('Found online');
    },
  },
  {
    name: 'list-no-matches-offline',
    login: 'technician',
    async run(app) {
      await app.goOffline();
      await app.type('Number, customer or serial', 'zzz');
      await app.waitForText('No matches');
    },
  },
  { name: 'form-errors', login: 'admin', height: 1100, run: (app) => app.press('New work order', 'Save') },
  { name: 'form-customer-picker', login: 'admin', run: (app) => app.press('New work order', 'Customer') },
  { name: 'form-new-customer', login: 'admin', run: (app) => app.press('New work order', 'Customer', 'New customer') },
  { name: 'detail-overview', login: 'technician', run: (app) => app.press(SHOWCASE) },
  { name: 'detail-overview-office', login: 'admin', height: 1700, run: (app) => app.press(SHOWCASE) },
  {
    name: 'detail-labor-offline',
    login: 'technician',
    async run(app) {
      await app.goOffline();
      await app.press(SHOWCASE, 'Notes', 'Add note');
      await app.type('Note', 'Rear door code is 4411.');
      await app.press('Save', 'Labor');
    },
  },
  {
    name: 'detail-timer-stopped',
    login: 'technician',
    async run(app) {
      await app.goOffline();
      await app.press('Stop');
    },
  },
  { name: 'detail-add-time', login: 'admin', run: (app) => app.press(SHOWCASE, 'Labor', 'Add time by hand') },
  { name: 'detail-notes', login: 'technician', run: (app) => app.press(SHOWCASE, 'Notes') },
  { name: 'detail-blocked', login: 'technician', run: (app) => app.press(SHOWCASE, 'Complete job') },
  { name: 'detail-menu', login: 'admin', run: (app) => app.press(SHOWCASE, 'More actions') },
  { name: 'detail-hold', login: 'admin', run: (app) => app.press(SHOWCASE, 'More actions', 'Put on hold') },
  { name: 'detail-assign', login: 'admin', run: (app) => app.press(/^Unassigned/, 'Assign') },
  {
    name: 'detail-closed',
    login: 'admin',
    run: (app) => app.press('Filter', 'Closed', 'Show results', /WO-\d+.*Closed/),
  },
  { name: 'tablet', login: 'technician', device: 'tablet', run: (app) => app.press(SHOWCASE) },
  { name: 'tablet-form', login: 'admin', device: 'tablet', run: (app) => app.press('New work order') },
];
