import { createFormatters } from './createFormatters.js';

const english = createFormatters('en-US', (key) => key);
const spanish = createFormatters('es-ES', (key) => key);

test('a time range within one half of the day names AM once', () => {
  expect(english.formatTimeRange('2025-01-13T09:00', '2025-01-13T11:00')).toBe('9:00 – 11:00\u00a0AM');
});

test('a time range across noon names both halves', () => {
  expect(english.formatTimeRange('2025-01-13T11:00', '2025-01-13T13:00')).toBe('11:00\u00a0AM – 1:00\u00a0PM');
});

test('hours have the decimal mark of the locale', () => {
  expect(spanish.formatHours('1.5')).toBe('1,50\u00a0h');
});

test('a unit price keeps up to four decimals', () => {
  expect(english.formatMoney('0.035', 'USD')).toBe('$0.035');
});

test('a negative quantity has a minus sign and its unit', () => {
  expect(english.formatQuantity('-0.5', 'lb')).toBe('−0.5\u00a0lb');
});
