/** Returns `{ sequence, workOrderIds }`, or null before the company's first checkpoint. */
export async function findBillingCheckpoint(db) {
  const { rows } = await db.query(
    'SELECT change_sequence AS sequence, work_order_ids AS "workOrderIds" FROM billing_checkpoints',
  );
  return rows[0] ?? null;
}

/** A write to a work order's children, or the deletion of its billing record, advances its own sequence value. */
export async function listChangedWorkOrderIds(db, afterSequence) {
  const { rows } = await db.query(
    `SELECT id FROM work_orders WHERE change_sequence > $1
     UNION SELECT work_order_id FROM billing_records WHERE change_sequence > $1`,
    [afterSequence],
  );
  return rows.map((row) => row.id);
}

export async function upsertBillingCheckpoint(db, { sequence, workOrderIds }) {
  await db.query(
    `INSERT INTO billing_checkpoints (company_id, change_sequence, work_order_ids)
     VALUES (actor_company_id(), $1, $2)
     ON CONFLICT (company_id) DO UPDATE SET change_sequence = $1, work_order_ids = $2`,
    [sequence, workOrderIds],
  );
}
