import { matchesFilter } from '@wrenchbook/domain/mutations/createChangeBuffer.js';
import { knex, runGenerated, runPrepared } from './queryBuilder.js';
import { buildStoredSelectList, getColumnName, getTableName } from './tables.js';

/** Returns the value of `key` in `map`, after storing an empty Map there if there was none. */
function getNestedMap(map, key) {
  if (!map.has(key)) map.set(key, new Map());
  return map.get(key);
}

function getListKey(field, value) {
  return `${field}:${typeof value}:${value}`;
}

/** The row source that rules read on the server. It caches every read for the length of one write transaction. */
export function createRowSource(db) {
  const rowsByEntity = new Map();
  const listsByEntity = new Map();

  function cacheRows(entity, rows) {
    const cachedRows = getNestedMap(rowsByEntity, entity);
    for (const row of rows) cachedRows.set(row.id, row);
    return rows;
  }

  async function selectByValues(entity, field, values) {
    const buildText = () =>
      `SELECT ${buildStoredSelectList(entity)} FROM ${getTableName(entity)} WHERE "${getColumnName(field)}" = ANY($1)`;
    return cacheRows(entity, await runPrepared(db, `selectByValues:${entity}:${field}`, buildText, [values]));
  }

  async function selectByFilter(entity, filter) {
    const builder = knex(getTableName(entity)).select(knex.raw(buildStoredSelectList(entity)));
    for (const [field, value] of Object.entries(filter)) builder.where(getColumnName(field), value);
    const { sql, bindings } = builder.toSQL().toNative();
    return cacheRows(entity, await runGenerated(db, sql, bindings));
  }

  /** Loads the rows with `ids` in one query. */
  async function prefetchRows(entity, ids) {
    const cachedRows = getNestedMap(rowsByEntity, entity);
    const missingIds = [...new Set(ids)].filter((id) => id && !cachedRows.has(id));
    if (missingIds.length === 0) return;
    for (const id of missingIds) cachedRows.set(id, null);
    await selectByValues(entity, 'id', missingIds);
  }

  /** Loads the result of `listRows(entity, { [field]: value })` for all `values` in one query. */
  async function prefetchLists(entity, field, values) {
    const cachedLists = getNestedMap(listsByEntity, entity);
    const getKey = (value) => getListKey(field, value);
    const missingValues = [...new Set(values)].filter((value) => value && !cachedLists.has(getKey(value)));
    if (missingValues.length === 0) return;
    for (const value of missingValues) cachedLists.set(getKey(value), []);
    for (const row of await selectByValues(entity, field, missingValues)) cachedLists.get(getKey(row[field])).push(row);
  }

  /** Returns a row as it was stored before the transaction, or null when it is new or has not been read. */
  function getCachedRow(entity, id) {
    return rowsByEntity.get(entity)?.get(id) ?? null;
  }

  async function getRow(entity, id) {
    if (!rowsByEntity.get(entity)?.has(id)) await prefetchRows(entity, [id]);
    return getCachedRow(entity, id);
  }

  async function listRows(entity, filter) {
    const cachedLists = getNestedMap(listsByEntity, entity);
    for (const [field, value] of Object.entries(filter)) {
      const supersetRows = cachedLists.get(getListKey(field, value));
      if (supersetRows) return supersetRows.filter((row) => matchesFilter(row, filter));
    }
    const key = JSON.stringify(filter);
    if (!cachedLists.has(key)) cachedLists.set(key, await selectByFilter(entity, filter));
    return cachedLists.get(key);
  }

  return { getRow, listRows, prefetchRows, prefetchLists, getCachedRow };
}
