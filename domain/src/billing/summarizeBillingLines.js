import { sumDecimals } from '../values/decimals.js';
import { sumByCurrency } from './sumByCurrency.js';

/** Returns the amounts of one work order. Lines of the kinds `billedLabor` and `billedParts` are negative. */
export function summarizeBillingLines(lines) {
  const sumKinds = (...kinds) =>
    sumDecimals(lines.filter(({ kind }) => kinds.includes(kind)).map((line) => line.amount));
  return {
    laborAmount: sumKinds('labor').toFixed(2),
    partsAmount: sumKinds('part', 'charge').toFixed(2),
    laborBilled: sumKinds('billedLabor').neg().toFixed(2),
    partsBilled: sumKinds('billedParts').neg().toFixed(2),
    laborDue: sumKinds('labor', 'billedLabor').toFixed(2),
    partsDue: sumKinds('part', 'charge', 'billedParts').toFixed(2),
    amountsDue: sumByCurrency(lines),
    hasOverdrawnBank: lines.some((line) => line.hasOverdrawnBank),
    hasZeroRate: lines.some((line) => line.hasZeroRate),
  };
}
