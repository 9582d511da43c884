import { randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '@wrenchbook/domain/attachments/attachment.js';
import { isViewableImage } from '@wrenchbook/domain/attachments/isViewableImage.js';
import { createRequiredError, createValidationError, DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { validateValue } from '@wrenchbook/domain/schemas/validateValue.js';
import { deriveId } from '@wrenchbook/domain/values/ids.js';
import { identifyFile } from './identifyFile.js';
import { renderImage } from './images.js';
import { THUMBNAIL_OPTIONS } from './thumbnails.js';

export function assertFileSize(sizeBytes) {
  if (sizeBytes <= MAX_ATTACHMENT_BYTES) return;
  throw new DomainError('file_too_large', `file must have at most ${MAX_ATTACHMENT_BYTES} bytes (25 MB)`, {
    field: 'file',
  });
}

async function assertContentMatchesUse(context, file, { kind, ownerType, mime }) {
  const canDecode = async () => Boolean(await renderImage(context, file.path, THUMBNAIL_OPTIONS));
  if (kind === 'signature' && !(mime === 'image/png' && (await canDecode()))) {
    throw createValidationError('file', 'image', 'must be a PNG image for kind signature');
  }
  if (ownerType === 'company' && !(isViewableImage({ mime }) && (await canDecode()))) {
    throw createValidationError('file', 'image', 'must be a PNG, JPEG, WebP or GIF image for ownerType company');
  }
}

/** Checks the form fields and the temporary `file` of an upload, and returns the mutation that creates its row. */
export async function validateUpload(context, { id, occurredAt, ...fields }, file) {
  if (!file) throw createRequiredError('file');
  if (file.sizeBytes === 0) throw createValidationError('file', 'emptyFile', 'must not be empty');
  assertFileSize(file.sizeBytes);

  const rowId = validateValue(types.id, id, 'id') ?? randomUUID();
  const input = { id: deriveId('upload', rowId), entity: 'attachment', action: 'create', rowId, fields, occurredAt };
  const mutation = validateMutation(input);
  const { mime, fileName } = await identifyFile(file.path, mutation.fields.fileName ?? mutation.fields.kind);
  await assertContentMatchesUse(context, file, { ...mutation.fields, mime });
  return { ...mutation, assignedFields: { mime, fileName, sizeBytes: file.sizeBytes } };
}
