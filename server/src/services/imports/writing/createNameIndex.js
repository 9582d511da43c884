import { toNameKey } from '@wrenchbook/domain/imports/reconcileRows.js';
import { listChangedNames } from '../../../repositories/importQueries.js';

/**
 * Finds ids by name during one import. Each batch refreshes it under the company's lock, so two imports at once
 * create no duplicates. An id is never removed: the caller checks that the row still exists and has the name.
 */
export function createNameIndex(entities) {
  const idsByKey = new Map();
  const lastSequences = new Map();
  const getKey = (entity, name) => `${entity}:${toNameKey(name)}`;

  function addName(entity, { id, name }) {
    const key = getKey(entity, name);
    idsByKey.set(key, (idsByKey.get(key) ?? new Set()).add(id));
  }

  async function refreshNames(db) {
    for (const entity of entities) {
      for (const row of await listChangedNames(db, entity, lastSequences.get(entity) ?? 0)) {
        addName(entity, row);
        lastSequences.set(entity, row.sequence);
      }
    }
  }

  function listIds(entity, name) {
    return name ? [...(idsByKey.get(getKey(entity, name)) ?? [])] : [];
  }

  return { addName, refreshNames, listIds, hasEntity: (entity) => entities.includes(entity) };
}
