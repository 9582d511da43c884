import { calculateStockValue } from '@wrenchbook/domain/inventory/calculateStockValue.js';
import { calculateInventoryFigures } from '@wrenchbook/domain/inventory/inventoryFigures.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { listReorderSuggestions } from '@wrenchbook/domain/purchasing/reordering.js';
import { sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { useMemo } from 'react';
import { buildPartCatalog } from '#repositories/inventory/partCatalog.js';
import { selectSourceWarehouse } from '#repositories/inventory/warehouseDefaults.js';
import { useCurrentUser, useRows, useRowsByIds } from '../useRows.js';

export function usePartCatalog() {
  const parts = useRows('part');
  const supplierParts = useRows('supplierPart');
  return useMemo(() => buildPartCatalog(parts, supplierParts), [parts, supplierParts]);
}

/** Returns a Map from the id of each of `parts` to its five figures. `filter` narrows the rows that are summed. */
export function useInventoryFigures(parts, filter = {}) {
  const stocks = useRows('stock', filter);
  const partDemands = useRows('partDemand', filter);
  const purchaseOrderLines = useRows('purchaseOrderLine', filter);
  const purchaseOrders = useRows('purchaseOrder');
  return useMemo(
    () => calculateInventoryFigures({ parts, stocks, partDemands, purchaseOrders, purchaseOrderLines }),
    [parts, stocks, partDemands, purchaseOrders, purchaseOrderLines],
  );
}

/** Returns undefined for a missing part. */
export function usePartFigures(partId) {
  return useInventoryFigures(useRowsByIds('part', [partId]), { partId }).get(partId);
}

/** Returns the suggestions for the parts in `figuresByPartId`. */
export function useReorderSuggestions(figuresByPartId) {
  const parts = useRows('part');
  const suppliers = useRows('supplier');
  const supplierParts = useRows('supplierPart');
  const purchaseOrders = useRows('purchaseOrder');
  const purchaseOrderLines = useRows('purchaseOrderLine');
  return useMemo(
    () =>
      listReorderSuggestions(figuresByPartId, { parts, suppliers, supplierParts, purchaseOrders, purchaseOrderLines }),
    [figuresByPartId, parts, suppliers, supplierParts, purchaseOrders, purchaseOrderLines],
  );
}

/** Returns, as a Big, the stock of `partId` in `warehouseId`, or in all warehouses when that is omitted. */
export function useOnHand(partId, warehouseId) {
  const stocks = useRows('stock', warehouseId ? { partId, warehouseId } : { partId });
  return sumDecimals(stocks.map((stock) => stock.onHand));
}

/** Returns the value at cost of the stock that matches `filter`; null for roles that may not see costs. */
export function useStockValue(filter) {
  const canSeeCosts = canRead(useCurrentUser().role, 'part', 'cost');
  const stocks = useRows('stock', canSeeCosts ? filter : null);
  const parts = useRowsByIds(
    'part',
    stocks.map((stock) => stock.partId),
  );
  return useMemo(() => {
    const costsByPartId = new Map(parts.map(({ id, cost }) => [id, cost]));
    return canSeeCosts ? calculateStockValue(stocks, (partId) => costsByPartId.get(partId)) : null;
  }, [canSeeCosts, stocks, parts]);
}

export function useSourceWarehouse() {
  return selectSourceWarehouse(useRows('warehouse'), useCurrentUser());
}
