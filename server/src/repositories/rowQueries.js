import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { knex, runPrepared, runQuery } from './queryBuilder.js';
import { buildReadCondition } from './readConditions.js';
import { buildSearchCondition } from './searchConditions.js';
import { buildVisibleSelectList, getColumnName, getTableName } from './tables.js';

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

/** A cursor shows its instant, so a role that may not read `createdAt` gets the rows by id alone. */
function addPageOrder(builder, role, entity, { order, after }) {
  const operator = order === 'asc' ? '>' : '<';
  if (canRead(role, entity, 'createdAt')) {
    builder.orderBy('created_at', order).orderBy('id', order);
    if (after) builder.whereRaw(`(created_at, id) ${operator} (?, ?)`, [after.instant, after.id]);
  } else {
    builder.orderBy('id', order);
    if (after) builder.where('id', operator, after.id);
  }
}

/**
 * Returns up to `limit` readable rows, by creation time in `order`, after the position `after` (`{ instant, id }`).
 * `filters` is `[{ field, operator, value }]`, and each of `searchTerms` must occur in the row's text.
 */
export async function selectRowPage(db, role, entity, { filters, searchTerms, after, order, limit }) {
  const builder = knex(getTableName(entity))
    .select(knex.raw(buildVisibleSelectList(entity, role)))
    .whereRaw(buildReadCondition(role, entity))
    .modify(addPageOrder, role, entity, { order, after })
    .limit(limit);
  for (const filter of filters) addFilter(builder, entity, filter);
  for (const term of searchTerms) builder.where(await buildSearchCondition(db, role, entity, term));
  return runQuery(db, builder);
}

/** Returns the readable rows of `entity` whose `field` is one of `ids`. */
export async function listRowsByIds(db, role, entity, field, ids) {
  if (ids.length === 0) return [];
  const buildText = () =>
    `SELECT ${buildVisibleSelectList(entity, role)} FROM ${getTableName(entity)} WHERE ${getColumnName(field)} = ANY($1)`;
  return runPrepared(db, `byIds:${role}:${entity}:${field}`, buildText, [ids]);
}
