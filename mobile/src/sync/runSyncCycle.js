import { fetchChanges } from './pull/fetchChanges.js';
import { pushMutations } from './queue/pushMutations.js';
import { reconcileUploads, requeueSentUploads } from './uploads/reconcileUploads.js';

/** Returns the number of the last save that the server has now answered. */
async function pushQueue({ api, cacheStorage, queue, writer }) {
  const { cursor, needsRebuild, needsResend } = cacheStorage.getManifest();
  const lastSaveNumber = queue.getLastSaveNumber();
  const mutations = [...(needsResend ? queue.listAppliedMutations() : []), ...queue.listPendingMutations()];

  // A rebuild pulls without the cursor, so only a push can find out whether the server still knows it.
  if (mutations.length > 0 || (needsRebuild && cursor)) {
    const errorsById = await pushMutations(api, mutations, cursor ?? undefined);
    if (errorsById.size > 0) await writer.recordRejections(errorsById);
  }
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
  if (!pull.isRebuild && pull.cursor === manifest.cursor && dequeuedSaveNumber === manifest.dequeuedSaveNumber) return;

  await cacheStorage.writeChanges(pulledChanges, {
    ...pull,
    dequeuedSaveNumber,
    needsRebuild: false,
    needsResend: false,
    syncedAt: getNow(),
  });
  await writer.rebase({ pulledChanges, isRebuild: pull.isRebuild });
  await cacheStorage.removeUnusedChunks();
}

async function pushAndPull(parts) {
  const { queue, uploadQueue, writer, getNow } = parts;
  const pushedSaveNumber = await pushQueue(parts);
  const uploads = uploadQueue.listUploads();
  await pullRows(parts, pushedSaveNumber);

  await writer.retryResolvedEntries();
  await reconcileUploads(parts, uploads);
  await queue.removeExpiredSaves(getNow());
}

/** One sync run: push, then pull. It can fail at any step and be repeated. */
export async function runSyncCycle(parts) {
  try {
    await pushAndPull(parts);
  } catch (error) {
    if (error.code !== 'cursor_invalid') throw error;
    // The server was restored from a backup and may have lost what this device sent after it.
    await requeueSentUploads(parts.uploadQueue);
    await parts.cacheStorage.updateManifest({ cursor: null, needsRebuild: true, needsResend: true });
    await pushAndPull(parts);
  }
}
