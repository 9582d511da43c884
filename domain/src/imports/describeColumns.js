import { isId } from '../values/ids.js';
import { toComparisonKey } from '../values/text.js';
import { matchHeaders } from './matchHeaders.js';
import { FORMAT_OPTIONS, parseInEachFormat } from './parseCell.js';

const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 80;
const EXPORT_HEADERS = ['id', 'createdAt', 'updatedAt'];
const NO_FORMAT = { format: null, formatOptions: [], isAmbiguous: false };

/** A value that fits only one format, such as 23/1/27 or 1.234,50, settles its column unless another contradicts it. */
function inferFormat(texts, type, chosenFormat, defaultFormat) {
  const formatOptions = FORMAT_OPTIONS[type];
  if (formatOptions.includes(chosenFormat)) return { format: chosenFormat, formatOptions, isAmbiguous: false };

  const readings = texts.map((text) => parseInEachFormat(text, type));
  if (!readings.some(([first, second]) => first && second && first !== second)) return NO_FORMAT;
  const provenFormats = formatOptions.filter((format, index) =>
    readings.some((pair) => pair[index] && !pair[1 - index]),
  );
  const format = provenFormats.length === 1 ? provenFormats[0] : defaultFormat;
  return { format, formatOptions, isAmbiguous: format === null };
}

function describeColumn(table, index, field, formats) {
  const header = table.headers[index];
  const cells = [...new Set(table.rows.map((row) => row.cells[index] ?? ''))].filter((cell) => cell !== '');
  const sampleValues = cells.slice(0, SAMPLE_COUNT).map((cell) => String(cell).slice(0, SAMPLE_LENGTH));
  const column = { header, field: field?.name ?? null, sampleValues };
  if (!FORMAT_OPTIONS[field?.type]) return { ...column, ...NO_FORMAT };

  const texts = cells.filter((cell) => typeof cell === 'string');
  // Our own exports use a decimal point, unless a spreadsheet has saved them again with commas.
  const isOwnExport = EXPORT_HEADERS.every((name) => table.headers.includes(name));
  const hasDecimalPoint = isOwnExport && field.type === 'decimal' && !texts.some((text) => text.includes(','));
  const chosenFormat = formats.get(toComparisonKey(header));
  return { ...column, ...inferFormat(texts, field.type, chosenFormat, hasDecimalPoint ? 'decimalPoint' : null) };
}

/**
 * Returns `{ matches, columns }`: the result of `matchHeaders`, and for each column its field, samples and format.
 * `mapping` and `formats` are the user's choices, as Maps by the comparison key of a header.
 */
export function describeColumns(table, fields, { mapping, formats }) {
  const hasOwnIds = ([index]) => table.rows.some((row) => isId(row.cells[index]));
  const matches = matchHeaders(table.headers, fields, mapping).filter(
    ({ field, columnIndexes }) => field.type !== 'id' || hasOwnIds(columnIndexes),
  );
  const columns = table.headers.map((header, index) => {
    const match = matches.find(({ columnIndexes }) => columnIndexes.includes(index));
    return describeColumn(table, index, match?.field, formats);
  });
  return { matches, columns };
}
