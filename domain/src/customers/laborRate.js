import { assertUnique } from '../mutations/assertUnique.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';
import { WORK_ORDER_TYPES } from '../workOrders/workOrderValues.js';

async function deriveFields(change) {
  const { customerId, workType } = change.row;
  await assertUnique(change, { customerId, workType }, 'duplicate_labor_rate', 'workType');
}

export const laborRate = defineEntity({
  name: 'laborRate',
  fields: {
    customerId: types.defineReference('customer', 'cascade').required(),
    workType: types.defineEnum(WORK_ORDER_TYPES).required(),
    hourlyRate: types.money.required(),
  },
  createOnlyFields: ['customerId'],
  readRoles: EMPLOYEE_ROLES,
  deriveFields,
});
