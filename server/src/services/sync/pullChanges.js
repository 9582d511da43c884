import { getScopeKey, RECENT_WORK_ORDER_DAYS } from '@wrenchbook/domain/sync/syncScope.js';
import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { listWorkOrderIdsInScope } from '../../repositories/syncQueries.js';
import { listWholeWorkOrderRows } from '../../repositories/syncRowQueries.js';
import { withPullTransaction } from '../../repositories/transactions.js';
import { readRow } from '../rows/readRows.js';
import { serializeChanges, serializePage } from './changeTexts.js';
import { createConcurrencyLimit } from './createConcurrencyLimit.js';
import { createReadAheadCache } from './createReadAheadCache.js';
import { decodeCursor } from './cursor.js';
import { readPage } from './readPage.js';

// One change makes all of a company's devices pull at once. The limit leaves the rest of the pool to other requests.
const MAX_CONCURRENT_PULLS = 6;
const runLimited = createConcurrencyLimit(MAX_CONCURRENT_PULLS);
// While a device downloads and parses one page, the server reads the next.
const nextPages = createReadAheadCache({ maxEntryCount: 4, expiryMs: 10_000 });

/** Finished work orders leave a device's scope at the start of a UTC day. */
function getScopeWindow(now) {
  const day = Math.floor(Date.parse(now) / MS_PER_DAY);
  return { day, cutoff: new Date((day - RECENT_WORK_ORDER_DAYS) * MS_PER_DAY).toISOString() };
}

function loadPage({ pool }, actor, cursor, scopeWindow) {
  return runLimited(() => withPullTransaction(pool, actor, (db) => readPage(db, actor, cursor, scopeWindow)));
}

/** The key has everything that a page depends on, so one that was read ahead is unused after any write. */
function getPageKey(actor, since, { day }) {
  return [actor.tokenHash, getScopeKey(actor), actor.latestChange.token, day, since].join(' ');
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

  const readAheadPage = await nextPages.takeResult(getPageKey(actor, since, scopeWindow));
  const { json, nextCursor } = readAheadPage ?? (await loadPage(context, actor, cursor, scopeWindow));
  if (nextCursor) {
    const loadNextPage = () => loadPage(context, actor, decodeCursor(nextCursor), scopeWindow);
    nextPages.startRead(getPageKey(actor, nextCursor, scopeWindow), loadNextPage);
  }
  return json;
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
