const NO_CHANGES = new Map();

export function matchesFilter(row, filter) {
  for (const field in filter) {
    if (row[field] !== filter[field]) return false;
  }
  return true;
}

/** Holds the latest state of changed rows, by entity and id. A deleted row is stored as null. */
export function createChangeBuffer() {
  const rowsByEntity = new Map();

  function getRows(entity) {
    return rowsByEntity.get(entity) ?? NO_CHANGES;
  }

  function setRow(entity, id, row) {
    if (!rowsByEntity.has(entity)) rowsByEntity.set(entity, new Map());
    rowsByEntity.get(entity).set(id, row);
  }

  /** Returns `sourceRows`, which match `filter`, as they are after the buffered changes. */
  function overlayRows(entity, filter, sourceRows) {
    const changedRows = getRows(entity);
    if (changedRows.size === 0) return sourceRows;
    const rows = sourceRows.filter((row) => !changedRows.has(row.id));
    for (const row of changedRows.values()) {
      if (row && matchesFilter(row, filter)) rows.push(row);
    }
    return rows;
  }

  /** Returns `[{ entity, id, row }]`. */
  function listChanges() {
    const changes = [];
    rowsByEntity.forEach((rows, entity) => rows.forEach((row, id) => changes.push({ entity, id, row })));
    return changes;
  }

  return {
    hasRow: (entity, id) => getRows(entity).has(id),
    getRow: (entity, id) => getRows(entity).get(id),
    setRow,
    overlayRows,
    listChanges,
  };
}
