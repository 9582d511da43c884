import { knex, runQuery } from '../queryBuilder.js';

// A report's `scope` is its validated filters plus `{ currency, timeZone, today, periodStart, periodEnd }`.
// Every query names `work_orders` and `customers` without an alias, so that these fragments apply to all of them.

export const WORK_ORDER_COLUMNS = {
  workOrderId: 'work_orders.id',
  workOrderNumber: 'work_orders.number',
  title: knex.raw("trim(substring(work_orders.description FROM '^[^\\r\\n]*'))"),
  customerName: 'customers.name',
};

/** Joins on the whole primary key, which lets PostgreSQL drop the join when no column of `table` is used. */
export function joinReference(builder, table, column) {
  builder.joinRaw('LEFT JOIN ?? ON ??.id = ?? AND ??.company_id = actor_company_id()', [table, table, column, table]);
}

/** Adds an equality condition for each value of `valuesByColumn` that is set. */
export function addEqualityFilters(builder, valuesByColumn) {
  for (const [column, value] of Object.entries(valuesByColumn)) {
    if (value) builder.where(column, value);
  }
}

/** Adds the filters that all reports share. The period applies to `instantColumn`. */
export function addCommonFilters(builder, scope, instantColumn) {
  addEqualityFilters(builder, { 'work_orders.customer_id': scope.customerId, 'work_orders.type': scope.type });
  if (scope.periodStart) builder.where(instantColumn, '>=', scope.periodStart);
  if (scope.periodEnd) builder.where(instantColumn, '<', scope.periodEnd);
}

export function addAssigneeFilter(builder, userId) {
  if (!userId) return;
  builder.whereIn('work_orders.id', knex('work_order_assignees').select('work_order_id').where('user_id', userId));
}

export function selectUserNames(idListColumn) {
  return knex.raw("(SELECT string_agg(name, ', ' ORDER BY name) FROM users WHERE id = ANY(??))", [idListColumn]);
}

/** Orders the rows of `source` by `instantField` and id, and keeps those after the cursor position `after`. */
export function selectInOrder(source, instantField, after) {
  const builder = knex.from(source).orderBy([instantField, 'id']);
  return after ? builder.whereRaw('(??, id) > (?, ?)', [instantField, after.instant, after.id]) : builder;
}

/** Runs `sql`, which reads the rows of `detailQuery` as the table `details`. */
export function aggregateDetails(db, detailQuery, sql) {
  return runQuery(db, knex.raw(`WITH details AS ? ${sql}`, [detailQuery]));
}
