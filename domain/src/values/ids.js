import uuidModule from 'react-native-uuid';

// The package is transpiled CommonJS: Node's ESM loader yields its exports object, Babel yields the default export.
const uuid = uuidModule.default ?? uuidModule;

const ID_NAMESPACE = uuid.parse('6f1c2d0e-8a55-4b7e-9c43-2f7d9b1e5a60');
export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function isId(value) {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export function createId() {
  return uuid.v4();
}

/** Returns the same UUID for the same `keys` on the phone and on the server. */
export function deriveId(...keys) {
  return uuid.v5(keys.join(':'), ID_NAMESPACE);
}
