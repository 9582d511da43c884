import { MAX_PUSH_MUTATIONS } from '@wrenchbook/domain/sync/syncScope.js';

// Keeps a request under the 1 MB that reverse proxies accept by default, at 3 bytes a character.
const MAX_BATCH_LENGTH = 300_000;

function splitIntoBatches(mutations) {
  const batches = [[]];
  let batchLength = 0;
  for (const mutation of mutations) {
    const { length } = JSON.stringify(mutation);
    if (batches.at(-1).length === MAX_PUSH_MUTATIONS || batchLength + length > MAX_BATCH_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1).push(mutation);
    batchLength += length;
  }
  return batches;
}

/**
 * Sends `mutations` in order, in at least one request, and returns a Map from each rejected id to its error.
 * Any failure of a request throws: the server records results, so sending the same mutations again is safe.
 */
export async function pushMutations(api, mutations, cursor) {
  const errorsById = new Map();
  for (const batch of splitIntoBatches(mutations)) {
    const { results } = await api.post('/sync', { cursor, mutations: batch });
    for (const { id, status, error } of results) {
      if (status === 'rejected') errorsById.set(id, error);
    }
  }
  return errorsById;
}
