import { buildDelete } from '@wrenchbook/domain/mutations/buildMutations.js';
import { isCauseResolved } from '../queue/rejections.js';
import { isPastResendWindow } from '../queue/resendWindow.js';

async function reconcileUpload({ uploadQueue, database, writer, getNow }, upload) {
  const { id, status, error, confirmedAt, wasRepeated } = upload;
  const hasRow = database.getRow('attachment', id) !== null;

  if (status === 'failed') {
    if (isCauseResolved(error, database)) await uploadQueue.updateUpload(upload, { status: 'waiting' });
  } else if (status === 'uploaded') {
    // A row can be missing because the server was restored to a backup that still knows the cursor.
    const isConfirmed = hasRow || wasRepeated;
    const changes = isConfirmed
      ? { status: 'confirmed', confirmedAt: getNow() }
      : { status: 'waiting', wasRepeated: true };
    await uploadQueue.updateUpload(upload, changes);
  } else if (status === 'cancelled' && hasRow) {
    await writer.saveUnchecked([buildDelete('attachment', id)]);
    await uploadQueue.removeUpload(upload);
  } else if (!confirmedAt) {
    await uploadQueue.updateUpload(upload, { confirmedAt: getNow() });
  } else if (isPastResendWindow(confirmedAt, getNow())) {
    await uploadQueue.removeUpload(upload);
  }
}

/** Advances `uploads`, as they were when a pull began, now that the pull is complete. */
export async function reconcileUploads(parts, uploads) {
  for (const upload of uploads) {
    if (upload.status !== 'waiting') await reconcileUpload(parts, upload);
  }
}

/** After the server was restored from a backup, recent files are sent again. It stores a known id only once. */
export async function requeueSentUploads(uploadQueue) {
  for (const upload of [...uploadQueue.listUploads('confirmed'), ...uploadQueue.listUploads('uploaded')]) {
    await uploadQueue.updateUpload(upload, { status: 'waiting' });
  }
}
