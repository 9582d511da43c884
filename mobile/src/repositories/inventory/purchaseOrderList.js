import { isReceivable, PURCHASE_ORDER_STATUSES } from '@wrenchbook/domain/purchasing/purchaseOrderValues.js';
import { selectSupplierId } from '@wrenchbook/domain/purchasing/reordering.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { splitIntoSections } from '../listSections.js';
import { sortNewestFirst } from '../ordering.js';
import { getSearchText } from '../search.js';
import { selectMainWarehouse } from './warehouseDefaults.js';

const RECENT_ORDER_COUNT = 3;

/** Returns one section per status, newest first, with `{ id, purchaseOrder, searchText }` entries. */
export function buildPurchaseOrderSections({ purchaseOrders, purchaseOrderLines, suppliers, partCatalog }) {
  const linesByOrderId = groupBy(purchaseOrderLines, (line) => line.purchaseOrderId);
  const supplierTexts = new Map(suppliers.map((supplier) => [supplier.id, getSearchText('supplier', supplier)]));
  const partTexts = new Map(partCatalog.map(({ id, searchText }) => [id, searchText]));

  function buildEntry(purchaseOrder) {
    const texts = [
      getSearchText('purchaseOrder', purchaseOrder),
      supplierTexts.get(purchaseOrder.supplierId),
      ...(linesByOrderId.get(purchaseOrder.id) ?? []).map((line) => partTexts.get(line.partId)),
    ];
    return { id: purchaseOrder.id, purchaseOrder, searchText: texts.join(' ') };
  }

  const entries = sortNewestFirst(purchaseOrders).map(buildEntry);
  return splitIntoSections(entries, PURCHASE_ORDER_STATUSES, ({ purchaseOrder }) => purchaseOrder.status);
}

/** Returns the unfinished `purchaseOrders` and the latest few of the others, newest first. */
export function listCurrentPurchaseOrders(purchaseOrders) {
  return sortNewestFirst(purchaseOrders).filter(
    (purchaseOrder, index) =>
      index < RECENT_ORDER_COUNT || purchaseOrder.status === 'draft' || isReceivable(purchaseOrder),
  );
}

/** Returns the form values of a new purchase order for `supplierId`, or for the usual supplier of `part`. */
export function getNewPurchaseOrderValues(database, { supplierId = null, part }) {
  const receiveWarehouseId = selectMainWarehouse(database.listRows('warehouse'))?.id;
  if (!part) return { supplierId, receiveWarehouseId };

  const supplierParts = database.listRows('supplierPart', { partId: part.id });
  return { supplierId: selectSupplierId(part, supplierParts, database.listRows('supplier')), receiveWarehouseId };
}
