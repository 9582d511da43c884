import { knex } from '../queryBuilder.js';
import {
  addCommonFilters,
  addEqualityFilters,
  aggregateDetails,
  joinReference,
  WORK_ORDER_COLUMNS,
} from './reportSql.js';

const HOUR_TOTALS =
  'count(*) AS "entryCount", sum("workedHours") AS "workedHours", sum("billableHours") AS "billableHours"';

/** Finished labor entries. An entry counts whole on the day that it starts. */
export function selectLaborDetails(scope) {
  return knex('labor_entries')
    .select({
      id: 'labor_entries.id',
      ...WORK_ORDER_COLUMNS,
      customerId: 'work_orders.customer_id',
      startedAt: 'started_at',
      technicianId: 'technician_id',
      technicianName: 'users.name',
      description: 'labor_entries.description',
      workedHours: 'worked_hours',
      billableHours: 'billable_hours',
      rate: 'rate',
      amount: knex.raw('round(billable_hours * rate, 2)'),
      currency: knex.raw('coalesce(customers.currency, ?)', [scope.currency]),
    })
    .modify(joinReference, 'work_orders', 'work_order_id')
    .modify(joinReference, 'customers', 'work_orders.customer_id')
    .modify(joinReference, 'users', 'technician_id')
    .whereNotNull('ended_at')
    .modify(addCommonFilters, scope, 'started_at')
    .modify(addEqualityFilters, { technician_id: scope.technicianId });
}

export function listTechnicianHours(db, scope) {
  return aggregateDetails(
    db,
    selectLaborDetails(scope),
    `SELECT "technicianId", "technicianName", ${HOUR_TOTALS}
     FROM details GROUP BY 1, 2 ORDER BY "workedHours" DESC, 2, 1`,
  );
}

export function listCustomerHours(db, scope) {
  return aggregateDetails(
    db,
    selectLaborDetails(scope),
    `SELECT "customerId", "customerName", currency, ${HOUR_TOTALS}, sum(amount) AS amount
     FROM details GROUP BY 1, 2, 3 ORDER BY "workedHours" DESC, 2, 1`,
  );
}
