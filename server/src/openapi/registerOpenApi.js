import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { buildOpenApiDocument } from './buildOpenApiDocument.js';

const VIEWER_PATH = '/api/docs';

/** With a query string, the plugin would redirect this former address of the viewer to itself. */
async function redirectIndexPage(request, reply) {
  if (request.routeOptions.url === `${VIEWER_PATH}/static/index.html`) return reply.redirect(VIEWER_PATH);
}

export async function registerOpenApi(app) {
  await app.register(swagger, { mode: 'static', specification: { document: buildOpenApiDocument() } });
  await app.register(swaggerUi, {
    routePrefix: VIEWER_PATH,
    uiHooks: { onRequest: redirectIndexPage },
    theme: { title: 'Wrenchbook API' },
    uiConfig: { layout: 'BaseLayout', docExpansion: 'none', filter: true, tagsSorter: 'alpha' },
  });
  app.get('/api/openapi.json', () => app.swagger());
}
