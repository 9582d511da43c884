import { mergeHistory, summarizeWork } from '#repositories/workOrders/workHistory.js';
import { useCursorPages } from '../online/useCursorPages.js';
import { useRow, useRows } from '../useRows.js';
import { useSession } from '../useSession.js';

const PAGE_SIZE = 20;
const MAX_CHILD_COUNT = 1000;

async function fetchHistoryPage(api, equipmentId, cursor) {
  const page = await api.get('/api/v1/work-orders', { equipmentId, cursor, limit: PAGE_SIZE, order: 'desc' });
  if (page.items.length === 0) return page;

  const childParams = { workOrderId: page.items.map(({ id }) => id), limit: MAX_CHILD_COUNT };
  const [laborPage, partsPage] = await Promise.all([
    api.get('/api/v1/labor-entries', childParams),
    api.get('/api/v1/part-usages', childParams),
  ]);
  const items = page.items.map((workOrder) => {
    const isChild = (row) => row.workOrderId === workOrder.id;
    return summarizeWork(workOrder, laborPage.items.filter(isChild), partsPage.items.filter(isChild));
  });
  return { ...page, items };
}

/** Returns the `entries` of `mergeHistory` for `equipmentId`, and `olderPages`, the query that reads its history online. */
export function useEquipmentHistory(equipmentId) {
  const { api, syncClient } = useSession();
  const localWorkOrders = useRows('workOrder', { equipmentId });
  const syncedHistory = useRow('equipmentHistory', equipmentId);
  const olderPages = useCursorPages({
    queryKey: ['equipmentHistory', equipmentId],
    fetchPage: (cursor) => fetchHistoryPage(api, equipmentId, cursor),
  });

  // The device's copy of a work order decides, also when it has been moved to other equipment.
  const isRemote = ({ id }) => !syncClient.database.getRow('workOrder', id);
  const entries = mergeHistory({
    localWorkOrders,
    onlineSummaries: olderPages.items.filter(isRemote),
    syncedSummaries: syncedHistory?.workOrders.filter(isRemote) ?? [],
  });
  return { entries, olderPages };
}
