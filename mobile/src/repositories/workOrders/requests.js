import { compareByCreation, compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { getFinishedAt } from '@wrenchbook/domain/workOrders/workOrderDates.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';

const getStatusRank = (workOrder) => (workOrder.status === 'in_progress' ? 0 : 1);

/** Returns a customer's `openRequests`, with work in progress first, and `finishedRequests`; each newest first. */
export function partitionRequests(workOrders) {
  return {
    openRequests: workOrders
      .filter(isOpen)
      .sort((first, second) => getStatusRank(first) - getStatusRank(second) || compareByCreation(second, first)),
    finishedRequests: workOrders
      .filter((workOrder) => !isOpen(workOrder))
      .sort((first, second) => compareStrings(getFinishedAt(second), getFinishedAt(first))),
  };
}
