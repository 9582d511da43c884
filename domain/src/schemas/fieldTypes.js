import Big from 'big.js';
import { array, boolean, number, object, string } from 'yup';
import { isCalendarDate, isInstant, isTimeZone } from '../values/dates.js';
import {
  isAmbiguousDecimal,
  parseDecimal,
  serializeHours,
  serializeMoney,
  serializeQuantity,
} from '../values/decimals.js';
import { ID_PATTERN } from '../values/ids.js';

// Every type accepts null until `.required()` is added, and reads blank text as null.
// `meta.kind` tells storage, filters and exports how to treat the value.

export const LANGUAGES = ['en', 'es'];
const MAX_DECIMAL = 999_999_999;

const toLowerCase = (text) => text.toLowerCase();
const toUpperCase = (text) => text.toUpperCase();

/** Outside decimals, a number passes as text only when it is a safe integer: JSON rounds a longer serial. */
function isTextInput(input, kind) {
  return typeof input === 'string' || (kind === 'decimal' ? Number.isFinite(input) : Number.isSafeInteger(input));
}

/** `normalizeText` receives the trimmed text, and never a value of another type. */
function defineString(kind, normalizeText = (text) => text) {
  return string()
    .nullable()
    .transform((text, input) => (isTextInput(input, kind) ? normalizeText(text.trim()) || null : input))
    .typeError('must be a string')
    .meta({ kind });
}

export function defineText(maxLength, normalizeText) {
  return defineString('text', normalizeText).max(maxLength, 'must have at most ${max} characters');
}

function addTest(schema, name, message, isValid) {
  return schema.test({ name, message, skipAbsent: true, test: (value) => isValid(value) });
}

function defineDecimal(serialize, { min = 0, max = MAX_DECIMAL, isZeroAllowed = true } = {}) {
  function checkDecimal(value, { createError }) {
    const decimal = parseDecimal(value);
    if (isAmbiguousDecimal(value)) {
      return createError({ type: 'ambiguousDecimal', message: 'has a comma that may be a decimal or thousands mark' });
    }
    if (!decimal) return createError({ type: 'decimal', message: 'must be a decimal number' });
    if (!isZeroAllowed && decimal.lte(0)) return createError({ type: 'positive', message: 'must be greater than 0' });
    if (decimal.lt(min)) return createError({ type: 'minValue', message: `must be at least ${min}`, params: { min } });
    if (decimal.gt(max)) return createError({ type: 'maxValue', message: `must be at most ${max}`, params: { max } });
    return true;
  }

  function normalizeDecimal(text) {
    const decimal = parseDecimal(text);
    return decimal ? serialize(decimal) : text;
  }

  return defineString('decimal', normalizeDecimal)
    .typeError('must be a decimal number')
    .test({ name: 'decimal', skipAbsent: true, test: checkDecimal });
}

export function defineInteger(min, max) {
  return number()
    .nullable()
    .transform((value, originalValue) => (originalValue === '' ? null : value))
    .typeError('must be an integer')
    .integer('must be an integer')
    .min(min, 'must be at least ${min}')
    .max(max, 'must be at most ${max}')
    .meta({ kind: 'integer' });
}

export function defineEnum(values) {
  return defineString('text').oneOf(values, 'must be one of ${values}').meta({ values });
}

/**
 * The id of a row of `entity`. `onDelete` says what deleting that row does to the referring row:
 * `restrict` refuses, `cascade` deletes it and `clear` sets the field to null.
 */
export function defineReference(entity, onDelete = 'restrict') {
  return id.meta({ references: entity, onDelete });
}

/** An array of `itemSchema` values, empty by default. */
export function defineList(itemSchema, maxLength, kind = 'json') {
  return array(itemSchema.required())
    .typeError('must be an array')
    .max(maxLength, 'must have at most ${max} items')
    .default(() => [])
    .meta({ kind });
}

/** An array of distinct strings. */
export function defineSet(itemSchema, maxLength, kind = 'textList') {
  return defineList(itemSchema, maxLength, kind).transform((value) =>
    Array.isArray(value) ? [...new Set(value.map((item) => itemSchema.cast(item, { assert: false })))] : value,
  );
}

/** An object with exactly the keys of `shape`; other keys are dropped. */
export function defineObject(shape) {
  return object(shape).noUnknown().typeError('must be an object');
}

export const id = defineString('id', toLowerCase).matches(ID_PATTERN, { name: 'id', message: 'must be a UUID' });
export const userIds = defineSet(id, 50, 'idList').meta({ references: 'user' });
export const shortText = defineText(200);
export const longText = defineText(10_000);
export const email = defineText(254, toLowerCase).email('must be an email address');
export const flag = boolean().typeError('must be true or false').default(false).meta({ kind: 'boolean' });
export const language = defineEnum(LANGUAGES);
export const timeZone = addTest(shortText, 'timeZone', 'must be an IANA time zone', isTimeZone);
export const currency = defineString('text', toUpperCase).matches(/^[A-Z]{3}$/, {
  name: 'currency',
  message: 'must be a three-letter currency code',
});
export const color = defineString('text', toUpperCase).matches(/^#[0-9A-F]{6}$/, {
  name: 'color',
  message: 'must be a color as #RRGGBB',
});

export const calendarDate = addTest(defineString('date'), 'date', 'must be a date as YYYY-MM-DD', isCalendarDate);
export const instant = addTest(
  defineString('instant', (text) => (isInstant(text) ? new Date(text).toISOString() : text)),
  'date',
  'must be an ISO 8601 instant with a time zone',
  isInstant,
);

export const money = defineDecimal(serializeMoney);
export const signedMoney = defineDecimal(serializeMoney, { min: -MAX_DECIMAL });
export const hours = defineDecimal(serializeHours);
export const positiveHours = defineDecimal(serializeHours, { isZeroAllowed: false });
export const quantity = defineDecimal(serializeQuantity);
export const positiveQuantity = defineDecimal(serializeQuantity, { isZeroAllowed: false });
export const signedQuantity = defineDecimal(serializeQuantity, { min: -MAX_DECIMAL });

const serializeMeasurement = (value) => new Big(value).round(6).toFixed();
export const measurement = defineDecimal(serializeMeasurement, { min: -1e15, max: 1e15 });
export const latitude = defineDecimal(serializeMeasurement, { min: -90, max: 90 });
export const longitude = defineDecimal(serializeMeasurement, { min: -180, max: 180 });

/** A JSON object that rules write. */
export const details = object().nullable().default(null).meta({ kind: 'json' });

/** A JSON object that updates merge by key. A null value removes its key. */
export const valueMap = object()
  .typeError('must be an object')
  .default(() => ({}))
  .meta({ kind: 'json', isMergedByKey: true });
