import { randomUUID } from 'node:crypto';
import { matchesFilter } from '@wrenchbook/domain/mutations/createChangeBuffer.js';

/** A row source over `tables`, a Map of entity names to Maps of rows by id. It never changes. */
function createSnapshot(tables) {
  return {
    getRow: (entity, id) => tables.get(entity)?.get(id) ?? null,
    listRows: (entity, filter) => [...(tables.get(entity)?.values() ?? [])].filter((row) => matchesFilter(row, filter)),

    /** Returns a new snapshot, which shares the tables that `changes` leave alone. */
    applyChanges(changes) {
      const nextTables = new Map(tables);
      for (const { entity, id, row } of changes) {
        if (nextTables.get(entity) === tables.get(entity)) nextTables.set(entity, new Map(tables.get(entity)));
        if (row) nextTables.get(entity).set(id, row);
        else nextTables.get(entity).delete(id);
      }
      return createSnapshot(nextTables);
    },
  };
}

/** One company's data. Each write appends a snapshot, so a pull is the difference between two of them. */
export function createMemoryCompany() {
  const snapshots = [createSnapshot(new Map())];
  return {
    /** Part of every cursor, so that a cursor from before a restart is refused. */
    instanceId: randomUUID(),
    snapshots,
    getLatestSnapshot: () => snapshots.at(-1),
    changeListeners: new Set(),
    resultsByMutationId: new Map(),
    filesByAttachmentId: new Map(),
  };
}
