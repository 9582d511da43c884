import { getRemainingQuantity, isReceivable } from '../purchasing/purchaseOrderValues.js';

// Quantities have at most three decimals and nine digits before them, so sums of thousandths are exact integers.
// On an engine without a JIT they are many times faster than Big.
const SCALE = 1000;

const toThousandths = (quantity) => Math.round(Number(quantity) * SCALE);
const toQuantity = (thousandths) => String(thousandths / SCALE);

function buildFigures({ minQty, inStock, toReceive, toPlan }) {
  return {
    minQty,
    inStock: toQuantity(inStock),
    toReceive: toQuantity(toReceive),
    toPlan: toQuantity(toPlan),
    toOrder: toQuantity(Math.max(0, toThousandths(minQty) + toPlan - inStock - toReceive)),
  };
}

/** Returns a Map from the id of each of `parts` to `{ minQty, inStock, toReceive, toPlan, toOrder }`. */
export function calculateInventoryFigures({ parts, stocks, partDemands, purchaseOrders, purchaseOrderLines }) {
  const totalsByPartId = new Map();
  parts.forEach(({ id, minQty }) => totalsByPartId.set(id, { minQty, inStock: 0, toReceive: 0, toPlan: 0 }));

  function addToTotals(figure, rows, getQuantity) {
    rows.forEach((row) => {
      const totals = totalsByPartId.get(row.partId);
      if (totals) totals[figure] += toThousandths(getQuantity(row));
    });
  }

  const receivableIds = new Set(purchaseOrders.filter(isReceivable).map((purchaseOrder) => purchaseOrder.id));
  const receivableLines = purchaseOrderLines.filter(
    (line) => line.qtyReceived !== line.qtyOrdered && receivableIds.has(line.purchaseOrderId),
  );
  addToTotals('inStock', stocks, (stock) => stock.onHand);
  addToTotals('toPlan', partDemands, (demand) => demand.toPlan);
  addToTotals('toReceive', receivableLines, getRemainingQuantity);

  const figuresByPartId = new Map();
  totalsByPartId.forEach((totals, partId) => figuresByPartId.set(partId, buildFigures(totals)));
  return figuresByPartId;
}
