import { toInstant } from '../../test/createTestCompany.js';
import { closeWorkOrder, logLabor, setStatus, setUpWorkOrder } from '../../test/workOrderFixtures.js';

test('assigning a new work order makes it assigned', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder({ assigneeIds: [] });

  expect((await admin.update('workOrder', workOrderId, { assigneeIds: [worker.id] })).status).toBe('assigned');
});

test('removing the last assignee makes it new again', async () => {
  const { admin, workOrderId } = await setUpWorkOrder();

  expect((await admin.update('workOrder', workOrderId, { assigneeIds: [] })).status).toBe('new');
});

test('the first labor entry puts it in progress', async () => {
  const { worker, workOrderId } = await setUpWorkOrder();

  await logLabor(worker, workOrderId);

  expect(worker.getRow('workOrder', workOrderId).status).toBe('in_progress');
});

test('labor leaves a work order on hold', async () => {
  const { worker, workOrderId } = await setUpWorkOrder();
  await setStatus(worker, workOrderId, 'on_hold', 'Waiting for parts');

  await logLabor(worker, workOrderId);

  expect(worker.getRow('workOrder', workOrderId).status).toBe('on_hold');
});

test('resuming without labor returns to assigned and clears the reason', async () => {
  const { worker, workOrderId } = await setUpWorkOrder();
  await setStatus(worker, workOrderId, 'on_hold', 'Waiting for parts');

  expect(await setStatus(worker, workOrderId, 'in_progress')).toMatchObject({ status: 'assigned', statusReason: null });
});

test('resuming with labor returns to in progress', async () => {
  const { worker, workOrderId } = await setUpWorkOrder();
  await logLabor(worker, workOrderId);
  await setStatus(worker, workOrderId, 'on_hold');

  expect((await setStatus(worker, workOrderId, 'new')).status).toBe('in_progress');
});

test('completedAt is the time on the device', async () => {
  const { worker, workOrderId } = await setUpWorkOrder({ type: 'information' });

  const row = await worker.update(
    'workOrder',
    workOrderId,
    { status: 'completed' },
    { occurredAt: toInstant('09:30') },
  );

  expect(row.completedAt).toBe('2027-01-11T09:30:00.000Z');
});

test('sending a completed work order back clears completedAt', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  await logLabor(worker, workOrderId);
  await setStatus(worker, workOrderId, 'completed');

  expect(await setStatus(admin, workOrderId, 'in_progress')).toMatchObject({
    status: 'in_progress',
    completedAt: null,
  });
});

test('only a completed work order can be closed', async () => {
  const { admin, workOrderId } = await setUpWorkOrder();

  await expect(setStatus(admin, workOrderId, 'closed')).rejects.toMatchObject({ code: 'invalid_status_transition' });
});

test.each(['on_hold', 'cancelled'])('a completed work order cannot become %s', async (status) => {
  const { admin, workOrderId } = await setUpWorkOrder({ type: 'information' });
  await setStatus(admin, workOrderId, 'completed');

  await expect(setStatus(admin, workOrderId, status)).rejects.toMatchObject({ code: 'invalid_status_transition' });
});

test('a work order cannot be created as completed', async () => {
  await expect(setUpWorkOrder({ status: 'completed' })).rejects.toMatchObject({ code: 'invalid_status_transition' });
});

test('reopening records its reason in the history', async () => {
  const { admin, workOrderId } = await setUpWorkOrder();
  await closeWorkOrder(admin, workOrderId);

  await setStatus(admin, workOrderId, 'in_progress', 'Wrong quantity');

  const { details } = admin.listRows('workOrderEvent').at(-1);
  expect(details).toEqual({ from: 'closed', to: 'in_progress', reason: 'Wrong quantity' });
});

test('a status change keeps a reason that equals the previous one', async () => {
  const { admin, workOrderId } = await setUpWorkOrder();
  await setStatus(admin, workOrderId, 'on_hold', 'No answer');

  expect((await setStatus(admin, workOrderId, 'cancelled', 'No answer')).statusReason).toBe('No answer');
});
