import { closeWorkOrder, logLabor, setStatus, setUpWorkOrder } from '../../test/workOrderFixtures.js';
import { buildUpdate } from '../mutations/buildMutations.js';

describe('a technician', () => {
  test('is assigned to a work order that they create', async () => {
    const { worker, customerId } = await setUpWorkOrder();

    expect((await worker.create('workOrder', { customerId, description: 'Leak' })).assigneeIds).toEqual([worker.id]);
  });

  test('joins an open work order', async () => {
    const { worker, workOrderId } = await setUpWorkOrder({ assigneeIds: [] });

    expect((await worker.update('workOrder', workOrderId, { assigneeIds: [worker.id] })).status).toBe('assigned');
  });

  test('cannot join a completed work order', async () => {
    const { admin, worker, workOrderId } = await setUpWorkOrder({ assigneeIds: [], type: 'information' });
    await setStatus(admin, workOrderId, 'completed');

    const result = worker.update('workOrder', workOrderId, { assigneeIds: [worker.id] });

    await expect(result).rejects.toMatchObject({ code: 'not_assigned' });
  });

  test('cannot assign another user', async () => {
    const { admin, worker, workOrderId } = await setUpWorkOrder();

    const result = worker.update('workOrder', workOrderId, { assigneeIds: [worker.id, admin.id] });

    await expect(result).rejects.toMatchObject({ code: 'forbidden', field: 'assigneeIds' });
  });

  test('cannot assign another user through false baseFields', async () => {
    const { admin, worker, workOrderId } = await setUpWorkOrder();
    const falseRow = { ...worker.getRow('workOrder', workOrderId), assigneeIds: [admin.id] };

    const { row } = await worker.apply(buildUpdate('workOrder', falseRow, { assigneeIds: [admin.id, worker.id] }));

    expect(row.assigneeIds).toEqual([worker.id]);
  });

  test('cannot edit an unassigned work order', async () => {
    const { worker, workOrderId } = await setUpWorkOrder({ assigneeIds: [] });

    await expect(setStatus(worker, workOrderId, 'on_hold')).rejects.toMatchObject({ code: 'not_assigned' });
  });

  test('cannot log labor on an unassigned work order', async () => {
    const { worker, workOrderId } = await setUpWorkOrder({ assigneeIds: [] });

    await expect(logLabor(worker, workOrderId)).rejects.toMatchObject({ code: 'not_assigned' });
  });

  test("cannot edit another user's note", async () => {
    const { admin, worker, workOrderId } = await setUpWorkOrder();
    const note = await admin.create('note', { workOrderId, body: 'Gate code 4411' });

    await expect(worker.update('note', note.id, { body: 'No code' })).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('a subcontractor', () => {
  test.each(['on_hold', 'completed'])('sets the status %s', async (status) => {
    const { worker, workOrderId } = await setUpWorkOrder({ workerRole: 'subcontractor', type: 'information' });

    expect((await setStatus(worker, workOrderId, status)).status).toBe(status);
  });

  test('cannot cancel', async () => {
    const { worker, workOrderId } = await setUpWorkOrder({ workerRole: 'subcontractor' });

    await expect(setStatus(worker, workOrderId, 'cancelled')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot send a completed work order back', async () => {
    const { worker, workOrderId } = await setUpWorkOrder({ workerRole: 'subcontractor', type: 'information' });
    await setStatus(worker, workOrderId, 'completed');

    await expect(setStatus(worker, workOrderId, 'in_progress')).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('a portal user', () => {
  test('creates a new request for their own customer', async () => {
    const { admin, customerId } = await setUpWorkOrder();
    const portalUser = await admin.addUser('portal', { customerId });

    const workOrder = await portalUser.create('workOrder', { type: 'support', description: 'Alarm beeps' });

    expect(workOrder).toMatchObject({ customerId, status: 'new', type: 'support' });
  });

  test("cannot create another customer's request", async () => {
    const { admin, customerId } = await setUpWorkOrder();
    const portalUser = await admin.addUser('portal', { customerId });
    const otherCustomer = await admin.create('customer', { name: 'Bakery' });

    const result = portalUser.create('workOrder', { customerId: otherCustomer.id, description: 'Alarm beeps' });

    await expect(result).rejects.toMatchObject({ code: 'forbidden', field: 'customerId' });
  });
});

describe('closing and reopening', () => {
  test.each(['dispatcher', 'technician'])('a %s cannot close', async (workerRole) => {
    const { worker, workOrderId } = await setUpWorkOrder({ workerRole, type: 'information' });
    await setStatus(worker, workOrderId, 'completed');

    await expect(setStatus(worker, workOrderId, 'closed')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a dispatcher cannot reopen', async () => {
    const { admin, worker, workOrderId } = await setUpWorkOrder({ workerRole: 'dispatcher' });
    await closeWorkOrder(admin, workOrderId);

    await expect(setStatus(worker, workOrderId, 'new', 'Warm again')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('reopening needs a reason', async () => {
    const { admin, workOrderId } = await setUpWorkOrder();
    await closeWorkOrder(admin, workOrderId);

    await expect(setStatus(admin, workOrderId, 'in_progress')).rejects.toMatchObject({ field: 'statusReason' });
  });

  test("an admin's status change that was queued before the closing does not reopen", async () => {
    const { admin, workOrderId } = await setUpWorkOrder();
    const queuedUpdate = buildUpdate('workOrder', admin.getRow('workOrder', workOrderId), { status: 'completed' });
    await closeWorkOrder(admin, workOrderId);

    await expect(admin.apply(queuedUpdate)).rejects.toMatchObject({ code: 'work_order_closed' });
  });

  test('a closed work order is read-only', async () => {
    const { admin, workOrderId } = await setUpWorkOrder();
    await closeWorkOrder(admin, workOrderId);

    const result = admin.update('workOrder', workOrderId, { priority: 'high' });

    await expect(result).rejects.toMatchObject({ code: 'work_order_closed' });
  });

  test('the children of a cancelled work order are read-only', async () => {
    const { admin, workOrderId } = await setUpWorkOrder();
    const entry = await logLabor(admin, workOrderId);
    await setStatus(admin, workOrderId, 'cancelled');

    await expect(admin.delete('laborEntry', entry.id)).rejects.toMatchObject({ code: 'work_order_closed' });
  });
});
