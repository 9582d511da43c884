import { delMany, get, getMany, keys, set } from 'idb-keyval';

/** IndexedDB, because localStorage holds only about 5 MB. */
export const browserKeyValueStorage = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  getAllKeys: () => keys(),
  multiGet: async (someKeys) => (await getMany(someKeys)).map((value, index) => [someKeys[index], value ?? null]),
  multiRemove: (someKeys) => delMany(someKeys),
};

export const browserSecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
