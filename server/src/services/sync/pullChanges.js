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
import { planPage, readPage } from './readPage.js';

// One change makes all of a company's devices pull at once. The limit leaves the rest of the pool to other requests.
const MAX_CONCURRENT_PULLS = 6;
const runLimited = createConcurrencyLimit(MAX_CONCURRENT_PULLS);
// While a device downloads and parses one page, the server reads the following ones.
const READ_AHEAD_PAGE_COUNT = 2;
const nextPages = createReadAheadCache({ maxEntryCount: 4, expiryMs: 10_000 });

/** Finished work orders leave a device's scope at the start of a UTC day. */
function getScopeWindow(now) {
  const day = Math.floor(Date.parse(now) / MS_PER_DAY);
  return { day, cutoff: new Date((day - RECENT_WORK_ORDER_DAYS) * MS_PER_DAY).toISOString() };
}

/** Resolves with `{ nextCursor, jsonPromise }` once the page is planned, while its rows are still being read. */
function openPage({ pool }, actor, cursor, scopeWindow) {
  return new Promise((resolve, reject) => {
    async function planAndRead(db) {
      const plan = await planPage(db, actor, cursor, scopeWindow);
      resolve({ nextCursor: plan.nextCursor, jsonPromise });
      return readPage(db, actor, plan);
    }
    const jsonPromise = runLimited(() => withPullTransaction(pool, actor, planAndRead));
    jsonPromise.catch(reject);
  });
}

/** The key has everything that a page depends on, so one that was read ahead is unused after any write. */
function getPageKey(actor, since, { day }) {
  return [actor.tokenHash, getScopeKey(actor), actor.latestChange.token, day, since].join(' ');
}

/** Opens the pages from `firstCursor` on. It never rejects, so the caller need not wait for it. */
async function readAhead(context, actor, firstCursor, scopeWindow) {
  let since = firstCursor;
  for (let pageCount = 0; since && pageCount < READ_AHEAD_PAGE_COUNT; pageCount += 1) {
    const cursor = decodeCursor(since);
    const key = getPageKey(actor, since, scopeWindow);
    const page = await nextPages.startRead(key, () => openPage(context, actor, cursor, scopeWindow));
    since = page?.nextCursor;
  }
}

/** Returns the next page of changes after the cursor `since`, as JSON text or bytes. */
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
  const { nextCursor, jsonPromise } = readAheadPage ?? (await openPage(context, actor, cursor, scopeWindow));
  readAhead(context, actor, nextCursor, scopeWindow);
  return jsonPromise;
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
