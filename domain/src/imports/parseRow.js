import { DomainError } from '../errors/DomainError.js';
import { validateValue } from '../schemas/validateValue.js';
import { parseCell } from './parseCell.js';

/** A key without one is a placeholder or a ruler, such as `?` or `-----`. */
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns `{ value }`, `{ problem }`, or `{}` when the field's cells are empty. */
function parseField(cells, { field, columnIndexes }, columns) {
  const results = columnIndexes.map((index) => parseCell(cells[index] ?? '', field, columns[index].format));
  const cause = results.find((result) => result.cause)?.cause;
  if (cause) return { problem: { field: field.name, cause } };

  const parts = results.map((result) => result.value).filter((value) => value !== undefined);
  if (field.isKey && !LETTER_OR_DIGIT.test(parts.join('')))
    return { problem: { field: field.name, cause: 'missingValue' } };
  if (parts.length === 0) return {};
  return { value: parts.length === 1 ? parts[0] : parts.join(field.separator ?? ' ') };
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

/** Returns a problem for each of `values` that its field's schema refuses. A mutation reports only the first. */
export function listSchemaProblems(values, fields) {
  const problems = [];
  for (const { name, schema } of fields.filter((field) => field.schema && field.name in values)) {
    try {
      validateValue(schema, values[name], name);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      problems.push({ field: name, error });
    }
  }
  return problems;
}
