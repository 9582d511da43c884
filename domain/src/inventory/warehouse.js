import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { WORKER_ROLES } from '../users/roles.js';

export const WAREHOUSE_KINDS = ['site', 'truck'];

export const warehouse = defineEntity({
  name: 'warehouse',
  fields: {
    name: types.shortText.required(),
    kind: types.defineEnum(WAREHOUSE_KINDS).default('site').required(),
    address: types.defineText(500),
    archivedAt: types.instant,
  },
  readRoles: WORKER_ROLES,
  getSearchValues: (row) => [row.name],
});
