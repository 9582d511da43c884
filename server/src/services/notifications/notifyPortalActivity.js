import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { getWorkOrderTarget } from './addNotification.js';
import { truncateText } from './describeRows.js';
import { notifyOffice } from './notifyOffice.js';

async function notifyCustomerMessage(transaction, kind, workOrderId, text) {
  const { unitOfWork, actor } = transaction;
  const author = await unitOfWork.getRow('user', actor.id);
  const customer = await unitOfWork.getRow('customer', actor.customerId);
  const workOrder = await unitOfWork.getRow('workOrder', workOrderId);
  const values = { name: author.name, customer: customer.name, number: workOrder.number, text: truncateText(text) };
  await notifyOffice(transaction, kind, getWorkOrderTarget(workOrder), () => values);
}

/** Tells the office about a portal user's new requests and notes. */
export async function notifyPortalActivity(transaction, changes) {
  if (transaction.actor.role !== 'portal') return;
  for (const { entity, row } of changes.filter(({ previousRow }) => !previousRow)) {
    if (entity === 'workOrder')
      await notifyCustomerMessage(transaction, 'portal_request', row.id, getWorkOrderTitle(row));
    if (entity === 'note') await notifyCustomerMessage(transaction, 'portal_note', row.workOrderId, row.body);
  }
}
