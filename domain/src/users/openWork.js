import { buildUpdate } from '../mutations/buildMutations.js';
import { isOpen } from '../workOrders/workOrderValues.js';

/** Returns the open `workOrders` that are assigned to `userId`, and that user's unfinished `visits` on them. */
export function selectOpenWork(userId, { workOrders, visits }, now) {
  const openWorkOrders = workOrders.filter((workOrder) => isOpen(workOrder) && workOrder.assigneeIds.includes(userId));
  const workOrderIds = new Set(openWorkOrders.map(({ id }) => id));
  const isUnfinished = (visit) => workOrderIds.has(visit.workOrderId) && visit.endsAt > now;
  return {
    workOrders: openWorkOrders,
    visits: visits.filter((visit) => visit.technicianId === userId && isUnfinished(visit)),
  };
}

/** Returns the mutations that move a `selectOpenWork` result. Visits go first, because unassigning deletes them. */
export function buildReassignment({ workOrders, visits }, previousUserId, nextUserId) {
  const replaceAssignee = (ids) => [...new Set(ids.map((id) => (id === previousUserId ? nextUserId : id)))];
  return [
    ...visits.map((visit) => buildUpdate('visit', visit, { technicianId: nextUserId })),
    ...workOrders.map((row) => buildUpdate('workOrder', row, { assigneeIds: replaceAssignee(row.assigneeIds) })),
  ];
}
