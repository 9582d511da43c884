import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { assertActionAccess } from '@wrenchbook/domain/mutations/writeAccess.js';
import { findRecordedErrors, insertMutationResults } from '../../repositories/mutationResults.js';
import { tryMutation } from '../writes/applyMutations.js';
import { runWriteTransaction } from '../writes/runWriteTransaction.js';
import { deleteOrphanedFiles } from './deleteFiles.js';
import { validateUpload } from './validateUpload.js';

/** An id is used once. Only its uploader gets the row again, and a late retry does not restore a deleted file. */
async function getRepeatedUpload({ unitOfWork, actor }, { rowId, fields }) {
  const row = await unitOfWork.getRow('attachment', rowId);
  if (row && row.createdBy === actor.id && row.ownerId === fields.ownerId) return row;
  throw new DomainError('already_exists', `id ${rowId} was already used by another upload`, { field: 'id' });
}

async function applyUpload({ fileStore }, transaction, mutation, file) {
  const { db, unitOfWork, actor } = transaction;
  const isRepeated = (await findRecordedErrors(db, [mutation.id])).has(mutation.id);
  if (isRepeated) return { row: await getRepeatedUpload(transaction, mutation) };

  // A rejection commits, so that the office is notified, but is not recorded: the same id may succeed later.
  const error = await tryMutation(transaction, mutation);
  if (error) return { error };

  await insertMutationResults(db, [{ id: mutation.id, error: null }]);
  await fileStore.commitFile(file, actor.companyId, mutation.rowId);
  return { row: await unitOfWork.getRow('attachment', mutation.rowId) };
}

async function commitUpload(context, actor, mutation, file) {
  try {
    return await runWriteTransaction(context, actor, (transaction) =>
      applyUpload(context, transaction, mutation, file),
    );
  } catch (error) {
    await deleteOrphanedFiles(context, { companyId: actor.companyId, attachmentId: mutation.rowId });
    throw error;
  }
}

/**
 * Makes the temporary `file` an attachment, as `actor`. `fields` are those of `POST /attachments`.
 * The file is on disk before its row commits. Returns `{ id, fileUrl, mime, sizeBytes }`.
 */
export async function storeUpload(context, actor, fields, file) {
  assertActionAccess(actor, { entity: 'attachment', action: 'create' });
  const mutation = await validateUpload(context, { ...fields, fileName: fields.fileName || file?.fileName }, file);
  const { row, error } = await commitUpload(context, actor, mutation, file);
  if (error) throw error;
  return { id: row.id, fileUrl: row.fileUrl, mime: row.mime, sizeBytes: row.sizeBytes };
}
