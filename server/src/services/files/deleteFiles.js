import { createRowSource } from '../../repositories/createRowSource.js';
import { withCompanyLock } from '../../repositories/transactions.js';
import { getThumbnailName } from './thumbnails.js';

export async function deleteAttachmentFiles({ fileStore }, { companyId, attachmentId }) {
  await fileStore.deleteFile(companyId, attachmentId);
  await fileStore.deleteFile(companyId, getThumbnailName(attachmentId));
}

/** Deletes the files unless their row exists. The lock keeps a retry from storing the same id meanwhile. */
export function deleteOrphanedFiles(context, { companyId, attachmentId }) {
  return withCompanyLock(context.pool, companyId, async (db) => {
    const attachment = await createRowSource(db).getRow('attachment', attachmentId);
    if (!attachment) await deleteAttachmentFiles(context, { companyId, attachmentId });
  });
}
