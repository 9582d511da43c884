import sharp from 'sharp';

// Admits a 108-megapixel photo. A small file that declares more pixels is not decoded.
const MAX_INPUT_PIXELS = 110_000_000;
const DECODE_TIMEOUT_SECONDS = 20;

// Each file is decoded once, so the operation cache would only hold memory and file descriptors.
sharp.cache(false);

function resizeImage(filePath, maxSize) {
  return sharp(filePath, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

/**
 * Returns `{ data, width, height }` of an upright copy on white, in `format` ('jpeg' or 'png') and with sides of at
 * most `maxSize` pixels. Returns null for a file that is missing or cannot be decoded.
 */
export async function renderImage({ logger }, filePath, { format, maxSize }) {
  try {
    const { data, info } = await resizeImage(filePath, maxSize).toFormat(format).toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch (error) {
    logger.warn({ err: error, filePath }, 'image cannot be decoded');
    return null;
  }
}
