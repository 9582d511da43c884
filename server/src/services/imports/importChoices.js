import { createValidationError } from '@wrenchbook/domain/errors/DomainError.js';
import { FORMAT_OPTIONS } from '@wrenchbook/domain/imports/parseCell.js';
import { isPlainObject } from '@wrenchbook/domain/schemas/validateValue.js';
import { toComparisonKey } from '@wrenchbook/domain/values/text.js';

const JOINABLE_TYPES = ['text', 'identifier'];

function parseHeaderChoices(choices, allowedValues, parameter) {
  if (!isPlainObject(choices)) throw createValidationError(parameter, 'invalid', 'must be an object by column header');
  if (!Object.values(choices).every((value) => value === null || allowedValues.includes(value))) {
    throw createValidationError(parameter, 'oneOf', `values must be null or one of ${allowedValues.join(', ')}`);
  }
  return new Map(Object.entries(choices).map(([header, value]) => [toComparisonKey(header), value]));
}

/** Returns the user's `mapping` and `formats` as Maps by the comparison key of a header. */
export function parseImportChoices({ mapping, formats }, fields) {
  const fieldNames = fields.map((field) => field.name);
  return {
    mapping: parseHeaderChoices(mapping ?? {}, fieldNames, 'mapping'),
    formats: parseHeaderChoices(formats ?? {}, Object.values(FORMAT_OPTIONS).flat(), 'formats'),
  };
}

export function assertKnownHeaders(choices, headers) {
  const headerKeys = headers.map(toComparisonKey);
  for (const parameter of ['mapping', 'formats']) {
    const unknownKey = [...choices[parameter].keys()].find((key) => !headerKeys.includes(key));
    if (unknownKey === undefined) continue;
    throw createValidationError(
      parameter,
      'invalid',
      `names the header "${unknownKey.slice(0, 100)}", which the file lacks`,
    );
  }
}

/** Returns the faults of the columns that keep every row from being imported. */
export function listLayoutProblems({ matches }, keyName) {
  const problems = matches
    .filter(({ field, columnIndexes }) => columnIndexes.length > 1 && !JOINABLE_TYPES.includes(field.type))
    .map(({ field }) => ({ field: field.name, cause: 'severalColumns' }));
  if (!matches.some(({ field }) => field.isKey)) problems.push({ field: keyName, cause: 'missingColumn' });
  return problems;
}
