import { getLogoId } from '../files/getLogoId.js';
import { renderImage } from '../files/images.js';

// Leaves one of Node's four I/O threads to other requests.
const BATCH_SIZE = 3;
const LOGO_OPTIONS = { format: 'png', maxSize: 640 };

async function loadImage(context, companyId, attachment, options) {
  const image = await renderImage(context, context.fileStore.getPath(companyId, attachment.id), options);
  if (!image) return { ...attachment, image: null };
  const dataUrl = `data:image/${options.format};base64,${image.data.toString('base64')}`;
  return { ...attachment, image: { dataUrl, width: image.width, height: image.height } };
}

/** Returns `attachments`, each with its `image` (`{ dataUrl, width, height }`), which is null for a damaged file. */
export async function loadImages(context, companyId, attachments, options) {
  const results = [];
  for (let index = 0; index < attachments.length; index += BATCH_SIZE) {
    const batch = attachments.slice(index, index + BATCH_SIZE);
    results.push(...(await Promise.all(batch.map((attachment) => loadImage(context, companyId, attachment, options)))));
  }
  return results;
}

export async function loadLetterheadLogo(context, company) {
  if (!company.logoUrl) return null;
  return (await loadImage(context, company.id, { id: getLogoId(company) }, LOGO_OPTIONS)).image;
}
