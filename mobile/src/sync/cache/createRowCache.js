import { matchesFilter } from '@wrenchbook/domain/mutations/createChangeBuffer.js';

function addToIndex(index, value, row) {
  if (!index.has(value)) index.set(value, new Map());
  index.get(value).set(row.id, row);
}

/**
 * Holds rows in memory. An entity starts with `loadRows(entity)` when it is first used, and the first field of a
 * filter gets an index on its first use.
 */
export function createRowCache(loadRows = () => []) {
  const tables = new Map();

  function getTable(entity) {
    if (!tables.has(entity)) {
      const rowsById = new Map();
      for (const row of loadRows(entity)) rowsById.set(row.id, row);
      tables.set(entity, { rowsById, indexes: new Map() });
    }
    return tables.get(entity);
  }

  function getIndex({ rowsById, indexes }, field) {
    if (!indexes.has(field)) {
      const index = new Map();
      rowsById.forEach((row) => addToIndex(index, row[field], row));
      indexes.set(field, index);
    }
    return indexes.get(field);
  }

  function listRows(entity, filter = {}) {
    const table = getTable(entity);
    const [field, ...otherFields] = Object.keys(filter);
    const candidates = field ? getIndex(table, field).get(filter[field]) : table.rowsById;
    const rows = Array.from(candidates?.values() ?? []);
    return otherFields.length > 0 ? rows.filter((row) => matchesFilter(row, filter)) : rows;
  }

  /** A null `row` deletes. */
  function setRow(entity, id, row) {
    const { rowsById, indexes } = getTable(entity);
    const previousRow = rowsById.get(id);
    indexes.forEach((index, field) => {
      if (previousRow) index.get(previousRow[field]).delete(id);
      if (row) addToIndex(index, row[field], row);
    });
    if (row) rowsById.set(id, row);
    else rowsById.delete(id);
  }

  return {
    getRow: (entity, id) => getTable(entity).rowsById.get(id) ?? null,
    countRows: (entity) => getTable(entity).rowsById.size,
    listRows,
    setRow,
  };
}
