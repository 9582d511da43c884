import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { buildSearchText, normalizeSearchText, splitSearchTerms } from '@wrenchbook/domain/values/text.js';

const SORT_KEY_DIGIT_COUNT = 12;
const DIGIT_SEQUENCES = /\d+/g;

// Rows are immutable, so a row's text is normalized once.
const searchTextsByRow = new WeakMap();

/** Returns the normalized text that finds `row`; empty for a null row. */
export function getSearchText(entity, row) {
  if (!row) return '';
  if (!searchTextsByRow.has(row))
    searchTextsByRow.set(row, buildSearchText(getEntityDefinition(entity).getSearchValues(row)));
  return searchTextsByRow.get(row);
}

/** Returns the `items` whose `searchText` has every word of `query`. */
export function filterByQuery(items, query) {
  let matches = items;
  for (const term of splitSearchTerms(query)) matches = matches.filter((item) => item.searchText.includes(term));
  return matches;
}

const padDigits = (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0');

function buildSortKey(text) {
  return normalizeSearchText(text).replace(DIGIT_SEQUENCES, padDigits);
}

function compareKeys(first, second) {
  if (first.key < second.key) return -1;
  return first.key === second.key ? 0 : 1;
}

/**
 * Returns `items` in alphabetical order, with numbers in numeric order: `Filter 2` before `Filter 19`.
 * Comparing prepared keys is much faster on Hermes than `localeCompare`.
 */
export function sortByText(items, getText = (item) => item.name) {
  return items
    .map((item) => ({ item, key: buildSortKey(getText(item)) }))
    .sort(compareKeys)
    .map(({ item }) => item);
}
