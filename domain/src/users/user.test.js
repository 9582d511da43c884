import { createTestCompany, toInstant } from '../../test/createTestCompany.js';
import { setUpWorkOrder, startTimer } from '../../test/workOrderFixtures.js';

test.each([{ active: false }, { role: 'dispatcher' }])('the last active admin cannot get %j', async (fields) => {
  const admin = await createTestCompany();
  await admin.addUser('admin', { active: false });

  await expect(admin.update('user', admin.id, fields)).rejects.toMatchObject({ code: 'last_admin' });
});

test('an admin can be deactivated while another is active', async () => {
  const admin = await createTestCompany();
  await admin.addUser('admin');

  expect((await admin.update('user', admin.id, { active: false })).active).toBe(false);
});

test.each([
  ['create an admin', ({ dispatcher }) => dispatcher.addUser('admin')],
  ['become an admin', ({ dispatcher }) => dispatcher.update('user', dispatcher.id, { role: 'admin' })],
  ['change an admin', ({ dispatcher, admin }) => dispatcher.update('user', admin.id, { email: 'new@example.com' })],
])('a dispatcher cannot %s', async (_, runWrite) => {
  const admin = await createTestCompany();
  const dispatcher = await admin.addUser('dispatcher');

  await expect(runWrite({ admin, dispatcher })).rejects.toMatchObject({ code: 'forbidden' });
});

test('a technician cannot rename a colleague', async () => {
  const { admin, worker } = await setUpWorkOrder();
  const colleague = await admin.addUser('technician');

  await expect(worker.update('user', colleague.id, { name: 'Other' })).rejects.toMatchObject({ code: 'forbidden' });
});

test('a portal user needs a customer', async () => {
  const admin = await createTestCompany();

  await expect(admin.addUser('portal')).rejects.toMatchObject({ field: 'customerId' });
});

test('a portal user who moves to another customer is unlinked from their contact', async () => {
  const { admin, customerId } = await setUpWorkOrder();
  const portalUser = await admin.addUser('portal', { customerId });
  const contact = await admin.create('contact', { customerId, name: 'Hélène', portalUserId: portalUser.id });
  const otherCustomer = await admin.create('customer', { name: 'Bakery' });

  await admin.update('user', portalUser.id, { customerId: otherCustomer.id });

  expect(admin.getRow('contact', contact.id).portalUserId).toBeNull();
});

test("deactivation stops the user's timer", async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  const { id } = await startTimer(worker, workOrderId, '09:00');

  await admin.update('user', worker.id, { active: false }, { occurredAt: toInstant('10:00') });

  expect(admin.getRow('laborEntry', id).workedHours).toBe('1.00');
});
