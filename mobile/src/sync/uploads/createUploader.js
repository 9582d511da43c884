import { isRejection } from '#services/api/apiErrors.js';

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
      await api.upload('/attachments', form, { signal, onProgress: (fraction) => onProgress({ id, fraction }) });
      return { status: 'uploaded' };
    } catch (error) {
      if (isRejection(error)) return { status: 'failed', error: error.toJSON() };
      throw error;
    }
  }

  async function runUpload(upload) {
    const controller = new AbortController();
    activeUpload = { id: upload.id, controller };
    // From here on the server may have the file, even if no response ever arrives.
    if (!(await uploadQueue.updateUpload(upload.id, { wasSent: true }))) return;
    try {
      await uploadQueue.updateUpload(upload.id, await sendUpload(upload, controller.signal));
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
    for (const { id } of uploadQueue.listUploads('waiting')) {
      const upload = uploadQueue.findUpload(id);
      if (upload?.status !== 'waiting' || !isOwnerReady(upload.fields.ownerId)) continue;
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
