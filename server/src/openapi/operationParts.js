import { ERROR_STATUSES } from '@wrenchbook/domain/errors/errorCatalog.js';
import { convertInputSchema } from './convertYupSchema.js';
import { ANY_OBJECT, describeObject, ID, referToSchema, TEXT } from './jsonSchemas.js';

export const ID_PARAMETER = { name: 'id', in: 'path', required: true, schema: ID };

export const IDEMPOTENCY_KEY_PARAMETER = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A request that repeats an earlier key changes nothing again.',
  schema: { ...TEXT, maxLength: 200 },
};

export const ERROR_SCHEMA = describeObject(
  { code: { ...TEXT, enum: Object.keys(ERROR_STATUSES) }, message: TEXT },
  {
    field: { ...TEXT, description: 'The field or parameter at fault.' },
    details: ANY_OBJECT,
    status: { type: 'integer', description: 'The HTTP status of a rejected mutation.' },
  },
);

export const ERROR_RESPONSE = {
  description:
    '400 invalid input, 401 no valid token, 403 role not allowed, 404 missing or not readable, ' +
    '409 business rule, 413 too large, 429 rate limit, 5xx server failure.',
  content: describeJson(describeObject({ error: referToSchema('Error') })),
};

export function describeJson(schema) {
  return { 'application/json': { schema } };
}

export function describeJsonBody(schema) {
  return { required: true, content: describeJson(schema) };
}

/** Returns an operation's `responses`: the successful one, and the error format for every other status. */
export function describeResponses(status, description, content) {
  return {
    [status]: { description, ...(content && { content }) },
    default: { $ref: '#/components/responses/Error' },
  };
}

export function describeJsonResponses(status, description, schema) {
  return describeResponses(status, description, describeJson(schema));
}

/** Returns one query parameter for each key of the yup object `querySchema`. */
export function describeQueryParameters(querySchema, descriptions = {}) {
  const { properties, required = [] } = convertInputSchema(querySchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name) && schema.default === undefined,
    ...(descriptions[name] && { description: descriptions[name] }),
    schema,
  }));
}

export function describeMultipartBody(schema) {
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

export function describeCollectionParameter(collections) {
  return { name: 'collection', in: 'path', required: true, schema: { ...TEXT, enum: collections } };
}
