import { useQuery } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { isConnectionError } from '#services/api/apiErrors.js';
import { QUERY_KEY_PREFIX } from '#store/openSession.js';
import { useSession } from '../useSession.js';

/**
 * An online query that keeps its last result on the device, under `storageKey`. Its `data` is
 * `{ result, fetchedAt, isStored }`. Without a connection, that is the stored result, if it had the same `params`.
 */
export function useStoredQuery({ storageKey, params, fetchResult }) {
  const { api, storage } = useSession();
  const key = QUERY_KEY_PREFIX + storageKey;

  async function fetchOrRestoreResult() {
    try {
      const entry = { params, result: await fetchResult(api), fetchedAt: new Date().toISOString() };
      await storage.setJson(key, entry);
      return { ...entry, isStored: false };
    } catch (error) {
      const storedEntry = isConnectionError(error) ? await storage.getJson(key) : null;
      if (!storedEntry || !isEqual(storedEntry.params, params)) throw error;
      return { ...storedEntry, isStored: true };
    }
  }

  return useQuery({ queryKey: [key, params], queryFn: fetchOrRestoreResult });
}
