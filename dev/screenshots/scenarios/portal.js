import { SHOWCASE } from '../showcase.js';

export const scenarios = [
  { name: 'home', login: 'portal', height: 1100 },
  { name: 'empty-home', login: 'newCustomer' },
  { name: 'empty-equipment', login: 'newCustomer', run: (app) => app.press('Equipment') },
  { name: 'empty-hours', login: 'newCustomer', run: (app) => app.press('Hours') },
  { name: 'request-open', login: 'portal', height: 2100, run: (app) => app.press(SHOWCASE) },
  {
    name: 'request-closed',
    login: 'portal',
    async run(app) {
      await app.press(/^All requests/, /WO-\d+.*Closed/);
      await app.waitForText('Service report');
    },
  },
  {
    name: 'request-unsent',
    login: 'portal',
    async run(app) {
      await app.goOffline();
      await app.press('New request');
      await app.type('What do you need?', 'Display case is leaking');
      await app.press('Send request');
    },
  },
  { name: 'form', login: 'portal', height: 1100, run: (app) => app.press('New request') },
  { name: 'all-requests', login: 'portal', run: (app) => app.press(/^All requests/) },
  { name: 'tablet', login: 'portal', device: 'tablet', run: (app) => app.press(SHOWCASE) },
];
