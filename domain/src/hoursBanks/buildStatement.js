import Big from 'big.js';
import { serializeHours, sumDecimals } from '../values/decimals.js';
import { compareStrings } from '../values/sorting.js';

/**
 * Returns the statement of `bank` from its own top-ups and labor entries, newest line first:
 * `[{ id, kind, instant, hours, balance, workOrderId }]`. `kind` is opening, topUp or labor; labor hours are negative.
 */
export function buildStatement(bank, topUps, laborEntries) {
  const openingHours = new Big(bank.purchasedHours).minus(sumDecimals(topUps.map((topUp) => topUp.hours)));
  const opening = { id: bank.id, kind: 'opening', instant: bank.createdAt, hours: openingHours };
  const movements = [
    ...topUps.map(({ id, createdAt, hours }) => ({ id, kind: 'topUp', instant: createdAt, hours })),
    ...laborEntries.map(({ id, startedAt, billableHours, workOrderId }) => ({
      id,
      kind: 'labor',
      instant: startedAt,
      hours: new Big(0).minus(billableHours),
      workOrderId,
    })),
  ].sort((first, second) => compareStrings(first.instant, second.instant) || compareStrings(first.id, second.id));

  let balance = new Big(0);
  const hasOpeningLine = openingHours.gt(0) || topUps.length === 0;
  const lines = (hasOpeningLine ? [opening, ...movements] : movements).map((line) => {
    balance = balance.plus(line.hours);
    return { ...line, hours: serializeHours(line.hours), balance: serializeHours(balance) };
  });
  return lines.reverse();
}
