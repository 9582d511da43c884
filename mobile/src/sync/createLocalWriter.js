import { isEmptyUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import { createMutex } from './createMutex.js';
import { buildRetry, isCauseResolved, listDependentEntries, omitSupersededFields } from './queue/rejections.js';

/** Makes every change to the mutation queue and the local rows, one at a time, and calls `onChange` after each. */
export function createLocalWriter({ database, queue, getNow, onChange }) {
  const runExclusive = createMutex();
  const findRejectedEntry = (mutationId) =>
    queue.listRejectedEntries().find((entry) => entry.mutation.id === mutationId);

  /** The rows change only after the save is stored, so screens never show work that a restart would lose. */
  async function appendSave(mutations, { replacedIds, isRejectionIgnored = false } = {}) {
    const changes = await database.predictChanges(mutations, { isRejectionIgnored });
    await queue.appendSave(mutations, getNow(), replacedIds);
    database.addPendingChanges(changes);
    onChange();
  }

  function saveInputs(inputs, options) {
    const occurredAt = getNow();
    return runExclusive(async () => {
      const mutations = inputs
        .map((input) => validateMutation({ occurredAt, ...input }))
        .filter((mutation) => !isEmptyUpdate(mutation));
      if (mutations.length > 0) await appendSave(mutations, options);
    });
  }

  function appendRetry(mutation, fields, options) {
    const retries = [buildRetry(mutation, fields)].filter((retry) => !isEmptyUpdate(retry));
    return appendSave(retries, { replacedIds: [mutation.id], ...options });
  }

  function retryUnchanged(mutation) {
    const fields = omitSupersededFields(mutation, queue.listMutationsAfter(mutation.id));
    return appendRetry(mutation, fields, { isRejectionIgnored: true });
  }

  /** Entries are checked in order, so the retry of a create also releases the entries that needed its row. */
  async function retryResolvedEntries() {
    for (const { mutation, error } of queue.listRejectedEntries()) {
      if (isCauseResolved(error, database)) await retryUnchanged(mutation);
    }
  }

  /** With `editedFields`, the retry must pass the rules on the device, so that the user sees a remaining error. */
  async function retryEntry(mutationId, editedFields) {
    const mutation = findRejectedEntry(mutationId)?.mutation;
    if (!mutation) return;
    if (editedFields) await appendRetry(mutation, validateMutation({ ...mutation, fields: editedFields }).fields);
    else await retryUnchanged(mutation);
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
    /** Validates, applies and stores `inputs`, all or none. Throws the DomainError of the first that fails. */
    save: (inputs) => saveInputs(inputs),
    /** Like `save`, but leaves a refusal by the rules to the server. */
    saveUnchecked: (inputs) => saveInputs(inputs, { isRejectionIgnored: true }),
    rebase: (pull) => runExclusive(() => rebase(pull)),
    recordRejections: (errorsById) => runExclusive(() => recordRejections(errorsById)),
    retryResolvedEntries: () => runExclusive(retryResolvedEntries),
    retryEntry: (mutationId, editedFields) => runExclusive(() => retryEntry(mutationId, editedFields)),
    discardEntry: (mutationId) => runExclusive(() => discardEntry(mutationId)),
  };
}
