import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { listVisibleFields } from '@wrenchbook/domain/mutations/serializeRow.js';

const IRREGULAR_TABLE_NAMES = {
  branch: 'branches',
  company: 'companies',
  equipment: 'equipment',
  laborEntry: 'labor_entries',
  stock: 'stock',
};

export const SQL_TYPES = {
  boolean: 'boolean',
  date: 'date',
  decimal: 'numeric',
  id: 'uuid',
  idList: 'uuid[]',
  instant: 'timestamptz',
  integer: 'bigint',
  json: 'jsonb',
  text: 'text',
  textList: 'text[]',
};

export function getColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export function getTableName(entity) {
  return IRREGULAR_TABLE_NAMES[entity] ?? `${getColumnName(entity)}s`;
}

/** The fields of a row in a write transaction, including the internal ones that no output has. */
export function listStoredFields(entity) {
  const fields = [...getEntityDefinition(entity).fieldList, { name: 'fieldWrites', kind: 'json' }];
  return entity === 'workOrder' ? [...fields, { name: 'childEntities', kind: 'textList' }] : fields;
}

export function buildInstantText(column) {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildSelectList(fields) {
  return fields.map(({ name }) => `"${getColumnName(name)}" AS "${name}"`).join(', ');
}

/** Selects whole rows, for rules. */
export function buildStoredSelectList(entity) {
  return buildSelectList(listStoredFields(entity));
}

/** Selects rows as `role` may see them, with decimals and instants as the text that the API returns. */
export function buildJsonSelectList(entity, role) {
  const columns = listVisibleFields(entity, role).map(({ name, kind }) => {
    const column = `"${getColumnName(name)}"`;
    if (kind === 'instant') return `${buildInstantText(column)} AS "${name}"`;
    return `${column}${kind === 'decimal' ? '::text' : ''} AS "${name}"`;
  });
  return columns.join(', ');
}

/** Selects rows as `role` may see them, for output. */
export function buildVisibleSelectList(entity, role) {
  return buildSelectList(listVisibleFields(entity, role));
}
