import { toNameKey } from '@wrenchbook/domain/imports/reconcileRows.js';
import { deriveId } from '@wrenchbook/domain/values/ids.js';
import { sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { toComparisonKey } from '@wrenchbook/domain/values/text.js';
import { RowProblem } from '../writing/RowProblem.js';
import { saveMainRecord } from '../writing/saveMainRecord.js';

/** The id follows from the name, so the same file still finds a warehouse that has been renamed since. */
async function resolveNamedWarehouse({ actor }, writer, name) {
  const warehouse = await writer.findByName('warehouse', name, 'warehouseName');
  if (warehouse) return warehouse;
  const id = deriveId('importedWarehouse', actor.companyId, encodeURIComponent(toNameKey(name)));
  return (await writer.getRow('warehouse', id)) ?? writer.createRecord('warehouse', { name }, id);
}

async function resolveDefaultWarehouse(run, writer) {
  const sites = await writer.listRows('warehouse', { kind: 'site', archivedAt: null });
  return [...sites].sort(compareByCreation)[0] ?? resolveNamedWarehouse(run, writer, run.t('defaultWarehouseName'));
}

/** Opening stock is added only where the part has never had stock, so a repeated import doubles nothing. */
async function addOpeningStock(run, writer, partId, { openingStock, warehouseName }) {
  if (openingStock === undefined) return;
  const namedWarehouse = warehouseName ? await resolveNamedWarehouse(run, writer, warehouseName) : null;
  const stocks = await writer.listRows(
    'stock',
    namedWarehouse ? { partId, warehouseId: namedWarehouse.id } : { partId },
  );
  if (sumDecimals(stocks.map((stock) => stock.onHand)).eq(openingStock)) return;
  if (stocks.length > 0) {
    writer.addWarning('openingStock', 'stockKept');
    return;
  }
  const warehouseId = (namedWarehouse ?? (await resolveDefaultWarehouse(run, writer))).id;
  const reason = run.openingStockReason;
  await writer.createRecord('stockMovement', {
    kind: 'adjustment',
    partId,
    warehouseId,
    quantity: openingStock,
    reason,
  });
}

async function resolveSupplier(writer, name) {
  if (!name) return null;
  return (await writer.findByName('supplier', name, 'supplierName')) ?? writer.createRecord('supplier', { name });
}

async function saveSupplierSku(writer, partId, supplierId, supplierSku) {
  if (!supplierSku) return;
  if (!supplierId) throw new RowProblem('supplierSku', 'missingSupplier');
  const [supplierPart] = await writer.listRows('supplierPart', { partId, supplierId });
  await writer.saveRecord('supplierPart', supplierPart, { supplierSku }, { partId, supplierId });
}

async function importRow(run, writer, { values, isRepeat }) {
  const [partWithSku] = await writer.listRows('part', { skuKey: toComparisonKey(values.sku) });
  const currentPart = (await writer.getRow('part', values.id)) ?? partWithSku;
  const supplier = await resolveSupplier(writer, values.supplierName);
  // A further row of the part, or a supplier's own number, adds a source without replacing the preferred one.
  const isExtraSupplier = currentPart?.preferredSupplierId && (isRepeat || values.supplierSku);
  const preferredSupplierId = isExtraSupplier ? undefined : supplier?.id;

  const part = await saveMainRecord(run, writer, currentPart, values, { preferredSupplierId });
  await saveSupplierSku(writer, part.id, supplier?.id ?? part.preferredSupplierId, values.supplierSku);
  await addOpeningStock(run, writer, part.id, values);
}

async function prefetchRecords(source, nameIndex, valueList) {
  const skuKeys = valueList.map(({ sku }) => toComparisonKey(sku));
  await source.prefetchLists('part', 'skuKey', skuKeys);
  const parts = await Promise.all(skuKeys.map((skuKey) => source.listRows('part', { skuKey })));
  const partIds = parts.flat().map((part) => part.id);
  const supplierIds = valueList.flatMap(({ supplierName }) => nameIndex.listIds('supplier', supplierName));
  const warehouseIds = valueList.flatMap(({ warehouseName }) => nameIndex.listIds('warehouse', warehouseName));
  await source.prefetchLists('stock', 'partId', partIds);
  await source.prefetchLists('supplierPart', 'partId', partIds);
  await source.prefetchRows('supplier', supplierIds);
  await source.prefetchRows('warehouse', warehouseIds);
}

export const partImporter = {
  entity: 'part',
  sheetNamePattern: /part|item|product|invent|pieza|repuesto/i,
  namedEntities: ['supplier', 'warehouse'],
  prefetchRecords,
  importRow,
};
