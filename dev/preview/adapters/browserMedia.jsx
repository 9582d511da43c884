import { createMediaAdapter } from '@wrenchbook/mobile/services/device/createMediaAdapter.js';
import { fetchBlob } from '../../createBlobFiles.js';

/** Expo's camera, pickers and image manipulator have browser implementations, which return object URLs. */
export const browserMedia = createMediaAdapter({ getFileSize: async (uri) => (await fetchBlob(uri)).size });
