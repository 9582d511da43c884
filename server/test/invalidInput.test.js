import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import fc from 'fast-check';
import { createPortalClient } from '../../test/support/portalClients.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { badValueStream, buildOmittedValues, listCorruptions } from './support/badValues.js';
import { populateCompany } from './support/populateCompany.js';
import { describeResponse, describeResults } from './support/responses.js';
import { buildRouteInput } from './support/routeInputs.js';
import { buildCreateFields, prepareTargetRow, UPDATE_FIELDS } from './support/sampleWrites.js';

const SEED = 20270111;
/** These read no input: the two sign-outs, which would end the shared session, and the API viewer's files. */
const EXCLUDED_URL = /logout$|sign-out$|^\/api\/docs\/static/;
const MULTIPART_URL = /attachments|files|import|new-request/;
const CUSTOMER_PAGE_URL = /^\/portal\/(new-request|hours)/;

// Fastify announces each new instance on this channel, so the list includes every route without naming any.
const routes = [];
const collectRoutes = ({ fastify }) => fastify.addHook('onRoute', (route) => routes.push({ ...route }));
beforeAll(() => subscribe('fastify.initialization', collectRoutes));
afterAll(() => {
  unsubscribe('fastify.initialization', collectRoutes);
});

const server = setUpTestServer();
let company;

beforeAll(async () => {
  company = await populateCompany(server);
});

function assertWithBadValues(runCount, checkProperty) {
  return fc.assert(fc.asyncProperty(badValueStream, checkProperty), {
    seed: SEED,
    numRuns: runCount,
    unbiased: true,
    endOnFailure: true,
  });
}

describe('a bad mutation gets no server error and does not block the next', () => {
  async function expectIsolatedFailures(client, badMutations) {
    const validMutation = buildCreate('note', {
      workOrderId: company.ids.otherWorkOrderId,
      body: 'Behind the bad one',
    });

    const results = await client.push([...badMutations, validMutation]);

    expect(badMutations.filter((mutation, index) => results[index].error?.status >= 500)).toEqual([]);
    expect(results.at(-1)).toEqual({ id: validMutation.id, status: 'applied' });
  }

  async function listBadMutations({ name: entity, fields }, badValues) {
    const omittedFields = buildOmittedValues(Object.keys(fields));
    const createFields = { ...omittedFields, ...(await buildCreateFields(company, entity)) };
    const updateFields = { ...omittedFields, ...UPDATE_FIELDS[entity], customFields: { remark: undefined } };
    const update = { action: 'update', rowId: await prepareTargetRow(company, entity) };
    return [
      ...listCorruptions(createFields, badValues).map((badFields) => buildCreate(entity, badFields)),
      ...listCorruptions(updateFields, badValues).map((badFields) => ({
        ...buildCreate(entity, badFields),
        ...update,
      })),
    ];
  }

  test('with a bad value in any field of any entity', async () => {
    await assertWithBadValues(2, async (badValues) => {
      for (const definition of ENTITY_DEFINITIONS) {
        await expectIsolatedFailures(company.admin, await listBadMutations(definition, badValues));
      }
    });
  });

  test('with a bad value anywhere in the envelope of a conflicting update', async () => {
    await assertWithBadValues(15, async (badValues) => {
      const { id: rowId } = await company.admin.create('customers', { name: 'Harbor Market' });
      await company.admin.update('customers', rowId, { phone: '1', customFields: { remark: '1' } });
      const envelope = {
        entity: 'customer',
        action: 'update',
        rowId,
        baseVersion: 1,
        baseFields: { phone: null, customFields: {} },
        fields: { phone: '2', customFields: { remark: '2' } },
        occurredAt: undefined,
      };
      const mutations = listCorruptions(envelope, badValues).map((bad) => ({ ...buildCreate('customer', {}), ...bad }));

      await expectIsolatedFailures(company.clients.dispatcher, [
        badValues.next().value,
        { ...envelope, id: badValues.next().value },
        ...mutations,
      ]);
    });
  });

  test('with a value nested 100,000 levels deep', async () => {
    const mutations = [buildCreate('customer', { name: 'NESTED' }), buildCreate('customer', { name: 'Bakery' })];
    const body = JSON.stringify({ mutations }).replace('"NESTED"', '['.repeat(100_000) + ']'.repeat(100_000));

    const response = await sendRawBody('/sync', 'application/json', body);

    expect(describeResults(response.body.results)).toEqual(['validation_failed', 'applied']);
  });
});

async function sendRawBody(path, contentType, body) {
  const headers = { authorization: `Bearer ${company.admin.token}`, 'content-type': contentType };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

test.each([
  ['/sync', 'application/json', '{"mutations": ['],
  ['/api/v1/customers', 'application/json', '{"name": "A", "defaultRate": 1e999}'],
  ['/api/v1/customers', 'text/plain', 'name=A'],
  ['/api/v1/customers', 'multipart/form-data', '--'],
  ['/attachments', 'application/json', '{}'],
  ['/attachments', 'multipart/form-data', '--'],
  ['/attachments', 'multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="kind"\r\n\r\nph'],
  ['/api/v1/imports/parts', 'multipart/form-data; boundary=b', '--b\r\n'],
])('POST %s with the %s body %j is refused with 400', async (path, contentType, body) => {
  expect(describeResponse(await sendRawBody(path, contentType, body))).toBe('400 validation_failed');
});

test('a column mapping with the key constructor gets no server error in the portal', async () => {
  const fields = { collection: 'parts', mapping: '{"constructor":"name"}' };
  const file = new File(['sku,constructor\nB1,Belt\n'], 'parts.csv');

  const { status } = await createPortalClient(server, company.admin).submitForm('/portal/import/preview', fields, [
    file,
  ]);

  expect(status).toBeLessThan(500);
});

describe('every route', () => {
  const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

  /** Returns `[name, text]` pairs, where an array becomes a repeated name. */
  function listTextEntries(values) {
    return Object.entries(values ?? {})
      .filter(([, value]) => value !== undefined)
      .flatMap(([name, value]) => [value].flat().map((item) => [name, toText(item)]));
  }

  function buildMultipartBody(fields) {
    const form = new FormData();
    for (const [name, text] of listTextEntries(fields)) form.append(name, text);
    form.append('file', new Blob(['sku,name\nB1,Belt\n']), 'parts.csv');
    return form;
  }

  async function sendPortalRequest({ method, url }, path, body) {
    const client = createPortalClient(server, CUSTOMER_PAGE_URL.test(url) ? company.clients.portal : company.admin);
    if (method === 'GET') return client.request(path);
    const fields = { ...(await client.request('/portal/account')).hiddenFields, ...body };
    const form = MULTIPART_URL.test(url) ? buildMultipartBody(fields) : new URLSearchParams(listTextEntries(fields));
    return client.request(path, { method, body: form });
  }

  function sendRequest(route, { params, query, body }) {
    const pathname = route.url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(toText(params[name])));
    const path = `${pathname}?${new URLSearchParams(listTextEntries(query))}`;
    if (route.url.startsWith('/portal')) return sendPortalRequest(route, path, body);
    const isMultipart = route.method === 'POST' && MULTIPART_URL.test(route.url);
    return company.admin.request(route.method, path, isMultipart ? buildMultipartBody(body) : body);
  }

  async function listServerErrors(route, badValues) {
    const input = await buildRouteInput(company, route);
    const badInputs = [
      ...listCorruptions(input.params, badValues).map((params) => ({ ...input, params })),
      ...listCorruptions(input.query, badValues).map((query) => ({ ...input, query })),
      ...listCorruptions(input.body && { body: input.body }, badValues).map(({ body }) => ({ ...input, body })),
    ];
    const responses = await Promise.all(badInputs.map((badInput) => sendRequest(route, badInput)));
    return badInputs
      .filter((badInput, index) => responses[index].status >= 500)
      .map((badInput) => `${route.method} ${route.url} ${JSON.stringify(badInput)}`);
  }

  test('answers a bad value in its path, query or body without a server error', async () => {
    const testedRoutes = routes.filter(
      ({ method, url }) => ['GET', 'POST', 'PATCH', 'DELETE'].includes(method) && !EXCLUDED_URL.test(url),
    );
    expect(testedRoutes.map(({ url }) => url)).toEqual(expect.arrayContaining(['/auth/login', '/portal/new-request']));

    await assertWithBadValues(1, async (badValues) => {
      const serverErrors = [];
      for (const route of testedRoutes) serverErrors.push(...(await listServerErrors(route, badValues)));

      expect(serverErrors).toEqual([]);
    });
  });
});
