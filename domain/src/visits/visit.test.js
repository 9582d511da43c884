import { setStatus, setUpWorkOrder } from '../../test/workOrderFixtures.js';

const PAST_TIMES = { startsAt: '2027-01-10T09:00:00.000Z', endsAt: '2027-01-10T10:00:00.000Z' };
const FUTURE_TIMES = { startsAt: '2027-01-12T09:00:00.000Z', endsAt: '2027-01-12T10:00:00.000Z' };

test('booking a visit assigns its technician', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder({ assigneeIds: [] });

  await admin.create('visit', { workOrderId, technicianId: worker.id, ...FUTURE_TIMES });

  expect(admin.getRow('workOrder', workOrderId)).toMatchObject({ assigneeIds: [worker.id], status: 'assigned' });
});

test('a visit must end after it starts', async () => {
  const { worker, workOrderId } = await setUpWorkOrder();

  const result = worker.create('visit', { workOrderId, ...FUTURE_TIMES, endsAt: FUTURE_TIMES.startsAt });

  await expect(result).rejects.toMatchObject({ code: 'visit_end_before_start' });
});

test("a technician cannot book another user's visit", async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();

  const result = worker.create('visit', { workOrderId, technicianId: admin.id, ...FUTURE_TIMES });

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

test("a deactivated technician's visit cannot be moved to another time", async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  const { id } = await worker.create('visit', { workOrderId, ...PAST_TIMES });
  await admin.update('user', worker.id, { active: false });

  await expect(admin.update('visit', id, FUTURE_TIMES)).rejects.toMatchObject({ code: 'invalid_assignee' });
});

test("a visit's technician cannot be cleared", async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  const { id } = await worker.create('visit', { workOrderId, ...FUTURE_TIMES });

  await expect(admin.update('visit', id, { technicianId: null })).rejects.toMatchObject({ field: 'technicianId' });
});

test('cancelling removes only future visits', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  await worker.create('visit', { workOrderId, ...PAST_TIMES });
  await worker.create('visit', { workOrderId, ...FUTURE_TIMES });

  await setStatus(admin, workOrderId, 'cancelled');

  expect(admin.listRows('visit')).toMatchObject([PAST_TIMES]);
});

test("unassigning removes only that technician's future visits", async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  await worker.create('visit', { workOrderId, ...FUTURE_TIMES });
  await admin.create('visit', { workOrderId, ...FUTURE_TIMES });

  await admin.update('workOrder', workOrderId, { assigneeIds: [admin.id] });

  expect(admin.listRows('visit')).toMatchObject([{ technicianId: admin.id }]);
});
