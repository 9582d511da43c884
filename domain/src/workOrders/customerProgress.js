import { compareStrings } from '../values/sorting.js';
import { sortByStart } from '../visits/availability.js';
import { isOpen } from './workOrderValues.js';

export const PROGRESS_STEPS = ['received', 'assigned', 'started', 'completed'];

/** Returns the last of `PROGRESS_STEPS` that the work order has reached. A hold keeps the step. */
export function getProgressStep({ workOrder, laborEntries }) {
  if (workOrder.completedAt) return 'completed';
  if (laborEntries.length > 0) return 'started';
  return workOrder.assigneeIds.length > 0 ? 'assigned' : 'received';
}

function findLatestEntry(laborEntries) {
  return [...laborEntries].sort((first, second) => compareStrings(second.startedAt, first.startedAt))[0];
}

/**
 * Returns the one fact that a customer's list shows about a work order: `{ kind, instant, endsAt, technicianId }`.
 * `kind` is completed, cancelled, visit, on_hold, started, assigned or received.
 */
export function getProgressSummary({ workOrder, visits, laborEntries }, now) {
  if (workOrder.completedAt) return { kind: 'completed', instant: workOrder.completedAt };
  if (!isOpen(workOrder)) return { kind: 'cancelled' };

  const entry = findLatestEntry(laborEntries);
  const visit = sortByStart(visits).find(({ startsAt, endsAt }) => endsAt > now && !(entry?.startedAt >= startsAt));
  if (visit) return { kind: 'visit', instant: visit.startsAt, endsAt: visit.endsAt, technicianId: visit.technicianId };
  if (workOrder.status === 'on_hold') return { kind: 'on_hold' };
  if (entry) return { kind: 'started', instant: entry.startedAt, technicianId: entry.technicianId };
  if (workOrder.assigneeIds.length > 0) return { kind: 'assigned', technicianId: workOrder.assigneeIds[0] };
  return { kind: 'received', instant: workOrder.createdAt };
}
