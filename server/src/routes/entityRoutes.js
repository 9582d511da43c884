import { getRow, listRows } from '../services/rows/readRows.js';
import { createRow, deleteRow, updateRow } from '../services/rows/writeRows.js';
import { COLLECTIONS } from './collections.js';

function getWriteOptions(request) {
  return { idempotencyKey: request.headers['idempotency-key'] };
}

function registerCollectionRoutes(app, context, collection, entity) {
  const path = `/api/v1/${collection}`;

  app.get(path, (request) => listRows(context, request.actor, entity, request.query));

  app.get(`${path}/:id`, (request) => getRow(context, request.actor, entity, request.params.id));

  // Creating an API key has its own route, which also returns the secret.
  if (entity !== 'apiKey') {
    app.post(path, async (request, reply) => {
      const row = await createRow(context, request.actor, entity, request.body, getWriteOptions(request));
      return reply.code(201).send(row);
    });
  }

  app.patch(`${path}/:id`, (request) =>
    updateRow(context, request.actor, entity, request.params.id, request.body, getWriteOptions(request)),
  );

  app.delete(`${path}/:id`, async (request, reply) => {
    await deleteRow(context, request.actor, entity, request.params.id, getWriteOptions(request));
    return reply.code(204).send();
  });
}

export function registerEntityRoutes(app, context) {
  for (const [collection, entity] of COLLECTIONS) registerCollectionRoutes(app, context, collection, entity);

  app.get('/api/v1/company', (request) => getRow(context, request.actor, 'company', request.actor.companyId));

  app.patch('/api/v1/company', (request) =>
    updateRow(context, request.actor, 'company', request.actor.companyId, request.body, getWriteOptions(request)),
  );
}
