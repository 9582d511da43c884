import { createForbiddenError, createRequiredError, DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { isPlaced } from '@wrenchbook/domain/purchasing/isPlaced.js';
import { isEmployee, OFFICE_ROLES, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { assertParticipant } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { enqueueJobs } from '../../repositories/jobQueue.js';
import { throttleAttempt } from '../accounts/throttle.js';
import { getRow } from '../rows/readRows.js';
import { withRowReader } from '../rows/withRowReader.js';

function assertMaySend(actor, allowedRoles, documentName) {
  if (actor.isReadOnly) throw new DomainError('forbidden', `a read-only API key may not email ${documentName}`);
  if (!allowedRoles.includes(actor.role)) throw createForbiddenError(actor, `email ${documentName}`);
}

async function enqueueDocumentMail(context, actor, taskName, payload) {
  if (!payload.to) throw createRequiredError('to');
  await throttleAttempt(context, 'documentMail', actor.apiKeyId ?? actor.id);
  await enqueueJobs(context.pool, taskName, [{ companyId: actor.companyId, ...payload }]);
  return { to: payload.to };
}

function findCustomerAddress(context, actor, { contactId, customerId }) {
  return withRowReader(context, actor, async (reader) => {
    const contact = await reader.findRow('contact', contactId);
    if (contact?.email && !contact.archivedAt) return contact.email;
    return (await reader.findRow('customer', customerId))?.email;
  });
}

/** The office and assignees may send a report. A subcontractor may send it only to the customer's address on file. */
export async function requestServiceReportMail(context, actor, workOrderId, to) {
  assertMaySend(actor, WORKER_ROLES, 'a service report');
  const workOrder = await getRow(context, actor, 'workOrder', workOrderId);
  assertParticipant(actor, workOrder);
  const customerAddress = await findCustomerAddress(context, actor, workOrder);
  if (to && to !== customerAddress && !isEmployee(actor.role)) {
    throw createForbiddenError(actor, 'choose the recipient of a service report', 'to');
  }
  return enqueueDocumentMail(context, actor, 'sendServiceReport', { rowId: workOrder.id, to: to ?? customerAddress });
}

/** An emailed draft would be delivered without counting toward "to receive", so the status must be set first. */
export async function requestPurchaseOrderMail(context, actor, purchaseOrderId, to) {
  assertMaySend(actor, OFFICE_ROLES, 'a purchase order');
  const { id, status, supplierId } = await getRow(context, actor, 'purchaseOrder', purchaseOrderId);
  if (!isPlaced({ status })) throw new DomainError('purchase_order_not_sent', `purchase order ${id} is ${status}`);
  const supplier = await getRow(context, actor, 'supplier', supplierId);
  const sender = actor.id && (await getRow(context, actor, 'user', actor.id));
  const payload = { rowId: id, to: to ?? supplier.email, replyTo: sender?.email };
  return enqueueDocumentMail(context, actor, 'sendPurchaseOrder', payload);
}
