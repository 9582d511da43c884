import { assertUnique } from '../mutations/assertUnique.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { WORKER_ROLES } from '../users/roles.js';
import { assertChoiceOptions, deriveKey, descriptorKey, descriptorOptions } from './typedValues.js';

export const CUSTOM_FIELD_TYPES = ['text', 'number', 'date', 'bool', 'choice'];
export const CUSTOM_FIELD_ENTITIES = [
  'workOrder',
  'laborEntry',
  'partUsage',
  'customer',
  'branch',
  'contact',
  'hoursBank',
  'equipment',
  'maintenanceSchedule',
  'part',
  'warehouse',
  'supplier',
  'purchaseOrder',
  'article',
  'user',
  'company',
];

async function deriveFields(change) {
  const { unitOfWork, action, row } = change;
  assertChoiceOptions(row, 'options');
  if (action !== 'create') return {};
  if (row.key) {
    await assertUnique(change, { entity: row.entity, key: row.key }, 'duplicate_custom_field', 'key');
    return {};
  }
  const definitions = await unitOfWork.listRows('customFieldDef', { entity: row.entity });
  const usedKeys = definitions.map((definition) => definition.key);
  return { key: deriveKey(row.label, usedKeys) };
}

export const customFieldDef = defineEntity({
  name: 'customFieldDef',
  fields: {
    entity: types.defineEnum(CUSTOM_FIELD_ENTITIES).required(),
    key: descriptorKey,
    label: types.shortText.required(),
    type: types.defineEnum(CUSTOM_FIELD_TYPES).default('text').required(),
    options: descriptorOptions,
    required: types.flag,
    sortIndex: types.defineInteger(0, 100_000).default(0).required(),
    archivedAt: types.instant,
  },
  createOnlyFields: ['entity', 'key', 'type'],
  readRoles: WORKER_ROLES,
  getSearchValues: (row) => [row.label],
  deriveFields,
});
