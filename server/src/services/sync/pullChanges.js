import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { getScopeKey, RECENT_WORK_ORDER_DAYS } from '@wrenchbook/domain/sync/syncScope.js';
import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { findLatestChange, listRemovals } from '../../repositories/changeLog.js';
import { listChangedEquipmentHistories } from '../../repositories/equipmentHistory.js';
import {
  countWorkOrdersInScope,
  listChangedRows,
  listWorkOrderIdsInScope,
  summarizePage,
} from '../../repositories/syncQueries.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { readRow } from '../rows/readRows.js';
import { addRows, addWorkOrderRows } from './addWorkOrderRows.js';
import { assertKnownCursor, decodeCursor, encodeCursor } from './cursor.js';

/** The number of changed rows in a page, not counting the children of work orders. */
export const PAGE_SIZE = 2000;

/** Finished work orders leave a device's scope at the start of a UTC day. */
function getScopeWindow(now) {
  const day = Math.floor(Date.parse(now) / MS_PER_DAY);
  return { day, cutoff: new Date((day - RECENT_WORK_ORDER_DAYS) * MS_PER_DAY).toISOString() };
}

async function readChanges(db, role, entities, range) {
  const changes = {};
  for (const entity of entities) addRows(changes, entity, await listChangedRows(db, role, entity, range));
  await addWorkOrderRows(db, role, changes);
  if (role === 'technician') addRows(changes, 'equipmentHistory', await listChangedEquipmentHistories(db, range));
  return changes;
}

function groupDeletions(role, removals, changes) {
  const deletions = {};
  for (const [entity, entityRemovals] of groupBy(removals, (removal) => removal.entity)) {
    const resentIds = new Set(changes[entity]?.map((row) => row.id));
    const ids = entityRemovals.map((removal) => removal.id).filter((id) => !resentIds.has(id));
    if (ids.length > 0 && canRead(role, entity)) deletions[entity] = ids;
  }
  return deletions;
}

async function readPage(db, actor, cursor, { day, cutoff }) {
  const { role } = actor;
  await assertKnownCursor(db, cursor);
  const latestChange = await findLatestChange(db);
  const afterSequence = cursor?.position ?? 0;
  const removalsAfter = Math.max(afterSequence, cursor?.removalsAfter ?? latestChange.sequence);

  const summary = await summarizePage(db, role, { afterSequence, pageSize: PAGE_SIZE, cutoff });
  const isFull = summary.reduce((total, { rowCount }) => total + rowCount, 0) === PAGE_SIZE;
  const lastSequence = isFull ? Math.max(...summary.map((group) => group.lastSequence)) : latestChange.sequence;
  const hasMore = lastSequence < latestChange.sequence;
  const entities = summary.map((group) => group.entity);

  const changes = await readChanges(db, role, entities.filter(Boolean), { afterSequence, lastSequence, cutoff });
  const removals = entities.includes(null) ? await listRemovals(db, removalsAfter, lastSequence) : [];
  const workOrderCount = hasMore ? undefined : await countWorkOrdersInScope(db, role, cutoff);

  return {
    cursor: encodeCursor({ ...latestChange, position: lastSequence, removalsAfter, day, workOrderCount }),
    hasMore,
    scopeKey: getScopeKey(actor),
    workOrderCount,
    changes,
    deletions: groupDeletions(role, removals, changes),
  };
}

/** Returns the next page of changes after the cursor `since`. */
export async function pullChanges(context, actor, since) {
  const cursor = decodeCursor(since);
  const scopeWindow = getScopeWindow(context.getNow());

  const { token, sequence } = actor.latestChange;
  if (cursor?.token === token && cursor.position === sequence && cursor.day === scopeWindow.day) {
    const { workOrderCount } = cursor;
    return { cursor: since, hasMore: false, scopeKey: getScopeKey(actor), workOrderCount, changes: {}, deletions: {} };
  }
  return withReadTransaction(context.pool, actor, (db) => readPage(db, actor, cursor, scopeWindow));
}

export function listScopeWorkOrderIds(context, actor) {
  const { cutoff } = getScopeWindow(context.getNow());
  return withReadTransaction(context.pool, actor, (db) => listWorkOrderIdsInScope(db, actor.role, cutoff));
}

/** Returns any readable work order with its children, in the form of a page's `changes`. */
export function getWholeWorkOrder(context, actor, workOrderId) {
  return withReadTransaction(context.pool, actor, async (db) => {
    const changes = { workOrder: [await readRow(db, actor, 'workOrder', workOrderId)] };
    await addWorkOrderRows(db, actor.role, changes);
    return changes;
  });
}
