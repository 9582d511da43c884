import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createUniqueEmail, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { createImage, uploadFile } from '../../test/support/testFiles.js';
import { waitForQueuedJobs } from '../../test/support/waitForQueuedJobs.js';

const server = setUpTestServer();

let admin;
let technician;
let workOrder;

beforeEach(async () => {
  admin = await signUpCompany(server);
  technician = await addUser(admin, 'technician');
  // An information request can be completed without labor.
  workOrder = await createWorkOrder(admin, { type: 'information' });
});

const updateWorkOrder = (fields, client = admin) => client.update('work-orders', workOrder.id, fields);
const assignTechnician = () => updateWorkOrder({ assigneeIds: [technician.user.id] });
const createRule = (event, recipients) => admin.create('notification-rules', { event, recipients });

function createContact(fields) {
  const { customerId } = workOrder;
  return admin.create('contacts', { customerId, name: 'Dana Whitlock', email: createUniqueEmail(), ...fields });
}

/** Returns all mail about the work order to `recipient`, which leaves out invitations. */
async function listWorkOrderMail(recipient) {
  await waitForQueuedJobs(server.context.pool);
  return server.listMail(recipient.email).filter(({ subject }) => subject.includes('WO-00001'));
}

describe('wo_assigned', () => {
  test('a new company notifies an assigned technician by inbox and mail', async () => {
    await assignTechnician();

    expect(await technician.list('notifications')).toMatchObject([
      { title: 'WO-00001 is assigned to you', body: 'Harbor Market · Cooler is warm', rowId: workOrder.id },
    ]);
    expect(await listWorkOrderMail(technician.user)).toMatchObject([
      { subject: 'WO-00001 is assigned to you', text: expect.stringContaining('Job: Cooler is warm') },
    ]);
  });

  test('a new company sends no mail to customers', async () => {
    const contact = await createContact({ isPrimary: true });

    await assignTechnician();
    await updateWorkOrder({ status: 'completed' });

    expect(await listWorkOrderMail(contact)).toEqual([]);
  });

  test('a technician who joins is not notified', async () => {
    await updateWorkOrder({ assigneeIds: [technician.user.id] }, technician);

    expect(await technician.list('notifications')).toEqual([]);
  });

  test('adding an assignee does not notify the earlier one again', async () => {
    await assignTechnician();

    await updateWorkOrder({ assigneeIds: [technician.user.id, admin.user.id] });

    expect(await technician.list('notifications')).toHaveLength(1);
  });

  test('an inactive rule sends nothing', async () => {
    const [rule] = await admin.list('notification-rules');
    await admin.update('notification-rules', rule.id, { active: false });

    await assignTechnician();

    expect(await technician.list('notifications')).toEqual([]);
  });

  test('two rules for the same event send one mail', async () => {
    await createRule('wo_assigned', ['technician', 'customer_contact']);

    await assignTechnician();

    expect(await listWorkOrderMail(technician.user)).toHaveLength(1);
  });
});

describe('wo_completed', () => {
  beforeEach(() => createRule('wo_completed', ['technician', 'customer_contact']));

  test("the work order's contact is mailed in place of the primary contact", async () => {
    const primaryContact = await createContact({ isPrimary: true });
    const siteContact = await createContact();

    await updateWorkOrder({ contactId: siteContact.id, status: 'completed' });

    expect(await listWorkOrderMail(siteContact)).toMatchObject([{ subject: 'WO-00001 is completed' }]);
    expect(await listWorkOrderMail(primaryContact)).toEqual([]);
  });

  test('a contact with portal access also gets a notification and a link', async () => {
    const portalUser = await addUser(admin, 'portal', { customerId: workOrder.customerId });
    const contact = await createContact({ portalUserId: portalUser.user.id });

    await updateWorkOrder({ status: 'completed' });

    const [mail] = await listWorkOrderMail(contact);
    expect(mail.html).toContain(`href="${server.url}/portal/work-orders/${workOrder.id}"`);
    expect(await portalUser.list('notifications')).toMatchObject([{ kind: 'wo_completed', rowId: workOrder.id }]);
  });

  test('every assignee but the one who completed it is notified', async () => {
    await updateWorkOrder({ assigneeIds: [technician.user.id, admin.user.id] });

    await updateWorkOrder({ status: 'completed' }, technician);

    expect(await admin.list('notifications', { kind: 'wo_completed' })).toHaveLength(1);
    expect(await technician.list('notifications', { kind: 'wo_completed' })).toEqual([]);
  });

  test('closing and reopening sends no second mail', async () => {
    const contact = await createContact();
    await updateWorkOrder({ status: 'completed' });

    await updateWorkOrder({ status: 'closed' });
    await updateWorkOrder({ status: 'completed', statusReason: 'Wrong quantity' });

    expect(await listWorkOrderMail(contact)).toHaveLength(1);
  });
});

describe('branding', () => {
  const updateCompany = (fields) => admin.request('PATCH', '/api/v1/company', fields);

  async function receiveMail() {
    await assignTechnician();
    const [mail] = await listWorkOrderMail(technician.user);
    return mail;
  }

  test("mail is in the company's language", async () => {
    await updateCompany({ language: 'es' });

    expect(await receiveMail()).toMatchObject({
      subject: 'Se te asignó WO-00001',
      html: expect.stringContaining('<html lang="es">'),
    });
  });

  test("mail has the company's color and signature", async () => {
    await updateCompany({ primaryColor: '#14532D', phone: '555-0100' });

    const mail = await receiveMail();

    expect(mail.html).toContain('background:#14532D');
    expect(mail.text).toContain('Northside Refrigeration\n555-0100');
  });

  test("the company's logo is embedded", async () => {
    await uploadFile(admin, { ownerType: 'company', ownerId: admin.user.companyId }, await createImage());

    const mail = await receiveMail();

    expect(mail.attachments).toMatchObject([{ contentType: 'image/png', contentDisposition: 'inline', related: true }]);
  });

  test("users' text stays text in the HTML", async () => {
    await updateWorkOrder({ description: '<img src=x> & <b>warm</b>' });

    expect((await receiveMail()).html).toContain('&lt;img src=x&gt; &amp; &lt;b&gt;warm&lt;/b&gt;');
  });
});
