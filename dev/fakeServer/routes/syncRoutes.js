import { createValidationError } from '@wrenchbook/domain/errors/DomainError.js';
import { MAX_PUSH_MUTATIONS } from '@wrenchbook/domain/sync/syncScope.js';
import { getCursorSnapshot, groupRows, pullChanges } from '../pullChanges.js';
import { readRow } from '../rowPolicies.js';
import { listWorkOrderEntries, listWorkOrdersInScope } from '../syncScope.js';
import { pushMutations } from '../writes.js';

const CLOSE_CODE_UNAUTHENTICATED = 4401;

function findMessageActor(accounts, message) {
  try {
    return accounts.findActor(JSON.parse(message).token);
  } catch {
    return null;
  }
}

export function registerSyncEventRoute(app, { companies, accounts }) {
  app.get('/sync/events', { websocket: true }, (socket) => {
    socket.once('message', (message) => {
      const actor = findMessageActor(accounts, message);
      if (!actor) return socket.close(CLOSE_CODE_UNAUTHENTICATED);

      const { changeListeners } = companies.get(actor.companyId);
      const handleChange = () => socket.send(JSON.stringify({ type: 'changed' }));
      changeListeners.add(handleChange);
      socket.once('close', () => changeListeners.delete(handleChange));
    });
  });
}

export function registerSyncRoutes(app) {
  app.get('/sync', ({ company, actor, query }) => pullChanges(company, actor, query.since));

  app.post('/sync', async ({ company, actor, body }) => {
    if (!Array.isArray(body?.mutations) || body.mutations.length > MAX_PUSH_MUTATIONS) {
      throw createValidationError('mutations', 'invalid', `must be an array of at most ${MAX_PUSH_MUTATIONS} items`);
    }
    // Throws for an unknown cursor, before anything is applied.
    getCursorSnapshot(company, body.cursor);
    return { results: await pushMutations(company, actor, body.mutations) };
  });

  app.get('/sync/work-order-ids', ({ company, actor }) => ({
    ids: listWorkOrdersInScope(company.getLatestSnapshot(), actor).map((workOrder) => workOrder.id),
  }));

  app.get('/sync/work-orders/:id', ({ company, actor, params }) => {
    const snapshot = company.getLatestSnapshot();
    const workOrder = readRow(snapshot, actor, 'workOrder', params.id);
    return { changes: groupRows(listWorkOrderEntries(snapshot, actor, workOrder)) };
  });
}
