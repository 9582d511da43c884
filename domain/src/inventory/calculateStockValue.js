import { calculateLineAmount, sumDecimals } from '../values/decimals.js';

/** Returns the value of `stocks` at `getCost(partId)`. Each row is rounded, so the values of warehouses add up. */
export function calculateStockValue(stocks, getCost) {
  return sumDecimals(stocks.map(({ partId, onHand }) => calculateLineAmount(onHand, getCost(partId)))).toFixed(2);
}
