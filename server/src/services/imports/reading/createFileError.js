import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@wrenchbook/domain/imports/importLimits.js';

const SIZE_MESSAGES = {
  tooLarge: `file has more than ${MAX_IMPORT_BYTES} bytes (10 MB)`,
  tooManyRows: `file has more than ${MAX_IMPORT_ROWS} rows`,
  tooManyColumns: `file has more than ${MAX_IMPORT_COLUMNS} columns`,
  workbookTooLarge: 'file is a workbook that is too large once unpacked; save the sheet as CSV UTF-8',
};

const CONTENT_MESSAGES = {
  empty: 'file has no rows below a header row',
  notUtf8: 'file is not UTF-8 text; save it as "CSV UTF-8" or as an .xlsx workbook',
  unbalancedQuote: 'file has an unbalanced double quote',
  unreadableWorkbook: 'file is not a readable .xlsx workbook',
};

/** `cause` also names the user's message, `imports:file.<cause>`. */
export function createFileError(cause, rowNumber) {
  const code = cause in SIZE_MESSAGES ? 'file_too_large' : 'import_file_invalid';
  const message = (SIZE_MESSAGES[cause] ?? CONTENT_MESSAGES[cause]) + (rowNumber ? ` in row ${rowNumber}` : '');
  return new DomainError(code, message, { field: 'file', details: { cause, rowNumber } });
}
