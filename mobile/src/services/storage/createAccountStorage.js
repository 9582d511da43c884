import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';

/** The part of `keyValueStorage`, which has AsyncStorage's interface, that belongs to one account. */
export function createAccountStorage(keyValueStorage, accountKey) {
  const accountPrefix = `account:${accountKey}:`;
  const addPrefix = (key) => accountPrefix + key;

  async function listKeys(keyPrefix = '') {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(addPrefix(keyPrefix))).map((key) => key.slice(accountPrefix.length));
  }

  /** Returns null for a missing key. */
  async function getTexts(keys) {
    if (keys.length === 0) return [];
    const textsByKey = new Map(await keyValueStorage.multiGet(keys.map(addPrefix)));
    return keys.map((key) => textsByKey.get(addPrefix(key)) ?? null);
  }

  async function setJson(key, value) {
    try {
      await keyValueStorage.setItem(addPrefix(key), JSON.stringify(value));
    } catch (error) {
      throw new DomainError('storage_failed', `writing ${key} failed: ${error.message}`);
    }
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await keyValueStorage.multiRemove(keys.map(addPrefix));
  }

  return {
    listKeys,
    getTexts,
    getJson: async (key) => JSON.parse(await keyValueStorage.getItem(addPrefix(key))),
    listJson: async (keyPrefix) => (await getTexts(await listKeys(keyPrefix))).map((text) => JSON.parse(text)),
    setJson,
    removeKeys,
  };
}
