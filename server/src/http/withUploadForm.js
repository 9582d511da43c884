import { MAX_ATTACHMENT_BYTES } from '@wrenchbook/domain/attachments/attachment.js';
import { createValidationError, DomainError } from '@wrenchbook/domain/errors/DomainError.js';

const IDLE_TIMEOUT_MS = 120_000;
// The parser truncates a file at `fileSize`, so one extra byte tells an oversize file from one at the limit.
const PARSER_OPTIONS = {
  throwFileSizeLimit: false,
  limits: { fileSize: MAX_ATTACHMENT_BYTES + 1, fieldSize: 64 * 1024, parts: 100 },
};

async function readParts({ fileStore }, request, maxFileCount, { fields, files }) {
  for await (const part of request.parts(PARSER_OPTIONS)) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
    } else if (files.length < maxFileCount) {
      files.push({ ...(await fileStore.writeTemporaryFile(part.file)), fileName: part.filename });
    } else {
      throw createValidationError('file', 'fileCount', `count must be at most ${maxFileCount}`, { max: maxFileCount });
    }
  }
}

/** Errors of the disk name a system call. Any other error comes from a malformed or interrupted body. */
function convertReadError(error) {
  if (error instanceof DomainError || error.syscall) return error;
  return createValidationError('body', 'invalid', `must be complete multipart/form-data: ${error.message}`);
}

/**
 * Streams the files of a multipart request to disk, then returns `handleForm({ fields, files })`.
 * Each file is `{ path, sizeBytes, fileName }`, and is deleted afterwards unless `storeUpload` has stored it.
 */
export async function withUploadForm(context, request, { maxFileCount }, handleForm) {
  const form = { fields: {}, files: [] };
  // A phone that loses its signal never closes the connection.
  request.raw.setTimeout(IDLE_TIMEOUT_MS);
  try {
    await readParts(context, request, maxFileCount, form).catch((error) => {
      // Most clients read the response only after sending the whole body.
      request.raw.unpipe().resume();
      throw convertReadError(error);
    });
    return await handleForm(form);
  } finally {
    await Promise.all(form.files.map(context.fileStore.deleteTemporaryFile));
  }
}
