import { File } from 'expo-file-system';
import { createMediaAdapter } from './createMediaAdapter.js';

export const deviceMedia = createMediaAdapter({ getFileSize: (uri) => new File(uri).size });
