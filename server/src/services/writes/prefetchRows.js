import { getStockId } from '@wrenchbook/domain/inventory/stock.js';
import { listReferences } from '@wrenchbook/domain/mutations/checkReferences.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { toComparisonKey } from '@wrenchbook/domain/values/text.js';

const UNIQUE_KEYS = [
  { entity: 'equipment', field: 'serial', keyField: 'serialKey' },
  { entity: 'part', field: 'sku', keyField: 'skuKey' },
];

async function prefetchNamedRows(source, mutations) {
  const namedRows = mutations.flatMap((mutation) => [mutation, ...listReferences(mutation.entity, mutation.fields)]);
  for (const [entity, references] of groupBy(namedRows, (reference) => reference.entity)) {
    const ids = references.map((reference) => reference.rowId);
    await source.prefetchRows(entity, ids);
  }
}

/** Returns `mutation` with `row`, its stored row with the new fields, and the id of the work order concerned. */
function describeWrite(source, mutation) {
  const row = { ...source.getCachedRow(mutation.entity, mutation.rowId), ...mutation.fields };
  return { ...mutation, row, workOrderId: mutation.entity === 'workOrder' ? mutation.rowId : row.workOrderId };
}

function listWorkOrderIds(writes) {
  return writes.map((write) => write.workOrderId);
}

function affectsLabor({ entity, action, fields }) {
  if (entity !== 'workOrder') return entity === 'laborEntry';
  return action === 'create' || Boolean(fields.status ?? fields.assigneeIds ?? fields.type);
}

async function prefetchLaborRows(source, writes) {
  const laborWrites = writes.filter(affectsLabor);
  const customerIds = laborWrites.map(
    ({ row, workOrderId }) =>
      row.customerId ??
      source.getCachedRow('workOrder', workOrderId)?.customerId ??
      source.getCachedRow('equipment', row.equipmentId)?.customerId,
  );
  await source.prefetchLists('laborEntry', 'workOrderId', listWorkOrderIds(laborWrites));
  await source.prefetchRows('customer', customerIds);
  await source.prefetchLists('laborRate', 'customerId', customerIds);
  await source.prefetchLists('hoursBank', 'customerId', customerIds);
}

async function prefetchCompletionRows(source, writes) {
  const workOrderIds = listWorkOrderIds(writes.filter(({ fields }) => fields.status === 'completed'));
  await source.prefetchLists('workOrderTask', 'workOrderId', workOrderIds);
  await source.prefetchLists('questionnaireResponse', 'workOrderId', workOrderIds);
}

async function prefetchInventoryRows(source, writes, defaultWarehouseId) {
  const demandWrites = writes.filter(({ row, fields }) => row.partId || fields.status);
  await source.prefetchLists('plannedPart', 'workOrderId', listWorkOrderIds(demandWrites));

  const stockWrites = writes.filter(({ entity }) => entity === 'partUsage' || entity === 'stockMovement');
  const stockIds = stockWrites.flatMap(({ row }) => {
    const warehouseIds = [row.warehouseId ?? defaultWarehouseId, row.destinationWarehouseId].filter(Boolean);
    return warehouseIds.map((warehouseId) => getStockId(row.partId, warehouseId));
  });
  await source.prefetchRows('stock', stockIds);
}

async function prefetchUniqueKeys(source, mutations) {
  for (const { entity, field, keyField } of UNIQUE_KEYS) {
    const keyedMutations = mutations.filter((mutation) => mutation.entity === entity && mutation.fields[field]);
    const keys = keyedMutations.map(({ fields }) => toComparisonKey(fields[field]));
    await source.prefetchLists(entity, keyField, keys);
  }
}

/**
 * Loads, with one query per table, the rows that the rules of `mutations` are about to read one by one. A row that it
 * misses costs a query later and changes no result. `defaultWarehouseId` is that of the user who made the mutations.
 */
export async function prefetchRows(source, mutations, defaultWarehouseId) {
  await prefetchNamedRows(source, mutations);
  const writes = mutations.map((mutation) => describeWrite(source, mutation));
  await source.prefetchRows('workOrder', listWorkOrderIds(writes));
  await prefetchLaborRows(source, writes);
  await prefetchCompletionRows(source, writes);
  await prefetchInventoryRows(source, writes, defaultWarehouseId);
  await prefetchUniqueKeys(source, mutations);
}
