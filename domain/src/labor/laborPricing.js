import { chargeHoursBank, refundHoursBank } from '../hoursBanks/hoursBankCharges.js';
import { compareStrings } from '../values/sorting.js';

/** Returns the customer's rate for the type of `workOrder`, or null when the source hides rates. */
export async function findHourlyRate(unitOfWork, { customerId, type }) {
  if (!customerId) return '0.00';
  const rates = await unitOfWork.listRows('laborRate', { customerId });
  const customer = await unitOfWork.getRow('customer', customerId);
  return rates.find((rate) => rate.workType === type)?.hourlyRate ?? customer?.defaultRate ?? null;
}

/** Stamps the current rate on every labor entry of `workOrder`. */
export async function restampLaborRates(unitOfWork, workOrder) {
  const entries = await unitOfWork.listRows('laborEntry', { workOrderId: workOrder.id });
  if (entries.length === 0) return;
  const rate = await findHourlyRate(unitOfWork, workOrder);
  for (const entry of entries) unitOfWork.updateRow('laborEntry', entry, { rate });
}

/** Refunds every labor entry of `workOrder`, then charges each again, oldest first. */
export async function rechargeHoursBanks(unitOfWork, workOrder) {
  const entries = [...(await unitOfWork.listRows('laborEntry', { workOrderId: workOrder.id }))];
  entries.sort((first, second) => compareStrings(first.startedAt, second.startedAt));
  for (const entry of entries) await refundHoursBank(unitOfWork, entry);
  for (const entry of entries) {
    unitOfWork.updateRow('laborEntry', entry, { hoursBankId: await chargeHoursBank(unitOfWork, entry, workOrder) });
  }
}
