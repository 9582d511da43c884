import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { runPrepared } from './queryBuilder.js';
import { ASSIGNED_IDS_QUERY, OWN_CUSTOMER_CONDITION, OWN_USER_CONDITION } from './readConditions.js';
import { buildVisibleSelectList, getColumnName, getTableName } from './tables.js';

// Row policies decide what the actor may read. These conditions narrow that to what a device holds.

const ASSIGNEE_ROLES = ['technician', 'subcontractor'];
const ENTITY_CONDITIONS = { attachment: 'work_order_id IS NULL', notification: OWN_USER_CONDITION };

function buildWorkOrderScope(role, cutoffParameter, assignedCondition) {
  const isRecent = `(status NOT IN ('closed', 'cancelled') OR changed_at >= ${cutoffParameter})`;
  if (ASSIGNEE_ROLES.includes(role)) return `${isRecent} AND ${assignedCondition}`;
  return role === 'portal' ? `${isRecent} AND ${OWN_CUSTOMER_CONDITION}` : isRecent;
}

/** Returns the condition, checked row by row, that a changed row is in a device's scope. $3 is the cutoff. */
export function buildSyncScope(entity, role) {
  if (entity !== 'workOrder') return ENTITY_CONDITIONS[entity] ?? 'true';
  return buildWorkOrderScope(role, '$3', `(${ASSIGNED_IDS_QUERY} AND work_order_id = work_orders.id) IS NOT NULL`);
}

function buildScopeQuery(role, selectList) {
  return `SELECT ${selectList} FROM work_orders WHERE ${buildWorkOrderScope(role, '$1', `id IN (${ASSIGNED_IDS_QUERY})`)}`;
}

/** The entities that sync row by row. Attachments do unless a work order owns them. */
function listTopLevelEntities(role) {
  return ENTITY_DEFINITIONS.filter(
    ({ name, isSynced, isWorkOrderChild, readRoles }) =>
      isSynced && readRoles.includes(role) && (!isWorkOrderChild || name === 'attachment'),
  ).map((definition) => definition.name);
}

function buildSummaryQuery(role) {
  const selectChanges = (label, table, scope) =>
    `(SELECT ${label} AS entity, change_sequence FROM ${table}
      WHERE change_sequence > $1 AND ${scope} ORDER BY change_sequence LIMIT $2)`;
  const selects = [
    ...listTopLevelEntities(role).map((entity) =>
      selectChanges(`'${entity}'`, getTableName(entity), buildSyncScope(entity, role)),
    ),
    selectChanges('NULL', 'row_removals', 'true'),
  ];
  return `SELECT entity, count(*) AS "rowCount", max(change_sequence) AS "lastSequence"
          FROM (${selects.join(' UNION ALL ')} ORDER BY change_sequence LIMIT $2) AS page GROUP BY entity`;
}

/**
 * Looks at the first `pageSize` changes after `afterSequence`.
 * Returns `[{ entity, rowCount, lastSequence }]`; removals have a null entity.
 */
export function summarizePage(db, role, { afterSequence, pageSize, cutoff }) {
  return runPrepared(db, `summarizePage:${role}`, () => buildSummaryQuery(role), [afterSequence, pageSize, cutoff]);
}

/** Returns the readable rows of `entity` whose `field` is one of `ids`. */
export async function listRowsByIds(db, role, entity, field, ids) {
  if (ids.length === 0) return [];
  const buildText = () =>
    `SELECT ${buildVisibleSelectList(entity, role)} FROM ${getTableName(entity)} WHERE ${getColumnName(field)} = ANY($1)`;
  return runPrepared(db, `byIds:${role}:${entity}:${field}`, buildText, [ids]);
}

export async function countWorkOrdersInScope(db, role, cutoff) {
  const rows = await runPrepared(db, `countInScope:${role}`, () => buildScopeQuery(role, 'count(*)'), [cutoff]);
  return rows[0].count;
}

export async function listWorkOrderIdsInScope(db, role, cutoff) {
  const { rows } = await db.query(buildScopeQuery(role, 'id'), [cutoff]);
  return rows.map((row) => row.id);
}
