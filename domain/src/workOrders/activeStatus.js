import { ACTIVE_STATUSES } from './workOrderValues.js';

/** Returns new, assigned or in_progress, from the assignees and the labor of `workOrder`. */
export async function deriveActiveStatus(unitOfWork, workOrder) {
  const entries = await unitOfWork.listRows('laborEntry', { workOrderId: workOrder.id });
  if (entries.length > 0) return 'in_progress';
  return workOrder.assigneeIds.length > 0 ? 'assigned' : 'new';
}

export async function refreshActiveStatus(unitOfWork, workOrderId) {
  const workOrder = await unitOfWork.getRow('workOrder', workOrderId);
  if (!ACTIVE_STATUSES.includes(workOrder.status)) return;
  unitOfWork.updateRow('workOrder', workOrder, { status: await deriveActiveStatus(unitOfWork, workOrder) });
}
