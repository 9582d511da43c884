import { HEADER_SEARCH_ROWS } from '@wrenchbook/domain/imports/findTable.js';
import { unescapeFormula } from '@wrenchbook/domain/imports/formulaEscape.js';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@wrenchbook/domain/imports/importLimits.js';
import { createFileError } from './createFileError.js';

const ZERO_WIDTH_SPACES = /[\u200b\ufeff]/g;
const NO_BREAK_SPACE = '\u00a0';

function cleanCell(value) {
  if (typeof value === 'number') return value;
  return unescapeFormula(value.replace(ZERO_WIDTH_SPACES, '').replaceAll(NO_BREAK_SPACE, ' ').trim()).normalize('NFC');
}

/** Adds `{ rowNumber, cells }` to `rows` unless all `values` are empty. Throws as soon as a limit is passed. */
export function appendRow(rows, rowNumber, values) {
  const cells = values.map(cleanCell);
  const lastFilledIndex = cells.findLastIndex((cell) => cell !== '');
  if (lastFilledIndex < 0) return;
  if (lastFilledIndex >= MAX_IMPORT_COLUMNS) throw createFileError('tooManyColumns');
  if (rows.length >= MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS) throw createFileError('tooManyRows');
  rows.push({ rowNumber, cells: cells.slice(0, MAX_IMPORT_COLUMNS) });
}
