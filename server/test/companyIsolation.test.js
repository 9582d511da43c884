import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { buildCreate, buildDelete } from '@wrenchbook/domain/mutations/buildMutations.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { withCompanyLock, withReadTransaction } from '../src/repositories/transactions.js';
import { COLLECTIONS } from '../src/routes/collections.js';
import { populateCompany, SEARCH_WORD } from './support/populateCompany.js';
import { describeResults } from './support/responses.js';
import { buildCreateFields } from './support/sampleWrites.js';

const SECRET_TABLES = ['passwords', 'sessions', 'link_tokens', 'api_key_secrets', 'mutation_results', 'search_entries'];

const server = setUpTestServer();
let company;
let companyRows;
/** The admin of another company. */
let outsider;

beforeAll(async () => {
  company = await populateCompany(server);
  companyRows = Object.entries((await company.admin.pull()).changes).map(([entity, [row]]) => ({ entity, row }));
  outsider = await signUpCompany(server);
});

async function selectNames(sql) {
  return (await server.context.pool.query(sql)).rows.map(({ name }) => name);
}

function listCompanyTables() {
  return selectNames(
    "SELECT table_name AS name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'company_id'",
  );
}

/** Returns those of `tables` in which `db` sees a row of the populated company. */
async function listVisibleTables(db, tables) {
  const selects = tables.map((table) => `SELECT '${table}' AS name FROM ${table} WHERE company_id = $1`);
  return (await db.query(selects.join(' UNION '), [company.admin.user.companyId])).rows.map(({ name }) => name);
}

describe('the schema', () => {
  test('has row security and a policy on every table', async () => {
    const unprotectedTables = await selectNames(
      `SELECT relname AS name FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
       AND NOT (relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid))`,
    );

    expect(unprotectedTables).toEqual([]);
  });

  test('confines every table with a company_id to one company', async () => {
    const confinedTables = await selectNames(
      "SELECT tablename AS name FROM pg_policies WHERE policyname = 'company_rows' AND permissive = 'RESTRICTIVE'",
    );

    expect(confinedTables.sort()).toEqual((await listCompanyTables()).sort());
  });

  test('includes company_id in every foreign key', async () => {
    const keys = await selectNames(
      `SELECT conname AS name FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace
       AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (company_id, %'`,
    );

    expect(keys).toEqual([]);
  });
});

describe('queries as the database role', () => {
  test("see none of another company's rows, even with the access of rules", async () => {
    const tables = await listCompanyTables();

    const result = withCompanyLock(server.context.pool, outsider.user.companyId, (db) => listVisibleTables(db, tables));

    expect(await result).toEqual([]);
  });

  test('see nothing without an actor', async () => {
    const tables = await listCompanyTables();

    expect(await withReadTransaction(server.context.pool, {}, (db) => listVisibleTables(db, tables))).toEqual([]);
  });

  test('see no hashes, recorded results or search texts, even for the admin', async () => {
    const listSecretTables = (db) => listVisibleTables(db, SECRET_TABLES);

    expect(await withReadTransaction(server.context.pool, company.admin.user, listSecretTables)).toEqual([]);
  });

  test("cannot refer to another company's row", async () => {
    const admin = await signUpCompany(server);
    await createWorkOrder(admin);

    const result = withCompanyLock(server.context.pool, admin.user.companyId, (db) =>
      db.query('UPDATE work_orders SET customer_id = $1', [company.ids.customerId]),
    );

    await expect(result).rejects.toThrow('violates foreign key constraint');
  });

  test('cannot move a row to another company', async () => {
    const result = withCompanyLock(server.context.pool, outsider.user.companyId, (db) =>
      db.query('UPDATE notification_rules SET company_id = $1', [company.admin.user.companyId]),
    );

    await expect(result).rejects.toThrow('violates row-level security policy');
  });
});

describe("another company's admin", () => {
  const listCompanyIds = (rows) => [...new Set(rows.map(({ companyId }) => companyId))];

  test('pulls only their own rows', async () => {
    const { changes } = await outsider.pull();

    expect(listCompanyIds(Object.values(changes).flat())).toEqual([outsider.user.companyId]);
  });

  test('lists and finds only their own rows', async () => {
    const rows = [];
    for (const collection of COLLECTIONS.keys()) {
      rows.push(...(await outsider.list(collection)), ...(await outsider.list(collection, { q: SEARCH_WORD })));
    }

    expect(listCompanyIds(rows)).toEqual([outsider.user.companyId]);
  });

  test('gets 404 for a row of every collection', async () => {
    const statuses = new Set();
    for (const collection of COLLECTIONS.keys()) {
      const [{ id }] = await company.admin.list(collection);
      statuses.add((await outsider.request('GET', `/api/v1/${collection}/${id}`)).status);
    }

    expect([...statuses]).toEqual([404]);
  });

  test.each(['update', 'delete'])('cannot %s a row of any entity', async (action) => {
    const results = await outsider.push(
      companyRows.map(({ entity, row }) => ({ ...buildDelete(entity, row.id), action })),
    );

    expect(new Set(describeResults(results))).toEqual(new Set(['forbidden', 'not_found']));
  });

  test('cannot refer to a row through any field', async () => {
    const ownCompany = await populateCompany(server);
    const references = ENTITY_DEFINITIONS.flatMap(({ name: entity, fields, referenceFields }) =>
      referenceFields.filter(({ name }) => name in fields).map((field) => ({ entity, ...field })),
    );
    const mutations = [];
    for (const { entity, name, kind, references: referencedEntity } of references) {
      const { id } = companyRows.find((companyRow) => companyRow.entity === referencedEntity).row;
      const validFields = await buildCreateFields(ownCompany, entity);
      mutations.push(buildCreate(entity, { ...validFields, [name]: kind === 'idList' ? [id] : id }));
    }

    const results = await ownCompany.admin.push(mutations);

    expect(results).toMatchObject(
      references.map(({ name }) => ({ error: { code: 'reference_not_found', field: name } })),
    );
  });

  test('can use the id of a row without touching that row', async () => {
    const admin = await signUpCompany(server);
    const { customerId } = company.ids;

    await admin.create('customers', { id: customerId, name: 'Same id' });
    await admin.update('customers', customerId, { name: 'Renamed' });
    await admin.delete('customers', customerId);

    expect((await company.admin.read('customers', customerId)).name).toBe(SEARCH_WORD);
  });
});
