import { isViewableImage } from '@wrenchbook/domain/attachments/isViewableImage.js';
import { renderImage } from './images.js';

export const THUMBNAIL_OPTIONS = { format: 'jpeg', maxSize: 512 };

export function getThumbnailName(attachmentId) {
  return `${attachmentId}.thumbnail`;
}

/** Returns the stored thumbnail of `attachment`, rendering it on first use, or null when it is not a valid image. */
export async function findOrCreateThumbnail(context, companyId, attachment) {
  if (!isViewableImage(attachment)) return null;
  const { fileStore } = context;
  const name = getThumbnailName(attachment.id);
  const storedThumbnail = await fileStore.findFile(companyId, name);
  if (storedThumbnail) return storedThumbnail;

  const image = await renderImage(context, fileStore.getPath(companyId, attachment.id), THUMBNAIL_OPTIONS);
  if (!image) return null;
  await fileStore.commitFile(await fileStore.writeTemporaryFile([image.data]), companyId, name);
  return fileStore.findFile(companyId, name);
}
