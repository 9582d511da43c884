import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const DEFAULT_PREFERENCES = {
  // system, light or dark.
  themeMode: 'system',
  // Null follows the device.
  language: null,
  // Null uses the address that the build was configured with.
  serverUrl: null,
  lastEmail: '',
  // The single-use token of the last link that signed in.
  usedLinkToken: null,
};

/** The settings of this device. Change them with `setState`; `persist.rehydrate()` loads the stored ones. */
export function createPreferencesStore(keyValueStorage) {
  const storage = createJSONStorage(() => keyValueStorage);
  return createStore(
    persist(() => DEFAULT_PREFERENCES, { name: 'preferences', version: 1, storage, skipHydration: true }),
  );
}
