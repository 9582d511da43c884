/** Orders ISO instants, calendar dates and ids, which sort by code unit. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Oldest row first, in the same order on every device. */
export function compareByCreation(first, second) {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}
