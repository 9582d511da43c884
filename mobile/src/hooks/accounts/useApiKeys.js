import { useOnlinePages } from '../online/useOnlineQuery.js';
import { useRefetchWhenSynced } from '../online/useRefetchWhenSynced.js';
import { useSession } from '../useSession.js';

const COLLECTION_PATH = '/api/v1/api-keys';

/** API keys are never stored on a phone, so their `query` and both writes need the server. */
export function useApiKeys() {
  const { api } = useSession();
  const query = useOnlinePages(COLLECTION_PATH);
  useRefetchWhenSynced(query.refetch);

  /** Resolves with the row and its secret `key`, without waiting for the list. */
  async function createApiKey(fields) {
    const apiKey = await api.post(COLLECTION_PATH, fields);
    query.refetch();
    return apiKey;
  }

  async function revokeApiKey(id) {
    await api.patch(`${COLLECTION_PATH}/${id}`, { revokedAt: new Date().toISOString() });
    await query.refetch();
  }

  return { query, createApiKey, revokeApiKey };
}
