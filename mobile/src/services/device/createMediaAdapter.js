import { format } from 'date-fns/format';
import { CameraView, useCameraPermissions } from 'expo-camera';
import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const PHOTO_ENCODING = { maxSide: 2048, saveOptions: { format: SaveFormat.JPEG, compress: 0.8 }, mime: 'image/jpeg' };
const LOGO_ENCODING = { maxSide: 512, saveOptions: { format: SaveFormat.PNG }, mime: 'image/png' };

/** The camera and the system's pickers. A file is `{ uri, fileName, mime, sizeBytes }`. */
export function createMediaAdapter({ getFileSize }) {
  /** Decoding applies the EXIF orientation, so the result is upright. It has no metadata, such as a position. */
  async function encodeImage(sourceUri, fileName, { maxSide, saveOptions, mime }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxSide) {
      context.resize(original.width > original.height ? { width: maxSide } : { height: maxSide });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync(saveOptions);
    for (const nativeObject of [image, original, context]) nativeObject.release();
    return { uri, fileName, mime, sizeBytes: await getFileSize(uri) };
  }

  async function describeDocument({ uri, name, mimeType }) {
    return { uri, fileName: name, mime: mimeType ?? 'application/octet-stream', sizeBytes: await getFileSize(uri) };
  }

  return {
    CameraView,
    useCameraPermissions,

    /** Returns the image at `uri` as a JPEG file of at most 2,048 pixels a side. */
    preparePhoto: ({ uri }) => encodeImage(uri, `IMG_${format(new Date(), 'yyyyMMdd_HHmmss')}.jpg`, PHOTO_ENCODING),

    /** Returns `[{ uri }]`, which is empty when the user cancels. The system's photo picker needs no permission. */
    async pickPhotos() {
      const { assets } = await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true });
      return assets ?? [];
    },

    /** Returns a PNG file that keeps the image's transparency, or null when the user cancels. */
    async pickLogo() {
      const { assets } = await ImagePicker.launchImageLibraryAsync();
      return assets ? encodeImage(assets[0].uri, 'logo.png', LOGO_ENCODING) : null;
    },

    /** Returns the chosen files: none when the user cancels. */
    async pickDocuments({ isMultiple = false, mime = '*/*' } = {}) {
      const options = { type: mime, multiple: isMultiple, copyToCacheDirectory: true };
      const { assets } = await DocumentPicker.getDocumentAsync(options);
      return Promise.all((assets ?? []).map(describeDocument));
    },
  };
}
