import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { isAssignable, isOffice, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { compareByCreation, compareStrings } from '@wrenchbook/domain/values/sorting.js';
import {
  calculateBookedFraction,
  classifyFreeInterval,
  clipInterval,
  isOverlapping,
  listFreeIntervals,
  listOverlappingVisits,
  sortByStart,
  summarizeAvailability,
} from '@wrenchbook/domain/visits/availability.js';
import { canWorkOn, isParticipant } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { isOpen, PRIORITIES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { sortByText } from '../sortByText.js';
import { isOwnerOrOffice } from '../users.js';
import { buildInterval, getDayInterval, getWorkday, roundUpToHalfHour } from './scheduleTimes.js';

const LAST_DATE = '9999-12-31';

/** Returns the visits of the work orders that `user` takes part in, by start, each with its `workOrder`. */
export function joinWorkOrders(visits, workOrders, user) {
  const workOrdersById = new Map(workOrders.map((workOrder) => [workOrder.id, workOrder]));
  const joinedVisits = visits.map((visit) => ({ ...visit, workOrder: workOrdersById.get(visit.workOrderId) }));
  return sortByStart(joinedVisits.filter(({ workOrder }) => workOrder && isParticipant(user, workOrder)));
}

/** The visits of a finished work order no longer take a technician's time. */
export function listOpenVisits(visits, technicianId) {
  return visits.filter((visit) => visit.technicianId === technicianId && isOpen(visit.workOrder));
}

/** Returns the visits and the free time of `technician` on `date`. `visits` come from `joinWorkOrders`. */
export function buildTechnicianDay(technician, { visits, date, now }) {
  const day = getDayInterval(date);
  const earliestStart = roundUpToHalfHour(now);
  const dayVisits = visits.filter((visit) => visit.technicianId === technician.id && isOverlapping(visit, day));
  const openVisits = listOpenVisits(dayVisits, technician.id);
  const hasOverlap = (visit) => isOpen(visit.workOrder) && listOverlappingVisits(visit, openVisits).length > 0;
  const bookedIntervals = openVisits.map((visit) => clipInterval(visit, day));
  const workday = getWorkday(date, openVisits);
  const addKind = (interval) => ({ ...interval, kind: classifyFreeInterval(interval, bookedIntervals) });
  return {
    technician,
    visits: dayVisits.map((visit) => ({ ...visit, hasOverlap: hasOverlap(visit) })),
    freeIntervals: listFreeIntervals(bookedIntervals, workday, earliestStart).map(addKind),
    availability: summarizeAvailability(bookedIntervals, workday, earliestStart),
    bookedFraction: calculateBookedFraction(dayVisits, getWorkday(date, dayVisits)),
  };
}

/** Returns the days of the field staff, or of the office where it works alone, and of anyone else with a visit. */
export function listTeamDays(users, schedule) {
  const workers = users.filter(isAssignable);
  const fieldStaff = workers.filter((user) => !isOffice(user.role));
  const listedUsers = fieldStaff.length > 0 ? fieldStaff : workers;
  return sortByText(users.filter((user) => WORKER_ROLES.includes(user.role)))
    .map((user) => buildTechnicianDay(user, schedule))
    .filter((day) => listedUsers.includes(day.technician) || day.visits.length > 0);
}

/** Returns the first free interval of `durationMinutes` on the schedule's date, or else the earliest one of that day. */
export function suggestVisitTimes(technicianId, durationMinutes, { visits, date, now }) {
  const workday = getWorkday(date);
  const earliestStart = roundUpToHalfHour(now);
  const freeInterval = listFreeIntervals(listOpenVisits(visits, technicianId), workday, earliestStart).find(
    ({ startsAt, endsAt }) => differenceInMinutes(endsAt, startsAt) >= durationMinutes,
  );
  const hasDayStarted = earliestStart > workday.startsAt && earliestStart < getDayInterval(date).endsAt;
  return buildInterval(freeInterval?.startsAt ?? (hasDayStarted ? earliestStart : workday.startsAt), durationMinutes);
}

function compareUrgency(first, second) {
  return (
    Number(first.status === 'on_hold') - Number(second.status === 'on_hold') ||
    compareStrings(first.dueDate ?? LAST_DATE, second.dueDate ?? LAST_DATE) ||
    PRIORITIES.indexOf(second.priority) - PRIORITIES.indexOf(first.priority) ||
    compareByCreation(first, second)
  );
}

/** Splits the open work orders of `user` into `unscheduled` (no assignee or no upcoming visit) and `scheduled`. */
export function partitionOpenWorkOrders(workOrders, user, { visits, now }) {
  const visitedIds = new Set(visits.filter((visit) => visit.endsAt > now).map((visit) => visit.workOrderId));
  const isScheduled = (workOrder) => workOrder.assigneeIds.length > 0 && visitedIds.has(workOrder.id);
  const openWorkOrders = workOrders
    .filter((workOrder) => isOpen(workOrder) && isParticipant(user, workOrder))
    .sort(compareUrgency);
  return {
    unscheduled: openWorkOrders.filter((workOrder) => !isScheduled(workOrder)),
    scheduled: openWorkOrders.filter(isScheduled),
  };
}

export function canChangeVisit(user, visit, workOrder) {
  return (
    canWrite(user.role, 'visit', 'update') && canWorkOn(user, workOrder) && isOwnerOrOffice(user, visit.technicianId)
  );
}

/** Returns the update that unassigns `previousId`. It follows the visit's update, which has assigned `nextId`. */
export function buildUnassignment(workOrder, previousId, nextId) {
  const assigneeIds = [...new Set([...workOrder.assigneeIds, nextId])];
  return buildUpdate(
    'workOrder',
    { ...workOrder, assigneeIds },
    { assigneeIds: assigneeIds.filter((id) => id !== previousId) },
  );
}
