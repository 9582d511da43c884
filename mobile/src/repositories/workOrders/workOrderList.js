import { toCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { getFinishedAt, isPastDue } from '@wrenchbook/domain/workOrders/workOrderDates.js';
import { isOpen, PRIORITIES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { parseISO } from 'date-fns/parseISO';
import { getSearchText } from '../search.js';

const SECTIONS = ['today', 'overdue', 'upcoming', 'unscheduled', 'on_hold', 'completed', 'closed', 'cancelled'];

const searchMemosByEntries = new WeakMap();

/** Returns the first of `visits` that ends today or later. A user who has such a visit gets their own. */
export function findNextVisit(visits, today, userId) {
  if (visits.length === 0) return undefined;
  const startOfToday = parseISO(today).toISOString();
  const nextVisits = visits.filter((visit) => visit.endsAt > startOfToday);
  nextVisits.sort((first, second) => compareStrings(first.startsAt, second.startsAt));
  return nextVisits.find((visit) => visit.technicianId === userId) ?? nextVisits[0];
}

function getOpenSection(workOrder, date, today) {
  const { status } = workOrder;
  if (status === 'on_hold') return 'on_hold';
  if (date === today) return 'today';
  if (isPastDue(workOrder, today)) return 'overdue';
  if (date) return 'upcoming';
  return status === 'in_progress' ? 'today' : 'unscheduled';
}

/** Open work orders sort by day, visit time and priority; the others by when they were finished. */
function buildEntry(workOrder, visits, today, userId) {
  const { id, dueDate } = workOrder;
  if (!isOpen(workOrder)) return { id, workOrder, section: workOrder.status, sortKey: getFinishedAt(workOrder) };

  const visit = findNextVisit(visits, today, userId);
  const visitDate = visit && toCalendarDate(new Date(visit.startsAt));
  const date = visit && visitDate < today ? today : (visitDate ?? dueDate);
  const urgency = PRIORITIES.length - PRIORITIES.indexOf(workOrder.priority);
  const sortKey = `${date} ${visit?.startsAt ?? '~'} ${urgency} ${workOrder.createdAt}`;
  return { id, workOrder, section: getOpenSection(workOrder, date, today), sortKey };
}

/** Returns `[{ id, workOrder, section }]` for `workOrders`, in the order of the list. */
export function buildWorkOrderEntries(workOrders, visits, today, userId) {
  const visitsByWorkOrder = groupBy(visits, (visit) => visit.workOrderId);
  const entries = workOrders.map((workOrder) =>
    buildEntry(workOrder, visitsByWorkOrder.get(workOrder.id) ?? [], today, userId),
  );
  const entriesBySection = groupBy(entries, (entry) => entry.section);
  return SECTIONS.flatMap((section) => {
    const sortedEntries = (entriesBySection.get(section) ?? []).sort((first, second) =>
      compareStrings(first.sortKey, second.sortKey),
    );
    return sortedEntries.length > 0 && !isOpen(sortedEntries[0].workOrder) ? sortedEntries.reverse() : sortedEntries;
  });
}

function addSearchText(database, entry) {
  const { workOrder } = entry;
  const texts = [
    getSearchText('workOrder', workOrder),
    getSearchText('customer', database.getRow('customer', workOrder.customerId)),
    getSearchText('equipment', database.getRow('equipment', workOrder.equipmentId)),
  ];
  return { ...entry, searchText: texts.join(' ') };
}

/** Adds the text that finds each entry: its own, its customer's and its equipment's. The result is memoized. */
export function addSearchTexts(database, entries) {
  const customers = database.listRows('customer');
  const equipment = database.listRows('equipment');
  const memo = searchMemosByEntries.get(entries);
  if (memo?.customers === customers && memo.equipment === equipment) return memo.searchableEntries;

  const searchableEntries = entries.map((entry) => addSearchText(database, entry));
  searchMemosByEntries.set(entries, { customers, equipment, searchableEntries });
  return searchableEntries;
}

/** Puts `{ id, section }` before the first entry of each section. */
export function insertSectionHeaders(entries) {
  const items = [];
  let section;
  for (const entry of entries) {
    if (entry.section !== section) items.push({ id: entry.section, section: entry.section });
    items.push(entry);
    section = entry.section;
  }
  return items;
}
