import { WORK_ORDER_CHILD_ENTITIES } from '@wrenchbook/domain/entities.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { WORK_ORDER_CONTEXT_FIELDS } from '@wrenchbook/domain/sync/syncScope.js';
import { runPrepared } from './queryBuilder.js';
import { buildMembership } from './readConditions.js';
import { buildSyncScope, isContextEntity } from './syncQueries.js';
import { buildJsonSelectList, getColumnName, getTableName } from './tables.js';

// These queries return `[{ entity, json }]`, with one item per entity that has rows. `json` is the text of an array:
// parsing the rows only to serialize them again would take most of a pull's time and memory.

function buildRowQuery(role, entity, condition) {
  return `SELECT ${buildJsonSelectList(entity, role)} FROM ${getTableName(entity)} WHERE ${condition}`;
}

export function buildJsonQuery(entity, rowQuery) {
  return `SELECT '${entity}' AS entity, '[' || string_agg(row_to_json(item)::text, ',') || ']' AS json
          FROM (${rowQuery}) AS item HAVING count(*) > 0`;
}

/** Selects one row, with a column per child entity: the ids of the page's work orders that may have such children. */
const PARENT_IDS_QUERY = `SELECT ${WORK_ORDER_CHILD_ENTITIES.map(
  (entity) => `array_agg(id) FILTER (WHERE '${entity}' = ANY(child_entities)) AS "${entity}"`,
)} FROM page`;

function buildChildQuery(role, entity) {
  const parentIdsQuery = `SELECT unnest("${entity}") FROM parent_ids`;
  return buildJsonQuery(entity, buildRowQuery(role, entity, buildMembership('work_order_id', parentIdsQuery)));
}

/** Selects the rows of `entity` whose `column` equals a work order's `workOrderField`. */
function buildContextQuery(role, entity, column, workOrderField) {
  const idsQuery = `SELECT ${getColumnName(workOrderField)} FROM page`;
  return buildJsonQuery(entity, buildRowQuery(role, entity, buildMembership(column, idsQuery)));
}

/** Selects the work orders that match `condition`, their children and, for a subcontractor, the rows that they name. */
function buildWholeWorkOrderQuery(role, condition) {
  const childEntities = WORK_ORDER_CHILD_ENTITIES.filter((entity) => canRead(role, entity));
  const queries = [
    buildJsonQuery('workOrder', `SELECT ${buildJsonSelectList('workOrder', role)} FROM page`),
    ...childEntities.map((entity) => buildChildQuery(role, entity)),
  ];
  if (role === 'subcontractor') {
    const contextFields = Object.entries(WORK_ORDER_CONTEXT_FIELDS);
    queries.push(
      ...contextFields.map(([entity, field]) => buildContextQuery(role, entity, 'id', field)),
      buildContextQuery(role, 'attachment', 'owner_id', 'equipmentId'),
    );
  }
  return `WITH page AS (SELECT * FROM work_orders WHERE ${condition}), parent_ids AS (${PARENT_IDS_QUERY})
          ${queries.join(' UNION ALL ')}`;
}

function buildChangedRowQuery(role, entity) {
  const condition = `change_sequence > $1 AND change_sequence <= $2 AND ${buildSyncScope(entity, role)}`;
  if (entity === 'workOrder') return buildWholeWorkOrderQuery(role, condition);
  return buildJsonQuery(entity, buildRowQuery(role, entity, condition));
}

/** Returns the rows of `entity` in a device's scope that changed in the sequence range. Work orders come whole. */
export function listChangedRows(db, role, entity, range) {
  const afterSequence = isContextEntity(role, entity) ? range.heldAfterSequence : range.afterSequence;
  const values = [afterSequence, range.lastSequence];
  if (entity === 'workOrder') values.push(range.cutoff);
  return runPrepared(db, `listChangedRows:${role}:${entity}`, () => buildChangedRowQuery(role, entity), values);
}

export function listWholeWorkOrderRows(db, role, workOrderId) {
  return runPrepared(db, `listWholeWorkOrderRows:${role}`, () => buildWholeWorkOrderQuery(role, 'id = $1'), [
    workOrderId,
  ]);
}
