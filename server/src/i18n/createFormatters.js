import { getMeasureUnit } from '@wrenchbook/domain/inventory/getMeasureUnit.js';
import { getTranslator } from './getTranslator.js';

const formattersByKey = new Map();

/** ICU emits thin and narrow no-break spaces, for which the PDF font has no glyph. */
function normalizeSpaces(text) {
  return text.replace(/[\u2009\u202f]/g, ' ');
}

function buildFormatters(language, timeZone) {
  const t = getTranslator(language, 'terms');
  const calendarDateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' });
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone });
  const timeFormat = new Intl.DateTimeFormat(language, { timeStyle: 'short', timeZone });
  const instantFormat = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeStyle: 'short', timeZone });
  const hoursFormat = new Intl.NumberFormat(language, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const quantityFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 10 });

  function formatAnswer({ type, value }) {
    if (type === 'yesno') return t(value ? 'yes' : 'no');
    return type === 'number' ? quantityFormat.format(value) : value;
  }

  return {
    /** `2027-03-01` gives `Mar 1, 2027` in every time zone. */
    formatDate: (calendarDate) => calendarDateFormat.format(new Date(calendarDate)),
    formatInstantDate: (instant) => dateFormat.format(new Date(instant)),
    formatTime: (instant) => normalizeSpaces(timeFormat.format(new Date(instant))),
    formatInstant: (instant) => normalizeSpaces(instantFormat.format(new Date(instant))),
    /** Names the day once when both instants fall on it: `Mar 1, 2027, 9:00 – 10:30 AM`. */
    formatTimeRange: (startsAt, endsAt) =>
      normalizeSpaces(instantFormat.formatRange(new Date(startsAt), new Date(endsAt))),
    /** Two decimals, without a unit. */
    formatHours: (hours) => hoursFormat.format(hours),
    formatQuantity: (quantity) => quantityFormat.format(quantity),
    formatQuantityWithUnit: (quantity, unit) =>
      [quantityFormat.format(quantity), getMeasureUnit(unit)].filter(Boolean).join(' '),
    formatAnswer,
    /** Keeps the decimals that the string has, trailing zeros included. */
    formatDecimal: (decimal) =>
      new Intl.NumberFormat(language, { minimumFractionDigits: decimal.split('.')[1]?.length }).format(decimal),
    /** The currency's usual decimals, or up to four for a unit price such as 0.035. */
    formatMoney: (amount, currency) =>
      new Intl.NumberFormat(language, { style: 'currency', currency, maximumFractionDigits: 4 }).format(amount),
  };
}

/**
 * Returns functions that turn stored values (ISO dates and instants, decimal strings) into text for users.
 * The result is cached, because constructing an `Intl.DateTimeFormat` is slow.
 */
export function createFormatters({ language, timeZone }) {
  const key = `${language} ${timeZone}`;
  if (!formattersByKey.has(key)) formattersByKey.set(key, buildFormatters(language, timeZone));
  return formattersByKey.get(key);
}
