import fc from 'fast-check';

const nestValue = (depth, wrapValue) => Array.from({ length: depth }).reduce(wrapValue, 1);

const WRONG_TYPES = [
  null,
  true,
  0,
  -1,
  1.5,
  '',
  ' ',
  'text',
  [],
  [null],
  ['a', 'b'],
  [{}],
  {},
  { a: 1 },
  { length: 1 },
];
const RESERVED_NAMES = ['constructor', '__proto__', { toString: 1 }, { valueOf: null }, { constructor: 'a' }];
const SPECIAL_TEXTS = [
  '\0',
  'a\0b',
  ['\0'],
  { '\0': 1 },
  '\ud800',
  '\r\nBcc: a',
  "';--",
  '%',
  '\\',
  '?',
  '${path}',
  '{{a}}',
];
const HUGE_VALUES = [2 ** 31, 2 ** 63, -1e308, 5e-324, 999_999_999, '1e999', 'NaN', '9'.repeat(400), 'ﷺ'.repeat(200)];
const IMPOSSIBLE_DATES = [
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '2027-13-01T00:00:00Z',
  '2027-01-01T25:61:00Z',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59Z',
  '+275760-09-13T00:00:00Z',
];
const DEEP_VALUES = [nestValue(500, (value) => [value]), nestValue(500, (value) => ({ a: value }))];

/** An endless stream of values that are invalid, or extreme, for most fields. */
export const badValueStream = fc.infiniteStream(
  fc.oneof(
    ...[WRONG_TYPES, RESERVED_NAMES, SPECIAL_TEXTS, HUGE_VALUES, IMPOSSIBLE_DATES, DEEP_VALUES].map((values) => ({
      arbitrary: fc.constantFrom(...values),
      weight: values.length,
    })),
    { arbitrary: fc.jsonValue({ stringUnit: 'binary' }), weight: 5 },
  ),
);

/** Returns copies of `input` in which one value, at any depth, is replaced by the next of `badValues`. */
export function listCorruptions(input, badValues) {
  if (input === null || typeof input !== 'object') return [];
  const replaceValue = (key, value) => (Array.isArray(input) ? input.with(key, value) : { ...input, [key]: value });
  return Object.entries(input).flatMap(([key, value]) =>
    [badValues.next().value, ...listCorruptions(value, badValues)].map((badValue) => replaceValue(key, badValue)),
  );
}

/** Returns an object whose `names` are undefined: JSON omits them until `listCorruptions` replaces one. */
export function buildOmittedValues(names) {
  return Object.fromEntries(names.map((name) => [name, undefined]));
}
