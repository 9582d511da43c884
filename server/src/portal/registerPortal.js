import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { OFFICE_ROLES } from '@wrenchbook/domain/users/roles.js';
import { registerAssetRoutes } from './assetRoutes.js';
import { getCookieOptions } from './cookies.js';
import { registerCsrfProtection } from './csrf.js';
import { registerErrorPages } from './errorPages.js';
import { loadAccount, registerViews } from './rendering.js';
import { requireRole } from './requireRole.js';
import { registerAccountRoutes } from './routes/accountRoutes.js';
import { registerArticleRoutes } from './routes/articleRoutes.js';
import { registerEquipmentRoutes } from './routes/equipmentRoutes.js';
import { registerDownloadRoutes } from './routes/fileRoutes.js';
import { registerHoursRoutes } from './routes/hoursRoutes.js';
import { registerImportRoutes } from './routes/importRoutes.js';
import { registerServiceRequestRoutes } from './routes/serviceRequestRoutes.js';
import { registerSignInRoutes } from './routes/signInRoutes.js';
import { registerWorkOrderRoutes } from './routes/workOrderRoutes.js';
import { loadSession, requireSession } from './session.js';

// `blob:` is for the previews of photos that the user has selected.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self' blob:",
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

async function registerPublicPages(app, context) {
  app.addHook('preHandler', (request) => loadAccount(context, request));
  registerSignInRoutes(app, context);
}

async function registerCustomerPages(app, context) {
  app.addHook('preParsing', requireRole(['portal']));
  registerServiceRequestRoutes(app, context);
  registerHoursRoutes(app, context);
}

async function registerOfficePages(app, context) {
  app.addHook('preParsing', requireRole(OFFICE_ROLES));
  registerImportRoutes(app, context);
}

async function registerSignedInPages(app, context) {
  app.addHook('preParsing', requireSession);
  app.addHook('preHandler', (request) => loadAccount(context, request));
  registerAccountRoutes(app, context);
  registerWorkOrderRoutes(app, context);
  registerEquipmentRoutes(app, context);
  registerArticleRoutes(app, context);
  await app.register((scope) => registerCustomerPages(scope, context));
  await app.register((scope) => registerOfficePages(scope, context));
}

async function registerDownloads(app, context) {
  app.addHook('preParsing', requireSession);
  registerDownloadRoutes(app, context);
}

async function registerSessionRoutes(app, context) {
  app.removeContentTypeParser('application/json');
  await app.register(formBody);
  await app.register(cookie, { parseOptions: getCookieOptions(context.config) });
  await registerViews(app);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
    await loadSession(context, request);
  });
  await registerCsrfProtection(app, context);
  registerErrorPages(app, context);

  await app.register((scope) => registerPublicPages(scope, context));
  await app.register((scope) => registerSignedInPages(scope, context));
  await app.register((scope) => registerDownloads(scope, context));
}

/** The web portal: server-rendered pages over the same services as the API, with a cookie session. */
export async function registerPortal(app, context) {
  await app.register((scope) => registerAssetRoutes(scope, context));
  await app.register((scope) => registerSessionRoutes(scope, context));
}
