import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceConnectivity } from '#network/deviceConnectivity.js';
import { DeviceChoicePicker } from './DeviceChoicePicker.jsx';
import { deviceDatePicker } from './deviceDatePicker.jsx';
import { deviceFiles } from './deviceFiles.js';
import { createDeviceLinks } from './deviceLinks.js';
import { deviceLocation } from './deviceLocation.js';
import { deviceMap } from './deviceMap.jsx';
import { deviceMedia } from './deviceMedia.js';
import { createDeviceNotifications } from './deviceNotifications.js';
import { deviceSecureStorage } from './deviceSecureStorage.js';
import { deviceSharing } from './deviceSharing.js';

/** Everything that only a phone provides. `<App>` reaches it through these adapters alone. */
export function createDeviceAdapters() {
  return {
    keyValueStorage: AsyncStorage,
    secureStorage: deviceSecureStorage,
    connectivity: deviceConnectivity,
    links: createDeviceLinks(),
    files: deviceFiles,
    media: deviceMedia,
    sharing: deviceSharing,
    notifications: createDeviceNotifications(),
    location: deviceLocation,
    map: deviceMap,
    datePicker: deviceDatePicker,
    ChoicePicker: DeviceChoicePicker,
  };
}
