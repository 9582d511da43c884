import { BrowserChoicePicker } from './BrowserChoicePicker.jsx';
import { browserDatePicker } from './browserDatePicker.jsx';
import { createBrowserFiles } from './browserFiles.js';
import { browserLocation, browserMap } from './browserMap.jsx';
import { browserMedia } from './browserMedia.jsx';
import { browserSharing } from './browserSharing.js';
import { browserKeyValueStorage, browserSecureStorage } from './browserStorage.js';

const browserConnectivity = {
  subscribe({ onNetworkChange, onForeground }) {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('online', () => onNetworkChange(true), { signal });
    window.addEventListener('offline', () => onNetworkChange(false), { signal });
    window.addEventListener('focus', onForeground, { signal });
    return () => controller.abort();
  },
};

/** The page's own query parameters stand in for a deep link's. */
const browserLinks = {
  subscribe(onOpen) {
    onOpen(Object.fromEntries(new URLSearchParams(location.search)));
  },
};

const browserNotifications = {
  requestPermission: async () => {},
  showAlert: async ({ title }) => console.info(`A phone would show an alert: ${title}`),
  subscribeToPresses: () => {},
};

/** Browser stand-ins for the device adapters. */
export async function createBrowserAdapters() {
  return {
    keyValueStorage: browserKeyValueStorage,
    secureStorage: browserSecureStorage,
    connectivity: browserConnectivity,
    links: browserLinks,
    files: await createBrowserFiles(),
    media: browserMedia,
    sharing: browserSharing,
    notifications: browserNotifications,
    location: browserLocation,
    map: browserMap,
    datePicker: browserDatePicker,
    ChoicePicker: BrowserChoicePicker,
  };
}
