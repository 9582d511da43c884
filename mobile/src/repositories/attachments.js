import { isViewableImage } from '@wrenchbook/domain/attachments/isViewableImage.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';

const LISTED_UPLOAD_STATUSES = ['waiting', 'failed', 'uploaded'];

function convertUpload(upload, userId) {
  const { id, fields, mime, sizeBytes, occurredAt } = upload;
  return { id, ...fields, mime, sizeBytes, createdAt: occurredAt, createdBy: userId, upload };
}

/**
 * Merges one owner's attachment `rows` with its `uploads`, made by `userId`, into `{ photos, documents, signatures }`,
 * oldest first. An item whose row has not arrived has the same fields, and its `upload`.
 */
export function groupAttachments(rows, uploads, userId) {
  const hasRow = ({ id }) => rows.some((row) => row.id === id);
  const isCancelled = ({ id }) => uploads.some((upload) => upload.id === id && upload.status === 'cancelled');
  const queuedItems = uploads
    .filter((upload) => LISTED_UPLOAD_STATUSES.includes(upload.status) && !hasRow(upload))
    .map((upload) => convertUpload(upload, userId));
  const items = [...rows.filter((row) => !isCancelled(row)), ...queuedItems].sort(compareByCreation);
  const fileItems = items.filter((item) => item.kind !== 'signature');

  return {
    photos: fileItems.filter(isViewableImage),
    documents: fileItems.filter((item) => !isViewableImage(item)),
    signatures: items.filter((item) => item.kind === 'signature'),
  };
}

export function hasWaitingUpload(uploads, ownerId) {
  return uploads.some(({ fields, status }) => fields.ownerId === ownerId && status === 'waiting');
}
