import { isReceivable } from '../purchasing/purchaseOrderValues.js';

// Quantities have at most three decimals and nine digits before them, so sums of thousandths are exact integers.
// On an engine without a JIT they are many times faster than Big.
const SCALE = 1000;

const toThousandths = (quantity) => Math.round(Number(quantity) * SCALE);
const toQuantity = (thousandths) => String(thousandths / SCALE);

function sumByPart(rows, getThousandths) {
  const totals = new Map();
  for (const row of rows) totals.set(row.partId, (totals.get(row.partId) ?? 0) + getThousandths(row));
  return totals;
}

/** Returns a Map from the id of each of `parts` to `{ minQty, inStock, toReceive, toPlan, toOrder }`. */
export function calculateInventoryFigures({ parts, stocks, partDemands, purchaseOrders, purchaseOrderLines }) {
  const receivableIds = new Set(purchaseOrders.filter(isReceivable).map((purchaseOrder) => purchaseOrder.id));
  const receivableLines = purchaseOrderLines.filter((line) => receivableIds.has(line.purchaseOrderId));
  const stockTotals = sumByPart(stocks, (stock) => toThousandths(stock.onHand));
  const demandTotals = sumByPart(partDemands, (demand) => toThousandths(demand.toPlan));
  const receivableTotals = sumByPart(
    receivableLines,
    (line) => toThousandths(line.qtyOrdered) - toThousandths(line.qtyReceived),
  );

  const figuresByPartId = new Map();
  for (const { id, minQty } of parts) {
    const inStock = stockTotals.get(id) ?? 0;
    const toReceive = receivableTotals.get(id) ?? 0;
    const toPlan = demandTotals.get(id) ?? 0;
    figuresByPartId.set(id, {
      minQty,
      inStock: toQuantity(inStock),
      toReceive: toQuantity(toReceive),
      toPlan: toQuantity(toPlan),
      toOrder: toQuantity(Math.max(0, toThousandths(minQty) + toPlan - inStock - toReceive)),
    });
  }
  return figuresByPartId;
}
