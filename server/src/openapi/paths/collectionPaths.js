import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { COLLECTIONS } from '../../routes/collections.js';
import { listOptionsSchema } from '../../services/rows/parseListQuery.js';
import { convertOutputSchema } from '../convertYupSchema.js';
import { describeCreateBody, describeRow, describeUpdateBody, listWriteRoles } from '../entitySchemas.js';
import { allowNull, describeArray, describeObject, referToSchema, TEXT, toSchemaName } from '../jsonSchemas.js';
import {
  describeJsonBody,
  describeJsonResponses,
  describeQueryParameters,
  describeResponses,
  ID_PARAMETER,
  IDEMPOTENCY_KEY_PARAMETER,
} from '../operationParts.js';

const LIST_OPTION_DESCRIPTIONS = {
  limit: 'The number of rows in a page.',
  cursor: 'The `nextCursor` of the previous page.',
  order: 'By `createdAt`.',
  q: 'Words that must all occur in the row, whatever their letter case or accents.',
};

function describeFilterParameters({ name, kind, schema }) {
  if (kind === 'json' || name === 'companyId') return [];
  const fieldSchema = convertOutputSchema(schema.required());
  const valueSchema = fieldSchema.items ?? fieldSchema;
  const boundNames = ['date', 'instant'].includes(kind) ? [`${name}From`, `${name}To`] : [];
  return [
    { name, in: 'query', schema: describeArray(valueSchema) },
    ...boundNames.map((boundName) => ({ name: boundName, in: 'query', schema: valueSchema })),
  ];
}

function describeRoles(roles) {
  return `Roles: ${roles.join(', ')}.`;
}

function describeList({ name, fieldList, readRoles }, tag) {
  const page = describeObject({ items: describeArray(referToSchema(name)), nextCursor: allowNull(TEXT) });
  return {
    tags: [tag],
    operationId: `list${toSchemaName(name)}`,
    summary: 'List rows',
    description: describeRoles(readRoles),
    parameters: [
      ...describeQueryParameters(listOptionsSchema, LIST_OPTION_DESCRIPTIONS),
      ...fieldList.flatMap(describeFilterParameters),
    ],
    responses: describeJsonResponses(200, 'One page. `nextCursor` is null on the last page.', page),
  };
}

function describeGet({ name, readRoles }, tag) {
  return {
    tags: [tag],
    operationId: `get${toSchemaName(name)}`,
    summary: 'Read a row',
    description: describeRoles(readRoles),
    responses: describeJsonResponses(200, 'The row.', referToSchema(name)),
  };
}

function describeWrite({ name }, action, tag) {
  return {
    tags: [tag],
    operationId: action + toSchemaName(name),
    description: describeRoles(listWriteRoles(name, action)),
    parameters: [IDEMPOTENCY_KEY_PARAMETER],
  };
}

function describeCreatedRow(definition) {
  if (definition.name !== 'apiKey') return referToSchema(definition.name);
  const key = { ...TEXT, description: 'The Bearer token. No later response has it.' };
  return describeObject({ ...describeRow(definition).properties, key });
}

function describeCreate(definition, tag) {
  return {
    ...describeWrite(definition, 'create', tag),
    summary: 'Create a row',
    requestBody: describeJsonBody(describeCreateBody(definition)),
    responses: describeJsonResponses(201, 'The new row.', describeCreatedRow(definition)),
  };
}

function describeUpdate(definition, tag) {
  return {
    ...describeWrite(definition, 'update', tag),
    summary: 'Change fields of a row',
    requestBody: describeJsonBody(describeUpdateBody(definition)),
    responses: describeJsonResponses(200, 'The changed row.', referToSchema(definition.name)),
  };
}

function describeDelete(definition, tag) {
  return {
    ...describeWrite(definition, 'delete', tag),
    summary: 'Delete a row',
    responses: describeResponses(204, 'The row is deleted.'),
  };
}

/** Whether any role may run `action` through the collection of `entity`. If not, the route always answers 403. */
function isCollectionAction(entity, action) {
  if (entity === 'attachment' && action === 'create') return false;
  return listWriteRoles(entity, action).length > 0;
}

function listPathEntries([collection, entity]) {
  const definition = getEntityDefinition(entity);
  const collectionPath = {
    get: describeList(definition, collection),
    ...(isCollectionAction(entity, 'create') && { post: describeCreate(definition, collection) }),
  };
  const rowPath = {
    parameters: [ID_PARAMETER],
    get: describeGet(definition, collection),
    ...(isCollectionAction(entity, 'update') && { patch: describeUpdate(definition, collection) }),
    ...(isCollectionAction(entity, 'delete') && { delete: describeDelete(definition, collection) }),
  };
  return [
    [`/api/v1/${collection}`, collectionPath],
    [`/api/v1/${collection}/{id}`, rowPath],
  ];
}

export function buildCollectionPaths() {
  const company = getEntityDefinition('company');
  return {
    '/api/v1/company': { get: describeGet(company, 'company'), patch: describeUpdate(company, 'company') },
    ...Object.fromEntries([...COLLECTIONS].flatMap(listPathEntries)),
  };
}
