import { randomUUID } from 'node:crypto';
import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { getCollectionPath } from './support/getCollectionPath.js';
import { MARKERS, populateCompany } from './support/populateCompany.js';
import { CALLERS } from './support/readableRows.js';
import { describeResponse } from './support/responses.js';
import { buildCreateFields, prepareTargetRow, UPDATE_FIELDS } from './support/sampleWrites.js';

// The actions (create, update, delete) that each role may run: on the assigned work order, and on its own rows.
// API keys and attachments are created through their own endpoints.
// prettier-ignore
const ROLE_TABLE = {
  //                      admin  dispatcher API key technician subcontractor portal
  company:               ['-U-', '-U-',     '-U-',  '---',     '---',        '---'],
  user:                  ['CU-', 'CU-',     '---',  '---',     '---',        '---'],
  apiKey:                ['-UD', '---',     '---',  '---',     '---',        '---'],
  customFieldDef:        ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  notificationRule:      ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  notification:          ['-UD', '-UD',     '---',  '-UD',     '-UD',        '-UD'],
  article:               ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  checklistTemplate:     ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  questionnaireTemplate: ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  customer:              ['CUD', 'CUD',     'CUD',  'CU-',     '---',        '---'],
  branch:                ['CUD', 'CUD',     'CUD',  'CU-',     '---',        '---'],
  contact:               ['CUD', 'CUD',     'CUD',  'CU-',     '---',        '---'],
  equipment:             ['CUD', 'CUD',     'CUD',  'CU-',     '---',        '---'],
  laborRate:             ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  hoursBank:             ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  hoursBankTopUp:        ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  maintenanceSchedule:   ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  workOrder:             ['CU-', 'CU-',     'CU-',  'CU-',     '-U-',        'C--'],
  workOrderEvent:        ['---', '---',     '---',  '---',     '---',        '---'],
  laborEntry:            ['CUD', 'CUD',     'CUD',  'CUD',     'CUD',        '---'],
  partUsage:             ['CUD', 'CUD',     'CUD',  'CUD',     'CUD',        '---'],
  note:                  ['CUD', 'CUD',     'CUD',  'CUD',     'CUD',        'C--'],
  attachment:            ['-UD', '-UD',     '-UD',  '-UD',     '-UD',        '---'],
  workOrderTask:         ['CUD', 'CUD',     'CUD',  'CUD',     '-U-',        '---'],
  questionnaireResponse: ['CUD', 'CUD',     'CUD',  'CUD',     '-U-',        '---'],
  visit:                 ['CUD', 'CUD',     'CUD',  'CUD',     '---',        '---'],
  plannedPart:           ['CUD', 'CUD',     'CUD',  'CUD',     '---',        '---'],
  extraCharge:           ['CUD', 'CUD',     'CUD',  'CUD',     '---',        '---'],
  billingRecord:         ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  part:                  ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  warehouse:             ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  stockMovement:         ['C--', 'C--',     'C--',  'C--',     '---',        '---'],
  stock:                 ['---', '---',     '---',  '---',     '---',        '---'],
  partDemand:            ['---', '---',     '---',  '---',     '---',        '---'],
  supplier:              ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  supplierPart:          ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  purchaseOrder:         ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  purchaseOrderLine:     ['CUD', 'CUD',     'CUD',  '---',     '---',        '---'],
  reception:             ['C-D', 'C-D',     'C-D',  '---',     '---',        '---'],
};

const ENTITIES = ENTITY_DEFINITIONS.map(({ name }) => name);
const HTTP_METHODS = { create: 'POST', update: 'PATCH', delete: 'DELETE' };

const server = setUpTestServer();

/** One function registers every collection's routes, so one entity per distinct row of the table covers them. */
function listRestEntities() {
  const entities = ENTITIES.filter((entity) => !['partDemand', 'apiKey'].includes(entity));
  return [...groupBy(entities, (entity) => ROLE_TABLE[entity].join()).values()].map(([entity]) => entity);
}

// Both transports return the error of a refused write, or undefined.

async function writeThroughSync(client, mutation) {
  const [{ error }] = await client.push([{ id: randomUUID(), ...mutation }]);
  return error;
}

async function writeThroughRest(client, { entity, action, rowId, fields }) {
  const collectionPath = getCollectionPath(entity) + (action === 'create' ? '' : `/${rowId}`);
  const path = entity === 'company' ? '/api/v1/company' : collectionPath;
  const body = action === 'create' ? { id: rowId, ...fields } : fields;
  return (await client.request(HTTP_METHODS[action], path, body)).body.error;
}

function describeOutcome(letter, error) {
  if (!error) return letter;
  return ['forbidden', 'not_found'].includes(error.code) ? '-' : `(${error.message})`;
}

/** Tries to create, update and delete a row of `entity`, and returns the outcome in the notation of the table. */
async function tryActions(company, sendWrite, client, entity) {
  const newId = randomUUID();
  const fields = await buildCreateFields(company, entity, client);
  const createError = await sendWrite(client, { entity, action: 'create', rowId: newId, fields });
  const rowId = createError ? await prepareTargetRow(company, entity, client) : newId;
  const updateError = await sendWrite(client, { entity, action: 'update', rowId, fields: UPDATE_FIELDS[entity] });
  const deleteError = await sendWrite(client, { entity, action: 'delete', rowId });
  return describeOutcome('C', createError) + describeOutcome('U', updateError) + describeOutcome('D', deleteError);
}

describe.each([
  ['sync', writeThroughSync, ENTITIES],
  ['REST', writeThroughRest, listRestEntities()],
])('through %s', (_, sendWrite, entities) => {
  let company;

  beforeAll(async () => {
    company = await populateCompany(server);
  });

  test.each(entities)('writes of %s follow the role table', async (entity) => {
    const outcomes = {};
    for (const caller of CALLERS)
      outcomes[caller] = await tryActions(company, sendWrite, company.clients[caller], entity);

    const [admin, dispatcher, apiKey, technician, subcontractor, portal] = ROLE_TABLE[entity];
    expect(outcomes).toEqual({ admin, dispatcher, apiKey, readOnlyKey: '---', technician, subcontractor, portal });
  });
});

describe('limits by field and row', () => {
  let company;

  beforeAll(async () => {
    company = await populateCompany(server);
  });

  test.each([
    ['technician', 'workOrder', 'update', 'customerId', null],
    ['technician', 'workOrder', 'update', 'laborBillingType', 'no_charge'],
    ['technician', 'workOrder', 'update', 'useHoursBank', false],
    ['technician', 'customer', 'update', 'defaultRate', 1],
    ['technician', 'customer', 'update', 'archivedAt', '2026-11-02T09:00:00Z'],
    ['technician', 'equipment', 'update', 'archivedAt', '2026-11-02T09:00:00Z'],
    ['technician', 'contact', 'update', 'portalUserId', null],
    ['technician', 'laborEntry', 'create', 'rate', 1],
    ['technician', 'partUsage', 'create', 'unitPrice', 1],
    ['subcontractor', 'workOrder', 'update', 'description', 'Other work'],
    ['subcontractor', 'workOrder', 'update', 'assigneeIds', []],
    ['subcontractor', 'workOrderTask', 'update', 'label', 'Nothing'],
    ['subcontractor', 'laborEntry', 'create', 'rate', 1],
    ['portal', 'workOrder', 'create', 'status', 'assigned'],
    ['portal', 'workOrder', 'create', 'dueDate', '2027-03-01'],
    ['portal', 'workOrder', 'create', 'laborBillingType', 'no_charge'],
  ])('%s cannot, in a %s %s, write %s', async (caller, entity, action, field, value) => {
    const client = company.clients[caller];
    const isCreate = action === 'create';
    const rowId = isCreate ? randomUUID() : await prepareTargetRow(company, entity);
    const fields = { ...(isCreate && (await buildCreateFields(company, entity, client))), [field]: value };

    expect(await writeThroughSync(client, { entity, action, rowId, fields })).toMatchObject({
      code: 'forbidden',
      field,
    });
  });

  describe.each(['technician', 'subcontractor', 'portal'])('%s', (caller) => {
    function updateOwnUser(fields) {
      const client = company.clients[caller];
      return client.request('PATCH', `/api/v1/users/${client.user.id}`, fields);
    }

    test('changes their own name and language', async () => {
      expect((await updateOwnUser({ name: 'Omar', language: 'es' })).body).toMatchObject({
        name: 'Omar',
        language: 'es',
      });
    });

    test.each([{ role: 'dispatcher' }, { customerId: null }, { defaultWarehouseId: null }])(
      'cannot give themselves %j',
      async (fields) => {
        expect(describeResponse(await updateOwnUser(fields))).toBe('403 forbidden');
      },
    );
  });

  test.each([
    ['technician', '403 not_assigned'],
    ['subcontractor', '403 not_assigned'],
    ['portal', '404 not_found'],
  ])("a note by %s on someone else's work order gets %s", async (caller, expected) => {
    const fields = { workOrderId: company.ids.otherWorkOrderId, body: 'Hello' };

    expect(describeResponse(await company.clients[caller].request('POST', '/api/v1/notes', fields))).toBe(expected);
  });

  test.each(['PATCH', 'DELETE'])("a subcontractor's %s of an unreadable row gets 404", async (method) => {
    const [note] = await company.admin.list('notes', { workOrderId: company.ids.otherWorkOrderId });

    const response = await company.clients.subcontractor.request(method, `/api/v1/notes/${note.id}`);

    expect(describeResponse(response)).toBe('404 not_found');
  });

  test.each(['laborEntry', 'partUsage'])(
    "the response to a subcontractor's %s has no price or cost",
    async (entity) => {
      const { subcontractor } = company.clients;

      const row = await subcontractor.post(
        getCollectionPath(entity),
        await buildCreateFields(company, entity, subcontractor),
      );

      expect(Object.values(row).filter((value) => [MARKERS.price, MARKERS.cost].includes(value))).toEqual([]);
    },
  );

  test.each(['create', 'update', 'delete'])('only an admin may %s an API key through REST', async (action) => {
    const allowedCallers = [];
    for (const caller of CALLERS) {
      const rowId = action === 'create' ? undefined : await prepareTargetRow(company, 'apiKey');
      const write = { entity: 'apiKey', action, rowId, fields: { label: 'Billing' } };
      if (!(await writeThroughRest(company.clients[caller], write))) allowedCallers.push(caller);
    }

    expect(allowedCallers).toEqual(['admin']);
  });

  test('an API key cannot create an invitation', async () => {
    const userId = await prepareTargetRow(company, 'user');

    const response = await company.clients.apiKey.request('POST', `/api/v1/users/${userId}/invitation`);

    expect(describeResponse(response)).toBe('403 forbidden');
  });
});
