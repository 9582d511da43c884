import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

/** The one-tap views of the list. */
export const VIEW_PREDICATES = {
  open: (workOrder) => isOpen(workOrder),
  mine: (workOrder, userId) => isOpen(workOrder) && workOrder.assigneeIds.includes(userId),
  unassigned: (workOrder) => isOpen(workOrder) && workOrder.assigneeIds.length === 0,
  completed: (workOrder) => workOrder.status === 'completed',
  finishedByMe: (workOrder, userId) => !isOpen(workOrder) && workOrder.assigneeIds.includes(userId),
};

/** `dateField` is dueDate or createdAt; `from` and `to` are inclusive calendar dates. */
export const EMPTY_FILTER = {
  statuses: [],
  technicianId: null,
  customerId: null,
  dateField: 'dueDate',
  from: null,
  to: null,
};

export function countConditions({ statuses, technicianId, customerId, from, to }) {
  return [statuses.length > 0, technicianId, customerId, from ?? to].filter(Boolean).length;
}

function getDateBounds({ dateField, from, to }) {
  if (dateField === 'dueDate') return { from, to };
  return { from: from && parseISO(from).toISOString(), to: to && endOfDay(parseISO(to)).toISOString() };
}

export function createFilterPredicate(filter) {
  const { statuses, technicianId, customerId, dateField } = filter;
  const { from, to } = getDateBounds(filter);
  const isInPeriod = (date) => (!from && !to) || (date !== null && date >= (from ?? date) && date <= (to ?? date));

  return (workOrder) =>
    (statuses.length === 0 || statuses.includes(workOrder.status)) &&
    (!technicianId || workOrder.assigneeIds.includes(technicianId)) &&
    (!customerId || workOrder.customerId === customerId) &&
    isInPeriod(workOrder[dateField]);
}

/** Returns the same filter as parameters of the REST collection, for work orders that the device does not hold. */
export function toQueryParameters(filter, query) {
  const { statuses, technicianId, customerId, dateField } = filter;
  const { from, to } = getDateBounds(filter);
  return {
    q: query || null,
    status: statuses,
    assigneeIds: technicianId,
    customerId,
    [`${dateField}From`]: from,
    [`${dateField}To`]: to,
  };
}
