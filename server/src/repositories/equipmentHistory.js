import { runPrepared } from './queryBuilder.js';
import { ASSIGNED_IDS_QUERY, buildMembership } from './readConditions.js';
import { buildJsonQuery } from './syncRowQueries.js';
import { buildInstantText } from './tables.js';

const HISTORY_LENGTH = 5;
/** Up to this many sequence values, a range has fewer changes than a technician has work orders. */
const MAX_SHORT_RANGE = 200;

const ASSIGNED_EQUIPMENT_QUERY = `
  SELECT equipment_id FROM work_orders
  WHERE id IN (${ASSIGNED_IDS_QUERY}) AND status NOT IN ('closed', 'cancelled') AND status <> 'completed'`;
const CHANGED_EQUIPMENT_QUERY = `
  SELECT equipment_id FROM work_orders WHERE change_sequence > $1 AND change_sequence <= $2
  UNION ALL SELECT id FROM equipment WHERE change_sequence > $1 AND change_sequence <= $2`;

const FINISHED_WORK_ORDERS_QUERY = `
  SELECT id, number, description, type, status, assignee_ids AS "assigneeIds",
    ${buildInstantText('completed_at')} AS "completedAt",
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
  ORDER BY completed_at DESC, id LIMIT ${HISTORY_LENGTH}`;

/** Selects the equipment that both queries return, by looking up each result of `smallerQuery` in `largerQuery`. */
function buildHistoryQuery(smallerQuery, largerQuery) {
  return buildJsonQuery(
    'equipmentHistory',
    `SELECT id, (
       SELECT coalesce(json_agg(history ORDER BY history."completedAt" DESC, history.id), '[]')
       FROM (${FINISHED_WORK_ORDERS_QUERY}) AS history
     ) AS "workOrders"
     FROM equipment
     WHERE ${buildMembership('id', smallerQuery)}
       AND (SELECT true FROM (${largerQuery}) AS other WHERE equipment_id = equipment.id LIMIT 1)`,
  );
}

/**
 * Returns, in the form of `listChangedRows`, rows `{ id, workOrders }`: the last finished work orders of the equipment on
 * the actor's open work orders, where that list may have changed in the sequence range. `id` is the equipment's id.
 */
export function listChangedEquipmentHistories(db, { afterSequence, lastSequence }) {
  const isShortRange = lastSequence - afterSequence <= MAX_SHORT_RANGE;
  const buildText = () =>
    isShortRange
      ? buildHistoryQuery(CHANGED_EQUIPMENT_QUERY, ASSIGNED_EQUIPMENT_QUERY)
      : buildHistoryQuery(ASSIGNED_EQUIPMENT_QUERY, CHANGED_EQUIPMENT_QUERY);
  return runPrepared(db, `listChangedEquipmentHistories:${isShortRange}`, buildText, [afterSequence, lastSequence]);
}
