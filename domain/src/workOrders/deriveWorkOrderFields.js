import { assertSameCustomer } from '../customers/assertSameCustomer.js';
import { createRequiredError, DomainError } from '../errors/DomainError.js';
import { hasHoursLeft, listUnexpiredBanks } from '../hoursBanks/hoursBankCharges.js';
import { assertAssignable, diffAssignees } from './assignees.js';
import { deriveStatus } from './deriveStatus.js';

/** Only a work order on the company's own equipment has no customer. */
async function deriveCustomerId({ unitOfWork, action, actor, row }) {
  if (row.customerId) return row.customerId;
  if (actor.role === 'portal') return actor.customerId;
  if (!row.equipmentId) throw createRequiredError('customerId');
  if (action === 'update') return null;
  return (await unitOfWork.getRow('equipment', row.equipmentId))?.customerId ?? null;
}

/** Billing records have no customer or currency of their own, so they would count for the new customer. */
async function assertCustomerChangeable({ unitOfWork, action, row, hasChanged }) {
  if (action === 'create' || !hasChanged('customerId')) return;
  const billingRecords = await unitOfWork.listRows('billingRecord', { workOrderId: row.id });
  if (billingRecords.length === 0) return;
  throw new DomainError('work_order_billed', `work order ${row.id} has billing records`, { field: 'customerId' });
}

/** The contact of a portal request is its author, so that the technician and the mail rules reach that person. */
async function deriveContactId({ unitOfWork, action, actor, row }) {
  if (action !== 'create' || actor.role !== 'portal') return row.contactId;
  const contacts = await unitOfWork.listRows('contact', { customerId: actor.customerId });
  return contacts.find((contact) => contact.portalUserId === actor.id && !contact.archivedAt)?.id ?? null;
}

/** A technician's write decides only whether that technician is assigned. */
function deriveAssigneeIds({ actor, row, previousRow }) {
  if (actor.role !== 'technician') return row.assigneeIds;
  if (!previousRow) return [actor.id];
  if (!row.assigneeIds.includes(actor.id)) return previousRow.assigneeIds.filter((id) => id !== actor.id);
  return [...new Set([...previousRow.assigneeIds, actor.id])];
}

function deriveStatusFields({ fields, previousRow, occurredAt }, status) {
  if (!previousRow || status === previousRow.status) return { status };
  const isFinished = ['completed', 'closed'].includes(status);
  return {
    status,
    statusReason: fields.statusReason ?? null,
    completedAt: isFinished ? (previousRow.completedAt ?? occurredAt) : null,
  };
}

async function deriveUseHoursBank({ unitOfWork, action, fields, row, occurredAt, hasChanged }) {
  if ('useHoursBank' in fields || (action === 'update' && !hasChanged('customerId'))) return row.useHoursBank;
  const banks = await listUnexpiredBanks(unitOfWork, row.customerId, occurredAt);
  return banks.some(hasHoursLeft);
}

export async function deriveWorkOrderFields(inputChange) {
  const customerId = await deriveCustomerId(inputChange);
  const assigneeIds = deriveAssigneeIds(inputChange);
  const change = { ...inputChange, row: { ...inputChange.row, customerId, assigneeIds } };

  await assertCustomerChangeable(change);
  await assertSameCustomer(change, 'branch', 'branchId');
  await assertSameCustomer(change, 'contact', 'contactId');
  await assertSameCustomer(change, 'equipment', 'equipmentId');
  for (const userId of diffAssignees(change.previousRow?.assigneeIds ?? [], assigneeIds).addedIds) {
    await assertAssignable(change.unitOfWork, userId, 'assigneeIds');
  }

  const statusFields = deriveStatusFields(change, await deriveStatus(change));
  const contactId = await deriveContactId(change);
  return { customerId, contactId, assigneeIds, useHoursBank: await deriveUseHoursBank(change), ...statusFields };
}
