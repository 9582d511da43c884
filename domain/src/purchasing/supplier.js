import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';

export const supplier = defineEntity({
  name: 'supplier',
  fields: {
    name: types.shortText.required(),
    email: types.email,
    phone: types.shortText,
    address: types.defineText(500),
    notes: types.longText,
    archivedAt: types.instant,
  },
  readRoles: EMPLOYEE_ROLES,
  getSearchValues: (row) => [row.name, row.email],
});
