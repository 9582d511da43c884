import { sumDecimals } from '../values/decimals.js';
import { groupBy } from '../values/groupBy.js';
import { compareStrings } from '../values/sorting.js';

/** Adds up `[{ currency, amount }]` to one item per currency, in alphabetical order. Zero amounts are skipped. */
export function sumByCurrency(items) {
  const nonZeroItems = items.filter(({ amount }) => Number(amount) !== 0);
  return [...groupBy(nonZeroItems, (item) => item.currency)]
    .map(([currency, group]) => ({ currency, amount: sumDecimals(group.map((item) => item.amount)).toFixed(2) }))
    .sort((first, second) => compareStrings(first.currency, second.currency));
}
