import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { isEmptyUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import { createMutex } from './createMutex.js';
import {
  buildRetry,
  isCauseResolved,
  isLateWork,
  listDependentEntries,
  omitSupersededFields,
} from './queue/rejections.js';

/** Makes every change to the mutation queue and the local rows, one at a time, and calls `onChange` after each. */
export function createLocalWriter({ database, queue, getNow, onChange }) {
  const runInOrder = createMutex();
  let isClosed = false;
  const findRejectedEntry = (mutationId) =>
    queue.listRejectedEntries().find((entry) => entry.mutation.id === mutationId);

  /** A closed writer refuses, since its save could overwrite one that the account's next session has stored. */
  async function runWithLock(task) {
    if (isClosed) throw new DomainError('unauthenticated', 'the session is closed');
    return runInOrder(task);
  }

  /** Resolves once the changes that were requested before have ended. */
  function close() {
    isClosed = true;
    return runInOrder(() => undefined);
  }

  /** The rows change only after the save is stored, so screens never show work that a restart would lose. */
  async function appendSave(mutations, { replacedEntry, isErrorIgnored } = {}) {
    const changes = await database.predictChanges(mutations, { isErrorIgnored });
    await queue.appendSave(mutations, replacedEntry);
    database.addPendingChanges(changes);
    onChange();
  }

  function saveInputs(inputs, options) {
    const occurredAt = getNow();
    return runWithLock(async () => {
      const mutations = inputs
        .map((input) => validateMutation({ occurredAt, ...input }))
        .filter((mutation) => !isEmptyUpdate(mutation));
      if (mutations.length > 0) await appendSave(mutations, options);
    });
  }

  /**
   * Validates, applies and stores `inputs`, all or none, and throws the DomainError of the first that fails.
   * Late work is stored without being applied, which the resolved `{ isLate }` reports.
   */
  async function save(inputs) {
    let isLate = false;
    function isErrorIgnored(error, mutation) {
      isLate = isLateWork(error, mutation);
      return isLate;
    }
    await saveInputs(inputs, { isErrorIgnored });
    return { isLate };
  }

  function appendRetry(entry, fields, options) {
    const retries = [buildRetry(entry.mutation, fields)].filter((retry) => !isEmptyUpdate(retry));
    return appendSave(retries, { replacedEntry: entry, ...options });
  }

  function retryUnchanged(entry) {
    const fields = omitSupersededFields(entry.mutation, queue.listMutationsAfter(entry));
    return appendRetry(entry, fields, { isErrorIgnored: () => true });
  }

  /** Entries are checked in order, so the retry of a create also releases the entries that needed its row. */
  async function retryResolvedEntries() {
    for (const entry of queue.listRejectedEntries()) {
      if (isCauseResolved(entry.error, database)) await retryUnchanged(entry);
    }
  }

  /** With `editedFields`, the retry must pass the rules on the device, so that the user sees a remaining error. */
  async function retryEntry(mutationId, editedFields) {
    const entry = findRejectedEntry(mutationId);
    if (!entry) return;
    if (editedFields) await appendRetry(entry, validateMutation({ ...entry.mutation, fields: editedFields }).fields);
    else await retryUnchanged(entry);
    await retryResolvedEntries();
  }

  /** Returns the discarded mutations: the given one and those that depend on it. */
  async function discardEntry(mutationId) {
    const entry = findRejectedEntry(mutationId);
    if (!entry) return [];
    const mutations = [entry, ...listDependentEntries(entry, queue.listRejectedEntries())].map(
      ({ mutation }) => mutation,
    );
    await queue.removeEntries(new Set(mutations.map((mutation) => mutation.id)));
    onChange();
    return mutations;
  }

  async function rebase(pull) {
    await database.rebase(queue.listPendingMutations(), pull);
    onChange();
  }

  async function recordRejections(errorsById) {
    await queue.markRejected(errorsById);
    await rebase();
  }

  return {
    save,
    /** Like `save`, but leaves a refusal by the rules to the server. */
    saveUnchecked: (inputs) => saveInputs(inputs, { isErrorIgnored: () => true }),
    rebase: (pull) => runWithLock(() => rebase(pull)),
    recordRejections: (errorsById) => runWithLock(() => recordRejections(errorsById)),
    retryResolvedEntries: () => runWithLock(retryResolvedEntries),
    retryEntry: (mutationId, editedFields) => runWithLock(() => retryEntry(mutationId, editedFields)),
    discardEntry: (mutationId) => runWithLock(() => discardEntry(mutationId)),
    removeSavesUpTo: (saveNumber) => runWithLock(() => queue.removeSavesUpTo(saveNumber)),
    close,
  };
}
