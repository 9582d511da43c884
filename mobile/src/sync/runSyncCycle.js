import { fetchChanges } from './pull/fetchChanges.js';
import { pushBatch, pushMutations } from './queue/pushMutations.js';
import { extendDequeueLog, findLastExpiredSaveNumber } from './queue/resendWindow.js';
import { reconcileUploads, requeueSentUploads } from './uploads/reconcileUploads.js';

/** Returns the number of the last save that the server has now answered. */
async function pushQueue({ api, cacheStorage, queue, writer }) {
  const { cursor, needsRebuild, needsResend } = cacheStorage.getManifest();
  const lastSaveNumber = queue.getLastSaveNumber();
  const mutations = [...(needsResend ? queue.listAppliedMutations() : []), ...queue.listPendingMutations()];

  // A rebuild pulls without the cursor, so only a push can find out whether the server still knows it.
  if (needsRebuild && cursor) await pushBatch(api, [], cursor);
  const errorsById = await pushMutations(api, mutations, cursor);
  if (errorsById.size > 0) await writer.recordRejections(errorsById);
  return lastSaveNumber;
}

/** The pull begins after the push was answered, so its rows include the saves up to `dequeuedSaveNumber`. */
async function pullRows({ api, cacheStorage, database, writer, getNow }, dequeuedSaveNumber) {
  const manifest = cacheStorage.getManifest();
  const { pulledChanges, ...pull } = await fetchChanges(
    api,
    manifest,
    database.getConfirmedRows(),
    database.getActor().id,
  );
  const isUnchanged = pulledChanges.length === 0 && pull.cursor === manifest.cursor;
  if (isUnchanged && dequeuedSaveNumber === manifest.dequeuedSaveNumber) return;

  try {
    await cacheStorage.writeChanges(pulledChanges, {
      ...pull,
      dequeuedSaveNumber,
      dequeueLog: extendDequeueLog(manifest.dequeueLog, dequeuedSaveNumber, getNow()),
      needsRebuild: false,
      needsResend: false,
      syncedAt: getNow(),
    });
    await writer.rebase({ pulledChanges, isRebuild: pull.isRebuild });
  } finally {
    // After a failed write too: on a full phone its chunks would take the space that saves need.
    await cacheStorage.removeUnusedChunks();
  }
}

async function pushAndPull(context) {
  const { cacheStorage, uploadQueue, writer, getNow } = context;
  const pushedSaveNumber = await pushQueue(context);
  const uploads = uploadQueue.listUploads();
  await pullRows(context, pushedSaveNumber);

  await writer.retryResolvedEntries();
  await reconcileUploads(context, uploads);
  await writer.removeSavesUpTo(findLastExpiredSaveNumber(cacheStorage.getManifest().dequeueLog, getNow()));
}

/** One sync run: push, then pull. It can fail at any step and be repeated. */
export async function runSyncCycle(context) {
  try {
    await pushAndPull(context);
  } catch (error) {
    if (error.code !== 'cursor_invalid') throw error;
    // The server was restored from a backup and may have lost what this device sent after it.
    await requeueSentUploads(context.uploadQueue);
    await context.cacheStorage.updateManifest({ cursor: null, needsRebuild: true, needsResend: true });
    await pushAndPull(context);
  }
}
