import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const CALENDAR_DATE_PATTERN = /^(19|2\d)\d{2}-(0[1-9]|1[0-2])-\d{2}$/;
const INSTANT_PATTERN = /^(19|2\d)\d{2}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d{1,9})?)?(Z|[+-]\d{2}:\d{2})$/;

const dateFormatsByTimeZone = new Map();

export function isCalendarDate(text) {
  // Date reads a day past the month's end, such as February 30, as a day of the next month.
  return CALENDAR_DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(-2));
}

export function isInstant(text) {
  return INSTANT_PATTERN.test(text) && isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

/** Returns `YYYY-MM-DD` for the day that `date` shows in its own time zone. */
export function toCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

function getDateFormat(timeZone) {
  if (!dateFormatsByTimeZone.has(timeZone)) {
    // An older phone can lack a newer zone, such as Europe/Kyiv. The device's own zone is then the nearest.
    const knownTimeZone = isTimeZone(timeZone) ? timeZone : undefined;
    const options = { timeZone: knownTimeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    dateFormatsByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return dateFormatsByTimeZone.get(timeZone);
}

/**
 * Returns the `YYYY-MM-DD` day on which `instant` falls in `timeZone`.
 * It formats the date directly, because Hermes lacks the offset formats that @date-fns/tz needs.
 */
export function getCalendarDate(instant, timeZone) {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countCalendarDays(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Offsets such as `+05:00` and abbreviations such as `CET` are refused, because PostgreSQL reads them differently. */
export function isTimeZone(name) {
  if (!/^(UTC$|GMT$|[a-z].{3})/i.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
