import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createUniqueEmail, signUpCompany } from '../../test/support/testClients.js';
import { waitForQueuedJobs } from '../../test/support/waitForQueuedJobs.js';
import { runDailyJobs } from '../src/jobs/daily/runDailyJobs.js';

const server = setUpTestServer();

let admin;
let customer;
let contact;
let equipment;

// The warranty ends 30 days after January 30.
beforeEach(async () => {
  server.setNow('2027-01-20T12:00:00Z');
  admin = await signUpCompany(server);
  customer = await admin.create('customers', { name: 'Harbor Market' });
  contact = await createContact();
  equipment = await admin.create('equipment', {
    serial: 'KC-20931',
    name: 'Dairy walk-in',
    customerId: customer.id,
    warrantyEnd: '2027-03-01',
  });
});

function createContact(fields) {
  return admin.create('contacts', { customerId: customer.id, name: 'Dana', email: createUniqueEmail(), ...fields });
}

function createRule(fields) {
  const defaults = { event: 'warranty_ending', leadDays: 30, recipients: ['customer_contact'] };
  return admin.create('notification-rules', { ...defaults, ...fields });
}

async function runJobsOn(calendarDate) {
  server.setNow(`${calendarDate}T12:00:00Z`);
  await runDailyJobs(server.context);
  await waitForQueuedJobs(server.context.pool);
}

const listSubjects = ({ email }) => server.listMail(email).map(({ subject }) => subject);

test('acceptance check 8: a warranty that ends in 30 days is mailed to the customer contact once', async () => {
  await createRule({ leadDays: 30 });

  await runJobsOn('2027-01-30');
  await runJobsOn('2027-01-30');
  await runJobsOn('2027-01-31');

  expect(server.listMail(contact.email)).toMatchObject([
    {
      subject: 'The warranty of your Dairy walk-in ends on Mar 1, 2027',
      text: expect.stringContaining('Serial number: KC-20931'),
      html: expect.stringContaining('KC-20931'),
    },
  ]);
});

test.each([
  ['a day early', '2027-01-29', 0],
  ['on the first day', '2027-01-30', 1],
  ['after three days of downtime', '2027-02-02', 1],
  ['on the end date', '2027-03-01', 1],
  ['after the end date', '2027-03-02', 0],
])('a first run %s (%s) sends %i mail', async (description, today, expectedCount) => {
  await createRule();

  await runJobsOn(today);

  expect(listSubjects(contact)).toHaveLength(expectedCount);
});

test('a changed warranty date earns a new mail', async () => {
  await createRule();
  await runJobsOn('2027-02-10');

  await admin.update('equipment', equipment.id, { warrantyEnd: '2027-03-08' });
  await runJobsOn('2027-02-10');

  expect(listSubjects(contact)).toEqual([
    'The warranty of your Dairy walk-in ends on Mar 1, 2027',
    'The warranty of your Dairy walk-in ends on Mar 8, 2027',
  ]);
});

test('a second rule with fewer lead days sends a reminder', async () => {
  await createRule();
  await createRule({ leadDays: 7 });

  await runJobsOn('2027-01-30');
  await runJobsOn('2027-02-22');

  expect(listSubjects(contact)).toHaveLength(2);
});

test('a contract rule follows the contract date', async () => {
  await createRule({ event: 'contract_ending' });
  await admin.update('equipment', equipment.id, { contractEnd: '2027-02-15' });

  await runJobsOn('2027-01-30');

  expect(listSubjects(contact)).toEqual(['The service contract for your Dairy walk-in ends on Feb 15, 2027']);
});

test('simultaneous runs send one mail', async () => {
  await createRule();

  await Promise.all([runJobsOn('2027-01-30'), runJobsOn('2027-01-30')]);

  expect(listSubjects(contact)).toHaveLength(1);
});

test('only the primary contact is mailed', async () => {
  await createRule();
  const primaryContact = await createContact({ isPrimary: true });

  await runJobsOn('2027-01-30');

  expect(listSubjects(primaryContact)).toHaveLength(1);
  expect(listSubjects(contact)).toEqual([]);
});

test('each contact is mailed when the primary contact has no address', async () => {
  await createRule();
  await createContact({ isPrimary: true, email: null });
  const secondContact = await createContact();

  await runJobsOn('2027-01-30');

  expect(listSubjects(contact)).toHaveLength(1);
  expect(listSubjects(secondContact)).toHaveLength(1);
});

test('a contact who gets an address after the first run is still mailed', async () => {
  await createRule();
  await admin.update('contacts', contact.id, { email: null });
  await runJobsOn('2027-01-30');

  await admin.update('contacts', contact.id, { email: contact.email });
  await runJobsOn('2027-01-31');

  expect(listSubjects(contact)).toHaveLength(1);
});

test.each([
  ['equipment', () => equipment.id],
  ['customers', () => customer.id],
])('archived %s get no mail', async (collection, getRowId) => {
  await createRule();
  await admin.update(collection, getRowId(), { archivedAt: '2027-01-20T12:00:00Z' });

  await runJobsOn('2027-01-30');

  expect(listSubjects(contact)).toEqual([]);
});

test('a line break in a name adds no mail header', async () => {
  await createRule();
  await admin.update('equipment', equipment.id, { name: 'Cooler\r\nBcc: other@example.com' });

  await runJobsOn('2027-01-30');

  const [mail] = server.listMail(contact.email);
  expect(mail.subject).toBe('The warranty of your Cooler Bcc: other@example.com ends on Mar 1, 2027');
});

test('equipment can be deleted after its expiry was announced', async () => {
  await createRule();
  await runJobsOn('2027-01-30');

  await admin.delete('equipment', equipment.id);

  expect(await admin.list('equipment')).toEqual([]);
});

describe('a rule for the technician', () => {
  beforeEach(() => createRule({ recipients: ['technician'] }));

  async function addEquipmentTechnician() {
    const technician = await addUser(admin, 'technician');
    await admin.update('equipment', equipment.id, { technicianId: technician.user.id });
    return technician;
  }

  test("notifies only the equipment's technician, by inbox and mail", async () => {
    const technician = await addEquipmentTechnician();

    await runJobsOn('2027-01-30');

    expect(await technician.list('notifications')).toMatchObject([
      { kind: 'warranty_ending', body: 'Harbor Market · KC-20931', entity: 'equipment', rowId: equipment.id },
    ]);
    expect(listSubjects(technician.user)).toContain('The warranty of Dairy walk-in ends on Mar 1, 2027');
    expect([...listSubjects(admin.user), ...listSubjects(contact)]).toEqual([]);
  });

  test.each([{ active: false }, { role: 'subcontractor' }])(
    'notifies the admins for a technician with %j',
    async (fields) => {
      const technician = await addEquipmentTechnician();
      await admin.update('users', technician.user.id, fields);

      await runJobsOn('2027-01-30');

      expect(listSubjects(admin.user)).toEqual(['The warranty of Dairy walk-in ends on Mar 1, 2027']);
    },
  );
});

describe('clean-up', () => {
  test('deletes a session that was not used for 91 days', async () => {
    await runJobsOn('2027-04-21');

    const sessions = await server.context.pool.query('SELECT FROM sessions WHERE user_id = $1', [admin.user.id]);
    expect(sessions.rowCount).toBe(0);
  });

  test.each([
    ['deletes a read', true, 0],
    ['keeps an unread', false, 1],
  ])('%s notification after 90 days', async (description, read, expectedCount) => {
    await createRule({ recipients: ['technician'] });
    await runJobsOn('2027-01-30');
    const [notification] = await admin.list('notifications');
    await admin.update('notifications', notification.id, { read });
    await runJobsOn('2027-04-29');
    expect(await admin.list('notifications')).toHaveLength(1);

    await runJobsOn('2027-05-01');

    expect(await admin.list('notifications')).toHaveLength(expectedCount);
  });
});
