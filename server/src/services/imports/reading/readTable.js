import { findHeaderRow, findTable, HEADER_SEARCH_ROWS } from '@wrenchbook/domain/imports/findTable.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@wrenchbook/domain/imports/importLimits.js';
import { appendRow } from './appendRow.js';
import { createFileError } from './createFileError.js';
import { readCsvRows } from './readCsvRows.js';
import { readWorkbookSheets } from './readWorkbookSheets.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

function cleanRows(sheetRows) {
  const rows = [];
  for (const { rowNumber, values } of sheetRows) appendRow(rows, rowNumber, values);
  return rows;
}

/** Of the sheets that have the key column, takes the one that is named for the collection, or else the first. */
async function readWorkbookRows(bytes, { fields, mapping, sheetNamePattern }) {
  const sheets = (await readWorkbookSheets(bytes)).filter((sheet) => sheet.rows.length > 0);
  const keyedSheets = sheets.filter(
    ({ rows }) => findHeaderRow(cleanRows(rows.slice(0, HEADER_SEARCH_ROWS)), fields, mapping)?.hasKey,
  );
  const candidates = keyedSheets.length > 0 ? keyedSheets : sheets;
  const sheet = candidates.find(({ name }) => sheetNamePattern.test(name)) ?? candidates[0];
  return { sheetName: sheet?.name, rows: cleanRows(sheet?.rows ?? []) };
}

/** Returns the result of `findTable` for a CSV or XLSX file, with `sheetName`, which is null for CSV. */
export async function readTable(bytes, options) {
  const { fields, mapping } = options;
  if (bytes.length > MAX_IMPORT_BYTES) throw createFileError('tooLarge');
  const { sheetName, rows } = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length))
    ? await readWorkbookRows(bytes, options)
    : { sheetName: null, rows: readCsvRows(bytes, fields, mapping) };
  if (rows.length === 0) throw createFileError('empty');

  const table = findTable(rows, fields, mapping);
  if (table.rows.length === 0) throw createFileError('empty');
  if (table.rows.length > MAX_IMPORT_ROWS) throw createFileError('tooManyRows');
  return { ...table, sheetName };
}
