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
  {
    name: 'form-discard',
    login: 'admin',
    async run(app) {
      await app.press('New work order');
      await app.type('Description', 'Door sticks');
      await app.press('Close');
    },
  },
  {
    name: 'detail-unsent',
    login: 'technician',
    async run(app) {
      await app.goOffline();
      await app.press('New work order', 'Customer', /^Harbor Market/);
      await app.type('Description', 'Door sticks');
      await app.press('Save');
      await app.waitForText('Number pending');
    },
  },
  { name: 'detail-labor-empty', login: 'subcontractor', run: (app) => app.press(/Gym air handler/, 'Labor') },
  { name: 'detail-notes-empty', login: 'subcontractor', run: (app) => app.press(/Gym air handler/, 'Notes') },
  {
    name: 'detail-complete',
    login: 'subcontractor',
    async run(app) {
      await app.goOffline();
      await app.press(/Gym air handler/, 'Labor', 'Add time by hand', 'Save', 'Complete job');
    },
  },
  {
    name: 'detail-not-assigned',
    login: 'technician',
    async run(app) {
      await app.type('Number, customer or serial', 'vaccine');
      await app.press(/Calibrate vaccine/);
      await app.waitForText('You are not on this job');
    },
  },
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
  { name: 'detail-end-timer', login: 'admin', run: (app) => app.press(SHOWCASE, 'Labor', /Running/) },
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
