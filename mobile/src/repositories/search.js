import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { buildSearchText, splitSearchTerms } from '@wrenchbook/domain/values/text.js';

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
