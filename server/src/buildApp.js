import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { registerAuthentication, requireActor } from './http/authentication.js';
import { handleError, handleNotFound } from './http/errorResponses.js';
import { registerRateLimit } from './http/rateLimit.js';
import { registerRequestParsing } from './http/requestParsing.js';
import { registerOpenApi } from './openapi/registerOpenApi.js';
import { registerPortal } from './portal/registerPortal.js';
import { registerAccountRoutes, registerSignInRoutes } from './routes/accountRoutes.js';
import { registerApiKeyRoutes } from './routes/apiKeyRoutes.js';
import { registerDocumentRoutes } from './routes/documentRoutes.js';
import { registerEntityRoutes } from './routes/entityRoutes.js';
import { registerFileRoutes } from './routes/fileRoutes.js';
import { registerHealthRoute } from './routes/healthRoute.js';
import { registerImportRoutes } from './routes/importRoutes.js';
import { registerReportRoutes } from './routes/reportRoutes.js';
import { registerSyncEventRoute } from './routes/syncEventRoute.js';
import { registerSyncRoutes } from './routes/syncRoutes.js';

async function registerAuthenticatedRoutes(app, context) {
  // `preParsing` runs after the rate limit, so requests without a valid token are counted too.
  app.addHook('preParsing', requireActor);
  registerAccountRoutes(app, context);
  registerSyncRoutes(app, context);
  registerEntityRoutes(app, context);
  registerApiKeyRoutes(app, context);
  registerFileRoutes(app, context);
  registerDocumentRoutes(app, context);
  registerReportRoutes(app, context);
  registerImportRoutes(app, context);
}

/** Builds the HTTP application without listening. */
export async function buildApp(context) {
  const app = Fastify({
    loggerInstance: context.logger,
    trustProxy: context.config.trustedProxies,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  // A phone's HTTP cache would keep a company's rows after sign-out. Assets and files replace this header.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  registerRequestParsing(app);
  registerAuthentication(app, context);

  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  // The API authenticates by header only, so any origin may call it. Browsers send no cookies to a wildcard origin.
  await app.register(cors, { origin: '*', methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 3600 });
  await app.register(compress, { encodings: ['gzip'], zlibOptions: { level: 1 }, globalDecompression: false });
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await registerRateLimit(app, context);
  await registerOpenApi(app);

  registerHealthRoute(app, context);
  registerSignInRoutes(app, context);
  await registerSyncEventRoute(app, context);
  await app.register((scope) => registerAuthenticatedRoutes(scope, context));
  await app.register((scope) => registerPortal(scope, context), { prefix: '/portal' });
  app.get('/', (request, reply) => reply.redirect('/portal'));
  return app;
}
