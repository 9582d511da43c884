import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { getScopeKey, RECENT_WORK_ORDER_DAYS } from '@wrenchbook/domain/sync/syncScope.js';
import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { awaitPipeline } from '../../repositories/awaitPipeline.js';
import { findLatestChange, listRemovals } from '../../repositories/changeLog.js';
import { listChangedEquipmentHistories } from '../../repositories/equipmentHistory.js';
import { countWorkOrdersInScope, listWorkOrderIdsInScope, summarizePage } from '../../repositories/syncQueries.js';
import { listChangedRows, listWholeWorkOrderRows } from '../../repositories/syncRowQueries.js';
import { withPullTransaction } from '../../repositories/transactions.js';
import { readRow } from '../rows/readRows.js';
import { parseRows, serializeChanges, serializePage } from './changeTexts.js';
import { createConcurrencyLimit } from './createConcurrencyLimit.js';
import { assertKnownCursor, decodeCursor, encodeCursor } from './cursor.js';

/** The number of changed rows in a page, not counting the children of work orders. */
export const PAGE_SIZE = 2000;

// One change makes all of a company's devices pull at once. The limit leaves the rest of the pool to other requests.
const MAX_CONCURRENT_PULLS = 6;
const runLimited = createConcurrencyLimit(MAX_CONCURRENT_PULLS);

/** Finished work orders leave a device's scope at the start of a UTC day. */
function getScopeWindow(now) {
  const day = Math.floor(Date.parse(now) / MS_PER_DAY);
  return { day, cutoff: new Date((day - RECENT_WORK_ORDER_DAYS) * MS_PER_DAY).toISOString() };
}

async function readChanges(db, role, entities, range) {
  const queries = entities.map((entity) => listChangedRows(db, role, entity, range));
  if (role === 'technician') queries.push(listChangedEquipmentHistories(db, range));
  return (await awaitPipeline(queries)).flat();
}

/** Work orders are left out: a device learns from `workOrderCount` that one has left its scope. */
function groupDeletions(role, removals, changeTexts) {
  const deletions = {};
  for (const [entity, entityRemovals] of groupBy(removals, (removal) => removal.entity)) {
    if (entity === 'workOrder' || !canRead(role, entity)) continue;
    const resentIds = new Set(parseRows(changeTexts, entity).map((row) => row.id));
    const ids = entityRemovals.map((removal) => removal.id).filter((id) => !resentIds.has(id));
    if (ids.length > 0) deletions[entity] = ids;
  }
  return deletions;
}

/** A last page's count holds through its day, until a work order in scope or a user changes, or a removal occurs. */
function isCountCurrent(cursor, day, changedEntities) {
  if (cursor?.day !== day || cursor.position !== cursor.sequence) return false;
  return !changedEntities.some((entity) => ['workOrder', 'user', null].includes(entity));
}

async function readPage(db, actor, cursor, { day, cutoff }) {
  const { role } = actor;
  const afterSequence = cursor?.position ?? 0;
  const [latestChange, summary] = await awaitPipeline([
    findLatestChange(db),
    summarizePage(db, role, { afterSequence, pageSize: PAGE_SIZE, cutoff }),
    assertKnownCursor(db, cursor),
  ]);
  const removalsAfter = Math.max(afterSequence, cursor?.removalsAfter ?? latestChange.sequence);
  const isFull = summary.reduce((total, { rowCount }) => total + rowCount, 0) === PAGE_SIZE;
  const lastSequence = isFull ? Math.max(...summary.map((group) => group.lastSequence)) : latestChange.sequence;
  const hasMore = lastSequence < latestChange.sequence;
  const entities = summary.map((group) => group.entity);

  const changeTexts = await readChanges(db, role, entities.filter(Boolean), { afterSequence, lastSequence, cutoff });
  const removals = entities.includes(null) ? await listRemovals(db, removalsAfter, lastSequence) : [];
  const countWorkOrders = () =>
    isCountCurrent(cursor, day, entities) ? cursor.workOrderCount : countWorkOrdersInScope(db, role, cutoff);
  const workOrderCount = hasMore ? undefined : await countWorkOrders();

  const page = {
    cursor: encodeCursor({ ...latestChange, position: lastSequence, removalsAfter, day, workOrderCount }),
    hasMore,
    scopeKey: getScopeKey(actor),
    workOrderCount,
    deletions: groupDeletions(role, removals, changeTexts),
  };
  return serializePage(page, changeTexts);
}

/** Returns the next page of changes after the cursor `since`, as JSON text. */
export async function pullChangesAsJson(context, actor, since) {
  const cursor = decodeCursor(since);
  const scopeWindow = getScopeWindow(context.getNow());

  const { token, sequence } = actor.latestChange;
  if (cursor?.token === token && cursor.position === sequence && cursor.day === scopeWindow.day) {
    const { workOrderCount } = cursor;
    const page = { cursor: since, hasMore: false, scopeKey: getScopeKey(actor), workOrderCount, deletions: {} };
    return serializePage(page, []);
  }
  return runLimited(() => withPullTransaction(context.pool, actor, (db) => readPage(db, actor, cursor, scopeWindow)));
}

export function listScopeWorkOrderIds(context, actor) {
  const { cutoff } = getScopeWindow(context.getNow());
  return withPullTransaction(context.pool, actor, (db) => listWorkOrderIdsInScope(db, actor.role, cutoff));
}

/** Returns any readable work order with its children, in the form of a page's `changes`. */
export function getWholeWorkOrder(context, actor, workOrderId) {
  return withPullTransaction(context.pool, actor, async (db) => {
    await readRow(db, actor, 'workOrder', workOrderId);
    return JSON.parse(serializeChanges(await listWholeWorkOrderRows(db, actor.role, workOrderId)));
  });
}
