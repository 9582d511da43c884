import { deriveId } from '@wrenchbook/domain/values/ids.js';
import { createApiClient } from '#services/api/createApiClient.js';
import { createAccountStorage } from '#services/storage/createAccountStorage.js';
import { deleteUnusedDownloads } from '#services/storage/deleteUnusedDownloads.js';
import { openSyncClient } from '#sync/openSyncClient.js';
import { startBackgroundSync } from '#sync/startBackgroundSync.js';

/** Screens keep the last result of an online query under keys with this prefix. */
export const QUERY_KEY_PREFIX = 'query:';

/** Opens everything that belongs to a signed-in account, and starts syncing it. */
export async function openSession({ serverUrl, token, user }, adapters, onUnauthenticated) {
  const { keyValueStorage, files, connectivity } = adapters;
  const accountKey = deriveId('account', serverUrl, user.id);
  const uploadDirectory = `${accountKey}/uploads`;
  const downloadDirectory = `${accountKey}/downloads`;

  const storage = createAccountStorage(keyValueStorage, accountKey);
  const api = createApiClient({ serverUrl, token, onUnauthenticated });
  const syncClient = await openSyncClient({ user, api, storage, files, uploadDirectory });
  const backgroundSync = startBackgroundSync({ syncClient, serverUrl, token, connectivity });
  // A failure must not keep the session from opening; the next launch tries again.
  deleteUnusedDownloads(files, downloadDirectory, syncClient.database).catch(console.error);

  async function close() {
    api.close();
    await backgroundSync.stop();
    await syncClient.close();
  }

  /** Call after `close`. Removes what came from the server, and unsent work only when `isUnsentWorkDiscarded`. */
  async function clearLocalData({ isUnsentWorkDiscarded }) {
    await syncClient.clearCache();
    await storage.removeKeys(await storage.listKeys(isUnsentWorkDiscarded ? '' : QUERY_KEY_PREFIX));
    await files.deleteDirectory(isUnsentWorkDiscarded ? accountKey : downloadDirectory);
  }

  const { triggerSync } = backgroundSync;

  /** Like `triggerSync`, but rejects with the error of a failed run. */
  async function runSyncOrThrow() {
    await triggerSync();
    const { syncError } = syncClient.store.getState();
    if (syncError) throw syncError;
  }

  return {
    serverUrl,
    token,
    user,
    api,
    storage,
    syncClient,
    downloadDirectory,
    triggerSync,
    runSyncOrThrow,
    close,
    clearLocalData,
  };
}
