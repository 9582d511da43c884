import { openLocalData } from './openLocalData.js';
import { createPullBuffer } from './pull/createPullBuffer.js';
import { runSyncCycle } from './runSyncCycle.js';
import { createUploader } from './uploads/createUploader.js';

/**
 * Opens one account's offline data. The client sends nothing by itself: `startBackgroundSync` decides when
 * `runSync` and `runUploads` run, and never runs either twice at once.
 */
export async function openSyncClient({ api, files, getNow = () => new Date().toISOString(), ...options }) {
  const localData = await openLocalData({ files, getNow, ...options });
  const { store, database, cacheStorage, queue, uploadQueue, writer } = localData;

  function isOwnerReady(ownerId) {
    const isRejectedCreate = ({ mutation }) => mutation.action === 'create' && mutation.rowId === ownerId;
    const hasPendingWrite = queue.listPendingMutations().some((mutation) => mutation.rowId === ownerId);
    return (
      !hasPendingWrite && !queue.listRejectedEntries().some(isRejectedCreate) && !cacheStorage.getManifest().needsResend
    );
  }

  const uploader = createUploader({
    api,
    files,
    uploadQueue,
    isOwnerReady,
    onProgress: (uploadProgress) => store.setState({ uploadProgress }),
  });

  function cancelUpload(id) {
    uploader.abortUpload(id);
    return uploadQueue.cancelUpload(id);
  }

  /** Discards a rejected mutation with the mutations and files that depend on it. */
  async function discardRejected(mutationId) {
    const mutations = await writer.discardEntry(mutationId);
    const createdIds = mutations.filter(({ action }) => action === 'create').map(({ rowId }) => rowId);
    for (const upload of uploadQueue.listUploads()) {
      if (createdIds.includes(upload.fields.ownerId)) await cancelUpload(upload.id);
    }
  }

  /** Loads a work order that the device does not hold. It stays readable until the app closes. */
  async function fetchWorkOrder(workOrderId) {
    const buffer = createPullBuffer();
    buffer.addPage(await api.get(`/sync/work-orders/${workOrderId}`));
    if (database.getConfirmedRows().getRow('workOrder', workOrderId)) return;
    database.addFetchedChanges(buffer.buildChanges(database.getFetchedRows()).listChanges());
    store.setState({});
  }

  return {
    store,
    database,
    save: writer.save,
    retryRejected: writer.retryEntry,
    discardRejected,
    /** `file` is `{ uri, mime, sizeBytes }`; `fields` are the attachment's. */
    addUpload: (file, fields) => uploadQueue.addUpload(file, fields, getNow()),
    retryUpload: (id) => uploadQueue.updateUpload({ id, status: 'failed' }, { status: 'waiting' }),
    updateUploadFields: uploadQueue.updateUploadFields,
    cancelUpload,
    fetchWorkOrder,
    runSync: () => runSyncCycle({ ...localData, api, getNow }),
    runUploads: uploader.runUploads,
    /** Waits for running saves and refuses later ones. */
    close: writer.close,
    /** Removes the stored rows and keeps unsent work. The cursor stays, to detect a restore after the next sign-in. */
    clearCache: cacheStorage.removeAllChunks,
  };
}
