import { buildDelete } from '@wrenchbook/domain/mutations/buildMutations.js';
import { RESEND_WINDOW_MS } from '../queue/openMutationQueue.js';
import { isCauseResolved } from '../queue/rejections.js';

/** Advances `uploads`, as they were when a pull began, now that the pull is complete. */
export async function reconcileUploads({ uploadQueue, database, writer, getNow }, uploads) {
  for (const { id, status, error, confirmedAt } of uploads) {
    if (uploadQueue.findUpload(id)?.status !== status) continue;

    if (status === 'uploaded') {
      await uploadQueue.updateUpload(id, { status: 'confirmed', confirmedAt: getNow() });
    } else if (status === 'failed' && isCauseResolved(error, database)) {
      await uploadQueue.updateUpload(id, { status: 'waiting' });
    } else if (status === 'cancelled') {
      // The server may have stored the file before the request was cut.
      if (database.getRow('attachment', id)) await writer.saveUnchecked([buildDelete('attachment', id)]);
      await uploadQueue.removeUpload(id);
    } else if (status === 'confirmed' && Date.parse(getNow()) - Date.parse(confirmedAt) > RESEND_WINDOW_MS) {
      await uploadQueue.removeUpload(id);
    }
  }
}

/** After the server was restored from a backup, recent files are sent again. It stores a known id only once. */
export async function requeueSentUploads(uploadQueue) {
  for (const { id } of [...uploadQueue.listUploads('confirmed'), ...uploadQueue.listUploads('uploaded')]) {
    await uploadQueue.updateUpload(id, { status: 'waiting' });
  }
}
