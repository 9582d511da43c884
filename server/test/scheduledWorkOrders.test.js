import { vi } from 'vitest';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, signUpCompany } from '../../test/support/testClients.js';
import { runDailyJobs } from '../src/jobs/daily/runDailyJobs.js';

const server = setUpTestServer();

let admin;
let customer;
let equipment;

beforeEach(async () => {
  server.setNow('2027-01-31T18:00:00Z');
  admin = await signUpCompany(server, { timeZone: 'America/Chicago' });
  customer = await admin.create('customers', { name: 'Harbor Market' });
  equipment = await admin.create('equipment', { serial: 'KC-1', name: 'Dairy walk-in', customerId: customer.id });
});

// The jobs run for all companies, so the schedules of one test would slow the next ones.
afterEach(() => server.context.pool.query('UPDATE maintenance_schedules SET active = false'));

/** Creates a schedule that is monthly from today, unless `fields` differ. */
function createSchedule(fields) {
  const defaults = { equipmentId: equipment.id, intervalValue: 1, intervalUnit: 'month', startDate: '2027-01-31' };
  return admin.create('maintenance-schedules', { ...defaults, ...fields });
}

function runJobsOn(calendarDate) {
  server.setNow(`${calendarDate}T18:00:00Z`);
  return runDailyJobs(server.context);
}

async function listDueDates() {
  const workOrders = await admin.list('work-orders');
  return workOrders.map(({ dueDate }) => dueDate).sort();
}

test('acceptance check 7: a quarterly schedule from today creates one order, and a second run none', async () => {
  const schedule = await createSchedule({ intervalValue: 3, leadDays: 0 });

  await runJobsOn('2027-01-31');
  await runJobsOn('2027-01-31');

  expect(await admin.list('work-orders')).toMatchObject([
    {
      number: 'WO-00001',
      type: 'maintenance',
      status: 'new',
      description: 'Scheduled service: Dairy walk-in',
      dueDate: '2027-01-31',
      customerId: customer.id,
      equipmentId: equipment.id,
      scheduleId: schedule.id,
    },
  ]);
  expect(await admin.read('maintenance-schedules', schedule.id)).toMatchObject({ nextDue: '2027-04-30' });
});

test('a monthly schedule from January 31 returns to the 31st after February', async () => {
  await createSchedule();

  for (const date of ['2027-01-31', '2027-02-28', '2027-03-28', '2027-03-31']) await runJobsOn(date);

  expect(await listDueDates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('three days of downtime lose no work order', async () => {
  await createSchedule({ intervalUnit: 'day' });

  await runJobsOn('2027-02-03');

  expect(await listDueDates()).toEqual(['2027-01-31', '2027-02-01', '2027-02-02', '2027-02-03']);
});

test.each([
  ['2027-02-07', []],
  ['2027-02-08', ['2027-02-15']],
])('with 7 lead days before February 15, a run on %s creates %j', async (today, expectedDates) => {
  await createSchedule({ startDate: '2027-02-15', leadDays: 7 });

  await runJobsOn(today);

  expect(await listDueDates()).toEqual(expectedDates);
});

test("a date is not due until it begins in the company's time zone", async () => {
  await createSchedule({ startDate: '2027-02-01' });
  server.setNow('2027-02-01T05:59:00Z');

  await runDailyJobs(server.context);

  expect(await listDueDates()).toEqual([]);
});

test('simultaneous runs create no duplicate', async () => {
  await createSchedule({ intervalUnit: 'day', leadDays: 1 });

  const results = await Promise.all([runDailyJobs(server.context), runDailyJobs(server.context)]);

  expect(results).toEqual([{ errorCount: 0 }, { errorCount: 0 }]);
  expect(await listDueDates()).toEqual(['2027-01-31', '2027-02-01']);
});

test('saving a schedule again after its work order was completed creates no second one', async () => {
  const schedule = await createSchedule({ workOrderType: 'information' });
  await runJobsOn('2027-01-31');
  const [workOrder] = await admin.list('work-orders');
  await admin.update('work-orders', workOrder.id, { status: 'completed' });

  await admin.update('maintenance-schedules', schedule.id, { active: false });
  await admin.update('maintenance-schedules', schedule.id, { active: true, startDate: '2026-12-31' });
  await runJobsOn('2027-01-31');
  await runJobsOn('2027-01-31');

  expect(await listDueDates()).toEqual(['2027-01-31']);
});

test('a shortened interval passes over a later date that already has its work order', async () => {
  const schedule = await createSchedule({ intervalValue: 2, intervalUnit: 'day', leadDays: 2 });
  await runJobsOn('2027-01-31');

  await admin.update('maintenance-schedules', schedule.id, { intervalValue: 1 });
  await runJobsOn('2027-02-01');

  expect(await listDueDates()).toEqual(['2027-01-31', '2027-02-01', '2027-02-02', '2027-02-03']);
});

test("the template's required task blocks completion of the generated work order", async () => {
  const items = [{ label: 'Clean the coil', required: true }];
  const template = await admin.create('checklist-templates', { name: 'Cooler service', items });
  await createSchedule({ templateId: template.id });
  await runJobsOn('2027-01-31');
  const [workOrder] = await admin.list('work-orders');

  const { body } = await admin.request('PATCH', `/api/v1/work-orders/${workOrder.id}`, { status: 'completed' });

  expect(body.error).toMatchObject({ code: 'completion_blocked', message: expect.stringContaining('Clean the coil') });
});

test('work that exceeds one transaction is finished in the same run', async () => {
  const items = Array.from({ length: 130 }, (_, index) => ({ label: `Step ${index}` }));
  const template = await admin.create('checklist-templates', { name: 'Overhaul', items });
  await createSchedule({ templateId: template.id, intervalUnit: 'day' });

  await runJobsOn('2027-02-02');

  expect(await listDueDates()).toEqual(['2027-01-31', '2027-02-01', '2027-02-02']);
});

test("the work order names the customer's primary contact", async () => {
  await admin.create('contacts', { customerId: customer.id, name: 'Lee Chen' });
  const contact = await admin.create('contacts', { customerId: customer.id, name: 'Dana Whitlock', isPrimary: true });
  await createSchedule();

  await runJobsOn('2027-01-31');

  expect(await admin.list('work-orders')).toMatchObject([{ contactId: contact.id }]);
});

test('only active assignees are assigned', async () => {
  const technician = await addUser(admin, 'technician');
  await createSchedule({ assigneeIds: [technician.user.id, admin.user.id] });
  await admin.update('users', technician.user.id, { active: false });

  await runJobsOn('2027-01-31');

  expect(await admin.list('work-orders')).toMatchObject([{ status: 'assigned', assigneeIds: [admin.user.id] }]);
});

test('an assignee is notified', async () => {
  await createSchedule({ assigneeIds: [admin.user.id] });

  await runJobsOn('2027-01-31');

  expect(await admin.list('notifications')).toMatchObject([{ title: 'WO-00001 is assigned to you' }]);
});

test("the company's own equipment gets a work order without a customer", async () => {
  await admin.update('equipment', equipment.id, { customerId: null, ownership: 'owned' });
  await createSchedule();

  await runJobsOn('2027-01-31');

  expect(await admin.list('work-orders')).toMatchObject([{ customerId: null, equipmentId: equipment.id }]);
});

test.each([
  ['an inactive schedule', (schedule) => admin.update('maintenance-schedules', schedule.id, { active: false })],
  ['deleted equipment', () => admin.delete('equipment', equipment.id)],
  ['archived equipment', () => admin.update('equipment', equipment.id, { archivedAt: '2027-01-31T18:00:00Z' })],
  ['an archived customer', () => admin.update('customers', customer.id, { archivedAt: '2027-01-31T18:00:00Z' })],
])('%s gets no work order', async (description, disableSchedule) => {
  await disableSchedule(await createSchedule());

  await runJobsOn('2027-01-31');

  expect(await listDueDates()).toEqual([]);
});

test('restored equipment gets no work orders for the dates on which it was archived', async () => {
  await createSchedule({ intervalUnit: 'week' });
  await admin.update('equipment', equipment.id, { archivedAt: '2027-01-31T18:00:00Z' });
  await runJobsOn('2027-02-21');

  await admin.update('equipment', equipment.id, { archivedAt: null });
  await runJobsOn('2027-02-21');

  expect(await listDueDates()).toEqual(['2027-02-21']);
});

test('a failing schedule is logged, and stops neither other schedules nor later companies', async () => {
  const brokenSchedule = await createSchedule();
  await server.context.pool.query("UPDATE maintenance_schedules SET description = ' ' WHERE id = $1", [
    brokenSchedule.id,
  ]);
  const schedule = await createSchedule();
  const otherAdmin = await signUpCompany(server);
  const { id: equipmentId } = await otherAdmin.create('equipment', { serial: 'VAN-1' });
  await otherAdmin.create('maintenance-schedules', { equipmentId, intervalValue: 1, intervalUnit: 'week' });
  const logger = { error: vi.fn(), info: vi.fn() };

  await runDailyJobs({ ...server.context, logger });

  expect(logger.error.mock.calls).toMatchObject([[{ rowId: brokenSchedule.id }, 'daily job failed']]);
  expect(await admin.list('work-orders')).toMatchObject([{ scheduleId: schedule.id }]);
  expect(await otherAdmin.list('work-orders')).toHaveLength(1);
});
