import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_KEYS = { '-1': 'common:yesterday', 0: 'common:today', 1: 'common:tomorrow' };
const DAY_PERIOD_SUFFIX = /\D+$/;

/** A calendar date is read as local midnight, so it is the same day in every time zone. */
const toDate = (value) => (typeof value === 'string' ? parseISO(value) : value);

function createDateFormatters(locale, t) {
  const dateFormat = new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  const monthDayFormat = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });

  const formatDate = (value) => dateFormat.format(toDate(value));
  const formatTime = (value) => timeFormat.format(toDate(value)).replace(/\s/g, '\u00a0');

  /** `Jan 6`, with the year when it is not the current one. */
  function formatShortDate(value) {
    const date = toDate(value);
    return date.getFullYear() === new Date().getFullYear() ? monthDayFormat.format(date) : formatDate(date);
  }

  /** `Today`, `Yesterday`, `Tomorrow` or the short date. */
  function formatDay(value) {
    const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(toDate(value), new Date())];
    return key ? t(key) : formatShortDate(value);
  }

  /** `9:00 – 11:00 AM` */
  function formatTimeRange(start, end) {
    const [startText, endText] = [formatTime(start), formatTime(end)];
    const isSamePeriod = startText.match(DAY_PERIOD_SUFFIX)?.[0] === endText.match(DAY_PERIOD_SUFFIX)?.[0];
    return `${isSamePeriod ? startText.replace(DAY_PERIOD_SUFFIX, '') : startText} – ${endText}`;
  }

  const formatDayTime = (value) => `${formatDay(value)}, ${formatTime(value)}`;

  /** `Today, 9:00 – 11:00 AM`, with both days when they differ. */
  function formatDayTimeRange(start, end) {
    if (differenceInCalendarDays(toDate(end), toDate(start)) !== 0)
      return `${formatDayTime(start)} – ${formatDayTime(end)}`;
    return `${formatDay(start)}, ${formatTimeRange(start, end)}`;
  }

  /** The time alone for an instant of today, else the day too. */
  function formatInstant(value) {
    return differenceInCalendarDays(toDate(value), new Date()) === 0 ? formatTime(value) : formatDayTime(value);
  }

  return {
    formatDate,
    formatShortDate,
    formatDay,
    formatTime,
    formatTimeRange,
    formatDayTime,
    formatDayTimeRange,
    formatInstant,
  };
}

function createNumberFormatters(locale) {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
  const hoursFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const moneyFormats = new Map();

  const formatWith = (format, value) => format.format(Number(String(value ?? 0))).replace('-', '−');
  const formatNumber = (value) => formatWith(numberFormat, value);

  function formatMoney(value, currency) {
    if (!moneyFormats.has(currency)) {
      moneyFormats.set(
        currency,
        new Intl.NumberFormat(locale, { style: 'currency', currency, maximumFractionDigits: 4 }),
      );
    }
    return formatWith(moneyFormats.get(currency), value);
  }

  return {
    formatNumber,
    formatMoney,
    formatQuantity: (value, unit) => (unit ? `${formatNumber(value)}\u00a0${unit}` : formatNumber(value)),
    formatHours: (value) => `${formatWith(hoursFormat, value)}\u00a0h`,
  };
}

/** Returns functions that turn stored values (ISO dates and instants, decimal strings, Bigs) into text for users. */
export function createFormatters(locale, t) {
  return { locale, ...createDateFormatters(locale, t), ...createNumberFormatters(locale) };
}
