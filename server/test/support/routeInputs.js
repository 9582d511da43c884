import { randomUUID } from 'node:crypto';
import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { createUniqueEmail, TEST_PASSWORD } from '../../../test/support/testClients.js';
import { COLLECTIONS } from '../../src/routes/collections.js';
import { buildOmittedValues } from './badValues.js';
import { buildCreateFields, UPDATE_FIELDS } from './sampleWrites.js';

const IMPORT_CHOICES = { mapping: { name: 'name' }, formats: { name: undefined } };

/** Returns `{ collection, entity }` for the REST collection that the URL of a route names, if any. */
function findCollection(url) {
  const collection = url.split('/').find((segment) => COLLECTIONS.has(segment));
  return { collection, entity: url === '/api/v1/company' ? 'company' : COLLECTIONS.get(collection) };
}

const isCollectionRoute = ({ url }) => url === `/api/v1/${findCollection(url).collection}`;

/** The bodies of the POST routes outside the collections, by the end of their URL. */
function buildPostBodies({ workOrderId, equipmentId }) {
  const email = createUniqueEmail();
  const credentials = { email, password: TEST_PASSWORD };
  return {
    signup: {
      ...credentials,
      companyName: 'Kälte Süd',
      name: 'Ines',
      timeZone: 'UTC',
      currency: 'EUR',
      language: 'es',
    },
    login: credentials,
    'sign-in': credentials,
    magic: { email },
    'magic-link': { email },
    verify: { token: 'unknown' },
    link: { token: 'unknown' },
    password: { password: TEST_PASSWORD, currentPassword: TEST_PASSWORD },
    sync: { cursor: undefined, mutations: [] },
    attachments: { id: randomUUID(), ownerType: 'work_order', ownerId: workOrderId, kind: 'document', fileName: 'a' },
    'report-email': { to: email },
    'order-email': { to: email },
    billing: { invoiceReference: 'INV-7', workOrders: [{ workOrderId, laborDue: '1.00', partsDue: '1.00' }] },
    notes: { body: 'Still warm' },
    'new-request': { description: 'Leak', type: 'repair', priority: 'high', branchId: undefined, equipmentId },
  };
}

async function buildBody(company, route) {
  const { entity } = findCollection(route.url);
  if (route.method === 'PATCH') return UPDATE_FIELDS[entity];
  if (isCollectionRoute(route)) return buildCreateFields(company, entity);
  if (route.url.startsWith('/api/v1/imports')) return IMPORT_CHOICES;
  if (route.url.startsWith('/portal/import')) return { collection: 'parts', ...IMPORT_CHOICES };
  return buildPostBodies(company.ids)[route.url.split('/').at(-1)] ?? {};
}

function listQueryNames(route) {
  if (route.url === '/sync') return ['since'];
  if (route.method !== 'GET' || !isCollectionRoute(route)) {
    const schemaNames = Object.keys(route.schema?.querystring?.fields ?? {});
    // Only the link page reads `token`; for the other routes it is an unknown parameter.
    return route.method === 'GET' ? [...schemaNames, 'token'] : schemaNames;
  }
  const { fields } = getEntityDefinition(findCollection(route.url).entity);
  return ['limit', 'cursor', 'q', 'createdAtFrom', ...Object.keys(fields)];
}

async function buildParams({ admin }, { url }) {
  const { collection } = findCollection(url);
  const [row] = collection ? await admin.list(collection, { limit: 1 }) : [];
  return Object.fromEntries([...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, row?.id ?? randomUUID()]));
}

/** Returns `{ params, query, body }` in the form that `route` expects, so that a corrupted copy has one fault. */
export async function buildRouteInput(company, route) {
  return {
    params: await buildParams(company, route),
    query: buildOmittedValues(listQueryNames(route)),
    body: ['POST', 'PATCH'].includes(route.method) ? await buildBody(company, route) : undefined,
  };
}
