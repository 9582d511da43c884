import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';

export const hoursBank = defineEntity({
  name: 'hoursBank',
  fields: {
    customerId: types.defineReference('customer', 'cascade').required(),
    purchasedHours: types.hours.default('0.00').required(),
    expiresOn: types.calendarDate,
  },
  computedFields: { usedHours: types.hours.default('0.00').required() },
  createOnlyFields: ['customerId', 'purchasedHours'],
  readRoles: [...EMPLOYEE_ROLES, 'portal'],
  // Stopping a timer charges the bank, so `updatedAt` would reveal when the work ended.
  hiddenFields: { portal: ['updatedAt'] },
});
