import path from 'node:path';
import { fileTypeFromFile } from 'file-type';

const MAX_FILE_NAME_LENGTH = 255;
const UNKNOWN_TYPE = 'application/octet-stream';
// Text has no signature bytes. Neither of these types can run in a browser.
const TEXT_TYPES = { '.txt': 'text/plain', '.log': 'text/plain', '.csv': 'text/csv' };
const IMAGE_TYPES = { '.jpg': 'image/jpeg', '.jpeg': 'image/jpeg', '.png': 'image/png', '.heic': 'image/heic' };

/** Computers open a download by its extension, so a missing one is added and a wrong image extension is replaced. */
function correctExtension(fileName, detectedType) {
  const extension = path.extname(fileName);
  const namedType = IMAGE_TYPES[extension.toLowerCase()];
  if (extension && (!namedType || namedType === detectedType.mime)) return fileName;
  const correctedName = `${fileName.slice(0, fileName.length - extension.length)}.${detectedType.ext}`;
  return correctedName.length <= MAX_FILE_NAME_LENGTH ? correctedName : fileName;
}

/** Returns `{ mime, fileName }` for the content at `filePath`. The type that the client declared is never used. */
export async function identifyFile(filePath, fileName) {
  const detectedType = await fileTypeFromFile(filePath);
  if (detectedType) return { mime: detectedType.mime, fileName: correctExtension(fileName, detectedType) };
  return { mime: TEXT_TYPES[path.extname(fileName).toLowerCase()] ?? UNKNOWN_TYPE, fileName };
}
