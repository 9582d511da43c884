import { toComparisonKey } from '../values/text.js';
import { normalizeHeader } from './normalizeHeader.js';

/** A currency or a format after a header, as in `Cost ($)`, `Price (EUR)` and `Sale date (dd/mm/yyyy)`. */
const UNIT_SUFFIX = /\s*\((\p{Sc}|[a-z]{3}|[dmya/.-]{6,10})\)$/iu;

/** A custom field does not take the header of a built-in field; an export names it by its key then. */
function listAliases(field, fields) {
  if (!field.customKey) return [...field.aliases, field.name].map(normalizeHeader);
  const isReserved = fields.some(({ name }) => normalizeHeader(name) === normalizeHeader(field.label));
  return (isReserved ? [field.name] : [field.name, field.label]).map(normalizeHeader).filter(Boolean);
}

function matchesAlias(header, alias) {
  return header.normalizedText === alias || header.normalizedBaseText === alias;
}

/**
 * Returns `[{ field, columnIndexes }]` for the fields that have columns. `mapping` is the user's Map from a header's
 * comparison key to a field name, or to null to skip the column. The other columns are matched by their aliases.
 */
export function matchHeaders(headerTexts, fields, mapping = new Map()) {
  const headers = headerTexts.map((text, index) => ({
    index,
    mappedName: mapping.get(toComparisonKey(text)),
    normalizedText: normalizeHeader(text),
    normalizedBaseText: normalizeHeader(text.replace(UNIT_SUFFIX, '')),
  }));
  let freeHeaders = headers.filter((header) => header.mappedName === undefined);

  function takeHeaders(field) {
    const mappedHeaders = headers.filter((header) => header.mappedName === field.name);
    if (mappedHeaders.length > 0 && !field.takesAllAliases) return mappedHeaders;

    const candidates = [...freeHeaders, ...mappedHeaders];
    const matches = listAliases(field, fields).flatMap((alias) =>
      candidates.filter((header) => matchesAlias(header, alias)),
    );
    const takenHeaders = field.takesAllAliases ? [...new Set([...matches, ...mappedHeaders])] : matches.slice(0, 1);
    freeHeaders = freeHeaders.filter((header) => !takenHeaders.includes(header));
    return takenHeaders;
  }

  // The company's own field names come before the common aliases.
  return [...fields.filter((field) => field.customKey), ...fields.filter((field) => !field.customKey)]
    .map((field) => ({ field, columnIndexes: takeHeaders(field).map((header) => header.index) }))
    .filter(({ columnIndexes }) => columnIndexes.length > 0);
}
