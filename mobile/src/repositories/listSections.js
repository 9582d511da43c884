import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { filterByQuery, getSearchText } from './search.js';
import { sortByText } from './sortByText.js';

/** Returns `[{ id, entries }]` in the order of `sectionIds`. Within a section, `entries` keep their order. */
export function splitIntoSections(entries, sectionIds, getSectionId) {
  const entriesBySectionId = groupBy(entries, getSectionId);
  return sectionIds.map((id) => ({ id, entries: entriesBySectionId.get(id) ?? [] }));
}

/** Returns the sections that have matches for `query`, with only the matching entries. */
export function filterSections(sections, query) {
  return sections
    .map(({ id, entries }) => ({ id, entries: filterByQuery(entries, query) }))
    .filter(({ entries }) => entries.length > 0);
}

/** Returns the entries of `sections`. Those of a section with a title follow an `{ id, sectionTitle }` item. */
export function flattenSections(sections, getSectionTitle) {
  const itemLists = sections.map(({ id, entries }) => {
    const sectionTitle = entries.length > 0 && getSectionTitle(id);
    return sectionTitle ? [{ id, sectionTitle }].concat(entries) : entries;
  });
  return [].concat(...itemLists);
}

/** Returns `rows` by name as `{ id, row, searchText }` entries: the row `ownId`, the others, then the archived ones. */
export function buildNameSections(entity, rows, ownId) {
  const entries = sortByText(rows).map((row) => ({ id: row.id, row, searchText: getSearchText(entity, row) }));
  return splitIntoSections(entries, ['own', 'other', 'archived'], ({ id, row }) => {
    if (row.archivedAt) return 'archived';
    return id === ownId ? 'own' : 'other';
  });
}
