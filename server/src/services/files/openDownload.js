import { createReadStream } from 'node:fs';
import { isViewableImage } from '@wrenchbook/domain/attachments/isViewableImage.js';
import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import contentDisposition from 'content-disposition';
import { getRow } from '../rows/readRows.js';
import { findOrCreateThumbnail } from './thumbnails.js';

/** Only raster images are shown in the browser. Anything else is saved, so no upload runs in the server's origin. */
function buildHeaders({ mime, fileName }, sizeBytes) {
  const type = isViewableImage({ mime }) ? 'inline' : 'attachment';
  return {
    'content-type': mime,
    'content-disposition': contentDisposition(fileName?.replace(/[/\\]/g, '-'), { type }),
    'content-length': sizeBytes,
    'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; sandbox",
    'x-content-type-options': 'nosniff',
    // The content of an id never changes. `Vary` keeps a cached copy from the next user of the same device.
    'cache-control': 'private, max-age=86400, immutable',
    vary: 'Authorization, Cookie',
  };
}

function openFile(file, description, missingMessage) {
  if (!file) throw new DomainError('not_found', missingMessage);
  return { headers: buildHeaders(description, file.sizeBytes), body: createReadStream(file.path) };
}

/** Returns the `{ headers, body }` of a file whose row `actor` may read. `size` is 'original' or 'thumbnail'. */
export async function openDownload(context, actor, attachmentId, { size } = {}) {
  const attachment = await getRow(context, actor, 'attachment', attachmentId);
  if (size === 'thumbnail') {
    const thumbnail = await findOrCreateThumbnail(context, actor.companyId, attachment);
    return openFile(thumbnail, { mime: 'image/jpeg' }, `attachment ${attachment.id} has no thumbnail`);
  }
  const file = await context.fileStore.findFile(actor.companyId, attachment.id);
  return openFile(file, attachment, `the file of attachment ${attachment.id} is missing from MEDIA_DIRECTORY`);
}
