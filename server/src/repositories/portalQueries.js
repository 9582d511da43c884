import { buildVisibleSelectList } from './tables.js';

/** Returns the id of the server's company, or null when it has none or several. Runs as the tables' owner. */
export async function findOnlyCompanyId(pool) {
  const { rows } = await pool.query('SELECT id FROM companies LIMIT 2');
  return rows.length === 1 ? rows[0].id : null;
}

export async function selectLastCompletedWorkOrders(db, { role, customerId }, limit) {
  const { rows } = await db.query(
    `SELECT ${buildVisibleSelectList('workOrder', role)} FROM work_orders
     WHERE customer_id = $1 AND completed_at IS NOT NULL ORDER BY completed_at DESC, id LIMIT $2`,
    [customerId, limit],
  );
  return rows;
}
