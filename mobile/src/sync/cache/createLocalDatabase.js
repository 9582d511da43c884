import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { applyMutation } from '@wrenchbook/domain/mutations/applyMutation.js';
import { createChangeBuffer } from '@wrenchbook/domain/mutations/createChangeBuffer.js';
import { createUnitOfWork } from '@wrenchbook/domain/mutations/createUnitOfWork.js';
import { createRowCache } from './createRowCache.js';

/**
 * The rows that screens see, in three layers: the effects of pending mutations, over the rows that the server
 * confirmed, over rows fetched for viewing only. Reads are synchronous, and a list keeps its identity until a row of
 * its entity changes.
 */
export function createLocalDatabase(sessionUser) {
  let confirmedRows = createRowCache();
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
   * Runs `mutations` over `source` and returns their changes. With `isRejectionIgnored`, a mutation that the rules
   * refuse has no effect here and is left for the server to decide.
   */
  async function runMutations(source, mutations, { isRejectionIgnored }) {
    const unitOfWork = createUnitOfWork(source);
    for (const mutation of mutations) {
      try {
        await applyMutation(unitOfWork, mutation, { actor: getActor(), now: mutation.occurredAt });
      } catch (error) {
        if (!isRejectionIgnored || !(error instanceof DomainError)) throw error;
      }
    }
    return unitOfWork.changes.listChanges();
  }

  /** Applies `pendingMutations` again over the confirmed rows with `pulledChanges`, then switches both at once. */
  async function rebase(pendingMutations, { pulledChanges = [], isRebuild = false } = {}) {
    const nextConfirmedRows = isRebuild ? createRowCache() : confirmedRows;
    const stagedRows = createUnitOfWork(isRebuild ? nextConfirmedRows : serverRows);
    if (pendingMutations.length > 0) writeRows(stagedRows.changes, pulledChanges);
    // Rules need the company's settings, so nothing is predicted before the first pull.
    const runnableMutations = (await stagedRows.getRow('company', sessionUser.companyId)) ? pendingMutations : [];
    const nextPendingChanges = await runMutations(stagedRows, runnableMutations, { isRejectionIgnored: true });

    if (isRebuild) {
      fetchedRows = createRowCache();
      listsByEntity.clear();
    }
    for (const { entity } of pendingChanges.listChanges()) listsByEntity.delete(entity);
    for (const { entity, id } of isRebuild ? [] : pulledChanges) fetchedRows.setRow(entity, id, null);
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
