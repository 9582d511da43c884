import { getStockId } from '@wrenchbook/domain/inventory/stock.js';
import { listReferences } from '@wrenchbook/domain/mutations/checkReferences.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { toComparisonKey } from '@wrenchbook/domain/values/text.js';
import { awaitPipeline } from '../../repositories/awaitPipeline.js';

const UNIQUE_KEYS = [
  { entity: 'equipment', field: 'serial', keyField: 'serialKey' },
  { entity: 'part', field: 'sku', keyField: 'skuKey' },
];

// Each `request` function sends its queries at once, and returns their promises.

function requestNamedRows(source, mutations) {
  const namedRows = mutations.flatMap((mutation) => [mutation, ...listReferences(mutation.entity, mutation.fields)]);
  return [...groupBy(namedRows, (reference) => reference.entity)].map(([entity, references]) => {
    const ids = references.map((reference) => reference.rowId);
    return source.prefetchRows(entity, ids);
  });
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

function requestLaborRows(source, writes) {
  const laborWrites = writes.filter(affectsLabor);
  const customerIds = laborWrites.map(
    ({ row, workOrderId }) =>
      row.customerId ??
      source.getCachedRow('workOrder', workOrderId)?.customerId ??
      source.getCachedRow('equipment', row.equipmentId)?.customerId,
  );
  return [
    source.prefetchLists('laborEntry', 'workOrderId', listWorkOrderIds(laborWrites)),
    source.prefetchRows('customer', customerIds),
    source.prefetchLists('laborRate', 'customerId', customerIds),
    source.prefetchLists('hoursBank', 'customerId', customerIds),
  ];
}

function requestCompletionRows(source, writes) {
  const workOrderIds = listWorkOrderIds(writes.filter(({ fields }) => fields.status === 'completed'));
  return [
    source.prefetchLists('workOrderTask', 'workOrderId', workOrderIds),
    source.prefetchLists('questionnaireResponse', 'workOrderId', workOrderIds),
  ];
}

function requestInventoryRows(source, writes, defaultWarehouseId) {
  const demandWrites = writes.filter(({ row, fields }) => row.partId || fields.status);
  const stockWrites = writes.filter(({ entity }) => entity === 'partUsage' || entity === 'stockMovement');
  const stockIds = stockWrites.flatMap(({ row }) => {
    const warehouseIds = [row.warehouseId ?? defaultWarehouseId, row.destinationWarehouseId].filter(Boolean);
    return warehouseIds.map((warehouseId) => getStockId(row.partId, warehouseId));
  });
  return [
    source.prefetchLists('plannedPart', 'workOrderId', listWorkOrderIds(demandWrites)),
    source.prefetchRows('stock', stockIds),
  ];
}

function requestUniqueKeys(source, mutations) {
  return UNIQUE_KEYS.map(({ entity, field, keyField }) => {
    const keyedMutations = mutations.filter((mutation) => mutation.entity === entity && mutation.fields[field]);
    const keys = keyedMutations.map(({ fields }) => toComparisonKey(fields[field]));
    return source.prefetchLists(entity, keyField, keys);
  });
}

/**
 * Loads, with one query per table, the rows that the rules of `mutations` are about to read one by one. A row that it
 * misses costs a query later and changes no result. `defaultWarehouseId` is that of the user who made the mutations.
 */
export async function prefetchRows(source, mutations, defaultWarehouseId) {
  await awaitPipeline([...requestNamedRows(source, mutations), ...requestUniqueKeys(source, mutations)]);
  const writes = mutations.map((mutation) => describeWrite(source, mutation));
  await source.prefetchRows('workOrder', listWorkOrderIds(writes));
  await awaitPipeline([
    ...requestLaborRows(source, writes),
    ...requestCompletionRows(source, writes),
    ...requestInventoryRows(source, writes, defaultWarehouseId),
  ]);
}
