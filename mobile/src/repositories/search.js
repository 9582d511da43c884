import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import {
  buildSearchText,
  includesAllTerms,
  normalizeSearchText,
  splitSearchTerms,
} from '@wrenchbook/domain/values/text.js';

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

/** Returns `items` in alphabetical order. Comparing normalized keys is much faster on Hermes than `localeCompare`. */
export function sortByText(items, getText = (item) => item.name) {
  return items
    .map((item) => ({ item, key: normalizeSearchText(getText(item)) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ item }) => item);
}
