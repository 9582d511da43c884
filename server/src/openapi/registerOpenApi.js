import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { buildOpenApiDocument } from './buildOpenApiDocument.js';

export async function registerOpenApi(app) {
  await app.register(swagger, { mode: 'static', specification: { document: buildOpenApiDocument() } });
  await app.register(swaggerUi, {
    routePrefix: '/api/docs',
    theme: { title: 'Wrenchbook API' },
    uiConfig: { layout: 'BaseLayout', docExpansion: 'none', filter: true, tagsSorter: 'alpha' },
  });
  app.get('/api/openapi.json', () => app.swagger());
}
