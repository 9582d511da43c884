import { DomainError } from '../errors/DomainError.js';
import { validateValue } from '../schemas/validateValue.js';
import { parseCell } from './parseCell.js';

/** Returns `{ value }`, `{ problem }`, or `{}` when the field's cells are empty. */
function parseField(cells, { field, columnIndexes }, columns) {
  const results = columnIndexes.map((index) => parseCell(cells[index] ?? '', field, columns[index].format));
  const cause = results.find((result) => result.cause)?.cause;
  if (cause) return { problem: { field: field.name, cause } };

  const parts = results.map((result) => result.value).filter((value) => value !== undefined);
  if (parts.length === 0) return field.isKey ? { problem: { field: field.name, cause: 'missingValue' } } : {};
  const value = parts.length === 1 ? parts[0] : parts.join(field.separator ?? ' ');
  try {
    return { value: field.schema ? validateValue(field.schema, value, field.name) : value };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { problem: { field: field.name, error } };
  }
}

/**
 * Returns `row` with `values`, by field name, and `problems`. A problem is `{ field, cause }`, or `{ field, error }`
 * with the DomainError of a rule.
 */
export function parseRow(row, { matches, columns }) {
  if (row.refusalCause) return { ...row, values: {}, problems: [{ field: null, cause: row.refusalCause }] };
  const values = {};
  const problems = [];
  for (const match of matches) {
    const { value, problem } = parseField(row.cells, match, columns);
    if (problem) problems.push(problem);
    else if (value !== undefined) values[match.field.name] = value;
  }
  return { ...row, values, problems };
}
