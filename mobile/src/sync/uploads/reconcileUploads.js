import { buildDelete, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { isCauseResolved } from '../queue/rejections.js';
import { isPastResendWindow } from '../queue/resendWindow.js';

async function saveEditedFields({ uploadQueue, writer }, upload, row) {
  await uploadQueue.flushEditedFields(upload, (fields) =>
    writer.saveUnchecked([buildUpdate('attachment', row, fields)]),
  );
}

/** A file without a row is sent once more: the server may have been restored to a backup that knows the cursor. */
async function confirmUpload({ uploadQueue, getNow }, upload, row) {
  if (row || upload.wasRepeated) await uploadQueue.updateUpload(upload, { status: 'confirmed', confirmedAt: getNow() });
  else await uploadQueue.updateUpload(upload, { status: 'waiting', wasRepeated: true });
}

async function confirmCancellation({ uploadQueue, writer, getNow }, upload, row) {
  if (row) {
    await writer.saveUnchecked([buildDelete('attachment', row.id)]);
    await uploadQueue.removeUpload(upload);
  } else if (!upload.confirmedAt) {
    await uploadQueue.updateUpload(upload, { confirmedAt: getNow() });
  }
}

/** Advances `uploads`, as they were when a pull began, now that the pull is complete. */
export async function reconcileUploads(context, uploads) {
  const { uploadQueue, database, getNow } = context;
  for (const upload of uploads) {
    const { id, status, error, editedFields, confirmedAt } = upload;
    const row = database.getRow('attachment', id);
    if (status === 'waiting') continue;
    if (status === 'failed') {
      if (isCauseResolved(error, database)) await uploadQueue.updateUpload(upload, { status: 'waiting' });
      continue;
    }

    if (status === 'cancelled') await confirmCancellation(context, upload, row);
    else if (row && editedFields) await saveEditedFields(context, upload, row);

    if (status === 'uploaded') await confirmUpload(context, upload, row);
    else if (confirmedAt && isPastResendWindow(confirmedAt, getNow())) await uploadQueue.removeUpload(upload);
  }
}

/** After the server was restored from a backup, recent files are sent again. It stores a known id only once. */
export async function requeueSentUploads(uploadQueue) {
  for (const upload of [...uploadQueue.listUploads('confirmed'), ...uploadQueue.listUploads('uploaded')]) {
    await uploadQueue.updateUpload(upload, { status: 'waiting' });
  }
}
