import { deviceMedia } from '@wrenchbook/mobile/services/device/deviceMedia.js';

/** Expo's camera and pickers have browser implementations. */
export const browserMedia = deviceMedia;
