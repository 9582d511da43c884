import { OPEN_STATUSES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { knex } from '../queryBuilder.js';
import {
  addAssigneeFilter,
  addCommonFilters,
  aggregateDetails,
  joinReference,
  selectUserNames,
  WORK_ORDER_COLUMNS,
} from './reportSql.js';

export function selectOpenOrderDetails(scope) {
  const ageDays = knex.raw('(?::date - (work_orders.created_at AT TIME ZONE ?)::date)', [scope.today, scope.timeZone]);
  const builder = knex('work_orders')
    .select({
      id: 'work_orders.id',
      ...WORK_ORDER_COLUMNS,
      createdAt: 'work_orders.created_at',
      status: 'status',
      priority: 'priority',
      dueDate: 'due_date',
      isOverdue: knex.raw('(due_date < ?) IS TRUE', [scope.today]),
      ageDays,
      assigneeNames: selectUserNames('assignee_ids'),
    })
    .modify(joinReference, 'customers', 'customer_id')
    .whereIn('status', scope.status ? [scope.status] : OPEN_STATUSES)
    .modify(addCommonFilters, scope, 'work_orders.created_at')
    .modify(addAssigneeFilter, scope.technicianId);
  if (Number.isInteger(scope.minAgeDays)) builder.where(ageDays, '>=', scope.minAgeDays);
  if (Number.isInteger(scope.maxAgeDays)) builder.where(ageDays, '<=', scope.maxAgeDays);
  return builder;
}

export async function listOpenOrderCounts(db, scope) {
  const rows = await aggregateDetails(
    db,
    selectOpenOrderDetails(scope),
    `SELECT status, count(*) AS "orderCount",
       count(*) FILTER (WHERE "isOverdue") AS "overdueCount",
       count(*) FILTER (WHERE "ageDays" <= 7) AS "age0To7Count",
       count(*) FILTER (WHERE "ageDays" BETWEEN 8 AND 30) AS "age8To30Count",
       count(*) FILTER (WHERE "ageDays" BETWEEN 31 AND 90) AS "age31To90Count",
       count(*) FILTER (WHERE "ageDays" > 90) AS "ageOver90Count"
     FROM details GROUP BY status`,
  );
  return OPEN_STATUSES.flatMap((status) => rows.filter((row) => row.status === status));
}
