import { buildUpdate, isEmptyUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';

/** Returns the `sortIndex` that puts a new row after all `rows`. */
export function getNextSortIndex(rows) {
  return Math.max(-1, ...rows.map((row) => row.sortIndex)) + 1;
}

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = items.filter((_, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems;
}

/** Returns the updates that store the order of `rows` in their `sortIndex`. */
export function buildReorderMutations(entity, rows) {
  return rows
    .map((row, sortIndex) => buildUpdate(entity, row, { sortIndex }))
    .filter((mutation) => !isEmptyUpdate(mutation));
}

export function sortOldestFirst(rows) {
  return [...rows].sort(compareByCreation);
}

export function sortNewestFirst(rows) {
  return sortOldestFirst(rows).reverse();
}
