import { createFormatters } from './createFormatters.js';

const english = createFormatters({ language: 'en', timeZone: 'America/Chicago' });
const spanish = createFormatters({ language: 'es', timeZone: 'Europe/Madrid' });

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])('formats a calendar date as the same day in %s', (timeZone) => {
  expect(createFormatters({ language: 'en', timeZone }).formatDate('2027-03-01')).toBe('Mar 1, 2027');
});

test('formats an instant in the time zone', () => {
  expect(english.formatInstant('2027-02-01T03:00:00Z')).toBe('Jan 31, 2027, 9:00 PM');
});

test('names the day of a time range once', () => {
  expect(english.formatTimeRange('2027-03-01T15:00:00Z', '2027-03-01T16:30:00Z')).toBe('Mar 1, 2027, 9:00 – 10:30 AM');
});

test('uses a decimal comma in Spanish', () => {
  expect(spanish.formatHours('1.5')).toBe('1,50');
});

test('keeps the third decimal of a unit price', () => {
  expect(english.formatMoney('0.035', 'USD')).toBe('$0.035');
});
