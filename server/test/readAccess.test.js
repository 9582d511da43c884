import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { ROLES } from '@wrenchbook/domain/users/roles.js';
import { setUpPortalUser } from '../../test/support/portalClients.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { createWorkOrder } from '../../test/support/testClients.js';
import { addLabor } from '../../test/support/testWork.js';
import { buildStoredSelectList, getTableName } from '../src/repositories/tables.js';
import { withReadTransaction } from '../src/repositories/transactions.js';
import { getCollectionPath } from './support/getCollectionPath.js';
import { MARKERS, populateCompany, SEARCH_WORD } from './support/populateCompany.js';
import { CALLERS, listLabels, listReadableLabels } from './support/readableRows.js';
import { describeResponse } from './support/responses.js';

const ENTITIES = ENTITY_DEFINITIONS.map(({ name }) => name);
const REST_ENTITIES = ENTITIES.filter(getCollectionPath);
const SEARCHABLE_ENTITIES = ENTITY_DEFINITIONS.filter(({ getSearchValues }) => getSearchValues).map(({ name }) => name);
const ONLINE_ONLY_ENTITIES = ['apiKey', 'billingRecord', 'stockMovement'];

const server = setUpTestServer();
let company;
/** Every row of the company, by entity. */
let storedRows;

/** Returns an object with the result of `getValue(entity)` for each of `entities`. */
async function mapEntities(entities, getValue) {
  const values = {};
  for (const entity of entities) values[entity] = await getValue(entity);
  return values;
}

async function selectAllRows(db, entity) {
  return (await db.query(`SELECT ${buildStoredSelectList(entity)} FROM ${getTableName(entity)}`)).rows;
}

beforeAll(async () => {
  company = await populateCompany(server);
  storedRows = await mapEntities(ENTITIES, (entity) => selectAllRows(server.context.pool, entity));
});

describe.each(CALLERS)('%s gets the rows of the role table', (caller) => {
  const sendGet = (path) => company.clients[caller].request('GET', path);

  async function expectLabels(entities, readRows, listExpectedLabels = listReadableLabels) {
    const labels = await mapEntities(entities, async (entity) => listLabels(company, await readRows(entity)));
    expect(labels).toEqual(await mapEntities(entities, (entity) => listExpectedLabels(caller, entity)));
  }

  async function listItems(path) {
    const { status, body } = await sendGet(path);
    expect([200, 403]).toContain(status);
    return body.items;
  }

  test('from lists', async () => {
    await expectLabels(REST_ENTITIES, (entity) => listItems(getCollectionPath(entity)));
  });

  test('from searches', async () => {
    await expectLabels(SEARCHABLE_ENTITIES, (entity) =>
      listItems(`${getCollectionPath(entity)}?q=${entity === 'purchaseOrder' ? 'PO-' : SEARCH_WORD}`),
    );
  });

  test('by id', async () => {
    await expectLabels(REST_ENTITIES, async (entity) => {
      const responses = [];
      for (const { id } of storedRows[entity]) responses.push(await sendGet(`${getCollectionPath(entity)}/${id}`));
      return storedRows[entity].filter((row, index) => ![403, 404].includes(responses[index].status));
    });
  });

  test('from whole work orders', async () => {
    await expectLabels(['workOrder', 'note', 'workOrderEvent'], async (entity) => {
      const responses = await Promise.all(storedRows.workOrder.map(({ id }) => sendGet(`/sync/work-orders/${id}`)));
      return responses.flatMap(({ body }) => body.changes?.[entity] ?? []);
    });
  });

  test("from a pull, except online-only rows and a technician's unassigned work orders", async () => {
    const { changes } = await company.clients[caller].pull();

    await expectLabels(ENTITIES, (entity) => changes[entity], listSyncedLabels);
  });
});

function listSyncedLabels(caller, entity) {
  if (ONLINE_ONLY_ENTITIES.includes(entity)) return [];
  const isPartOfWorkOrder = entity === 'workOrder' || 'workOrderId' in storedRows[entity][0];
  return listReadableLabels(caller === 'technician' && isPartOfWorkOrder ? 'subcontractor' : caller, entity);
}

test.each(ROLES)('the row policies alone give %s the rows of the role table', async (role) => {
  const labels = await withReadTransaction(server.context.pool, company.clients[role].user, (db) =>
    mapEntities(ENTITIES, async (entity) => listLabels(company, await selectAllRows(db, entity))),
  );

  expect(labels).toEqual(await mapEntities(ENTITIES, (entity) => listReadableLabels(role, entity)));
});

describe('marker values', () => {
  /** Returns writes that the rules reject for every role, and whose errors describe stored rows. */
  function buildRejectedMutations() {
    const existingRowCreates = ENTITIES.flatMap((entity) =>
      storedRows[entity].map(({ id }) => buildCreate(entity, {}, id)),
    );
    return [
      ...existingRowCreates,
      ...storedRows.workOrder.map((row) => buildUpdate('workOrder', row, { status: 'closed' })),
      ...storedRows.laborEntry.map((row) => buildUpdate('laborEntry', row, { endedAt: '2001-01-01T00:00:00Z' })),
      ...storedRows.partUsage.map((row) => buildUpdate('partUsage', row, { technicianId: null })),
      ...storedRows.purchaseOrderLine.map((row) => buildUpdate('purchaseOrderLine', row, { qtyOrdered: 1 })),
      buildCreate('part', { sku: 'F1', name: 'Duplicate' }),
      buildCreate('equipment', { serial: 'assigned' }),
    ];
  }

  async function collectResponses(client) {
    const paths = [
      '/sync',
      '/api/v1/company',
      `/sync/work-orders/${company.ids.workOrderId}`,
      `/api/v1/parts/${company.ids.partId}/inventory`,
      '/api/v1/exports/parts',
      '/api/v1/reports/parts-usage',
      ...REST_ENTITIES.map(getCollectionPath),
    ];
    const bodies = [await client.push(buildRejectedMutations())];
    for (const path of paths) bodies.push((await client.request('GET', path)).body);
    return bodies.map((body) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body))).join('\n');
  }

  const ALL_MARKERS = ['price', 'cost', 'billedAmount', 'internalText', 'staffEmail'];

  test.each([
    ['admin', ALL_MARKERS],
    ['dispatcher', ALL_MARKERS],
    ['readOnlyKey', ALL_MARKERS],
    ['technician', ['price', 'internalText', 'staffEmail']],
    ['subcontractor', ['internalText']],
    ['portal', []],
  ])('in the responses and errors for %s are %j', async (caller, expectedMarkers) => {
    const text = await collectResponses(company.clients[caller]);

    expect(ALL_MARKERS.filter((marker) => text.includes(MARKERS[marker]))).toEqual(expectedMarkers);
  });

  test('in internal text find nothing for a portal user', async () => {
    const items = await mapEntities(['customer', 'branch', 'equipment', 'workOrder', 'note', 'attachment'], (entity) =>
      company.clients.portal.get(`${getCollectionPath(entity)}?q=${MARKERS.internalText}`).then((page) => page.items),
    );

    expect(Object.values(items).flat()).toEqual([]);
  });

  test('of password and token hashes reach not even the admin', async () => {
    expect(await collectResponses(company.admin)).not.toMatch(/\$argon2|[0-9a-f]{64}/);
  });
});

test("a portal user's labor entries have billable hours, and nothing that gives the worked hours", async () => {
  const [entry] = await company.clients.portal.list('labor-entries');

  expect(entry.billableHours).toBe('1.00');
  expect(['workedHours', 'endedAt', 'createdAt', 'updatedAt'].filter((field) => field in entry)).toEqual([]);
});

test('a portal user pages through labor entries, although their creation time is hidden', async () => {
  const { admin, customerId, contact } = await setUpPortalUser(server);
  const workOrder = await createWorkOrder(admin, { customerId });
  const ids = [(await addLabor(admin, workOrder)).id, (await addLabor(admin, workOrder)).id];

  const firstPage = await contact.get('/api/v1/labor-entries?limit=1');
  const otherItems = await contact.list('labor-entries', { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...otherItems].map(({ id }) => id)).toEqual(ids.sort());
});

test.each([
  ['technician', `parts?cost=${MARKERS.cost}`],
  ['subcontractor', `labor-entries?rate=${MARKERS.price}`],
  ['subcontractor', 'users?email=ines@example.com'],
  ['portal', `customers?notes=${MARKERS.internalText}`],
  ['portal', 'labor-entries?endedAtFrom=2026-11-02T09:30:00Z'],
  ['portal', 'labor-entries?updatedAtFrom=2026-11-02T09:30:00Z'],
  ['portal', 'hours-banks?updatedAtFrom=2026-11-02T09:30:00Z'],
])('%s cannot filter on a hidden field with %s', async (caller, query) => {
  expect(describeResponse(await company.clients[caller].request('GET', `/api/v1/${query}`))).toBe('403 forbidden');
});
