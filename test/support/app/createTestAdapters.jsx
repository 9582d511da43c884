import { EventEmitter } from 'node:events';
import { URL as NodeUrl } from 'node:url';
import { DeviceChoicePicker } from '@wrenchbook/mobile/services/device/DeviceChoicePicker.jsx';
import { Platform, View } from 'react-native';
import { createBlobFiles } from '../../../dev/createBlobFiles.js';
import { createMemoryStorage } from '../createMemoryStorage.js';
import { createTestMedia, createTestSharing } from './createTestMedia.jsx';

/** Stand-ins for the device adapters. `events` emits what the operating system would: network, link, alertPress. */
export function createTestAdapters() {
  const events = new EventEmitter();

  function subscribe(eventName, listener) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  const adapters = {
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    connectivity: { subscribe: ({ onNetworkChange }) => subscribe('network', onNetworkChange) },
    links: { subscribe: (onOpen) => subscribe('link', onOpen) },
    files: createBlobFiles({ createUri: NodeUrl.createObjectURL }),
    media: createTestMedia(),
    sharing: createTestSharing(),
    notifications: {
      requestPermission: jest.fn(),
      showAlert: jest.fn(),
      subscribeToPresses: (onPress) => subscribe('alertPress', onPress),
    },
    location: { getPosition: jest.fn() },
    map: { isAvailable: true, PinMap: (props) => <View testID="map" {...props} /> },
    datePicker: { isDialog: Platform.OS === 'android', Picker: (props) => <View testID="date-picker" {...props} /> },
    ChoicePicker: DeviceChoicePicker,
  };
  return { adapters, events };
}
