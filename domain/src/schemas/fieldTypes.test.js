import { captureError } from '../../test/domainErrors.js';
import * as types from './fieldTypes.js';
import { validateValue } from './validateValue.js';

test.each([
  ['quantity', '2,5', '2.5'],
  ['quantity', ' 2.50 ', '2.5'],
  ['quantity', ',5', '0.5'],
  ['quantity', '0,125', '0.125'],
  ['quantity', '3.', '3'],
  ['quantity', 2.5, '2.5'],
  ['signedQuantity', '−4', '-4'],
  ['signedQuantity', '+4', '4'],
  ['money', '1.234,50', '1234.50'],
  ['money', '1,234.50', '1234.50'],
  ['money', '1 234,50', '1234.50'],
  ['money', '1’234.50', '1234.50'],
  ['money', '1,234,567', '1234567.00'],
  ['money', '0.035', '0.035'],
  ['hours', '1.005', '1.01'],
  ['latitude', '41,8781', '41.8781'],
  ['shortText', '  Dairy walk-in ', 'Dairy walk-in'],
  ['shortText', '   ', null],
  ['shortText', 40512, '40512'],
  ['shortText', 'Холод 🧊', 'Холод 🧊'],
  ['email', ' Ines@Example.COM ', 'ines@example.com'],
  ['currency', 'eur', 'EUR'],
  ['color', '#0a3d6e', '#0A3D6E'],
  ['calendarDate', '2028-02-29', '2028-02-29'],
  ['instant', '2027-01-11T09:00-06:00', '2027-01-11T15:00:00.000Z'],
])('%s reads %j as %j', (type, input, expected) => {
  expect(validateValue(types[type], input, 'value')).toBe(expected);
});

test.each([
  ['money', '1,234', 'ambiguousDecimal'],
  ['money', '1,2,3', 'decimal'],
  ['money', '12 34', 'decimal'],
  ['money', '1.23E+17', 'decimal'],
  ['money', '-1', 'minValue'],
  ['money', '1000000000', 'maxValue'],
  ['money', true, 'invalid'],
  ['positiveQuantity', '0.0001', 'positive'],
  ['latitude', 91, 'maxValue'],
  ['shortText', true, 'invalid'],
  ['shortText', 2 ** 60, 'invalid'],
  ['shortText', 'a\0b', 'characters'],
  ['shortText', '\ud83e', 'characters'],
  ['id', {}, 'invalid'],
  ['id', '42', 'id'],
  ['email', ['a@example.com'], 'invalid'],
  ['email', 'ines@', 'email'],
  ['currency', 'dollars', 'currency'],
  ['color', 'navy', 'color'],
  ['timeZone', 'Mars/Olympus', 'timeZone'],
  ['timeZone', 'AET', 'timeZone'],
  ['timeZone', '+05:00', 'timeZone'],
  ['language', 'fr', 'oneOf'],
  ['flag', 'maybe', 'invalid'],
  ['calendarDate', '2027-02-29', 'date'],
  ['calendarDate', '0000-01-01', 'date'],
  ['calendarDate', '2027-13-01', 'date'],
  ['calendarDate', '2027-01-00', 'date'],
  ['instant', '2027-02-30T09:00:00Z', 'date'],
  ['instant', '2027-01-11T09:00:00', 'date'],
  ['valueMap', { toString: 1 }, 'invalid'],
  ['valueMap', { a: [[[[[[1]]]]]] }, 'invalid'],
])('%s refuses %j by the rule %s', (type, input, rule) => {
  const error = captureError(() => validateValue(types[type], input, 'value'));

  expect(error).toMatchObject({ code: 'validation_failed', field: 'value', details: { rule } });
});

test('text over its limit reports the limit', () => {
  const error = captureError(() => validateValue(types.shortText, 'a'.repeat(201), 'name'));

  expect(error.details).toEqual({ rule: 'maxLength', max: 200 });
});

test('a list over its limit reports a count of items', () => {
  const error = captureError(() => validateValue(types.defineSet(types.shortText, 2), ['a', 'b', 'c'], 'tags'));

  expect(error.details).toEqual({ rule: 'maxItems', max: 2 });
});

test('an integer field refuses a fraction', () => {
  const error = captureError(() => validateValue(types.defineInteger(0, 9), 1.5, 'leadDays'));

  expect(error.details.rule).toBe('integer');
});

test('a set drops items that are equal once normalized', () => {
  expect(validateValue(types.defineSet(types.shortText, 5), ['pump', ' pump '], 'tags')).toEqual(['pump']);
});

test('a million digits followed by a letter are refused', () => {
  const error = captureError(() => validateValue(types.money, `${'1'.repeat(1_000_000)}x`, 'price'));

  expect(error.details.rule).toBe('decimal');
});
