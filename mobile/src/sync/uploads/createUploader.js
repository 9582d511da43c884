import { createUnreachableError, isRejection } from '#services/api/apiErrors.js';

/** Sends waiting uploads one at a time. `isOwnerReady(ownerId)` holds back files whose owner is not on the server yet. */
export function createUploader({ api, files, uploadQueue, isOwnerReady, onProgress }) {
  let activeUpload = null;

  async function sendUpload({ id, fields, mime, path, occurredAt }, signal) {
    const uri = files.findFileUri(path);
    if (!uri) return { status: 'failed', error: { code: 'not_found' } };

    const form = new FormData();
    for (const [name, value] of Object.entries({ id, ...fields, occurredAt })) form.append(name, String(value ?? ''));
    await files.appendFile(form, { uri, name: id, type: mime });
    try {
      const body = await api.upload('/attachments', form, {
        signal,
        onProgress: (fraction) => onProgress({ id, fraction }),
      });
      if (body?.id !== id) throw createUnreachableError(`POST /attachments did not return id ${id}`);
      return { status: 'uploaded' };
    } catch (error) {
      if (isRejection(error)) return { status: 'failed', error: error.toJSON() };
      throw error;
    }
  }

  async function runUpload(upload) {
    const controller = new AbortController();
    activeUpload = { id: upload.id, controller };
    try {
      // From here on the server may have the file, even if no response ever arrives.
      if (!(await uploadQueue.updateUpload(upload, { wasSent: true }))) return;
      const result = await sendUpload(upload, controller.signal);
      // An earlier request stored the file, and someone has since deleted it.
      if (result.error?.code === 'already_exists') await uploadQueue.removeUpload(upload);
      else await uploadQueue.updateUpload(upload, result);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      activeUpload = null;
      onProgress(null);
    }
  }

  /** Tries each waiting upload once, so that one file that keeps failing does not hold back the others. */
  async function runUploads() {
    let firstError;
    for (const upload of uploadQueue.listUploads('waiting')) {
      if (!isOwnerReady(upload.fields.ownerId)) continue;
      try {
        await runUpload(upload);
      } catch (error) {
        firstError ??= error;
      }
    }
    if (firstError) throw firstError;
  }

  function abortUpload(id) {
    if (activeUpload?.id === id) activeUpload.controller.abort();
  }

  return { runUploads, abortUpload };
}
