import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { MAX_PUSH_MUTATIONS } from '@wrenchbook/domain/sync/syncScope.js';
import {
  allowNull,
  ANY_OBJECT,
  BOOLEAN,
  describeArray,
  describeObject,
  ID,
  INSTANT,
  INTEGER,
  referToSchema,
  TEXT,
} from '../jsonSchemas.js';
import { describeJsonBody, describeJsonResponses, describeResponses, ID_PARAMETER } from '../operationParts.js';

const ENTITY_NAMES = ENTITY_DEFINITIONS.map((definition) => definition.name);

const changes = describeObject(
  {},
  {
    ...Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, describeArray(referToSchema(entity))])),
    equipmentHistory: {
      ...describeArray(describeObject({ id: ID, workOrders: describeArray(ANY_OBJECT) })),
      description: 'For technicians: the last finished work orders of the equipment with this `id`.',
    },
  },
);

const pullPage = describeObject(
  {
    cursor: TEXT,
    hasMore: BOOLEAN,
    scopeKey: { ...TEXT, description: 'When it changes, discard the cache and pull from the start.' },
    changes,
    deletions: { ...ANY_OBJECT, additionalProperties: describeArray(ID), description: 'Row ids by entity.' },
  },
  { workOrderCount: { ...INTEGER, description: 'The number of work orders in scope, on the last page.' } },
);

const mutation = describeObject(
  {
    id: { ...ID, description: 'A repeated id returns the recorded result.' },
    entity: { ...TEXT, enum: ENTITY_NAMES },
    action: { ...TEXT, enum: ['create', 'update', 'delete'] },
    rowId: ID,
  },
  {
    fields: { ...ANY_OBJECT, description: 'The changed fields.' },
    baseVersion: INTEGER,
    baseFields: { ...ANY_OBJECT, description: 'The values of `fields` before the edit.' },
    occurredAt: INSTANT,
  },
);

const mutationResult = describeObject(
  { id: allowNull(TEXT), status: { ...TEXT, enum: ['applied', 'rejected'] } },
  { error: referToSchema('Error') },
);

export const SYNC_PATHS = {
  '/sync': {
    get: {
      tags: ['sync'],
      operationId: 'pullChanges',
      summary: 'Pull the next page of changes',
      parameters: [{ name: 'since', in: 'query', description: 'The last `cursor`; omit it at first.', schema: TEXT }],
      responses: describeJsonResponses(200, 'One page.', pullPage),
    },
    post: {
      tags: ['sync'],
      operationId: 'pushMutations',
      summary: 'Apply mutations in order',
      description: 'A rejected mutation does not stop the others.',
      requestBody: describeJsonBody(
        describeObject(
          { mutations: { ...describeArray(mutation), maxItems: MAX_PUSH_MUTATIONS } },
          { cursor: { ...TEXT, description: 'The last pulled cursor.' } },
        ),
      ),
      responses: describeJsonResponses(
        200,
        'One result per mutation.',
        describeObject({ results: describeArray(mutationResult) }),
      ),
    },
  },
  '/sync/work-order-ids': {
    get: {
      tags: ['sync'],
      operationId: 'listScopeWorkOrderIds',
      summary: 'List the ids of the work orders that a device holds',
      responses: describeJsonResponses(200, 'The ids.', describeObject({ ids: describeArray(ID) })),
    },
  },
  '/sync/work-orders/{id}': {
    parameters: [ID_PARAMETER],
    get: {
      tags: ['sync'],
      operationId: 'getWholeWorkOrder',
      summary: 'Read a work order with its children',
      responses: describeJsonResponses(200, 'Rows by entity.', describeObject({ changes })),
    },
  },
  '/sync/events': {
    get: {
      tags: ['sync'],
      operationId: 'subscribeToChanges',
      summary: 'Open a WebSocket for change notifications',
      description:
        'Send `{ "token": "…" }` first. The server then sends `{ "type": "changed" }` after each change in the ' +
        'company. Close code 4401 means that the token is not valid.',
      security: [],
      responses: describeResponses(101, 'The connection is a WebSocket.'),
    },
  },
};
