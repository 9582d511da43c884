import { buildDelete, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';

const server = setUpTestServer();

let admin;
let dispatcher;

beforeEach(async () => {
  admin = await signUpCompany(server);
  dispatcher = await addUser(admin, 'dispatcher', { name: 'Dev Rao' });
});

/** The admin saves `firstValues`; then the dispatcher, who has not seen them, pushes `lastValues`. */
async function editConcurrently(entity, row, firstValues, lastValues) {
  await admin.push([buildUpdate(entity, row, firstValues)]);
  await dispatcher.push([buildUpdate(entity, row, lastValues)]);
}

async function listOverwriteLines(client) {
  const [notification] = await client.list('notifications');
  return notification.body.split('\n').slice(1);
}

test('the last writer is shown the value that they overwrote', async () => {
  const workOrder = await createWorkOrder(admin);

  await editConcurrently('workOrder', workOrder, { priority: 'high' }, { priority: 'low' });

  expect(await dispatcher.list('notifications')).toMatchObject([
    {
      kind: 'conflict',
      title: 'WO-00001: someone else edited it too',
      body: 'Your edit arrived last, so it was kept.\nPriority: Ines Park had entered “High”. It is now “Low”.',
      entity: 'workOrder',
      rowId: workOrder.id,
    },
  ]);
});

test('the previous writer is told that their value was replaced', async () => {
  const customer = await admin.create('customers', { name: 'Harbor Market', phone: '555-0100' });

  await editConcurrently('customer', customer, { phone: '555-0101' }, { phone: null });

  expect(await admin.list('notifications')).toMatchObject([
    {
      kind: 'overwritten',
      title: 'Customer “Harbor Market”: your edit was replaced',
      body: 'Dev Rao edited it without having seen your change.\nPhone: you had entered “555-0101”. It is now (empty).',
      entity: 'customer',
      rowId: customer.id,
    },
  ]);
});

test('edits of different fields notify only the last writer', async () => {
  await editConcurrently('workOrder', await createWorkOrder(admin), { priority: 'high' }, { type: 'support' });

  expect(await dispatcher.list('notifications')).toMatchObject([
    { body: 'You changed different things, so both edits were kept.' },
  ]);
  expect(await admin.list('notifications')).toEqual([]);
});

test("a user's own consecutive edits notify nobody", async () => {
  const workOrder = await createWorkOrder(admin);

  await admin.push([buildUpdate('workOrder', workOrder, { priority: 'high' })]);
  await admin.push([buildUpdate('workOrder', workOrder, { priority: 'low' })]);

  expect(await admin.list('notifications')).toEqual([]);
});

test('several conflicts of one row give one notification, also when the push is repeated', async () => {
  const workOrder = await createWorkOrder(admin);
  await admin.update('work-orders', workOrder.id, { priority: 'high', dueDate: '2027-03-01' });
  const mutations = [
    buildUpdate('workOrder', workOrder, { priority: 'low' }),
    buildUpdate('workOrder', workOrder, { dueDate: '2027-03-05' }),
  ];

  await dispatcher.push(mutations);
  await dispatcher.push(mutations);

  expect(await dispatcher.list('notifications')).toHaveLength(1);
  expect(await listOverwriteLines(admin)).toEqual([
    'Priority: you had entered “High”. It is now “Low”.',
    'Due date: you had entered “Mar 1, 2027”. It is now “Mar 5, 2027”.',
  ]);
});

test('references are shown by name', async () => {
  const equipment = await admin.create('equipment', { serial: 'KC-1' });

  await editConcurrently('equipment', equipment, { technicianId: admin.user.id }, { technicianId: dispatcher.user.id });

  expect(await listOverwriteLines(admin)).toEqual(['Technician: you had entered “Ines Park”. It is now “Dev Rao”.']);
});

test('a list of choices is shown in words', async () => {
  const rule = await admin.create('notification-rules', { event: 'wo_completed', recipients: ['technician'] });
  const bothRecipients = { recipients: ['technician', 'customer_contact'] };

  await editConcurrently('notificationRule', rule, bothRecipients, { recipients: ['customer_contact'] });

  expect(await listOverwriteLines(admin)).toEqual([
    'Send to: you had entered “Technician, Customer contact”. It is now “Customer contact”.',
  ]);
});

test("a custom field is shown by its label, in the recipient's language", async () => {
  await admin.update('users', admin.user.id, { language: 'es' });
  await admin.create('custom-field-defs', { entity: 'workOrder', key: 'psi', label: 'Presión', type: 'number' });
  const workOrder = await createWorkOrder(admin);

  await editConcurrently('workOrder', workOrder, { customFields: { psi: '2.5' } }, { customFields: { psi: '3' } });

  expect(await listOverwriteLines(admin)).toEqual(['Presión: habías puesto «2,5». Ahora es «3».']);
});

test('a text value is shown as it is after its custom field was defined again as a date', async () => {
  const definition = { entity: 'workOrder', key: 'visit', label: 'Last visit' };
  const textField = await admin.create('custom-field-defs', definition);
  const workOrder = await createWorkOrder(admin);
  await admin.update('work-orders', workOrder.id, { customFields: { visit: 'spring' } });
  await admin.delete('custom-field-defs', textField.id);
  await admin.create('custom-field-defs', { ...definition, type: 'date' });

  await dispatcher.push([buildUpdate('workOrder', workOrder, { customFields: { visit: '2027-03-01' } })]);

  expect(await listOverwriteLines(admin)).toEqual(['Last visit: you had entered “spring”. It is now “Mar 1, 2027”.']);
});

test('a long overwritten text is kept whole', async () => {
  const longText = `a${'🧊'.repeat(500)}`;
  const workOrder = await createWorkOrder(admin);

  await editConcurrently('workOrder', workOrder, { description: longText }, { description: `${longText}b` });

  expect((await listOverwriteLines(admin))[0]).toContain(`“${longText}”`);
});

test("a conflict of a work order's child opens the work order", async () => {
  const workOrder = await createWorkOrder(admin);
  const note = await admin.create('notes', { workOrderId: workOrder.id, body: 'Gate code' });

  await editConcurrently('note', note, { body: 'Gate code 4411' }, { body: 'Gate code 1144' });

  expect(await admin.list('notifications')).toMatchObject([
    { title: 'Note on WO-00001: your edit was replaced', entity: 'workOrder', rowId: workOrder.id },
  ]);
});

test('a conflict of a row that the same push deletes opens nothing', async () => {
  const customer = await admin.create('customers', { name: 'Harbor Market' });
  await admin.update('customers', customer.id, { phone: '555-0101' });

  await dispatcher.push([
    buildUpdate('customer', customer, { phone: '555-0102' }),
    buildDelete('customer', customer.id),
  ]);

  expect(await admin.list('notifications')).toMatchObject([{ kind: 'overwritten', entity: null, rowId: null }]);
});

test('a technician who joins offline replaces no other assignment', async () => {
  const technician = await addUser(admin, 'technician');
  const workOrder = await createWorkOrder(admin);
  await admin.update('work-orders', workOrder.id, { assigneeIds: [dispatcher.user.id] });

  await technician.push([buildUpdate('workOrder', workOrder, { assigneeIds: [technician.user.id] })]);

  expect(await admin.list('notifications')).toEqual([]);
});

test('a field that the previous writer may no longer read is left out', async () => {
  const part = await admin.create('parts', { sku: 'F1', name: 'Filter' });
  await dispatcher.update('parts', part.id, { cost: '4.00', price: '9.50' });
  await admin.update('users', dispatcher.user.id, { role: 'technician' });

  await admin.push([buildUpdate('part', part, { cost: '5.00', price: '12.00' })]);

  expect(await listOverwriteLines(dispatcher)).toEqual(['Price: you had entered “9.50”. It is now “12.00”.']);
});

test('an unassigned subcontractor is not shown what replaced their note', async () => {
  const subcontractor = await addUser(admin, 'subcontractor');
  const workOrder = await createWorkOrder(admin, { assigneeIds: [subcontractor.user.id] });
  const note = await subcontractor.create('notes', { workOrderId: workOrder.id, body: 'Gate code' });
  await subcontractor.update('notes', note.id, { body: 'Gate code 4411' });
  await admin.update('work-orders', workOrder.id, { assigneeIds: [] });

  await admin.push([buildUpdate('note', note, { body: 'New gate code 9020' })]);

  expect(await subcontractor.list('notifications', { kind: 'overwritten' })).toEqual([]);
});
