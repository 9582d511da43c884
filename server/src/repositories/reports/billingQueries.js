import { OPEN_STATUSES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { knex, runQuery } from '../queryBuilder.js';
import {
  addAssigneeFilter,
  addCommonFilters,
  addEqualityFilters,
  joinReference,
  selectInOrder,
  WORK_ORDER_COLUMNS,
} from './reportSql.js';

const MAX_WARNING_ROWS = 100;

// A cancelled work order has no completion time, and does not change after its cancellation.
const FINISHED_AT = 'coalesce(work_orders.completed_at, work_orders.updated_at)';

/** Everything that adds to the amount due of a work order, and the billing records that subtract from it. */
const ITEMS = `(
  SELECT 'labor' AS kind, true AS is_labor, false AS is_billed, id, work_order_id, started_at AS occurred_at,
    description, NULL::uuid AS part_id, technician_id, hours_bank_id, billable_hours AS quantity, rate AS unit_price
  FROM labor_entries WHERE work_order_id = work_orders.id AND ended_at IS NOT NULL
  UNION ALL
  SELECT 'part', false, false, id, work_order_id, created_at,
    part_name, part_id, technician_id, NULL::uuid, quantity, unit_price
  FROM part_usages WHERE work_order_id = work_orders.id
  UNION ALL
  SELECT 'charge', false, false, id, work_order_id, created_at,
    description, part_id, NULL::uuid, NULL::uuid, quantity, unit_price
  FROM extra_charges WHERE work_order_id = work_orders.id
  UNION ALL
  SELECT 'billedLabor', true, true, id, work_order_id, created_at,
    invoice_reference, NULL::uuid, NULL::uuid, NULL::uuid, 1::numeric, -labor_amount
  FROM billing_records WHERE work_order_id = work_orders.id AND labor_amount <> 0
  UNION ALL
  SELECT 'billedParts', false, true, id, work_order_id, created_at,
    invoice_reference, NULL::uuid, NULL::uuid, NULL::uuid, 1::numeric, -parts_amount
  FROM billing_records WHERE work_order_id = work_orders.id AND parts_amount <> 0
) AS items`;

const BILLING_TYPE = `CASE
  WHEN is_billed THEN NULL
  WHEN hours_bank_id IS NOT NULL THEN 'prepaid'
  WHEN is_labor THEN labor_billing_type
  ELSE parts_billing_type
END`;

const AMOUNT = `CASE WHEN is_billed OR ${BILLING_TYPE} = 'chargeable' THEN round(quantity * unit_price, 2) ELSE 0.00 END`;

/** The work orders that can be billed: no longer open, and with a customer to pay. */
function selectFinishedOrders(scope) {
  const builder = knex('work_orders')
    .modify(joinReference, 'customers', 'work_orders.customer_id')
    .whereNotIn('status', OPEN_STATUSES)
    .whereNotNull('work_orders.customer_id')
    .modify(addCommonFilters, scope, knex.raw(FINISHED_AT))
    .modify(addAssigneeFilter, scope.technicianId);
  return scope.workOrderIds ? builder.whereRaw('work_orders.id = ANY(?)', [scope.workOrderIds]) : builder;
}

function selectItems(scope) {
  return selectFinishedOrders(scope).joinRaw(`CROSS JOIN LATERAL ${ITEMS}`);
}

function selectDueOrders(scope) {
  const balances = selectItems(scope)
    .select({
      id: 'work_orders.id',
      finishedAt: knex.raw(FINISHED_AT),
      customerId: 'work_orders.customer_id',
      laborDue: knex.raw(`sum(${AMOUNT}) FILTER (WHERE is_labor)`),
      partsDue: knex.raw(`sum(${AMOUNT}) FILTER (WHERE NOT is_labor)`),
    })
    .groupByRaw('1, 2, 3');
  return knex.from(balances.as('balances')).whereRaw('"laborDue" <> 0 OR "partsDue" <> 0');
}

function selectLines(scope) {
  return selectItems(scope)
    .select({
      id: 'items.id',
      workOrderId: 'work_orders.id',
      kind: 'items.kind',
      occurredAt: 'occurred_at',
      description: 'items.description',
      sku: 'parts.sku',
      technicianName: 'users.name',
      quantity: 'quantity',
      unitPrice: 'unit_price',
      billingType: knex.raw(BILLING_TYPE),
      amount: knex.raw(AMOUNT),
      currency: knex.raw('CASE WHEN is_labor THEN customers.currency ELSE ? END', [scope.currency]),
      hasOverdrawnBank: knex.raw('(used_hours > purchased_hours) IS TRUE'),
      hasZeroRate: knex.raw(
        `items.kind = 'labor' AND ${BILLING_TYPE} = 'chargeable' AND quantity > 0 AND unit_price = 0`,
      ),
    })
    .modify(joinReference, 'parts', 'part_id')
    .modify(joinReference, 'users', 'technician_id')
    .modify(joinReference, 'hours_banks', 'hours_bank_id')
    .orderByRaw(`${FINISHED_AT}, work_orders.id, is_billed, is_labor DESC, occurred_at, items.id`);
}

export async function filterDueOrderIds(db, workOrderIds) {
  const rows = await runQuery(db, selectDueOrders({ workOrderIds }).select('id'));
  return rows.map((row) => row.id);
}

/** The lines in `scope`, each with its work order's columns. */
export function selectLinesWithOrders(scope) {
  const { workOrderNumber, title, customerName } = WORK_ORDER_COLUMNS;
  return selectLines(scope).select({ workOrderNumber, title, customerName, customerReference: 'customer_reference' });
}

export function listBillingLines(db, scope) {
  return runQuery(db, selectLines(scope));
}

export function listFinishedOrders(db, scope) {
  const builder = selectFinishedOrders(scope).select({
    ...WORK_ORDER_COLUMNS,
    status: 'status',
    finishedAt: knex.raw(FINISHED_AT),
    customerId: 'customers.id',
    customerReference: 'customer_reference',
    laborCurrency: 'customers.currency',
    partsCurrency: knex.raw('?::text', [scope.currency]),
  });
  return runQuery(db, builder.orderBy(['finishedAt', 'workOrderId']));
}

/**
 * Returns `{ workOrderIds, totals }` from one pass over the work orders with an amount due: the ids of one page,
 * and `{ laborCurrency, orderCount, laborDue, partsDue }` per customer currency for all pages.
 */
export async function summarizeDueOrders(db, scope, { after, limit }) {
  const pageIds = selectInOrder('due', 'finishedAt', after).select('id').limit(limit);
  const sql = `
    WITH due AS MATERIALIZED ?
    SELECT ARRAY ? AS "workOrderIds", ARRAY(
      SELECT json_build_object('laborCurrency', currency, 'orderCount', count(*),
        'laborDue', sum("laborDue")::text, 'partsDue', sum("partsDue")::text)
      FROM due JOIN customers ON customers.id = "customerId" GROUP BY currency
    ) AS totals`;
  const [summary] = await runQuery(db, knex.raw(sql, [selectDueOrders(scope), pageIds]));
  return summary;
}

export function listOverdrawnBanks(db, { customerId }) {
  const builder = knex('hours_banks')
    .select({
      hoursBankId: 'hours_banks.id',
      customerId: 'customer_id',
      customerName: 'customers.name',
      overdrawnHours: knex.raw('used_hours - purchased_hours'),
    })
    .modify(joinReference, 'customers', 'customer_id')
    .modify(addEqualityFilters, { customer_id: customerId })
    .whereRaw('used_hours > purchased_hours');
  return runQuery(db, builder.orderByRaw('"overdrawnHours" DESC, 1').limit(MAX_WARNING_ROWS));
}

/** Work orders that were never billed and have chargeable labor at a rate of 0, which may leave nothing due. */
export function listZeroRateOrders(db, scope) {
  const zeroRateEntries = knex('labor_entries')
    .select('work_order_id')
    .whereRaw('rate = 0 AND billable_hours > 0 AND hours_bank_id IS NULL')
    .whereNotExists(knex('billing_records').whereRaw('work_order_id = labor_entries.work_order_id'));
  const builder = selectFinishedOrders(scope)
    .select(WORK_ORDER_COLUMNS)
    .where('labor_billing_type', 'chargeable')
    // The array makes PostgreSQL start from the few zero-rate entries, not from all work orders.
    .whereRaw('work_orders.id = ANY(ARRAY ?)', [zeroRateEntries]);
  return runQuery(db, builder.orderBy('workOrderNumber', 'desc').limit(MAX_WARNING_ROWS));
}
