import { assertUnique } from '../mutations/assertUnique.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';

async function deriveFields(change) {
  const { partId, supplierId } = change.row;
  await assertUnique(change, { partId, supplierId }, 'duplicate_supplier_part', 'supplierId');
}

export const supplierPart = defineEntity({
  name: 'supplierPart',
  fields: {
    supplierId: types.defineReference('supplier', 'cascade').required(),
    partId: types.defineReference('part', 'cascade').required(),
    supplierSku: types.shortText.required(),
  },
  readRoles: EMPLOYEE_ROLES,
  getSearchValues: (row) => [row.supplierSku],
  deriveFields,
});
