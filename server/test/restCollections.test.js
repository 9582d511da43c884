import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { COLLECTIONS } from '../src/routes/collections.js';
import { populateCompany } from './support/populateCompany.js';
import { buildCreateFields, prepareTargetRow, UPDATE_FIELDS } from './support/sampleWrites.js';

const READ_ONLY_COLLECTIONS = ['stock', 'work-order-events'];

const server = setUpTestServer();
let company;

beforeAll(async () => {
  company = await populateCompany(server);
});

function listCollectionsExcept(excludedCollections) {
  return [...COLLECTIONS].filter(
    ([collection]) => ![...READ_ONLY_COLLECTIONS, ...excludedCollections].includes(collection),
  );
}

test.each(listCollectionsExcept(['attachments', 'notifications']))(
  'POST /api/v1/%s stores a row',
  async (collection, entity) => {
    const fields = await buildCreateFields(company, entity);

    const response = await company.admin.request('POST', `/api/v1/${collection}`, fields);

    expect(response).toMatchObject({ status: 201, body: { ...fields, customFields: {} } });
    expect(await company.admin.read(collection, response.body.id)).toMatchObject(fields);
  },
);

test.each(listCollectionsExcept(['stock-movements', 'receptions']))(
  'PATCH /api/v1/%s/:id returns the changed row',
  async (collection, entity) => {
    const id = await prepareTargetRow(company, entity);

    const response = await company.admin.request('PATCH', `/api/v1/${collection}/${id}`, UPDATE_FIELDS[entity]);

    expect(response).toMatchObject({ status: 200, body: { id, ...UPDATE_FIELDS[entity] } });
  },
);

test.each(listCollectionsExcept(['stock-movements', 'users', 'work-orders']))(
  'DELETE /api/v1/%s/:id removes the row',
  async (collection, entity) => {
    const id = await prepareTargetRow(company, entity);

    const { status } = await company.admin.request('DELETE', `/api/v1/${collection}/${id}`);

    expect([status, await company.admin.list(collection, { id })]).toEqual([204, []]);
  },
);
