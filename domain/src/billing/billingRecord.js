import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { OFFICE_ROLES } from '../users/roles.js';

export const billingRecord = defineEntity({
  name: 'billingRecord',
  fields: {
    workOrderId: types.defineReference('workOrder').required(),
    laborAmount: types.signedMoney.default('0.00').required(),
    partsAmount: types.signedMoney.default('0.00').required(),
    invoiceReference: types.shortText,
  },
  createOnlyFields: ['workOrderId'],
  readRoles: OFFICE_ROLES,
  isSynced: false,
  getSearchValues: (row) => [row.invoiceReference],
});
