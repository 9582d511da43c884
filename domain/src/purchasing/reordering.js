import Big from 'big.js';
import { buildCreate } from '../mutations/buildMutations.js';
import { serializeQuantity, sumDecimals } from '../values/decimals.js';
import { groupBy } from '../values/groupBy.js';
import { createId } from '../values/ids.js';
import { compareByCreation } from '../values/sorting.js';

/** The preferred supplier, else the first that got a number for the part. Archived suppliers are skipped. */
export function selectSupplierId(part, supplierParts, suppliers) {
  const numberedIds = [...supplierParts].sort(compareByCreation).map(({ supplierId }) => supplierId);
  const isAvailable = (id) => suppliers.some((supplier) => supplier.id === id && !supplier.archivedAt);
  return [part.preferredSupplierId, ...numberedIds].find(isAvailable) ?? null;
}

/**
 * Returns `{ part, toOrder, draftedQty, suggestedQty, supplierId }` for each unarchived part to order.
 * Drafts do not lower `toOrder`, so `suggestedQty` leaves out `draftedQty`, which would otherwise be ordered twice.
 */
export function listReorderSuggestions(
  figuresByPartId,
  { parts, suppliers, supplierParts, purchaseOrders, purchaseOrderLines },
) {
  const draftIds = new Set(purchaseOrders.filter(({ status }) => status === 'draft').map(({ id }) => id));
  const draftLines = purchaseOrderLines.filter((line) => draftIds.has(line.purchaseOrderId));
  const draftLinesByPartId = groupBy(draftLines, (line) => line.partId);
  const supplierPartsByPartId = groupBy(supplierParts, (supplierPart) => supplierPart.partId);

  function buildSuggestion(part) {
    const { toOrder } = figuresByPartId.get(part.id);
    const draftedQty = sumDecimals((draftLinesByPartId.get(part.id) ?? []).map((line) => line.qtyOrdered));
    return {
      part,
      toOrder,
      draftedQty: serializeQuantity(draftedQty),
      suggestedQty: draftedQty.gte(toOrder) ? '0' : serializeQuantity(new Big(toOrder).minus(draftedQty)),
      supplierId: selectSupplierId(part, supplierPartsByPartId.get(part.id) ?? [], suppliers),
    };
  }

  const isToOrder = (part) => !part.archivedAt && (figuresByPartId.get(part.id)?.toOrder ?? '0') !== '0';
  return parts.filter(isToOrder).map(buildSuggestion);
}

/**
 * Returns the mutations that create one draft per supplier from `lines` (`[{ supplierId, partId, qtyOrdered }]`).
 * They ship to `warehouse` when it has an address, and to the company otherwise.
 */
export function buildDraftOrderMutations(lines, warehouse) {
  const shipping = { shipToKind: warehouse.address ? 'warehouse' : 'company', receiveWarehouseId: warehouse.id };
  return [...groupBy(lines, (line) => line.supplierId)].flatMap(([supplierId, supplierLines]) => {
    const purchaseOrderId = createId();
    return [
      buildCreate('purchaseOrder', { supplierId, ...shipping }, purchaseOrderId),
      ...supplierLines.map(({ partId, qtyOrdered }) =>
        buildCreate('purchaseOrderLine', { purchaseOrderId, partId, qtyOrdered }),
      ),
    ];
  });
}
