const HISTORY_LENGTH = 5;

/**
 * Returns `[{ id, workOrders }]`: the last finished work orders of each unit on the actor's open work orders, for the
 * units where that list may have changed in the sequence range. `id` is the equipment's id.
 */
export async function listChangedEquipmentHistories(db, { afterSequence, lastSequence }) {
  const { rows } = await db.query({
    name: 'listChangedEquipmentHistories',
    text: `
      SELECT equipment.id, (
        SELECT coalesce(json_agg(history ORDER BY history."completedAt" DESC, history.id), '[]') FROM (
          SELECT id, number, description, type, status, assignee_ids AS "assigneeIds",
            to_char(completed_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "completedAt",
            (SELECT sum(worked_hours)::text FROM labor_entries WHERE work_order_id = finished.id) AS "workedHours",
            ARRAY(
              SELECT description FROM labor_entries
              WHERE work_order_id = finished.id AND description IS NOT NULL ORDER BY started_at, id
            ) AS "workPerformed",
            ARRAY(
              SELECT json_build_object('partName', part_name, 'partUnit', part_unit, 'quantity', quantity::text)
              FROM part_usages WHERE work_order_id = finished.id ORDER BY created_at, id
            ) AS parts
          FROM work_orders AS finished
          WHERE equipment_id = equipment.id AND status IN ('completed', 'closed')
          ORDER BY completed_at DESC, id LIMIT ${HISTORY_LENGTH}
        ) AS history
      ) AS "workOrders"
      FROM equipment
      WHERE id IN (
        SELECT equipment_id FROM work_orders JOIN work_order_assignees ON work_order_id = id
        WHERE user_id = actor_user_id() AND status NOT IN ('closed', 'cancelled') AND status <> 'completed'
      ) AND (
        (change_sequence > $1 AND change_sequence <= $2)
        OR EXISTS (
          SELECT FROM work_orders AS changed
          WHERE equipment_id = equipment.id AND changed.change_sequence > $1 AND changed.change_sequence <= $2
        )
      )`,
    values: [afterSequence, lastSequence],
  });
  return rows;
}
