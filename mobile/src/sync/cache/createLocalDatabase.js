import { applyMutation } from '@wrenchbook/domain/mutations/applyMutation.js';
import { createChangeBuffer } from '@wrenchbook/domain/mutations/createChangeBuffer.js';
import { createUnitOfWork } from '@wrenchbook/domain/mutations/createUnitOfWork.js';
import { createRowCache } from './createRowCache.js';
import { deleteChildren } from './deleteChildren.js';

/**
 * The rows that screens see, in three layers: the effects of pending mutations, over the rows that the server
 * confirmed, over rows fetched for viewing only. Reads are synchronous, and a list keeps its identity until a row of
 * its entity changes.
 */
export function createLocalDatabase(sessionUser, loadStoredRows) {
  let confirmedRows = createRowCache(loadStoredRows);
  let fetchedRows = createRowCache();
  let pendingChanges = createChangeBuffer();
  const listsByEntity = new Map();

  const serverRows = {
    getRow: (entity, id) => confirmedRows.getRow(entity, id) ?? fetchedRows.getRow(entity, id),
    listRows(entity, filter) {
      const extraRows = fetchedRows.listRows(entity, filter).filter((row) => !confirmedRows.getRow(entity, row.id));
      return confirmedRows.listRows(entity, filter).concat(extraRows);
    },
  };

  function getRow(entity, id) {
    if (!id) return null;
    return pendingChanges.hasRow(entity, id) ? pendingChanges.getRow(entity, id) : serverRows.getRow(entity, id);
  }

  function listRows(entity, filter = {}) {
    if (!listsByEntity.has(entity)) listsByEntity.set(entity, new Map());
    const lists = listsByEntity.get(entity);
    const key = JSON.stringify(Object.entries(filter));
    if (!lists.has(key))
      lists.set(key, pendingChanges.overlayRows(entity, filter, serverRows.listRows(entity, filter)));
    return lists.get(key);
  }

  function writeRows(layer, changes) {
    for (const { entity, id, row } of changes) {
      layer.setRow(entity, id, row);
      listsByEntity.delete(entity);
    }
  }

  function getActor() {
    return confirmedRows.getRow('user', sessionUser.id) ?? sessionUser;
  }

  /**
   * Runs `mutations` over `source` and returns their changes. When `isErrorIgnored(error, mutation)` holds, the failed
   * mutation has no effect here and is left for the server to decide.
   */
  async function runMutations(source, mutations, { actor = getActor(), isErrorIgnored }) {
    const unitOfWork = createUnitOfWork(source);
    for (const mutation of mutations) {
      try {
        await applyMutation(unitOfWork, mutation, { actor, now: mutation.occurredAt });
      } catch (error) {
        if (!isErrorIgnored?.(error, mutation)) throw error;
      }
    }
    return unitOfWork.changes.listChanges();
  }

  /** A fetched row would otherwise show through wherever a pull has deleted the confirmed one. */
  function dropFetchedRows(pulledChanges) {
    const deletions = createChangeBuffer();
    for (const { entity, id } of pulledChanges.filter((change) => fetchedRows.getRow(change.entity, change.id))) {
      deletions.setRow(entity, id, null);
      if (entity === 'workOrder') deleteChildren(deletions, fetchedRows, id);
    }
    writeRows(fetchedRows, deletions.listChanges());
  }

  /** Applies `pendingMutations` again over the confirmed rows with `pulledChanges`, then switches both at once. */
  async function rebase(pendingMutations, { pulledChanges = [], isRebuild = false } = {}) {
    const nextConfirmedRows = isRebuild ? createRowCache() : confirmedRows;
    const stagedRows = createUnitOfWork(isRebuild ? nextConfirmedRows : serverRows);
    if (pendingMutations.length > 0) writeRows(stagedRows.changes, pulledChanges);
    // Rules need the user's and the company's rows, so nothing is predicted before the first pull.
    const actor = await stagedRows.getRow('user', sessionUser.id);
    // A queued mutation must never keep the device from opening or syncing, whatever its error.
    const nextPendingChanges = actor
      ? await runMutations(stagedRows, pendingMutations, { actor, isErrorIgnored: () => true })
      : [];

    if (isRebuild) {
      fetchedRows = createRowCache();
      listsByEntity.clear();
    } else {
      dropFetchedRows(pulledChanges);
    }
    for (const { entity } of pendingChanges.listChanges()) listsByEntity.delete(entity);
    confirmedRows = nextConfirmedRows;
    pendingChanges = createChangeBuffer();
    writeRows(confirmedRows, pulledChanges);
    writeRows(pendingChanges, nextPendingChanges);
  }

  return {
    getRow,
    listRows,
    getActor,
    rebase,
    getConfirmedRows: () => confirmedRows,
    getFetchedRows: () => fetchedRows,
    /** True for a row that syncs to this device, as opposed to one that is missing or was only fetched. */
    isSyncedRow: (entity, id) =>
      Boolean(pendingChanges.hasRow(entity, id) ? pendingChanges.getRow(entity, id) : confirmedRows.getRow(entity, id)),
    isPendingRow: (entity, id) => pendingChanges.hasRow(entity, id),
    predictChanges: (mutations, options = {}) => runMutations({ getRow, listRows }, mutations, options),
    addPendingChanges: (changes) => writeRows(pendingChanges, changes),
    addFetchedChanges: (changes) => writeRows(fetchedRows, changes),
  };
}
