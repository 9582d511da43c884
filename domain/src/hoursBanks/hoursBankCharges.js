import Big from 'big.js';
import { getCalendarDate } from '../values/dates.js';
import { serializeHours } from '../values/decimals.js';

const NO_EXPIRY = '9999-12-31';

/** Returns the hours left in `bank` as a Big; negative when overdrawn. */
export function getBankBalance(bank) {
  return new Big(bank.purchasedHours).minus(bank.usedHours);
}

export function hasHoursLeft(bank) {
  return getBankBalance(bank).gt(0);
}

/** Returns the banks that are unexpired on `calendarDate`, the first to expire first. */
export function filterUnexpiredBanks(banks, calendarDate) {
  const getSortKey = (bank) => `${bank.expiresOn ?? NO_EXPIRY} ${bank.createdAt} ${bank.id}`;
  return banks
    .filter((bank) => (bank.expiresOn ?? NO_EXPIRY) >= calendarDate)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Returns the bank that a new entry is charged to, from the result of `filterUnexpiredBanks`. */
export function selectBank(unexpiredBanks) {
  return unexpiredBanks.find(hasHoursLeft) ?? unexpiredBanks[0] ?? null;
}

export async function listUnexpiredBanks(unitOfWork, customerId, instant) {
  const banks = customerId ? await unitOfWork.listRows('hoursBank', { customerId }) : [];
  if (banks.length === 0) return [];
  const company = await unitOfWork.getRow('company', banks[0].companyId);
  return filterUnexpiredBanks(banks, getCalendarDate(instant, company.timeZone));
}

export async function addToBankTotal(unitOfWork, hoursBankId, totalField, difference) {
  const bank = await unitOfWork.getRow('hoursBank', hoursBankId);
  if (!bank) return;
  unitOfWork.updateRow('hoursBank', bank, { [totalField]: serializeHours(difference.plus(bank[totalField])) });
}

/** Gives the billable hours of `entry` back to the bank that it was charged to. */
export async function refundHoursBank(unitOfWork, entry) {
  if (!entry?.hoursBankId) return;
  await addToBankTotal(unitOfWork, entry.hoursBankId, 'usedHours', new Big(entry.billableHours).neg());
}

/**
 * Charges `entry` to a bank of the customer of `workOrder` and returns that bank's id, or null when none applies.
 * An edited entry stays with its bank while that bank is eligible.
 */
export async function chargeHoursBank(unitOfWork, entry, workOrder) {
  if (!entry.endedAt || !workOrder.useHoursBank || workOrder.laborBillingType !== 'chargeable') return null;
  const banks = await listUnexpiredBanks(unitOfWork, workOrder.customerId, entry.startedAt);
  const bank = banks.find((candidate) => candidate.id === entry.hoursBankId) ?? selectBank(banks);
  if (!bank) return null;
  await addToBankTotal(unitOfWork, bank.id, 'usedHours', new Big(entry.billableHours));
  return bank.id;
}
