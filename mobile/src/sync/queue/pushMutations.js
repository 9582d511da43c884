import { MAX_PUSH_MUTATIONS } from '@wrenchbook/domain/sync/syncScope.js';
import { createUnreachableError } from '#services/api/apiErrors.js';
import { splitByJsonLength } from '../splitByJsonLength.js';

// `maxLength` keeps a request under the 1 MB that reverse proxies accept by default, at 3 bytes a character.
const BATCH_LIMITS = { maxLength: 300_000, maxCount: MAX_PUSH_MUTATIONS };

/** Returns one result per mutation. A success response without them did not come from the server. */
export async function pushBatch(api, mutations, cursor) {
  const body = await api.post('/sync', { cursor: cursor ?? undefined, mutations });
  if (body?.results?.length === mutations.length) return body.results;
  throw createUnreachableError(`POST /sync did not return ${mutations.length} results`);
}

/**
 * Sends `mutations` in order, and returns a Map from each rejected id to its error.
 * Any failure of a request throws: the server records results, so sending the same mutations again is safe.
 */
export async function pushMutations(api, mutations, cursor) {
  const errorsById = new Map();
  for (const { items } of splitByJsonLength(mutations, BATCH_LIMITS)) {
    for (const { id, status, error } of await pushBatch(api, items, cursor)) {
      if (status === 'rejected') errorsById.set(id, error);
    }
  }
  return errorsById;
}
