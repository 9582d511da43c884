import { groupBy } from '@wrenchbook/domain/values/groupBy.js';

// A page's changes are held as `[{ entity, json }]`, where `json` is the text of an array of rows. An entity can
// occur more than once, and then so can a row.

/** Returns the distinct rows of `entity` in `changeTexts`. */
export function parseRows(changeTexts, entity) {
  const rows = changeTexts.filter((text) => text.entity === entity).flatMap(({ json }) => JSON.parse(json));
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** Returns the JSON text of `{ [entity]: rows }`. */
export function serializeChanges(changeTexts) {
  const members = [...groupBy(changeTexts, (text) => text.entity)].map(
    ([entity, texts]) => `"${entity}":${texts.length === 1 ? texts[0].json : JSON.stringify(parseRows(texts, entity))}`,
  );
  return `{${members.join(',')}}`;
}

/** Returns the JSON text of `{ ...page, changes }`. */
export function serializePage(page, changeTexts) {
  return `${JSON.stringify(page).slice(0, -1)},"changes":${serializeChanges(changeTexts)}}`;
}
