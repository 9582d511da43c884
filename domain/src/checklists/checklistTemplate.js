import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { WORKER_ROLES } from '../users/roles.js';

const itemSchema = types.defineObject({
  label: types.shortText.required(),
  order: types.defineInteger(0, 100_000),
  required: types.flag,
});

/** Stores the items sorted by `order`, which defaults to the item's index. */
function deriveFields({ row }) {
  const items = row.items.map((item, index) => ({ ...item, order: item.order ?? index }));
  return { items: items.sort((first, second) => first.order - second.order) };
}

export const checklistTemplate = defineEntity({
  name: 'checklistTemplate',
  fields: { name: types.shortText.required(), items: types.defineList(itemSchema, 200) },
  readRoles: WORKER_ROLES,
  getSearchValues: (row) => [row.name],
  deriveFields,
});
