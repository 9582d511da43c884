import { tzOffset } from '@date-fns/tz';
import { escapeFormula } from '@wrenchbook/domain/imports/formulaEscape.js';
import { addMinutes } from 'date-fns/addMinutes';

/** Text that a spreadsheet would change into a number or a date: 00123, a long serial, 12E3, 3-4 or 3/8. */
const NUMBER_LIKE_TEXT = /^(0\d+|\d{12,}|\d+E[+-]?\d+|\d{1,2}[-/]\d{1,4})$/i;

/** A trailing tab keeps number-like text as it is, and an import trims it. */
export function formatTextCell(text) {
  return NUMBER_LIKE_TEXT.test(text) ? `${text}\t` : escapeFormula(text);
}

/** Returns `YYYY-MM-DD HH:mm:ss` in `timeZone`, which spreadsheets read as a date and time. */
export function formatInstantCell(instant, timeZone) {
  const date = new Date(instant);
  const localDate = addMinutes(date, tzOffset(timeZone, date));
  return localDate.toISOString().slice(0, 19).replace('T', ' ');
}
