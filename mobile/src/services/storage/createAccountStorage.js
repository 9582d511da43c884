import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';

async function runWrite(description, write) {
  try {
    await write();
  } catch (error) {
    throw new DomainError('storage_failed', `${description} failed: ${error.message}`);
  }
}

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

  function setJson(key, value) {
    return runWrite(`writing ${key}`, () => keyValueStorage.setItem(addPrefix(key), JSON.stringify(value)));
  }

  async function removeKeys(keys) {
    if (keys.length === 0) return;
    await runWrite(`removing ${keys.length} keys`, () => keyValueStorage.multiRemove(keys.map(addPrefix)));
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
