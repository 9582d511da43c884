import { createTestCompany, toInstant } from './createTestCompany.js';

/** Creates a company with one work order, assigned to `worker`, for a customer whose default rate is 80. */
export async function setUpWorkOrder({ workerRole = 'technician', timeZone, ...fields } = {}) {
  const admin = await createTestCompany({ timeZone });
  const worker = await admin.addUser(workerRole);
  const { id: customerId } = await admin.create('customer', { name: 'Harbor Market', defaultRate: 80 });
  const { id: workOrderId } = await admin.create('workOrder', {
    customerId,
    description: 'Cooler is warm',
    assigneeIds: [worker.id],
    ...fields,
  });
  return { admin, worker, customerId, workOrderId };
}

/** Logs two hours, unless `fields` has other times. */
export function logLabor(client, workOrderId, fields = {}) {
  return client.create('laborEntry', {
    workOrderId,
    startedAt: toInstant('06:00'),
    endedAt: toInstant('08:00'),
    ...fields,
  });
}

export function startTimer(client, workOrderId, time) {
  return client.create('laborEntry', { workOrderId, startedAt: toInstant(time) });
}

export function setStatus(client, workOrderId, status, statusReason) {
  return client.update('workOrder', workOrderId, { status, statusReason });
}

export async function closeWorkOrder(admin, workOrderId) {
  await logLabor(admin, workOrderId);
  await setStatus(admin, workOrderId, 'completed');
  return setStatus(admin, workOrderId, 'closed');
}
