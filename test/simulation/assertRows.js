import assert from 'node:assert/strict';
import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { isParticipant } from '@wrenchbook/domain/workOrders/workOrderAccess.js';

const ENTITIES = [...ENTITY_DEFINITIONS.map(({ name }) => name), 'equipmentHistory'];

function indexRows(listRows) {
  return Object.fromEntries(ENTITIES.flatMap((entity) => listRows(entity).map((row) => [`${entity} ${row.id}`, row])));
}

/** Reads the storage without the client's code. It must have no chunk but those of the manifest. */
function indexStoredRows({ values }) {
  const keys = [...values.keys()];
  const readJson = (keySuffix) => JSON.parse(values.get(keys.find((key) => key.endsWith(keySuffix))));
  const { chunks } = readJson(':manifest');
  assert.equal(keys.filter((key) => key.includes(':chunk:')).length, chunks.length, 'unused chunks remain stored');
  return indexRows((entity) => chunks.filter((chunk) => chunk.entity === entity).flatMap(({ key }) => readJson(key)));
}

function isReadable(database, entity, row) {
  const user = database.getActor();
  if (!Object.keys(row).every((field) => canRead(user.role, entity, field))) return false;
  if (entity === 'workOrder') return isParticipant(user, row);
  if (entity === 'notification') return row.userId === user.id;
  if (row.workOrderId && !database.getRow('workOrder', row.workOrderId)) return false;

  if (user.role === 'portal') {
    const customerId = entity === 'customer' ? row.id : (row.customerId ?? user.customerId);
    return (
      customerId === user.customerId && row.isCustomerVisible !== false && (row.audience ?? 'everyone') === 'everyone'
    );
  }
  if (user.role !== 'subcontractor') return true;
  if (['customer', 'contact', 'equipment'].includes(entity)) {
    return database.listRows('workOrder', { [`${entity}Id`]: row.id }).length > 0;
  }
  return entity === 'stock' ? row.warehouseId === user.defaultWarehouseId : row.audience !== 'staff';
}

/** The rows that the device shows, and those that it stores, are those of a first pull, and its role may read them. */
export async function assertDeviceEqualsFreshPull({ client, httpClient, keyValueStorage }) {
  const pages = [await httpClient.pull()];
  while (pages.at(-1).hasMore) pages.push(await httpClient.pull(pages.at(-1).cursor));
  const expectedRows = indexRows((entity) => pages.flatMap((page) => page.changes[entity] ?? []));

  assert.deepEqual(indexRows(client.database.listRows), expectedRows);
  assert.deepEqual(indexStoredRows(keyValueStorage), expectedRows);
  for (const { name: entity } of ENTITY_DEFINITIONS) {
    const forbiddenRows = client.database.listRows(entity).filter((row) => !isReadable(client.database, entity, row));
    assert.deepEqual(forbiddenRows, []);
  }
}
