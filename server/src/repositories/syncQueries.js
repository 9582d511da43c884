import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { buildVisibleSelectList, getColumnName, getTableName } from './tables.js';

// Row policies decide what the actor may read. These conditions narrow that to what a device holds, and repeat a
// policy's filter where that lets the query use an index. Statements are prepared once per connection and role.

const ASSIGNED_CONDITION = 'id IN (SELECT work_order_id FROM work_order_assignees WHERE user_id = actor_user_id())';
const WORK_ORDER_CONDITIONS = {
  technician: ASSIGNED_CONDITION,
  subcontractor: ASSIGNED_CONDITION,
  portal: 'customer_id = actor_customer_id()',
};
const ENTITY_CONDITIONS = { attachment: 'work_order_id IS NULL', notification: 'user_id = actor_user_id()' };

function buildWorkOrderScope(role, cutoffParameter) {
  const isRecent = `(status NOT IN ('closed', 'cancelled') OR changed_at >= ${cutoffParameter})`;
  return `${isRecent} AND ${WORK_ORDER_CONDITIONS[role] ?? 'true'}`;
}

function buildScope(entity, role) {
  return entity === 'workOrder' ? buildWorkOrderScope(role, '$3') : (ENTITY_CONDITIONS[entity] ?? 'true');
}

/** The entities that sync row by row. Attachments do unless a work order owns them. */
function listTopLevelEntities(role) {
  return ENTITY_DEFINITIONS.filter(
    ({ name, isSynced, isWorkOrderChild, readRoles }) =>
      isSynced && readRoles.includes(role) && (!isWorkOrderChild || name === 'attachment'),
  ).map((definition) => definition.name);
}

/**
 * Looks at the first `pageSize` changes after `afterSequence`.
 * Returns `[{ entity, rowCount, lastSequence }]`; removals have a null entity.
 */
export async function summarizePage(db, role, { afterSequence, pageSize, cutoff }) {
  const selectChanges = (label, table, scope) =>
    `(SELECT ${label} AS entity, change_sequence FROM ${table}
      WHERE change_sequence > $1 AND ${scope} ORDER BY change_sequence LIMIT $2)`;
  const selects = [
    ...listTopLevelEntities(role).map((entity) =>
      selectChanges(`'${entity}'`, getTableName(entity), buildScope(entity, role)),
    ),
    selectChanges('NULL', 'row_removals', 'true'),
  ];

  const { rows } = await db.query({
    name: `summarizePage:${role}`,
    text: `SELECT entity, count(*) AS "rowCount", max(change_sequence) AS "lastSequence"
           FROM (${selects.join(' UNION ALL ')} ORDER BY change_sequence LIMIT $2) AS page GROUP BY entity`,
    values: [afterSequence, pageSize, cutoff],
  });
  return rows;
}

export async function listChangedRows(db, role, entity, { afterSequence, lastSequence, cutoff }) {
  const { rows } = await db.query({
    name: `listChangedRows:${role}:${entity}`,
    text: `SELECT ${buildVisibleSelectList(entity, role)} FROM ${getTableName(entity)}
           WHERE change_sequence > $1 AND change_sequence <= $2 AND ${buildScope(entity, role)}`,
    values: entity === 'workOrder' ? [afterSequence, lastSequence, cutoff] : [afterSequence, lastSequence],
  });
  return rows;
}

/** Returns the readable rows of `entity` whose `field` is one of `ids`. */
export async function listRowsByIds(db, role, entity, field, ids) {
  if (ids.length === 0) return [];
  const { rows } = await db.query({
    name: `byIds:${role}:${entity}:${field}`,
    text: `SELECT ${buildVisibleSelectList(entity, role)} FROM ${getTableName(entity)}
           WHERE ${getColumnName(field)} = ANY($1)`,
    values: [ids],
  });
  return rows;
}

export async function countWorkOrdersInScope(db, role, cutoff) {
  const { rows } = await db.query({
    name: `countWorkOrdersInScope:${role}`,
    text: `SELECT count(*) FROM work_orders WHERE ${buildWorkOrderScope(role, '$1')}`,
    values: [cutoff],
  });
  return rows[0].count;
}

export async function listWorkOrderIdsInScope(db, role, cutoff) {
  const { rows } = await db.query(`SELECT id FROM work_orders WHERE ${buildWorkOrderScope(role, '$1')}`, [cutoff]);
  return rows.map((row) => row.id);
}
