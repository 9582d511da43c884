import { toInstant } from '../../test/createTestCompany.js';
import { logLabor, setUpWorkOrder, startTimer } from '../../test/workOrderFixtures.js';

describe('a timer', () => {
  test('stopped after 6 minutes has 0.10 worked and billable hours', async () => {
    const { worker, workOrderId } = await setUpWorkOrder();
    const { id } = await startTimer(worker, workOrderId, '09:00');

    const entry = await worker.update('laborEntry', id, { endedAt: toInstant('09:06') });

    expect(entry).toMatchObject({ workedHours: '0.10', billableHours: '0.10' });
  });

  test('stops when its technician starts another', async () => {
    const { worker, customerId, workOrderId } = await setUpWorkOrder();
    const otherWorkOrder = await worker.create('workOrder', { customerId, description: 'Leak' });
    const { id } = await startTimer(worker, workOrderId, '09:00');

    await startTimer(worker, otherWorkOrder.id, '09:30');

    expect(worker.getRow('laborEntry', id).workedHours).toBe('0.50');
  });

  test('keeps running when another technician starts one', async () => {
    const { admin, worker, workOrderId } = await setUpWorkOrder();
    const { id } = await startTimer(worker, workOrderId, '09:00');

    await startTimer(admin, workOrderId, '09:30');

    expect(worker.getRow('laborEntry', id).endedAt).toBeNull();
  });

  test('that arrives late and is older ends at the start of the running one', async () => {
    const { worker, workOrderId } = await setUpWorkOrder();
    await startTimer(worker, workOrderId, '10:00');

    await startTimer(worker, workOrderId, '09:00');

    expect(worker.listRows('laborEntry').map((entry) => entry.endedAt)).toEqual([null, '2027-01-11T10:00:00.000Z']);
  });

  test('never ends before it began', async () => {
    const { worker, workOrderId } = await setUpWorkOrder();
    const { id } = await startTimer(worker, workOrderId, '09:00');

    const entry = await worker.update('laborEntry', id, { endedAt: toInstant('08:00') });

    expect(entry).toMatchObject({ endedAt: '2027-01-11T09:00:00.000Z', workedHours: '0.00' });
  });

  test.each([
    ['completing', { status: 'completed' }],
    ['cancelling', { status: 'cancelled' }],
    ['unassigning', { assigneeIds: [] }],
  ])('is stopped by %s', async (_, fields) => {
    const { admin, worker, workOrderId } = await setUpWorkOrder();
    const { id } = await startTimer(worker, workOrderId, '09:00');

    await admin.update('workOrder', workOrderId, fields, { occurredAt: toInstant('10:30') });

    expect(admin.getRow('laborEntry', id).workedHours).toBe('1.50');
  });
});

describe('a finished entry', () => {
  test('cannot end before it starts', async () => {
    const { worker, workOrderId } = await setUpWorkOrder();

    const result = logLabor(worker, workOrderId, { startedAt: toInstant('10:00'), endedAt: toInstant('09:00') });

    await expect(result).rejects.toMatchObject({ code: 'labor_end_before_start', field: 'endedAt' });
  });

  test('cannot be made to run again', async () => {
    const { worker, workOrderId } = await setUpWorkOrder();
    const { id } = await logLabor(worker, workOrderId);

    await expect(worker.update('laborEntry', id, { endedAt: null })).rejects.toMatchObject({ field: 'endedAt' });
  });

  test('has billable hours that follow corrected times', async () => {
    const { worker, workOrderId } = await setUpWorkOrder();
    const { id } = await logLabor(worker, workOrderId, { startedAt: toInstant('09:00'), endedAt: toInstant('10:00') });

    expect((await worker.update('laborEntry', id, { endedAt: toInstant('12:00') })).billableHours).toBe('3.00');
  });

  test('keeps edited billable hours when its times are corrected', async () => {
    const { worker, workOrderId } = await setUpWorkOrder();
    const { id } = await logLabor(worker, workOrderId, { billableHours: 0 });

    expect((await worker.update('laborEntry', id, { endedAt: toInstant('12:00') })).billableHours).toBe('0.00');
  });

  test('is kept when it overlaps another', async () => {
    const { worker, workOrderId } = await setUpWorkOrder();
    await logLabor(worker, workOrderId);

    await logLabor(worker, workOrderId);

    expect(worker.listRows('laborEntry')).toHaveLength(2);
  });

  test('cannot be logged by a technician for another user', async () => {
    const { admin, worker, workOrderId } = await setUpWorkOrder();

    await expect(logLabor(worker, workOrderId, { technicianId: admin.id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

test('a timer that a colleague started after an offline completion stops when that arrives', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  const { id } = await startTimer(worker, workOrderId, '17:00');

  await admin.update('workOrder', workOrderId, { status: 'completed' }, { occurredAt: toInstant('16:00') });

  expect(admin.getRow('laborEntry', id)).toMatchObject({ endedAt: '2027-01-11T20:00:00.000Z', workedHours: '3.00' });
});
