import { matchHeaders } from './matchHeaders.js';

export const HEADER_SEARCH_ROWS = 30;
const MAX_HEADER_LENGTH = 200;
const TOTAL_LABEL = /^((grand |sub)?totals?|totales|total general):?$/i;

// A row is `{ rowNumber, cells }`. A cell is trimmed text, or a number from a workbook. Empty rows are left out.

const countFilledCells = (row) => row.cells.filter((cell) => cell !== '').length;

/** Returns the cells of `row` as distinct texts, so that a mapping can name each column. */
function listUniqueHeaders(row) {
  const usedKeys = new Set();
  return row.cells.map((cell, index) => {
    let header = String(cell).slice(0, MAX_HEADER_LENGTH).replace(/\s+/g, ' ');
    while (header === '' || usedKeys.has(header.toLowerCase())) header = `${header} (${index + 1})`.trim();
    usedKeys.add(header.toLowerCase());
    return header;
  });
}

/** Orders the results of `findHeaderRow`, the likeliest header first. */
export function compareHeaderRows(first, second) {
  return second.matchCount - first.matchCount || second.filledCount - first.filledCount;
}

/** Returns `{ rowIndex, headers, matchCount, filledCount, hasKey }` for the row that names the most fields. */
export function findHeaderRow(rows, fields, mapping) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row, rowIndex) => {
    const headers = listUniqueHeaders(row);
    const matches = matchHeaders(headers, fields, mapping);
    const hasKey = matches.some(({ field }) => field.isKey);
    return { rowIndex, headers, matchCount: matches.length, filledCount: countFilledCells(row), hasKey };
  });
  // Titles are narrower than the table. Below the first full row, a cell that equals an alias is probably data.
  const fullCount = Math.max(...candidates.map((candidate) => candidate.filledCount));
  const firstFullIndex = candidates.findIndex((candidate) => candidate.filledCount === fullCount);
  const isPossible = ({ rowIndex, matchCount, filledCount, hasKey }) =>
    rowIndex <= firstFullIndex || (hasKey && (matchCount > 1 || filledCount === 1));
  return candidates.filter(isPossible).sort(compareHeaderRows)[0];
}

/** Sets `refusalCause` on the rows that cannot be records. */
function markUnusableRows(rows, columnCount) {
  const hasRegularRow = rows.some((row) => row.cells.length === columnCount);
  // An unquoted separator inside a value adds a cell and moves the later values into the wrong columns.
  const hasExtraCells = (row) => row.cells.slice(columnCount).some((cell) => hasRegularRow || cell !== '');
  const isTotal = (row) => row === rows.at(-1) && TOTAL_LABEL.test(row.cells.find((cell) => cell !== ''));
  return rows.map((row) => {
    if (isTotal(row)) return { ...row, refusalCause: 'totalRow' };
    return hasExtraCells(row) ? { ...row, refusalCause: 'extraCells' } : row;
  });
}

/** Returns `{ headerRowNumber, headers, hasKey, rows }`, without the titles above the header and repeats of it. */
export function findTable(rows, fields, mapping) {
  const { rowIndex, headers, hasKey } = findHeaderRow(rows, fields, mapping);
  const headerRow = rows[rowIndex];
  const isRepeatedHeader = (row) => headerRow.cells.every((cell, index) => cell === row.cells[index]);
  const dataRows = rows.slice(rowIndex + 1).filter((row) => !isRepeatedHeader(row));
  return { headerRowNumber: headerRow.rowNumber, headers, hasKey, rows: markUnusableRows(dataRows, headers.length) };
}
