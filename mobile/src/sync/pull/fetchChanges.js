import isEqual from 'fast-deep-equal';
import { createRowCache } from '../cache/createRowCache.js';
import { createPullBuffer } from './createPullBuffer.js';
import { dropOrphanedRows } from './dropOrphanedRows.js';

async function dropWorkOrdersOutOfScope(api, buffer, rowCache) {
  const scopeIds = new Set((await api.get('/sync/work-order-ids')).ids);
  const heldIds = rowCache.listRows('workOrder').map((workOrder) => workOrder.id);
  for (const id of heldIds.concat(buffer.listNewWorkOrderIds(rowCache))) {
    if (!scopeIds.has(id)) buffer.dropWorkOrder(id);
  }
}

/**
 * Reads every page after the cursor of `manifest`, and changes nothing on the device.
 * Returns `{ pulledChanges, cursor, scopeKey, isRebuild }`; a rebuild's changes replace all rows.
 */
export async function fetchChanges(api, manifest, confirmedRows, userId) {
  const isRebuild = manifest.needsRebuild;
  const rowCache = isRebuild ? createRowCache() : confirmedRows;
  const buffer = createPullBuffer();
  const fetchAllRows = () => fetchChanges(api, { needsRebuild: true }, confirmedRows, userId);

  let page = isRebuild ? {} : manifest;
  do {
    const previousScopeKey = page.scopeKey;
    page = await api.get('/sync', { since: page.cursor });
    if (previousScopeKey && page.scopeKey !== previousScopeKey) return fetchAllRows();
    buffer.addPage(page);
  } while (page.hasMore);

  // The device holds at least every work order in scope, so equal counts mean that it holds no other. A lower count
  // means that an earlier id list left out a work order which no page will bring back.
  const heldCount = rowCache.countRows('workOrder') + buffer.listNewWorkOrderIds(rowCache).length;
  if (heldCount < page.workOrderCount && !isRebuild) return fetchAllRows();
  if (heldCount > page.workOrderCount) await dropWorkOrdersOutOfScope(api, buffer, rowCache);

  const changes = buffer.buildChanges(rowCache);
  const user = changes.getRow('user', userId) ?? rowCache.getRow('user', userId);
  dropOrphanedRows(changes, rowCache, user.role);

  const pulledChanges = changes
    .listChanges()
    .filter(({ entity, id, row }) => !isEqual(row, rowCache.getRow(entity, id)));
  return { pulledChanges, cursor: page.cursor, scopeKey: page.scopeKey, isRebuild };
}
