import { deriveId } from '@wrenchbook/domain/values/ids.js';
import { withUploadForm } from '../http/withUploadForm.js';
import { identifyFile } from '../services/files/identifyFile.js';
import { storeUpload } from '../services/files/storeUpload.js';
import { assertFileSize } from '../services/files/validateUpload.js';
import { verifyCsrfToken } from './csrf.js';
import { getSubmissionKey } from './forms.js';

export const MAX_FILE_COUNT = 30;

/** Registers a multipart POST. `handleForm` finds the text fields and the temporary `files` in `request.body`. */
export function registerUploadRoute(app, context, path, handleForm) {
  app.post(path, { config: { isUploadForm: true } }, (request, reply) =>
    withUploadForm(context, request, { maxFileCount: MAX_FILE_COUNT }, ({ fields, files }) => {
      // A file input without a selection sends one nameless, empty part.
      request.body = { ...fields, files: files.filter((file) => file.fileName) };
      return verifyCsrfToken(request, reply) ? handleForm(request, reply) : reply;
    }),
  );
}

export function assertFileSizes(files) {
  for (const file of files) assertFileSize(file.sizeBytes);
}

/** Stores the submitted files with the attachment `fields`. A repeated submission stores nothing twice. */
export async function storeFormFiles(context, request, fields) {
  for (const [index, file] of request.body.files.entries()) {
    const id = deriveId('file', getSubmissionKey(request, [fields, index, file.fileName, file.sizeBytes]));
    const { mime } = await identifyFile(file.path, file.fileName);
    const kind = mime.startsWith('image/') ? 'photo' : 'document';
    await storeUpload(context, request.actor, { ...fields, id, kind }, file);
  }
}
