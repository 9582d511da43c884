const SAVE_KEY_PREFIX = 'save:';

const getKey = (save) => SAVE_KEY_PREFIX + save.number;

function compareEntries({ origin: first }, { origin: second }) {
  return first.saveNumber - second.saveNumber || first.index - second.index;
}

/**
 * Stores the user's saves in order. A save is `{ number, entries, replacedId }` under one key, so its mutations are
 * stored all or not at all. `replacedId` is the rejected mutation that the save retries.
 * An entry is `{ mutation, origin, error }`; it has an error once it is rejected. `origin`, `{ saveNumber, index }`,
 * orders the user's edits without a clock: a retry is queued last, but keeps the origin of the edit that it repeats.
 */
export async function openMutationQueue(storage, getDequeuedSaveNumber) {
  let saves = (await storage.listJson(SAVE_KEY_PREFIX)).sort((first, second) => first.number - second.number);

  const isDequeued = (save) => save.number <= getDequeuedSaveNumber();
  const getLastSaveNumber = () => Math.max(getDequeuedSaveNumber(), saves.at(-1)?.number ?? 0);
  const listEntries = (someSaves) => someSaves.flatMap((save) => save.entries);
  const listMutations = (entries) => entries.filter((entry) => !entry.error).map((entry) => entry.mutation);

  function listRejectedEntries() {
    const replacedIds = new Set(saves.map((save) => save.replacedId));
    return listEntries(saves)
      .filter((entry) => entry.error && !replacedIds.has(entry.mutation.id))
      .sort(compareEntries);
  }

  /** Returns the pending and applied mutations of the edits that the user made after `entry`. */
  function listMutationsAfter(entry) {
    return listMutations(listEntries(saves).filter((other) => compareEntries(other, entry) > 0));
  }

  async function appendSave(mutations, replacedEntry) {
    const number = getLastSaveNumber() + 1;
    const entries = mutations.map((mutation, index) => ({
      mutation,
      origin: replacedEntry?.origin ?? { saveNumber: number, index },
    }));
    const save = { number, entries, replacedId: replacedEntry?.mutation.id };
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
   * Removes the saves up to `lastSaveNumber`, but none about a row with a rejected entry. They go oldest first, one by
   * one, so that a retried entry never outlives the save that replaced it.
   */
  async function removeSavesUpTo(lastSaveNumber) {
    const rejectedRowIds = new Set(listRejectedEntries().map((entry) => entry.mutation.rowId));
    for (const save of saves.filter(({ number }) => number <= lastSaveNumber)) {
      if (save.entries.some((entry) => rejectedRowIds.has(entry.mutation.rowId))) continue;
      if (save.replacedId) await removeEntries(new Set([save.replacedId]));
      await storage.removeKeys([getKey(save)]);
      saves = saves.filter((other) => other.number !== save.number);
    }
  }

  return {
    getLastSaveNumber,
    listPendingMutations: () => listMutations(listEntries(saves.filter((save) => !isDequeued(save)))),
    listAppliedMutations: () => listMutations(listEntries(saves.filter(isDequeued))),
    listRejectedEntries,
    listMutationsAfter,
    appendSave,
    markRejected,
    removeEntries,
    removeSavesUpTo,
  };
}
