import { ValidationError } from 'yup';
import { createRequiredError, createValidationError } from '../errors/DomainError.js';

const MAX_NESTING_DEPTH = 6;

const REQUIRED_ERROR_TYPES = ['required', 'optionality', 'nullable'];
// PostgreSQL cannot store a NUL character or half of a surrogate pair. With the `u` flag, whole pairs do not match.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Refuses input that cannot be stored, and keys such as `toString` that would shadow `Object.prototype`. */
export function assertStorable(value, field, depth = 0) {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw createValidationError(field, 'characters', 'contains a NUL character or an unpaired surrogate');
  }
  if (value === null || typeof value !== 'object') return;
  if (depth >= MAX_NESTING_DEPTH) {
    throw createValidationError(field, 'invalid', `is nested deeper than ${MAX_NESTING_DEPTH} levels`);
  }
  for (const [key, item] of Object.entries(value)) {
    if (key in Object.prototype) throw createValidationError(field, 'invalid', `has the reserved key ${key}`);
    assertStorable(key, field);
    assertStorable(item, field, depth + 1);
  }
}

function getRule(yupError) {
  const isNumber = typeof yupError.params?.value === 'number';
  if (yupError.type === 'typeError') return yupError.params.type === 'number' ? 'integer' : 'invalid';
  if (yupError.type === 'min') return isNumber ? 'minValue' : 'minLength';
  if (yupError.type === 'max' && Array.isArray(yupError.params.value)) return 'maxItems';
  if (yupError.type === 'max') return isNumber ? 'maxValue' : 'maxLength';
  return yupError.type;
}

function convertYupError(yupError, field) {
  if (REQUIRED_ERROR_TYPES.includes(yupError.type)) return createRequiredError(field);
  const { min, max } = yupError.params ?? {};
  return createValidationError(field, getRule(yupError), yupError.message, { min, max });
}

function runSchema(schema, value, getField) {
  try {
    return schema.validateSync(value, { disableStackTrace: true });
  } catch (error) {
    throw ValidationError.isError(error) ? convertYupError(error, getField(error.path ?? '')) : error;
  }
}

/** Returns `value` in its normalized form, or throws `validation_failed` naming `field`. */
export function validateValue(schema, value, field) {
  assertStorable(value, field);
  return runSchema(schema, value, (path) => (/^\w/.test(path) ? `${field}.${path}` : `${field}${path}`));
}

/** Like `validateValue` for an object schema: errors name the failing key, or `objectName` for a non-object. */
export function validateObject(schema, value, objectName = 'body') {
  if (!isPlainObject(value)) throw createValidationError(objectName, 'invalid', 'must be an object');
  for (const [key, item] of Object.entries(value)) {
    assertStorable({ [key]: null }, objectName);
    assertStorable(item, key);
  }
  return runSchema(schema, value, (path) => path || objectName);
}

export function isPlainObject(value) {
  return value !== null && typeof value === 'object' && !Array.isArray(value);
}
