import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { WORKER_ROLES } from '../users/roles.js';
import { deriveId } from '../values/ids.js';

export function getStockId(partId, warehouseId) {
  return deriveId('stock', partId, warehouseId);
}

export const stock = defineEntity({
  name: 'stock',
  fields: {},
  computedFields: {
    partId: types.defineReference('part').required(),
    warehouseId: types.defineReference('warehouse').required(),
    onHand: types.signedQuantity.default('0').required(),
    countedAt: types.instant,
  },
  readRoles: WORKER_ROLES,
  writeAccess: { office: {} },
});
