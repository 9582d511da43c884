import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import {
  buildSearchText,
  includesAllTerms,
  normalizeSearchText,
  splitSearchTerms,
} from '@wrenchbook/domain/values/text.js';

const SORT_KEY_DIGIT_COUNT = 15;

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
  const terms = splitSearchTerms(query);
  return terms.length === 0 ? items : items.filter((item) => includesAllTerms(item.searchText, terms));
}

function buildSortKey(text) {
  return normalizeSearchText(text).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

/**
 * Returns `items` in alphabetical order, with numbers in numeric order: `Filter 2` before `Filter 19`.
 * Sorting keys without a comparator is much faster on Hermes than `localeCompare`.
 */
export function sortByText(items, getText = (item) => item.name) {
  const itemsByKey = groupBy(items, (item) => buildSortKey(getText(item)));
  return [...itemsByKey.keys()].sort().flatMap((key) => itemsByKey.get(key));
}
