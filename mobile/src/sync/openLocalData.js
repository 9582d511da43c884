import { createStore } from 'zustand/vanilla';
import { listChunkRows } from './cache/chunks.js';
import { createLocalDatabase } from './cache/createLocalDatabase.js';
import { openCacheStorage } from './cache/openCacheStorage.js';
import { createLocalWriter } from './createLocalWriter.js';
import { openMutationQueue } from './queue/openMutationQueue.js';
import { openUploadQueue } from './uploads/openUploadQueue.js';

/** Loads an account's stored rows and queues, and creates the store through which screens observe them. */
export async function openLocalData({ user, storage, files, uploadDirectory, getNow }) {
  const store = createStore(() => ({
    hasRows: false,
    pendingMutations: [],
    rejectedMutations: [],
    uploads: [],
    // `{ id, fraction }` while a file is being sent.
    uploadProgress: null,
    // The errors of the last sync run and the last upload run.
    syncError: null,
    uploadError: null,
    // What the operating system reports; the server can be unreachable all the same.
    hasNetwork: true,
    syncedAt: null,
  }));

  const cacheStorage = await openCacheStorage(storage);
  const storedChunks = cacheStorage.getChunks();
  const database = createLocalDatabase(user, (entity) => listChunkRows(storedChunks, entity));
  const queue = await openMutationQueue(storage, () => cacheStorage.getManifest().dequeuedSaveNumber);
  const uploadQueue = await openUploadQueue({
    storage,
    files,
    directory: uploadDirectory,
    onChange: (uploads) => store.setState({ uploads }),
  });

  // Rows are read from `database`; any update of the store makes the selectors read them again.
  function publishState() {
    store.setState({
      hasRows: database.getRow('company', user.companyId) !== null,
      pendingMutations: queue.listPendingMutations(),
      rejectedMutations: queue.listRejectedEntries(),
    });
  }
  const writer = createLocalWriter({ database, queue, getNow, onChange: publishState });

  await writer.rebase();
  store.setState({ uploads: uploadQueue.listUploads(), syncedAt: cacheStorage.getManifest().syncedAt });

  return { store, database, cacheStorage, queue, uploadQueue, writer };
}
