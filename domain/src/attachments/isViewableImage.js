const VIEWABLE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** Whether the app, browsers and PDFs can all show the file as a picture. Any other file, HEIC too, is a download. */
export function isViewableImage({ mime }) {
  return VIEWABLE_IMAGE_TYPES.includes(mime);
}
