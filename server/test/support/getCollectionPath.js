import { COLLECTIONS } from '../../src/routes/collections.js';

/** Returns the REST path of the collection that serves `entity`, or null when there is none. */
export function getCollectionPath(entity) {
  const [collection] = [...COLLECTIONS].find(([, servedEntity]) => servedEntity === entity) ?? [];
  return collection ? `/api/v1/${collection}` : null;
}
