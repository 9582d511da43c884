import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { requireActor } from '@wrenchbook/server/http/authentication.js';
import { handleError, handleNotFound } from '@wrenchbook/server/http/errorResponses.js';
import { registerRequestParsing } from '@wrenchbook/server/http/requestParsing.js';
import Fastify from 'fastify';
import { createDemoState } from './createDemoState.js';
import { registerAccountRoutes, registerSignInRoutes } from './routes/accountRoutes.js';
import { registerFileRoutes } from './routes/fileRoutes.js';
import { registerSyncEventRoute, registerSyncRoutes } from './routes/syncRoutes.js';

const MAX_BODY_BYTES = 10 * 1024 * 1024;

async function registerAuthenticatedRoutes(app, state) {
  app.decorateRequest('actor', null);
  app.decorateRequest('company', null);
  app.addHook('onRequest', async (request) => {
    request.actor = state.accounts.findActor(request.headers.authorization?.replace(/^Bearer +/i, ''));
    await requireActor(request);
    request.company = state.companies.get(request.actor.companyId);
  });
  registerAccountRoutes(app, state);
  registerSyncRoutes(app);
  registerFileRoutes(app);
}

/**
 * Serves the account, sync and attachment calls from memory, starting with the demo company as of `now`.
 * `onLink(email, url)` receives each magic link and invitation. Returns `{ url, stop }`.
 */
export async function startFakeServer({ host = '127.0.0.1', port = 0, now = new Date().toISOString(), onLink } = {}) {
  const state = { ...(await createDemoState(now)), onLink };
  const app = Fastify({ logger: { level: 'error' }, bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  registerRequestParsing(app);
  await app.register(cors);
  await app.register(multipart);
  await app.register(websocket);

  app.get('/health', () => ({ status: 'ok' }));
  registerSignInRoutes(app, state);
  registerSyncEventRoute(app, state);
  await app.register((scope) => registerAuthenticatedRoutes(scope, state));

  return { url: await app.listen({ host, port }), stop: () => app.close() };
}
