import { buildHoursBanks, CUSTOMERS, LABOR_RATES } from './data/customers.js';
import { PARTS } from './data/parts.js';
import { COMPANY } from './data/team.js';
import { buildDemoCreate } from './demoMutations.js';

function findRate(customerKey, type = 'repair') {
  const rate = Object.values(LABOR_RATES).find((row) => row.customerId === customerKey && row.workType === type);
  return rate?.hourlyRate ?? CUSTOMERS[customerKey].defaultRate ?? COMPANY.defaultRate;
}

function calculatePartsAmount({ parts = {}, callOutFee = 0 }) {
  return Object.entries(parts).reduce((total, [partKey, quantity]) => {
    const [, , , , price] = PARTS[partKey];
    return total + price * quantity;
  }, callOutFee);
}

/** Returns the create of an invoice for all of `work`, an item of PAST_WORK. Hours from a bank are prepaid. */
export function buildBillingRecord(calendar, key, { customerId, work, billableHours, invoiceReference }) {
  const isPrepaid = Object.values(buildHoursBanks(calendar)).some((bank) => bank.customerId === customerId);
  const laborAmount = isPrepaid ? 0 : billableHours * findRate(customerId, work.type);
  const partsAmount = calculatePartsAmount(work);
  return buildDemoCreate('billingRecord', key, { workOrderId: key, laborAmount, partsAmount, invoiceReference });
}
