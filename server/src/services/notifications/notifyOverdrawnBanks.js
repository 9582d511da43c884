import { getBankBalance } from '@wrenchbook/domain/hoursBanks/hoursBankCharges.js';
import { notifyOffice } from './notifyOffice.js';

function isOverdrawn(bank) {
  return Boolean(bank) && getBankBalance(bank).lt(0);
}

/** Tells the office when the balance of an hours bank drops below zero. */
export async function notifyOverdrawnBanks(transaction, changes) {
  for (const { entity, row, previousRow } of changes) {
    if (entity !== 'hoursBank' || !isOverdrawn(row) || isOverdrawn(previousRow)) continue;
    const customer = await transaction.unitOfWork.getRow('customer', row.customerId);
    await notifyOffice(transaction, 'hours_bank_overdrawn', { entity, rowId: row.id }, ({ formatHours }) => ({
      customer: customer.name,
      hours: formatHours(getBankBalance(row).abs().toFixed()),
    }));
  }
}
