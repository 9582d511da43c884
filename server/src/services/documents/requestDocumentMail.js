import { createForbiddenError, createRequiredError, DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { isPlaced } from '@wrenchbook/domain/purchasing/isPlaced.js';
import { isEmployee, OFFICE_ROLES, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { assertParticipant } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { addHours } from 'date-fns/addHours';
import { countAttempt } from '../../repositories/authAttempts.js';
import { enqueueJobs } from '../../repositories/jobQueue.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { hashToken } from '../accounts/tokens.js';
import { getRow } from '../rows/readRows.js';
import { findRow } from './readDocumentRows.js';

const MAX_MAILS_PER_HOUR = 200;

function assertMaySend(actor, allowedRoles, documentName) {
  if (actor.isReadOnly) throw new DomainError('forbidden', `a read-only API key may not email ${documentName}`);
  if (!allowedRoles.includes(actor.role)) throw createForbiddenError(actor, `email ${documentName}`);
}

async function throttleMail({ pool, getNow }, actor) {
  const now = getNow();
  const keyHash = hashToken(`documentMail:${actor.apiKeyId ?? actor.id}`);
  if ((await countAttempt(pool, keyHash, now, addHours(now, 1))) <= MAX_MAILS_PER_HOUR) return;
  throw new DomainError('rate_limited', `more than ${MAX_MAILS_PER_HOUR} emailed documents in an hour`);
}

async function enqueueDocumentMail(context, actor, taskName, payload) {
  if (!payload.to) throw createRequiredError('to');
  await throttleMail(context, actor);
  await enqueueJobs(context.pool, taskName, [{ companyId: actor.companyId, ...payload }]);
  return { to: payload.to };
}

function findCustomerAddress({ pool }, actor, { contactId, customerId }) {
  return withReadTransaction(pool, actor, async (db) => {
    const contact = await findRow(db, actor, 'contact', contactId);
    if (contact?.email && !contact.archivedAt) return contact.email;
    return (await findRow(db, actor, 'customer', customerId))?.email;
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
