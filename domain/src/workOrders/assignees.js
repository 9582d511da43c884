import { DomainError } from '../errors/DomainError.js';
import { isAssignable } from '../users/roles.js';
import { refreshActiveStatus } from './activeStatus.js';
import { recordEvent } from './workOrderEvent.js';

export function diffAssignees(previousIds, nextIds) {
  return {
    addedIds: nextIds.filter((id) => !previousIds.includes(id)),
    removedIds: previousIds.filter((id) => !nextIds.includes(id)),
  };
}

export async function assertAssignable(unitOfWork, userId, field) {
  const user = await unitOfWork.getRow('user', userId);
  if (!user || isAssignable(user)) return;
  throw new DomainError('invalid_assignee', `user ${userId} is inactive or a portal user`, { field });
}

export async function addAssignee(change, workOrderId, userId) {
  const { unitOfWork } = change;
  const workOrder = await unitOfWork.getRow('workOrder', workOrderId);
  if (workOrder.assigneeIds.includes(userId)) return;
  unitOfWork.updateRow('workOrder', workOrder, { assigneeIds: [...workOrder.assigneeIds, userId] });
  await refreshActiveStatus(unitOfWork, workOrderId);
  recordEvent(change, workOrderId, 'assigned', { userIds: [userId] });
}
