import { getFileUrl } from '@wrenchbook/domain/attachments/attachment.js';
import { toSafeFileName } from './toSafeFileName.js';

/** Keeps the content of attachments in the session's `downloadDirectory`. `size` is thumbnail or full. */
export function createAttachmentCache({ api, syncClient, downloadDirectory }, files) {
  const getDirectory = ({ id }) => `${downloadDirectory}/attachments/${id}`;

  // Other apps show the name of a shared file, and iOS takes its type from the extension.
  function getPath(attachment, size) {
    const fileName = size === 'thumbnail' ? 'thumbnail.jpg' : toSafeFileName(attachment.fileName ?? 'file');
    return `${getDirectory(attachment)}/${size}/${fileName}`;
  }

  function findUploadUri({ id }) {
    const upload = syncClient.store.getState().uploads.find((candidate) => candidate.id === id);
    return upload ? files.findFileUri(upload.path) : null;
  }

  const findOriginalUri = (attachment) => files.findFileUri(getPath(attachment, 'full')) ?? findUploadUri(attachment);

  /** Returns the URI of the stored copy, or null. The original also serves as its thumbnail. */
  function findUri(attachment, size) {
    return files.findFileUri(getPath(attachment, size)) ?? (size === 'thumbnail' ? findOriginalUri(attachment) : null);
  }

  /** Returns the URI of the stored copy, which it first takes from the upload queue or the server if needed. */
  async function loadUri(attachment, size) {
    const storedUri = findUri(attachment, size);
    if (storedUri) return storedUri;

    const path = getPath(attachment, size);
    const uploadUri = findUploadUri(attachment);
    if (uploadUri) {
      await files.copyFile(uploadUri, path);
      return files.findFileUri(path);
    }
    const params = size === 'thumbnail' ? { size } : {};
    return api.downloadFile(getFileUrl(attachment.id), { params, files, path });
  }

  return {
    findUri,
    loadUri,
    isAvailableOffline: (attachment) => findOriginalUri(attachment) !== null,
    deleteCopies: (attachment) => files.deleteDirectory(getDirectory(attachment)),
  };
}
