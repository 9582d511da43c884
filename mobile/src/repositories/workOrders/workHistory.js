import { serializeHours, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';

/** The instant that a history shows for a work order: its completion, else its creation. */
export function getHistoryInstant(workOrder) {
  return workOrder.completedAt ?? workOrder.createdAt;
}

/** Returns `workOrders` with the open ones first, and then the latest first. */
export function sortHistory(workOrders) {
  return [...workOrders].sort(
    (first, second) =>
      Number(isOpen(second)) - Number(isOpen(first)) ||
      compareStrings(getHistoryInstant(second), getHistoryInstant(first)),
  );
}

/** Adds `hours`, `workPerformed` and `parts` to `workOrder`. Portal users have billable hours instead of worked hours. */
export function summarizeWork(workOrder, laborEntries, partUsages) {
  const sortedEntries = [...laborEntries].sort((first, second) => compareStrings(first.startedAt, second.startedAt));
  const getHours = (entry) => ('workedHours' in entry ? entry.workedHours : entry.billableHours);
  return {
    ...workOrder,
    hours: serializeHours(sumDecimals(laborEntries.map(getHours))),
    workPerformed: sortedEntries.map((entry) => entry.description).filter(Boolean),
    parts: partUsages,
  };
}

/**
 * Merges the sources of an equipment history, each work order once: `localWorkOrders`, then `onlineSummaries` (results of
 * `summarizeWork`), then `syncedSummaries` (those of a technician's `equipmentHistory` row).
 */
export function mergeHistory({ localWorkOrders, onlineSummaries, syncedSummaries }) {
  const offlineSummaries = syncedSummaries.map((summary) => ({ ...summary, hours: summary.workedHours }));
  const entries = [...offlineSummaries, ...onlineSummaries, ...localWorkOrders];
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return sortHistory([...entriesById.values()]);
}
