import { createForbiddenError, createNotFoundError, DomainError } from '../errors/DomainError.js';
import { isOffice } from '../users/roles.js';
import { isReadOnly } from './workOrderValues.js';

/** Whether `user` takes part in `workOrder`: as the office, as an assignee or as its customer. */
export function isParticipant(user, workOrder) {
  if (user.role === 'portal') return workOrder.customerId === user.customerId;
  return isOffice(user.role) || workOrder.assigneeIds.includes(user.id);
}

/** Whether `user` may add to or change `workOrder` now, within the write access of the role. */
export function canWorkOn(user, workOrder) {
  return isParticipant(user, workOrder) && !isReadOnly(workOrder);
}

export function assertParticipant(actor, workOrder) {
  if (isParticipant(actor, workOrder)) return;
  if (actor.role === 'portal') throw createNotFoundError('workOrder', workOrder.id);
  throw new DomainError('not_assigned', `user ${actor.id} is not assigned to work order ${workOrder.id}`, {
    details: { workOrderId: workOrder.id },
  });
}

export function assertNotReadOnly(workOrder) {
  if (!isReadOnly(workOrder)) return;
  throw new DomainError('work_order_closed', `work order ${workOrder.id} is ${workOrder.status}`, {
    details: { workOrderId: workOrder.id },
  });
}

/** Authorizes a write to a child row of a work order. */
export async function authorizeWorkOrderChild(change, workOrderId = (change.previousRow ?? change.row).workOrderId) {
  const workOrder = await change.unitOfWork.getRow('workOrder', workOrderId);
  if (!workOrder) throw createNotFoundError('workOrder', workOrderId);
  assertParticipant(change.actor, workOrder);
  assertNotReadOnly(workOrder);
}

/** Outside the office, users write only rows whose `ownerField` is their own id. A create defaults to it. */
export function assertOwnRow({ actor, mutation, row, previousRow }, ownerField) {
  if (isOffice(actor.role)) return;
  const isOwnRow = (!previousRow || previousRow[ownerField] === actor.id) && (row[ownerField] ?? actor.id) === actor.id;
  if (!isOwnRow) throw createForbiddenError(actor, `write another user's ${mutation.entity}`);
}
