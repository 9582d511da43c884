import { knex } from '../queryBuilder.js';
import {
  addCommonFilters,
  addEqualityFilters,
  aggregateDetails,
  joinReference,
  WORK_ORDER_COLUMNS,
} from './reportSql.js';

export function selectPartUsageDetails(scope) {
  return knex('part_usages')
    .select({
      id: 'part_usages.id',
      ...WORK_ORDER_COLUMNS,
      usedAt: 'part_usages.created_at',
      partId: 'part_id',
      sku: 'parts.sku',
      partName: 'parts.name',
      unit: 'parts.unit',
      warehouseName: 'warehouses.name',
      technicianName: 'users.name',
      quantity: 'quantity',
      unitPrice: 'unit_price',
      cost: knex.raw('round(quantity * unit_cost, 2)'),
      amount: knex.raw('round(quantity * unit_price, 2)'),
      currency: knex.raw('?::text', [scope.currency]),
    })
    .modify(joinReference, 'work_orders', 'work_order_id')
    .modify(joinReference, 'customers', 'work_orders.customer_id')
    .modify(joinReference, 'parts', 'part_id')
    .modify(joinReference, 'warehouses', 'warehouse_id')
    .modify(joinReference, 'users', 'technician_id')
    .modify(addCommonFilters, scope, 'part_usages.created_at')
    .modify(addEqualityFilters, {
      technician_id: scope.technicianId,
      part_id: scope.partId,
      warehouse_id: scope.warehouseId,
    });
}

export function listPartTotals(db, scope) {
  return aggregateDetails(
    db,
    selectPartUsageDetails(scope),
    `SELECT "partId", sku, "partName", unit, currency,
       trim_scale(sum(quantity)) AS quantity, sum(cost) AS cost, sum(amount) AS amount
     FROM details GROUP BY 1, 2, 3, 4, 5 ORDER BY amount DESC, sku`,
  );
}
