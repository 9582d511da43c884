import { compareHeaderRows, findHeaderRow, HEADER_SEARCH_ROWS } from '@wrenchbook/domain/imports/findTable.js';
import { MAX_IMPORT_COLUMNS } from '@wrenchbook/domain/imports/importLimits.js';
import Papa from 'papaparse';
import { appendRow } from './appendRow.js';
import { createFileError } from './createFileError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
/** The most rows that a spreadsheet can write, counting empty ones. */
const MAX_SHEET_ROWS = 2 ** 20 + 1;

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileError('notUtf8');
  }
}

/** The delimiter is the one that gives the best header row. Counting cells would be misled by titles and by `1,5`. */
function findDelimiter(text, fields, mapping) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse(text.slice(0, SAMPLE_LENGTH), { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
    const rows = data
      .slice(0, HEADER_SEARCH_ROWS)
      .map((values) => ({ cells: values.slice(0, MAX_IMPORT_COLUMNS).map((value) => value.trim()) }));
    return rows.length > 0 ? [{ delimiter, ...findHeaderRow(rows, fields, mapping) }] : [];
  });
  return candidates.sort(compareHeaderRows)[0]?.delimiter ?? DELIMITERS[0];
}

/** The parser keeps the quotes of a value that follows a space, as in `F1, "Filter"`. */
function removePaddedQuotes(value) {
  return value.match(/^ +"(.*)"$/)?.[1].replaceAll('""', '"') ?? value;
}

/** Returns the rows that are not empty, numbered as a spreadsheet shows them. */
export function readCsvRows(bytes, fields, mapping) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: findDelimiter(text, fields, mapping),
    newline: '\n',
    // The fast mode splits the whole text before the first row, so the row limit could not stop it.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (rowNumber > MAX_SHEET_ROWS) throw createFileError('tooManyRows');
      if (errors.length > 0) throw createFileError('unbalancedQuote', rowNumber);
      appendRow(rows, rowNumber, data.map(removePaddedQuotes));
    },
  });
  return rows;
}
