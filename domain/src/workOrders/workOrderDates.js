import { findCoverage } from '../equipment/coverage.js';
import { getCalendarDate } from '../values/dates.js';
import { isOpen, OPEN_STATUSES } from './workOrderValues.js';

/** A cancelled work order has no `completedAt`, and its last change is the cancellation. */
export function getFinishedAt(workOrder) {
  return workOrder.completedAt ?? workOrder.updatedAt;
}

export function isPastDue(workOrder, today) {
  return Boolean(workOrder.dueDate) && workOrder.dueDate < today && isOpen(workOrder);
}

/** True for a finished work order, and for one whose `events` show that it was finished and then reopened. */
export function wasEverFinished(workOrder, events) {
  const isFinishingEvent = ({ kind, details }) => kind === 'status_changed' && !OPEN_STATUSES.includes(details.to);
  return !isOpen(workOrder) || events.some(isFinishingEvent);
}

/** Returns what covered `equipment` on the day, in `timeZone`, on which `workOrder` was created. */
export function findCoverageAtCreation(workOrder, equipment, timeZone) {
  return findCoverage(equipment, getCalendarDate(workOrder.createdAt, timeZone));
}
