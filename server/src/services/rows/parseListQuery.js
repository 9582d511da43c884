import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { createForbiddenError, createValidationError } from '@wrenchbook/domain/errors/DomainError.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { validateObject, validateValue } from '@wrenchbook/domain/schemas/validateValue.js';
import { splitSearchTerms } from '@wrenchbook/domain/values/text.js';
import { object } from 'yup';
import { decodePageCursor, DEFAULT_PAGE_SIZE } from './pagination.js';

const MAX_SEARCH_TERMS = 10;

export const listOptionsSchema = object({
  limit: types.defineInteger(1, 1000).default(DEFAULT_PAGE_SIZE).required(),
  cursor: types.shortText,
  order: types.defineEnum(['asc', 'desc']).default('asc').required(),
  q: types.shortText,
});

const ITEM_SCHEMAS = { idList: types.id, textList: types.shortText };
const RANGE_OPERATORS = { From: '>=', To: '<=' };

/** `dueDateFrom` and `dueDateTo` are the inclusive bounds of the date or instant field `dueDate`. */
function findFilterTarget(entity, parameter) {
  for (const field of getEntityDefinition(entity).fieldList) {
    if (field.name === parameter && field.kind !== 'json') return { field };
    const suffix = Object.keys(RANGE_OPERATORS).find((candidate) => parameter === field.name + candidate);
    if (suffix && ['date', 'instant'].includes(field.kind)) return { field, rangeOperator: RANGE_OPERATORS[suffix] };
  }
  throw createValidationError(parameter.slice(0, 100), 'invalid', `is not a filter of ${entity}`);
}

/** A repeated parameter matches any of its values, and an empty one matches null. */
function parseFilter(actor, entity, parameter, input) {
  const { field, rangeOperator } = findFilterTarget(entity, parameter);
  const { name, kind, schema } = field;
  if (!canRead(actor.role, entity, name)) throw createForbiddenError(actor, `filter on ${entity}.${name}`, parameter);

  const parseValue = (value) => validateValue((ITEM_SCHEMAS[kind] ?? schema).required(), value, parameter);
  if (rangeOperator) return { field: name, operator: rangeOperator, value: parseValue(input) };
  if (ITEM_SCHEMAS[kind]) return { field: name, operator: 'overlaps', value: [input].flat().map(parseValue) };
  if (input === '') return { field: name, operator: 'is', value: null };
  return { field: name, operator: 'in', value: [input].flat().map(parseValue) };
}

/** Converts a collection's query parameters to the options of `selectRowPage`. */
export function parseListQuery(actor, entity, query) {
  const { limit, cursor, order, q, ...filterParameters } = validateObject(listOptionsSchema, { ...query }, 'query');
  return {
    limit,
    order,
    after: decodePageCursor(cursor),
    searchTerms: splitSearchTerms(q ?? '').slice(0, MAX_SEARCH_TERMS),
    filters: Object.entries(filterParameters).map(([parameter, input]) => parseFilter(actor, entity, parameter, input)),
  };
}
