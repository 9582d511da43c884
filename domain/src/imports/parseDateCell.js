import { addCalendarDays, isCalendarDate } from '../values/dates.js';
import { normalizeSearchText } from '../values/text.js';

const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];
const TIME_SUFFIX = /[t\s]\d{1,2}:\d{2}.*$/;
const FILLER_WORDS =
  /\b(del?|of|(mon|tue|wed|thu|fri|sat|sun)[a-z]*|lunes|martes|miercoles|jueves|viernes|sabado|domingo)\b/g;
/** Spreadsheets store a date as the number of days since this one. The pattern covers 1954 to 2091. */
const SERIAL_DAY_ZERO = '1899-12-30';
const SERIAL_DAY = /^[2-6]\d{4}([.,]\d+)?$/;
const FIRST_SHORT_YEAR_OF_1900S = 70;

function findMonthNumber(word) {
  return MONTH_NAMES.findIndex((names) => word.length >= 3 && names.some((name) => name.startsWith(word))) + 1;
}

/** Returns `[year, month, day]`. Only `format` tells the day from the month when both are numbers before the year. */
function orderParts([first, second, third], format) {
  if (first.length === 4 && !findMonthNumber(first)) return [first, findMonthNumber(second) || second, third];
  if (findMonthNumber(first)) return [third, findMonthNumber(first), second];
  if (findMonthNumber(second)) return [third, findMonthNumber(second), first];
  return format === 'dayFirst' ? [third, second, first] : [third, first, second];
}

function expandYear(year) {
  if (year.length !== 2) return year;
  return (Number(year) < FIRST_SHORT_YEAR_OF_1900S ? '20' : '19') + year;
}

/** Returns `YYYY-MM-DD`, or undefined when `text` is no date in `format`: dayFirst or monthFirst. */
export function parseDateCell(text, format) {
  if (SERIAL_DAY.test(text)) return addCalendarDays(SERIAL_DAY_ZERO, Number.parseInt(text, 10));
  const parts = normalizeSearchText(text)
    .replace(TIME_SUFFIX, '')
    .replace(FILLER_WORDS, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .match(/[a-z]+|\d+/g);
  if (parts?.length !== 3) return undefined;
  const [year, month, day] = orderParts(parts, format);
  const calendarDate = `${expandYear(year)}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(calendarDate) ? calendarDate : undefined;
}
