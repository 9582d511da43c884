import { MAX_ATTACHMENT_BYTES } from '@wrenchbook/domain/attachments/attachment.js';
import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import { createId } from '@wrenchbook/domain/values/ids.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { createMutex } from '../createMutex.js';

const UPLOAD_KEY_PREFIX = 'upload:';

const validateFields = (fields) => validateMutation(buildCreate('attachment', fields)).fields;

/**
 * Stores the files that the user has attached. An upload is `{ id, fields, mime, sizeBytes, path, occurredAt, status,
 * error }`, where `id` is the attachment's id and `fields` are its writable fields. `status` goes from `waiting` to
 * `failed`, or to `uploaded` and, once a pull has brought the row, `confirmed`. A `cancelled` upload has no file.
 */
export async function openUploadQueue({ storage, files, directory, onChange }) {
  const runWithLock = createMutex();
  let uploads = await storage.listJson(UPLOAD_KEY_PREFIX);
  uploads.sort((first, second) => compareStrings(first.occurredAt, second.occurredAt));

  const findUpload = (id) => uploads.find((upload) => upload.id === id);

  function setUploads(nextUploads) {
    uploads = nextUploads;
    onChange(uploads);
  }

  /** Copies the file at `uri` to permanent storage, since pickers leave their results in a purgeable cache. */
  async function addUpload({ uri, mime, sizeBytes }, inputFields, occurredAt) {
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new DomainError('file_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_ATTACHMENT_BYTES}`);
    }
    const id = createId();
    const fields = validateFields(inputFields);
    const upload = { id, fields, mime, sizeBytes, path: `${directory}/${id}`, occurredAt, status: 'waiting' };
    try {
      await files.copyFile(uri, upload.path);
      await storage.setJson(UPLOAD_KEY_PREFIX + id, upload);
    } catch (error) {
      await files.deleteFile(upload.path);
      throw new DomainError('storage_failed', `storing upload ${id} failed: ${error.message}`);
    }
    setUploads([...uploads, upload]);
    return upload;
  }

  async function replaceUpload(upload) {
    await storage.setJson(UPLOAD_KEY_PREFIX + upload.id, upload);
    setUploads(uploads.map((other) => (other.id === upload.id ? upload : other)));
  }

  async function deleteUpload({ id, path }) {
    await storage.removeKeys([UPLOAD_KEY_PREFIX + id]);
    setUploads(uploads.filter((upload) => upload.id !== id));
    await files.deleteFile(path);
  }

  /** Runs `task(currentUpload)` only while the upload still has `status`, so a late result never undoes a cancellation. */
  function runIfUnchanged({ id, status }, task) {
    return runWithLock(async () => {
      if (findUpload(id)?.status !== status) return false;
      await task(findUpload(id));
      return true;
    });
  }

  /** Once a request has begun, the server may store the file at any time, so the record stays to delete that row. */
  function cancelUpload(id) {
    return runWithLock(async () => {
      const upload = findUpload(id);
      if (!upload) return;
      if (!upload.wasSent) return deleteUpload(upload);
      await replaceUpload({ ...upload, status: 'cancelled', error: undefined, confirmedAt: undefined });
      await files.deleteFile(upload.path);
    });
  }

  /** The server may already have the old values, so `editedFields` stay until `flushEditedFields` has saved them. */
  function updateUploadFields(id, values) {
    return runWithLock(async () => {
      const upload = findUpload(id);
      if (!upload) return;
      const editedFields = { ...upload.editedFields, ...values };
      await replaceUpload({ ...upload, fields: validateFields({ ...upload.fields, ...values }), editedFields });
    });
  }

  function flushEditedFields(upload, saveFields) {
    return runIfUnchanged(upload, async ({ editedFields, ...currentUpload }) => {
      await saveFields(editedFields);
      await replaceUpload(currentUpload);
    });
  }

  function listUploads(status) {
    return status ? uploads.filter((upload) => upload.status === status) : uploads;
  }

  return {
    listUploads,
    addUpload,
    cancelUpload,
    updateUploadFields,
    flushEditedFields,
    updateUpload: (upload, changes) =>
      runIfUnchanged(upload, (current) => replaceUpload({ ...current, error: undefined, ...changes })),
    removeUpload: (upload) => runIfUnchanged(upload, deleteUpload),
  };
}
