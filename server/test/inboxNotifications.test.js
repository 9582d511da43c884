import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { requestUpload } from '../../test/support/testFiles.js';

const server = setUpTestServer();

let admin;
let workOrder;

beforeEach(async () => {
  server.setNow('2027-02-20T12:00:00Z');
  admin = await signUpCompany(server, { timeZone: 'America/Chicago' });
  workOrder = await createWorkOrder(admin);
});

describe('rejected work', () => {
  let technician;

  beforeEach(async () => {
    technician = await addUser(admin, 'technician');
    await admin.update('work-orders', workOrder.id, { assigneeIds: [technician.user.id] });
  });

  test('the office gets one notification for all writes to a cancelled work order', async () => {
    await admin.update('work-orders', workOrder.id, { status: 'cancelled' });

    await technician.push([
      buildCreate('note', { workOrderId: workOrder.id, body: 'Fan replaced' }),
      buildCreate('note', { workOrderId: workOrder.id, body: 'Coil cleaned' }),
      buildCreate('workOrderTask', { workOrderId: workOrder.id, label: 'Check seals' }),
    ]);

    expect(await admin.list('notifications')).toMatchObject([
      {
        title: 'Marco Ortiz could not save work on WO-00001',
        body: expect.stringContaining('Not saved: Note, Task.\nThe work order is closed or cancelled.'),
        entity: 'workOrder',
        rowId: workOrder.id,
      },
    ]);
  });

  test('several files for a reassigned work order give one notification', async () => {
    await admin.update('work-orders', workOrder.id, { assigneeIds: [] });

    await requestUpload(technician, { ownerId: workOrder.id });
    await requestUpload(technician, { ownerId: workOrder.id });

    expect(await admin.list('notifications')).toMatchObject([
      { body: expect.stringContaining('Not saved: File.\nMarco Ortiz is not assigned') },
    ]);
  });

  test('a write that is rejected for another reason notifies nobody', async () => {
    await technician.request('PATCH', `/api/v1/work-orders/${workOrder.id}`, { status: 'completed' });

    expect(await admin.list('notifications')).toEqual([]);
  });
});

describe('portal activity', () => {
  let portalUser;

  beforeEach(async () => {
    portalUser = await addUser(admin, 'portal', { name: 'Dana Whitlock', customerId: workOrder.customerId });
  });

  test('a request reaches each office user in their language', async () => {
    const dispatcher = await addUser(admin, 'dispatcher', { language: 'es' });

    const request = await portalUser.create('work-orders', { description: 'Ice machine is noisy\nSince Monday' });

    expect(await admin.list('notifications')).toMatchObject([
      {
        title: 'New request from Harbor Market',
        body: 'WO-00002 · Ice machine is noisy\nSent by Dana Whitlock',
        rowId: request.id,
      },
    ]);
    expect(await dispatcher.list('notifications')).toMatchObject([{ title: 'Nueva solicitud de Harbor Market' }]);
  });

  test("a portal user's note reaches the office", async () => {
    await portalUser.create('notes', { workOrderId: workOrder.id, body: 'Use the back door' });

    expect(await admin.list('notifications')).toMatchObject([
      { title: 'Dana Whitlock (Harbor Market) wrote on WO-00001', body: '“Use the back door”', rowId: workOrder.id },
    ]);
  });
});

describe('visits', () => {
  const TIMES = { startsAt: '2027-03-01T15:00:00Z', endsAt: '2027-03-01T16:30:00Z' };
  let subcontractor;
  let visit;

  beforeEach(async () => {
    subcontractor = await addUser(admin, 'subcontractor');
    visit = await admin.create('visits', { workOrderId: workOrder.id, technicianId: subcontractor.user.id, ...TIMES });
  });

  test("a booking names the time in the company's time zone", async () => {
    expect(await subcontractor.list('notifications', { kind: 'visit_booked' })).toMatchObject([
      {
        title: 'Visit booked for WO-00001',
        body: 'Mar 1, 2027, 9:00 – 10:30 AM\nHarbor Market · Cooler is warm',
        rowId: workOrder.id,
      },
    ]);
  });

  test('a move names the new and the previous time', async () => {
    await admin.update('visits', visit.id, { startsAt: '2027-03-01T14:00:00Z' });

    expect(await subcontractor.list('notifications', { kind: 'visit_moved' })).toMatchObject([
      { body: expect.stringContaining('Mar 1, 2027, 8:00 – 10:30 AM\nBefore: Mar 1, 2027, 9:00 – 10:30 AM') },
    ]);
  });

  test('handing a visit over notifies both technicians', async () => {
    const technician = await addUser(admin, 'technician');

    await admin.update('visits', visit.id, { technicianId: technician.user.id });

    expect(await subcontractor.list('notifications', { kind: 'visit_removed' })).toHaveLength(1);
    expect(await technician.list('notifications', { kind: 'visit_booked' })).toHaveLength(1);
  });

  test('an unassigned subcontractor learns only that the visit is gone', async () => {
    await admin.update('work-orders', workOrder.id, { assigneeIds: [], description: 'Redo the last repair' });

    expect(await subcontractor.list('notifications', { kind: 'visit_removed' })).toMatchObject([
      { title: 'Visit removed from WO-00001', body: 'Mar 1, 2027, 9:00 – 10:30 AM', rowId: null },
    ]);
  });

  test('booking a visit for oneself gives no notification', async () => {
    await admin.create('visits', { workOrderId: workOrder.id, technicianId: admin.user.id, ...TIMES });

    expect(await admin.list('notifications')).toEqual([]);
  });
});

test('the office is told once when an hours bank becomes overdrawn', async () => {
  const bank = await admin.create('hours-banks', { customerId: workOrder.customerId, purchasedHours: '2' });
  await admin.update('work-orders', workOrder.id, { useHoursBank: true });
  const labor = { workOrderId: workOrder.id, startedAt: '2027-02-19T15:00:00Z', endedAt: '2027-02-19T16:30:00Z' };

  await admin.create('labor-entries', labor);
  await admin.create('labor-entries', labor);
  await admin.create('labor-entries', labor);

  expect(await admin.list('notifications')).toMatchObject([
    {
      title: 'The hours bank of Harbor Market is overdrawn',
      body: expect.stringContaining('1.00 more hours were used than purchased'),
      entity: 'hoursBank',
      rowId: bank.id,
    },
  ]);
});
