import { knex, runQuery } from './queryBuilder.js';
import { buildReadCondition } from './readConditions.js';
import { getTableName } from './tables.js';

// A scan in list order fills a page early when a term is common, and the trigram index is fast when it is rare.
const SAMPLE_SIZE = 200;
const COMMON_SAMPLE_MATCHES = 4;
const MAX_INDEXED_MATCHES = 1000;
const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

/** The related rows whose text also finds a row: `{ entity: [[own column, related entity, related column]] }`. */
const RELATED_SEARCHES = {
  workOrder: [
    ['customer_id', 'customer', 'id'],
    ['equipment_id', 'equipment', 'id'],
  ],
  customer: [
    ['id', 'contact', 'customer_id'],
    ['id', 'branch', 'customer_id'],
  ],
  part: [['id', 'supplierPart', 'part_id']],
};

/** Returns the ids of the company's rows that match `pattern`, readable or not, or null when there are too many. */
async function findIndexedIds(db, entity, pattern) {
  const { rows } = await db.query('SELECT search_row_ids($1, $2, $3) AS ids', [
    getTableName(entity),
    pattern,
    MAX_INDEXED_MATCHES,
  ]);
  return rows[0].ids;
}

/** Returns a condition that lists the matching rows by key, or null when `pattern` is too common. */
async function buildIndexedCondition(db, entity, pattern) {
  const ownIds = await findIndexedIds(db, entity, pattern);
  if (!ownIds) return null;
  const keyLists = [['id', ownIds]];
  for (const [column, relatedEntity, relatedColumn] of RELATED_SEARCHES[entity] ?? []) {
    const relatedIds = await findIndexedIds(db, relatedEntity, pattern);
    if (!relatedIds) return null;
    if (relatedIds.length === 0) continue;
    const readableRows = knex(getTableName(relatedEntity)).select(relatedColumn).whereRaw('id = ANY(?)', [relatedIds]);
    keyLists.push([column, (await runQuery(db, readableRows)).map((row) => row[relatedColumn])]);
  }
  return (alternatives) => {
    for (const keyList of keyLists) alternatives.orWhereRaw('?? = ANY(?)', keyList);
  };
}

function buildScanCondition(entity, pattern) {
  return (alternatives) => {
    alternatives.whereLike('search_text', pattern);
    for (const [column, relatedEntity, relatedColumn] of RELATED_SEARCHES[entity] ?? []) {
      // A scalar subquery runs per row; the planner would answer EXISTS by scanning the whole related table.
      alternatives.orWhereRaw('(SELECT true FROM ?? WHERE ?? = ?? AND search_text LIKE ? LIMIT 1)', [
        getTableName(relatedEntity),
        relatedColumn,
        `${getTableName(entity)}.${column}`,
        pattern,
      ]);
    }
  };
}

/** Ids are random, so the rows with the lowest ids are a sample of the table. */
async function isCommonSearchTerm(db, entity, scanCondition) {
  const table = getTableName(entity);
  const sample = knex(table).orderBy('id').limit(SAMPLE_SIZE).as(table);
  const rows = await runQuery(db, knex(sample).select('id').where(scanCondition).limit(COMMON_SAMPLE_MATCHES));
  return rows.length === COMMON_SAMPLE_MATCHES;
}

/** Returns the argument of `where` for the rows whose text, or a readable related row's, contains `term`. */
export async function buildSearchCondition(db, role, entity, term) {
  const pattern = `%${term.replace(/[\\%_]/g, '\\$&')}%`;
  const scanCondition = buildScanCondition(entity, pattern);
  const readsFewRows = buildReadCondition(role, entity) !== 'true';
  if (readsFewRows || !TRIGRAM_PATTERN.test(term) || (await isCommonSearchTerm(db, entity, scanCondition)))
    return scanCondition;
  return (await buildIndexedCondition(db, entity, pattern)) ?? scanCondition;
}
