import { SHOWCASE } from '../showcase.js';

export const scenarios = [
  { name: 'team', login: 'admin', height: 1100, run: (app) => app.press('Schedule', /^Marco Ortiz/) },
  { name: 'team-new-company', login: 'newCompany', run: (app) => app.press('Schedule', 'Next week') },
  {
    name: 'team-swiped',
    login: 'admin',
    async run(app) {
      await app.press('Schedule');
      await app.waitForText('Marco Ortiz');
      await app.drag(app.page.getByRole('tablist').filter({ hasText: 'Wed' }), [0.9, 0.5], [0.1, 0.5]);
      await app.page.getByRole('button', { name: 'Today', exact: true }).waitFor();
    },
  },
  { name: 'own-technician', login: 'technician', run: (app) => app.press('Schedule') },
  { name: 'own-subcontractor-empty', login: 'subcontractor', run: (app) => app.press('Schedule', 'Next week') },
  { name: 'unscheduled', login: 'admin', run: (app) => app.press('Schedule', /need a visit/) },
  { name: 'sheet-errors', login: 'admin', run: (app) => app.press('Schedule', 'Book visit', 'Book visit') },
  { name: 'sheet-technicians', login: 'admin', run: (app) => app.press('Schedule', 'Book visit', 'Technician') },
  {
    name: 'sheet-overlap',
    login: 'admin',
    run: (app) => app.press('Schedule', /^Marco Ortiz/, /^1:00.*Quarterly/, 'Technician', /^Omar Khalil/),
  },
  { name: 'work-order-visits', login: 'admin', height: 1200, run: (app) => app.press(SHOWCASE) },
  { name: 'tablet-team', login: 'admin', device: 'tablet', run: (app) => app.press('Schedule') },
  { name: 'tablet-own', login: 'technician', device: 'tablet', run: (app) => app.press('Schedule', /^9:00.*Walk-in/) },
];
