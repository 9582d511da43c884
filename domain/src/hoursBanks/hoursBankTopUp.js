import Big from 'big.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { hoursBank } from './hoursBank.js';
import { addToBankTotal } from './hoursBankCharges.js';

async function applyEffects({ unitOfWork, action, row, previousRow }) {
  const difference = new Big(action === 'delete' ? 0 : row.hours).minus(previousRow?.hours ?? 0);
  await addToBankTotal(unitOfWork, row.hoursBankId, 'purchasedHours', difference);
}

export const hoursBankTopUp = defineEntity({
  name: 'hoursBankTopUp',
  fields: {
    hoursBankId: types.defineReference('hoursBank', 'cascade').required(),
    hours: types.positiveHours.required(),
  },
  createOnlyFields: ['hoursBankId'],
  readRoles: hoursBank.readRoles,
  applyEffects,
});
