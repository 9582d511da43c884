import { MAX_PUSH_MUTATIONS } from '@wrenchbook/domain/sync/syncScope.js';
import { createValidationError } from '@wrenchbook/domain/errors/DomainError.js';
import { getWholeWorkOrder, listScopeWorkOrderIds, pullChangesAsJson } from '../services/sync/pullChanges.js';
import { pushMutations } from '../services/sync/pushMutations.js';

const MAX_PUSH_BYTES = 10 * 1024 * 1024;

/** Each mutation is validated on its own later, so that an invalid one does not refuse the others. */
function readMutations(body) {
  const mutations = body?.mutations;
  if (Array.isArray(mutations) && mutations.length <= MAX_PUSH_MUTATIONS) return mutations;
  throw createValidationError('mutations', 'invalid', `must be an array of at most ${MAX_PUSH_MUTATIONS} items`);
}

export function registerSyncRoutes(app, context) {
  // Devices pull after every change, so successful pulls are not logged.
  app.get('/sync', { logLevel: context.config.logLevel === 'info' ? 'warn' : undefined }, (request, reply) => {
    reply.type('application/json');
    return pullChangesAsJson(context, request.actor, request.query.since);
  });

  app.post('/sync', { bodyLimit: MAX_PUSH_BYTES }, async (request) => ({
    results: await pushMutations(context, request.actor, readMutations(request.body), request.body.cursor),
  }));

  app.get('/sync/work-order-ids', async (request) => ({ ids: await listScopeWorkOrderIds(context, request.actor) }));

  app.get('/sync/work-orders/:id', async (request) => ({
    changes: await getWholeWorkOrder(context, request.actor, request.params.id),
  }));
}
