import { SHOWCASE } from '../showcase.js';

const LONG_NAME =
  'Condenser fan motor with mounting bracket, run capacitor and rain shield, 1/3 hp, 208–230 V, 1075 rpm, reversible, FR48Y';

const pressInInventory =
  (...names) =>
  (app) =>
    app.press('Inventory', ...names);

export const scenarios = [
  { name: 'job-parts', login: 'technician', run: (app) => app.press(SHOWCASE, 'Parts') },
  { name: 'job-parts-subcontractor', login: 'subcontractor', run: (app) => app.press(/Gym air handler/, 'Parts') },
  {
    name: 'job-add-parts',
    login: 'technician',
    async run(app) {
      await app.press(SHOWCASE, 'Parts', 'Add parts', 'Add Evaporator fan motor', 'Add Refrigerant R-448A');
      await app.type('Quantity of Refrigerant R-448A', '1.5');
    },
  },
  {
    name: 'job-long-part-name',
    login: 'admin',
    async run(app) {
      await app.goOffline();
      await app.press(SHOWCASE, 'Parts', 'Add parts');
      await app.type('Name or part number', LONG_NAME);
      await app.press('New part');
      await app.type('Part number', 'MTR-333');
      await app.press('Save', `Add ${LONG_NAME}`);
      await app.type(`Quantity of ${LONG_NAME}`, '0');
      await app.press('Clear search', 'Add parts');
    },
  },
  {
    name: 'job-planned-and-charged',
    login: 'technician',
    height: 1000,
    async run(app) {
      await app.goOffline();
      await app.press(SHOWCASE, 'Parts', 'Plan parts', 'Add Contactor 30 A', 'Plan 1 part', 'Add charge');
      await app.type('Description', 'Trip fee');
      await app.type('Unit price', '45');
      await app.press('Save', 'Use Evaporator fan motor');
    },
  },
  { name: 'job-edit-usage', login: 'admin', run: (app) => app.press(SHOWCASE, 'Parts', /Truck 2 · Marco/) },
  { name: 'job-plan-parts', login: 'technician', run: (app) => app.press(SHOWCASE, 'Parts', 'Plan parts') },
  { name: 'job-extra-charge', login: 'technician', run: (app) => app.press(SHOWCASE, 'Parts', 'Add charge') },
  { name: 'parts-office', login: 'admin', run: pressInInventory() },
  { name: 'parts-technician', login: 'technician', run: pressInInventory() },
  { name: 'parts-new-company', login: 'newCompany', run: pressInInventory() },
  {
    name: 'parts-no-matches',
    login: 'admin',
    async run(app) {
      await app.press('Inventory');
      await app.type('Name or part number', 'zzz');
    },
  },
  { name: 'part-form', login: 'admin', height: 1000, run: pressInInventory('New part', 'Save') },
  { name: 'part-detail', login: 'admin', run: pressInInventory(/Refrigerant R-448A/) },
  {
    name: 'part-adjusted-offline',
    login: 'admin',
    async run(app) {
      await app.goOffline();
      await app.press('Inventory', /Defrost heater/, 'More actions', 'Add or remove stock');
      await app.type('Difference', '-1');
      await app.type('Reason', 'Damaged');
      await app.press('Save', 'History');
    },
  },
  { name: 'part-supplier-number', login: 'admin', run: pressInInventory(/Defrost heater/, /Theirs/) },
  { name: 'part-figure', login: 'admin', run: pressInInventory(/Condensate pump/, /^To order/) },
  { name: 'part-history', login: 'admin', run: pressInInventory(/Filter drier/, 'History') },
  { name: 'part-count', login: 'technician', run: pressInInventory(/Filter drier/, 'Count') },
  {
    name: 'part-transfer',
    login: 'technician',
    run: pressInInventory(/Filter drier/, 'Transfer'),
  },
  { name: 'warehouses', login: 'admin', run: pressInInventory('Warehouses') },
  {
    name: 'warehouses-new-company',
    login: 'newCompany',
    run: pressInInventory('Warehouses', 'Create first warehouse'),
  },
  { name: 'warehouse-detail', login: 'admin', run: pressInInventory('Warehouses', /Truck 2/) },
  { name: 'warehouse-defaults', login: 'admin', run: pressInInventory('Warehouses', /Truck 2/, /Default for/) },
  { name: 'warehouse-restock', login: 'technician', run: pressInInventory('Warehouses', /Truck 2/, 'Restock') },
  { name: 'tablet', login: 'admin', device: 'tablet', run: pressInInventory(/Evaporator fan motor/) },
];
