const DRAFT = /PO-\d+.*Draft/;
const SENT = /PO-\d+.*Sent/;
const PARTLY_RECEIVED = /PO-\d+.*Partly received/;

const pressInOrders =
  (...names) =>
  (app) =>
    app.press('Inventory', 'Orders', ...names);

export const scenarios = [
  { name: 'list', login: 'admin', run: pressInOrders() },
  { name: 'new-company', login: 'newCompany', run: pressInOrders() },
  { name: 'form', login: 'admin', run: pressInOrders('New order') },
  { name: 'draft', login: 'admin', run: pressInOrders(DRAFT) },
  {
    name: 'line-of-new-draft',
    login: 'admin',
    async run(app) {
      await app.goOffline();
      await app.press(
        'Inventory',
        /Defrost heater/,
        'More actions',
        'Order this part',
        'Create draft',
        /DEF-750 · Theirs/,
      );
    },
  },
  { name: 'draft-add-parts', login: 'admin', run: (app) => app.press('Inventory', 'Orders', DRAFT, 'Add parts') },
  { name: 'send', login: 'admin', run: pressInOrders(DRAFT, 'Send order') },
  {
    name: 'email-offline',
    login: 'admin',
    async run(app) {
      await app.goOffline();
      await app.press('Inventory', 'Orders', DRAFT, 'Send order', /Email to supplier/, 'Send email');
      await app.waitForText("Can't reach the server");
    },
  },
  { name: 'detail', login: 'admin', height: 1050, run: pressInOrders(PARTLY_RECEIVED) },
  { name: 'technician-detail', login: 'technician', run: pressInOrders(SENT) },
  { name: 'delivery', login: 'admin', run: pressInOrders(PARTLY_RECEIVED, /9 items/) },
  {
    name: 'receive',
    login: 'admin',
    async run(app) {
      await app.press('Inventory', 'Orders', PARTLY_RECEIVED, 'Receive delivery', 'Receive all');
      await app.type('Quantity of Contactor 30 A', '2');
    },
  },
  {
    name: 'waiting-jobs',
    login: 'admin',
    async run(app) {
      await app.goOffline();
      await app.press('Inventory', 'Orders', SENT, 'Receive delivery', 'Receive all', 'Receive 3 items');
      await app.waitForText('Delivery received');
    },
  },
  { name: 'parts-to-order', login: 'admin', run: (app) => app.press('Inventory', /parts to order/) },
  { name: 'suppliers', login: 'admin', run: (app) => app.press('Inventory', 'Suppliers') },
  { name: 'suppliers-new-company', login: 'newCompany', run: (app) => app.press('Inventory', 'Suppliers') },
  { name: 'supplier-detail', login: 'admin', run: (app) => app.press('Inventory', 'Suppliers', /Cascade Supply/) },
  { name: 'supplier-form', login: 'admin', run: (app) => app.press('Inventory', 'Suppliers', 'New supplier') },
];
