import { createValidationError } from '../errors/DomainError.js';
import { mergeValueMap } from '../mutations/mergeValueMap.js';
import * as types from '../schemas/fieldTypes.js';
import { validateValue } from '../schemas/validateValue.js';
import { normalizeSearchText } from '../values/text.js';

// A descriptor is a custom field definition or a question: `{ key, label, type, options, required }`.

const yesOrNo = types.flag.nullable().default(null);
const VALUE_SCHEMAS = {
  text: types.defineText(2000),
  number: types.measurement,
  date: types.calendarDate,
  bool: yesOrNo,
  yesno: yesOrNo,
};

export const descriptorKey = types
  .defineText(64)
  .matches(/^[A-Za-z0-9][\w-]*$/, { name: 'invalid', message: 'may contain only letters, digits, _ and -' })
  .test('invalid', 'is a reserved word', (key) => !key || !(key in Object.prototype));
export const descriptorOptions = types.defineSet(types.shortText, 100).nullable();

export function hasValue(value) {
  return value !== undefined && value !== null && value !== '';
}

/** Returns a key made from `label` that is not in `usedKeys`. */
export function deriveKey(label, usedKeys) {
  const words = normalizeSearchText(label).match(/[a-z0-9]+/g) ?? ['field'];
  const baseKey = words.join('_').slice(0, 56);
  let key = baseKey;
  for (let suffix = 2; usedKeys.includes(key) || key in Object.prototype; suffix += 1) key = `${baseKey}_${suffix}`;
  return key;
}

export function assertChoiceOptions(descriptor, field) {
  if (descriptor.type !== 'choice' || descriptor.options?.length > 0) return;
  throw createValidationError(field, 'required', 'must have at least one item for type choice');
}

export function getTypedValueSchema(descriptor) {
  return descriptor.type === 'choice' ? types.defineEnum(descriptor.options) : VALUE_SCHEMAS[descriptor.type];
}

/** Returns the normalized `value` for `descriptor`; numbers become decimal strings. */
export function validateTypedValue(descriptor, value, field) {
  return validateValue(getTypedValueSchema(descriptor), value, field);
}

/** Validates `changedValues` against `descriptors` and merges them into `currentValues`. */
export function mergeTypedValues(descriptors, currentValues, changedValues, mapField) {
  const validValues = {};
  for (const [key, value] of Object.entries(changedValues)) {
    if (value === currentValues?.[key]) continue;
    const field = `${mapField}.${key.slice(0, 64)}`;
    const descriptor = descriptors.find((candidate) => candidate.key === key);
    if (!descriptor && hasValue(value)) throw createValidationError(field, 'invalid', 'is not defined');
    validValues[key] = hasValue(value) ? validateTypedValue(descriptor, value, field) : null;
  }
  return mergeValueMap(currentValues, validValues);
}
