import { getCalendarDate } from './dates.js';
import { calculateLineAmount, sumDecimals } from './decimals.js';
import { deriveId } from './ids.js';
import { buildSearchText, includesAllTerms, splitSearchTerms } from './text.js';

test('deriveId keeps returning the ids that databases already store', () => {
  const stockId = deriveId('stock', '11111111-1111-4111-8111-111111111111', '22222222-2222-4222-8222-222222222222');

  expect(stockId).toBe('63333339-3836-5561-b663-353064623861');
});

test('deriveId returns distinct ids for long keys that differ only at the end', () => {
  const ids = Array.from({ length: 1000 }, (_, index) => deriveId('request', 'x'.repeat(200), index));

  expect(new Set(ids).size).toBe(1000);
});

test('a line amount is rounded half up', () => {
  expect(calculateLineAmount('0.5', '2.01')).toBe('1.01');
});

test('a sum of decimals is exact', () => {
  expect(sumDecimals(['0.1', '0.2', null]).toString()).toBe('0.3');
});

test.each([
  ['America/Chicago', '2027-01-31'],
  ['Pacific/Auckland', '2027-02-01'],
])('03:00 UTC on February 1 falls in %s on %s', (timeZone, expectedDate) => {
  expect(getCalendarDate('2027-02-01T03:00:00Z', timeZone)).toBe(expectedDate);
});

test("an unknown time zone gives the date in the device's zone", () => {
  const localNoon = new Date(2027, 1, 1, 12).toISOString();

  expect(getCalendarDate(localNoon, 'Europe/Unknown')).toBe('2027-02-01');
});

test.each([
  ['helene', 'Hélène', true],
  ['LODZ холод', 'Холод Łódź', true],
  ["o'brien", 'O’Brien', true],
  ['harbor bakery', 'Harbor Market', false],
])('the query %j matching %j is %s', (query, text, expected) => {
  expect(includesAllTerms(buildSearchText([text]), splitSearchTerms(query))).toBe(expected);
});
