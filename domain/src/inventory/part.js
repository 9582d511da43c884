import { assertUnique } from '../mutations/assertUnique.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { WORKER_ROLES } from '../users/roles.js';
import { toComparisonKey } from '../values/text.js';

async function deriveFields(change) {
  const skuKey = toComparisonKey(change.row.sku);
  if (change.hasChanged('sku')) await assertUnique(change, { skuKey }, 'duplicate_sku', 'sku');
  return { skuKey };
}

export const part = defineEntity({
  name: 'part',
  fields: {
    sku: types.shortText.required(),
    name: types.shortText.required(),
    unit: types.defineText(20),
    cost: types.money.default('0.00').required(),
    price: types.money.default('0.00').required(),
    minQty: types.quantity.default('0').required(),
    barcode: types.shortText,
    preferredSupplierId: types.defineReference('supplier', 'clear'),
    archivedAt: types.instant,
  },
  computedFields: { skuKey: types.shortText.required() },
  readRoles: WORKER_ROLES,
  hiddenFields: { technician: ['cost'], subcontractor: ['cost', 'price', 'preferredSupplierId'] },
  getSearchValues: (row) => [row.name, row.sku, row.barcode],
  deriveFields,
});
