import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { WORK_ORDER_CONTEXT_FIELDS } from '@wrenchbook/domain/sync/syncScope.js';
import { runPrepared } from './queryBuilder.js';
import { ASSIGNED_IDS_QUERY, OWN_CUSTOMER_CONDITION, OWN_USER_CONDITION } from './readConditions.js';
import { getTableName } from './tables.js';

// Row policies decide what the actor may read. These conditions narrow that to what a device holds.

const ASSIGNEE_ROLES = ['technician', 'subcontractor'];
const ENTITY_CONDITIONS = { attachment: 'work_order_id IS NULL', notification: OWN_USER_CONDITION };
// A change can concern a row that the device already holds. $4 is the cursor's `heldAfterSequence`.
const HELD_ROW_CONDITION = 'change_sequence > $4';

/** A work order is recent when one of these conditions holds. They exclude each other, and each has its index. */
function listRecencyConditions(cutoffParameter) {
  return [
    "status NOT IN ('closed', 'cancelled')",
    `status IN ('closed', 'cancelled') AND changed_at >= ${cutoffParameter}`,
  ];
}

function buildWorkOrderScope(role, cutoffParameter) {
  const isRecent = `(${listRecencyConditions(cutoffParameter).join(' OR ')})`;
  if (ASSIGNEE_ROLES.includes(role)) {
    return `${isRecent} AND (${ASSIGNED_IDS_QUERY} AND work_order_id = work_orders.id) IS NOT NULL`;
  }
  return role === 'portal' ? `${isRecent} AND ${OWN_CUSTOMER_CONDITION}` : isRecent;
}

/** Returns the condition, checked row by row, that a changed row is in a device's scope. $3 is the cutoff. */
export function buildSyncScope(entity, role) {
  return entity === 'workOrder' ? buildWorkOrderScope(role, '$3') : (ENTITY_CONDITIONS[entity] ?? 'true');
}

/** Selects the ids that `buildWorkOrderScope` accepts, without visiting the company's old work orders. */
function buildScopeIdsQuery(role) {
  const selectIds = (condition) => `SELECT id FROM work_orders WHERE ${condition}`;
  if (role === 'portal') return selectIds(buildWorkOrderScope(role, '$1'));
  const recentIdsQuery = listRecencyConditions('$1').map(selectIds).join(' UNION ALL ');
  return ASSIGNEE_ROLES.includes(role) ? `(${recentIdsQuery}) INTERSECT ${ASSIGNED_IDS_QUERY}` : recentIdsQuery;
}

/** The entities that sync row by row. Attachments do unless a work order owns them. */
function listTopLevelEntities(role) {
  return ENTITY_DEFINITIONS.filter(
    ({ name, isSynced, isWorkOrderChild, readRoles }) =>
      isSynced && readRoles.includes(role) && (!isWorkOrderChild || name === 'attachment'),
  ).map((definition) => definition.name);
}

/** Whether `role` gets the rows of `entity` with its work orders, and on their own only when they change later. */
export function isContextEntity(role, entity) {
  return role === 'subcontractor' && entity in WORK_ORDER_CONTEXT_FIELDS;
}

function buildChangeQuery(label, table, condition) {
  return `(SELECT ${label} AS entity, change_sequence FROM ${table}
           WHERE change_sequence > $1 AND ${condition} ORDER BY change_sequence LIMIT $2)`;
}

function buildEntityChangeQuery(role, entity) {
  const condition = isContextEntity(role, entity) ? HELD_ROW_CONDITION : buildSyncScope(entity, role);
  return buildChangeQuery(`'${entity}'`, getTableName(entity), condition);
}

/** Most work orders are out of scope, so their scan ends where the other tables alone would fill the page. */
function buildSummaryQuery(role) {
  const otherQueries = listTopLevelEntities(role)
    .filter((entity) => entity !== 'workOrder')
    .map((entity) => buildEntityChangeQuery(role, entity))
    .concat(buildChangeQuery('NULL', 'row_removals', HELD_ROW_CONDITION));
  const scanEnd = `(SELECT CASE count(*) WHEN $2 THEN max(change_sequence) ELSE ${Number.MAX_SAFE_INTEGER} END FROM others)`;
  const workOrderCondition = `change_sequence <= ${scanEnd} AND ${buildSyncScope('workOrder', role)}`;
  return `
    WITH others AS (${otherQueries.join(' UNION ALL ')} ORDER BY change_sequence LIMIT $2)
    SELECT entity, count(*) AS "rowCount", max(change_sequence) AS "lastSequence" FROM (
      SELECT * FROM others UNION ALL ${buildChangeQuery("'workOrder'", 'work_orders', workOrderCondition)}
      ORDER BY change_sequence LIMIT $2
    ) AS page GROUP BY entity`;
}

/**
 * Looks at the first `pageSize` changes after `afterSequence`.
 * Returns `[{ entity, rowCount, lastSequence }]`; removals have a null entity.
 */
export function summarizePage(db, role, { afterSequence, heldAfterSequence, cutoff }, pageSize) {
  const values = [afterSequence, pageSize, cutoff, heldAfterSequence];
  return runPrepared(db, `summarizePage:${role}`, () => buildSummaryQuery(role), values);
}

export async function countWorkOrdersInScope(db, role, cutoff) {
  const rows = await runPrepared(
    db,
    `countInScope:${role}`,
    () => `SELECT count(*) FROM (${buildScopeIdsQuery(role)}) AS scope`,
    [cutoff],
  );
  return rows[0].count;
}

export async function listWorkOrderIdsInScope(db, role, cutoff) {
  const { rows } = await db.query(buildScopeIdsQuery(role), [cutoff]);
  return rows.map((row) => row.id);
}
