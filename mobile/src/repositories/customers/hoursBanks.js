import { buildStatement } from '@wrenchbook/domain/hoursBanks/buildStatement.js';
import { filterUnexpiredBanks, getBankBalance, selectBank } from '@wrenchbook/domain/hoursBanks/hoursBankCharges.js';
import { serializeHours, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';

/** Returns the `unexpiredBanks` in the order in which they are charged, and the `expiredBanks`, latest first. */
export function partitionBanks(banks, today) {
  const unexpiredBanks = filterUnexpiredBanks(banks, today);
  const expiredBanks = banks
    .filter((bank) => !unexpiredBanks.includes(bank))
    .sort((first, second) => compareStrings(second.expiresOn, first.expiresOn));
  return { unexpiredBanks, expiredBanks };
}

export function isBankExpired(bank, today) {
  return filterUnexpiredBanks([bank], today).length === 0;
}

export function isBankOverdrawn(bank) {
  return getBankBalance(bank).lt(0);
}

/** Returns the bank that a work order reports on: an overdrawn one among those charged, else the one charged next. */
export function findReportedBank(banks, laborEntries, today) {
  const isCharged = (bank) => laborEntries.some((entry) => entry.hoursBankId === bank.id);
  return banks.filter(isCharged).find(isBankOverdrawn) ?? selectBank(filterUnexpiredBanks(banks, today));
}

/** Returns, as a Big, the used hours of `bank` that `laborEntries` do not account for. */
export function getUnlistedHours(bank, laborEntries) {
  return sumDecimals(laborEntries.map((entry) => entry.billableHours))
    .neg()
    .plus(bank.usedHours);
}

/**
 * Like `buildStatement`, for `laborEntries` that may be incomplete. The missing hours then get a last line of the kind
 * `unlisted`, and no line has a running balance, because that depends on when those hours were used.
 */
export function buildPartialStatement(bank, topUps, laborEntries) {
  const lines = buildStatement(bank, topUps, laborEntries);
  const unlistedHours = getUnlistedHours(bank, laborEntries);
  if (unlistedHours.eq(0)) return lines;

  const unlistedLine = { id: 'unlisted', kind: 'unlisted', hours: serializeHours(unlistedHours.neg()) };
  return [...lines, unlistedLine].map((line) => ({ ...line, balance: null }));
}
