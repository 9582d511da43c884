import Big from 'big.js';
import { parseDecimalWithMark } from '../values/decimals.js';
import { isId } from '../values/ids.js';
import { normalizeSearchText } from '../values/text.js';
import { parseDateCell } from './parseDateCell.js';

/** The two ways in which a column of each type can be written. */
export const FORMAT_OPTIONS = { date: ['dayFirst', 'monthFirst'], decimal: ['decimalPoint', 'decimalComma'] };

const SPREADSHEET_PRECISION = 15;
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
/** Spreadsheets drop digits from 1E+11 on, so a larger exponent is not read as a number. */
const SMALL_EXPONENT_NUMBER = /^-?\d([.,]\d+)?E[+-]?0?\d$/i;
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?(REF|VALUE|VALOR|NAME|NOMBRE|NUM|NULL|DIV\/0)[!?]|#{3,})$/;
/** NUL, or the replacement character that another program has put in place of a letter it could not read. */
const GARBLED_CHARACTER = /[\0\ufffd]/;
const CURRENCY = /\b(USD|EUR|GBP|CAD|AUD|NZD|CHF|MXN|COP|ARS|CLP|PEN)\b|[A-Z]{0,2}\p{Sc}/gu;
const BOOLEAN_CHOICES = { true: ['yes', 'y', '1', 'x', 'sí', 's', 'verdadero'], false: ['no', 'n', '0', 'falso'] };

function parseDecimalCell(text, format) {
  if (SMALL_EXPONENT_NUMBER.test(text)) return new Big(text.replace(',', '.')).toFixed();
  const signedText = text
    .replace(CURRENCY, '')
    .trim()
    .replace(/^\((.+)\)$/, '-$1')
    .replace(/^(.+)-$/, '-$1')
    .replace(/^-\s+/, '-');
  return parseDecimalWithMark(signedText, format === 'decimalComma' ? ',' : '.')?.toFixed();
}

/** `choices` maps each value to its other spellings. */
function findChoice(text, choices) {
  const values = Object.keys(choices);
  const isSpelling = (spelling) => normalizeSearchText(spelling) === normalizeSearchText(text);
  return values.includes(text) ? text : values.find((value) => [value, ...choices[value]].some(isSpelling));
}

function parseBoolean(text) {
  const choice = findChoice(text, BOOLEAN_CHOICES);
  return choice && choice === 'true';
}

/** Returns the value of `text`, a date or a decimal, in each of `formats`: undefined where it is invalid. */
export function parseInEachFormat(text, type, formats = FORMAT_OPTIONS[type]) {
  return formats.map((format) => (type === 'date' ? parseDateCell(text, format) : parseDecimalCell(text, format)));
}

function parseFormattedText(text, type, format) {
  const readings = new Set(parseInEachFormat(text, type, format ? [format] : undefined).filter(Boolean));
  if (readings.size === 0) return { cause: type === 'date' ? 'invalidDate' : 'invalidNumber' };
  if (readings.size > 1) return { cause: type === 'date' ? 'ambiguousDate' : 'ambiguousNumber' };
  return { value: [...readings][0] };
}

function toResult(value, cause) {
  return value === undefined ? { cause } : { value };
}

const TEXT_PARSERS = {
  text: (text) => ({ value: text }),
  identifier: (text) => (SHORTENED_NUMBER.test(text) ? { cause: 'shortenedNumber' } : { value: text }),
  // Ids from another system match no row.
  id: (text) => (isId(text) ? { value: text.toLowerCase() } : {}),
  date: (text, field, format) => parseFormattedText(text, 'date', format),
  decimal: (text, field, format) => parseFormattedText(text, 'decimal', format),
  coordinate: (text) => parseFormattedText(text.replace(',', '.'), 'decimal', 'decimalPoint'),
  choice: (text, field) => toResult(findChoice(text, field.choices), 'invalidChoice'),
  boolean: (text) => toResult(parseBoolean(text), 'invalidBoolean'),
  // An export has the time of archiving here.
  archived: (text) => toResult(parseInEachFormat(text, 'date').some(Boolean) || parseBoolean(text), 'invalidBoolean'),
};

/** Returns `{ value }`, `{ cause }` for a cell that cannot be used, or `{}` for one without a value. */
export function parseCell(cell, field, format) {
  if (cell === '') return {};
  if (typeof cell === 'string') {
    if (GARBLED_CHARACTER.test(cell)) return { cause: 'garbledText' };
    return FORMULA_ERROR.test(cell) ? { cause: 'formulaError' } : TEXT_PARSERS[field.type](cell, field, format);
  }
  if (Math.abs(cell) >= 10 ** SPREADSHEET_PRECISION) return { cause: 'shortenedNumber' };
  const text = new Big(cell.toPrecision(SPREADSHEET_PRECISION)).toFixed();
  return TEXT_PARSERS[field.type](text, field, field.type === 'decimal' ? 'decimalPoint' : format);
}
