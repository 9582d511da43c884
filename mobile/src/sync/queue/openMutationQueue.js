import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';

const SAVE_KEY_PREFIX = 'save:';
/** How long applied work is kept, to be sent again if the server is restored from a backup. */
export const RESEND_WINDOW_MS = 7 * MS_PER_DAY;

const getKey = (save) => SAVE_KEY_PREFIX + save.number;

/**
 * Stores the user's saves in order. A save is `{ number, savedAt, entries, replacedIds }` under one key, so its
 * mutations are stored all or not at all. An entry is `{ mutation, error }`; it has an error once it is rejected.
 * `replacedIds` are the rejected mutations that the save retries.
 */
export async function openMutationQueue(storage, getDequeuedSaveNumber) {
  let saves = (await storage.listJson(SAVE_KEY_PREFIX)).sort((first, second) => first.number - second.number);

  const isDequeued = (save) => save.number <= getDequeuedSaveNumber();
  const getLastSaveNumber = () => Math.max(getDequeuedSaveNumber(), saves.at(-1)?.number ?? 0);
  const listEntries = (someSaves) => someSaves.flatMap((save) => save.entries);
  const listMutations = (someSaves) =>
    listEntries(someSaves)
      .filter((entry) => !entry.error)
      .map((entry) => entry.mutation);

  function listRejectedEntries() {
    const replacedIds = new Set(saves.flatMap((save) => save.replacedIds));
    return listEntries(saves).filter((entry) => entry.error && !replacedIds.has(entry.mutation.id));
  }

  /** Returns the pending and applied mutations that were saved after the one with `mutationId`. */
  function listMutationsAfter(mutationId) {
    const entries = listEntries(saves);
    const index = entries.findIndex((entry) => entry.mutation.id === mutationId);
    return listMutations([{ entries: entries.slice(index + 1) }]);
  }

  async function appendSave(mutations, savedAt, replacedIds = []) {
    const entries = mutations.map((mutation) => ({ mutation }));
    const save = { number: getLastSaveNumber() + 1, savedAt, entries, replacedIds };
    await storage.setJson(getKey(save), save);
    saves = [...saves, save];
  }

  /** Rewrites each save that has one of `mutationIds`, with `changeEntries(entries)`. */
  async function rewriteSaves(mutationIds, changeEntries) {
    for (const save of saves.filter(({ entries }) => entries.some((entry) => mutationIds.has(entry.mutation.id)))) {
      const changedSave = { ...save, entries: changeEntries(save.entries) };
      await storage.setJson(getKey(save), changedSave);
      saves = saves.map((other) => (other === save ? changedSave : other));
    }
  }

  function markRejected(errorsById) {
    return rewriteSaves(errorsById, (entries) =>
      entries.map((entry) => ({ ...entry, error: errorsById.get(entry.mutation.id) ?? entry.error })),
    );
  }

  function removeEntries(mutationIds) {
    return rewriteSaves(mutationIds, (entries) => entries.filter((entry) => !mutationIds.has(entry.mutation.id)));
  }

  /**
   * Removes dequeued saves that are too old to resend, but none about a row with a rejected entry. They go oldest
   * first, one by one, so that a retried entry never outlives the save that replaced it.
   */
  async function removeExpiredSaves(now) {
    const rejectedRowIds = new Set(listRejectedEntries().map((entry) => entry.mutation.rowId));
    for (const save of saves.filter(isDequeued)) {
      if (Date.parse(now) - Date.parse(save.savedAt) <= RESEND_WINDOW_MS) return;
      if (save.entries.some((entry) => rejectedRowIds.has(entry.mutation.rowId))) continue;
      await removeEntries(new Set(save.replacedIds));
      await storage.removeKeys([getKey(save)]);
      saves = saves.filter((other) => other.number !== save.number);
    }
  }

  return {
    getLastSaveNumber,
    listPendingMutations: () => listMutations(saves.filter((save) => !isDequeued(save))),
    listAppliedMutations: () => listMutations(saves.filter(isDequeued)),
    listRejectedEntries,
    listMutationsAfter,
    appendSave,
    markRejected,
    removeEntries,
    removeExpiredSaves,
  };
}
