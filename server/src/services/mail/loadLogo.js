import { getLogoId } from '../files/getLogoId.js';
import { renderImage } from '../files/images.js';

const MAX_DISPLAY_WIDTH = 96;
const MAX_DISPLAY_HEIGHT = 36;
const PIXEL_RATIO = 3;

/** Returns the company's logo as a PNG with its display size, `{ cid, content, width, height }`, or null. */
export async function loadLogo(context, company) {
  if (!company.logoUrl) return null;
  const filePath = context.fileStore.getPath(company.id, getLogoId(company));
  const image = await renderImage(context, filePath, { format: 'png', maxSize: MAX_DISPLAY_WIDTH * PIXEL_RATIO });
  if (!image) return null;

  const scale = Math.min(1, MAX_DISPLAY_WIDTH / image.width, MAX_DISPLAY_HEIGHT / image.height);
  return {
    cid: 'logo@wrenchbook',
    content: image.data,
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  };
}
