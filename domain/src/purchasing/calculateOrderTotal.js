import { calculateLineAmount, sumDecimals } from '../values/decimals.js';

/** Returns, as a Big, the sum of the rounded amounts of `lines`. */
export function calculateOrderTotal(lines) {
  return sumDecimals(lines.map(({ qtyOrdered, unitCost }) => calculateLineAmount(qtyOrdered, unitCost)));
}
