import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import SwaggerParser from '@apidevtools/swagger-parser';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { ROLES } from '@wrenchbook/domain/users/roles.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/demoLogins.js';
import { loadDemoCompany } from '../../dev/demo/loadDemoCompany.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { signInToDemo } from '../../test/support/signInToDemo.js';
import { createTestClient, createUniqueEmail, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { buildUploadForm, createImage, uploadFile } from '../../test/support/testFiles.js';
import { buildApp } from '../src/buildApp.js';
import { COLLECTIONS } from '../src/routes/collections.js';
import { createContractChecker } from './support/createContractChecker.js';

const server = setUpTestServer();
const clients = {};
let document;
let checker;

beforeAll(async () => {
  document = await createTestClient(server).get('/api/openapi.json');
  checker = createContractChecker(document);
  await loadDemoCompany(server.context);
  for (const role of ROLES) clients[role] = await signInToDemo(server, role);
  await clients.admin.create('api-keys', { label: 'Accounting' });
  await uploadFile(clients.admin, { ownerId: (await createWorkOrder(clients.admin)).id });
});

/** Asserts that the request succeeds with a documented response, and returns its body. */
async function expectDocumentedSuccess(client, method, path, body) {
  const response = await checker.sendRequest(client, method, path, body);
  expect(response.status).toBeLessThan(300);
  expect(response.violations).toEqual([]);
  return response.body;
}

async function listApiRoutes() {
  const routes = [];
  const recordRoutes = ({ fastify }) => fastify.addHook('onRoute', ({ method, url }) => routes.push({ method, url }));
  subscribe('fastify.initialization', recordRoutes);
  await (await buildApp(server.context)).close();
  unsubscribe('fastify.initialization', recordRoutes);
  return routes.filter(({ method, url }) => !/^(HEAD|OPTIONS)$/.test(method) && !/^\/($|portal|api\/(?!v1))/.test(url));
}

test('the document is valid OpenAPI', async () => {
  const validDocument = await SwaggerParser.validate(JSON.parse(JSON.stringify(document)));

  expect(validDocument.openapi).toBe('3.1.0');
});

test('every API route is documented, unless it refuses even an admin', async () => {
  const routes = await listApiRoutes();
  const undocumentedRoutes = [];
  for (const { method, url } of routes.filter((route) => !checker.findOperation(route.method, route.url))) {
    const body =
      method === 'GET' ? undefined : { ownerType: 'company', ownerId: clients.admin.user.companyId, kind: 'photo' };
    const { status } = await clients.admin.request(method, url.replace(/:\w+/g, randomUUID()), body);
    if (status !== 403) undocumentedRoutes.push(`${method} ${url}`);
  }

  expect(routes).toContainEqual({ method: 'GET', url: '/health' });
  expect(undocumentedRoutes).toEqual([]);
});

describe('responses match their schemas', () => {
  test.each([...COLLECTIONS.keys()])('the list and a row of %s', async (collection) => {
    const { items } = await expectDocumentedSuccess(clients.admin, 'GET', `/api/v1/${collection}?limit=1000`);

    await expectDocumentedSuccess(clients.admin, 'GET', `/api/v1/${collection}/${items[0].id}`);
  });

  test.each(ROLES)('a pull of the role %s', (role) => expectDocumentedSuccess(clients[role], 'GET', '/sync'));

  test.each(['/health', '/api/v1/company', '/sync/work-order-ids'])('GET %s', (path) =>
    expectDocumentedSuccess(clients.admin, 'GET', path),
  );

  test.each([
    ['/sync/work-orders/{id}', 'work-orders'],
    ['/api/v1/parts/{id}/inventory', 'parts'],
    ['/api/v1/users/{id}/activity', 'users'],
  ])('GET %s', async (template, collection) => {
    const [row] = await clients.admin.list(collection);

    await expectDocumentedSuccess(clients.admin, 'GET', template.replace('{id}', row.id));
  });

  test.each([
    ...['technician-hours', 'billable-hours', 'parts-usage', 'open-orders'].flatMap((name) => [
      name,
      `${name}/details`,
    ]),
    'billing',
  ])('the report %s', async (name) => {
    const { rows } = await expectDocumentedSuccess(clients.admin, 'GET', `/api/v1/reports/${name}`);

    expect(rows).not.toEqual([]);
  });

  test.each([
    ['/auth/login', { email: DEMO_LOGINS.portal, password: DEMO_PASSWORD }],
    ['/auth/magic', { email: 'nobody@example.com' }],
    ['/api/v1/customers', { name: 'Linden Clinic', defaultRate: 95 }],
    ['/api/v1/api-keys', { label: 'Website' }],
    ['/sync', { mutations: [buildCreate('customer', { name: 'Corvid Freight' }), buildCreate('customer', {})] }],
  ])('POST %s', (path, body) => expectDocumentedSuccess(clients.admin, 'POST', path, body));

  test('an invitation', async () => {
    const user = await clients.admin.create('users', { name: 'Sam Reed', email: createUniqueEmail() });

    await expectDocumentedSuccess(clients.admin, 'POST', `/api/v1/users/${user.id}/invitation`);
  });

  test('an upload', async () => {
    const form = buildUploadForm({ ownerId: (await createWorkOrder(clients.admin)).id }, await createImage());

    await expectDocumentedSuccess(clients.admin, 'POST', '/attachments', form);
  });

  test('an import and its run', async () => {
    const importId = randomUUID();
    const form = new FormData();
    form.append('file', new File(['sku,name,cost,shelf\nF1,Filter,4.50,A\nF2,Belt,cheap,B\n'], 'parts.csv'));

    await expectDocumentedSuccess(clients.admin, 'POST', `/api/v1/imports/parts?importId=${importId}`, form);
    await expectDocumentedSuccess(clients.admin, 'GET', `/api/v1/import-runs/${importId}`);
  });

  test('an error', async () => {
    const response = await checker.sendRequest(clients.admin, 'POST', '/api/v1/customers', {});

    expect(response).toMatchObject({ status: 400, violations: [] });
  });
});

test.each(['/api/docs', '/api/docs/static/index.html?tag=parts'])('%s shows the viewer', async (path) => {
  expect(String(await createTestClient(server).get(path))).toContain('<title>Wrenchbook API</title>');
});

test('the examples in docs/api.md print the values in their comments', async () => {
  const markdown = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const script = [...markdown.matchAll(/```js\n([^]*?)```/g)].map(([, code]) => code).join('\n');
  const expectedLines = [...script.matchAll(/console\.log\(.*\); \/\/ (.*)/g)].map(([, output]) => output);
  const { key } = await (await signUpCompany(server)).create('api-keys', { label: 'Examples' });

  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '--eval', script], {
    env: { WRENCHBOOK_URL: server.url, WRENCHBOOK_API_KEY: key },
  });

  expect(stdout.trim().split('\n')).toEqual(expectedLines);
});
