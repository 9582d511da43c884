import { CameraView, useCameraPermissions } from 'expo-camera';
import * as DocumentPicker from 'expo-document-picker';

export const deviceMedia = {
  CameraView,
  useCameraPermissions,

  /** Returns `[{ uri, fileName, mime, sizeBytes }]`, which is empty when the user cancels. */
  async pickDocuments({ isMultiple = false } = {}) {
    const { assets } = await DocumentPicker.getDocumentAsync({ multiple: isMultiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      fileName: name,
      mime: mimeType ?? 'application/octet-stream',
      sizeBytes: size,
    }));
  },
};
