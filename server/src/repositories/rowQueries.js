import { knex, runQuery } from './queryBuilder.js';
import { buildVisibleSelectList, getColumnName, getTableName } from './tables.js';

function selectMatchingIds(entity, pattern, column = 'id') {
  return knex(getTableName(entity)).select(column).whereLike('search_text', pattern);
}

/** The related rows whose text also finds a row: `{ entity: [[own column, related entity, related column]] }`. */
const RELATED_SEARCHES = {
  workOrder: [
    ['customer_id', 'customer', 'id'],
    ['equipment_id', 'equipment', 'id'],
  ],
  customer: [
    ['id', 'contact', 'customer_id'],
    ['id', 'branch', 'customer_id'],
  ],
  part: [['id', 'supplierPart', 'part_id']],
};

function addSearchTerm(builder, entity, term) {
  const pattern = `%${term.replace(/[\\%_]/g, '\\$&')}%`;
  builder.where((alternatives) => {
    alternatives.whereLike('search_text', pattern);
    for (const [column, relatedEntity, relatedColumn] of RELATED_SEARCHES[entity] ?? []) {
      alternatives.orWhereIn(column, selectMatchingIds(relatedEntity, pattern, relatedColumn));
    }
  });
}

function addFilter(builder, entity, { field, operator, value }) {
  const column = getColumnName(field);
  if (entity === 'workOrder' && field === 'assigneeIds') {
    builder.whereIn('id', knex('work_order_assignees').select('work_order_id').whereIn('user_id', value));
  } else if (operator === 'overlaps') {
    builder.whereRaw('?? && ?', [column, value]);
  } else {
    builder.where(column, operator, value);
  }
}

/**
 * Returns up to `limit` readable rows, by creation time in `order`, after the row `after` (`{ createdAt, id }`).
 * `filters` is `[{ field, operator, value }]`, and each of `searchTerms` must occur in the row's text.
 */
export function selectRowPage(db, role, entity, { filters, searchTerms, after, order, limit }) {
  const builder = knex(getTableName(entity))
    .select(knex.raw(buildVisibleSelectList(entity, role)))
    .orderBy('created_at', order)
    .orderBy('id', order)
    .limit(limit);
  for (const filter of filters) addFilter(builder, entity, filter);
  for (const term of searchTerms) addSearchTerm(builder, entity, term);
  if (after) builder.whereRaw(`(created_at, id) ${order === 'asc' ? '>' : '<'} (?, ?)`, [after.createdAt, after.id]);
  return runQuery(db, builder);
}
