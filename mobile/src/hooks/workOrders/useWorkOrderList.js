import { useCallback, useMemo } from 'react';
import { filterByQuery } from '#repositories/search.js';
import {
  countConditions,
  createFilterPredicate,
  toQueryParameters,
  VIEW_PREDICATES,
} from '#repositories/workOrders/workOrderFilters.js';
import { addSearchTexts, buildWorkOrderEntries, insertSectionHeaders } from '#repositories/workOrders/workOrderList.js';
import { useDebouncedValue } from '../lists/useDebouncedValue.js';
import { useSearchPreparation } from '../lists/useSearchIndex.js';
import { useOnlinePages } from '../online/useOnlineQuery.js';
import { useToday } from '../useNow.js';
import { useRows } from '../useRows.js';
import { useSession } from '../useSession.js';

/**
 * Returns the `items` of the work order list. A `query` or `filter` replaces the `view` and looks at every status;
 * the server then adds the matches that the device does not hold, through `olderPages`.
 */
export function useWorkOrderList({ view, filter, query }) {
  const { user, syncClient } = useSession();
  const { database } = syncClient;
  const today = useToday();
  const workOrders = useRows('workOrder');
  const visits = useRows('visit');
  const hasQuery = query.trim() !== '';
  const isSearching = hasQuery || countConditions(filter) > 0;

  const entries = useMemo(
    () => buildWorkOrderEntries(workOrders, visits, today, user.id),
    [workOrders, visits, today, user.id],
  );
  const searchableEntries = useMemo(
    () => (hasQuery ? addSearchTexts(database, entries) : entries),
    [database, entries, hasQuery],
  );
  useSearchPreparation(useCallback(() => addSearchTexts(database, entries), [database, entries]));

  const onlineQuery = useDebouncedValue(query.trim());
  const isOnlineSearchReady = isSearching && onlineQuery === query.trim();
  const olderPages = useOnlinePages(
    '/api/v1/work-orders',
    isOnlineSearchReady ? toQueryParameters(filter, onlineQuery) : null,
  );

  const items = useMemo(() => {
    const isListed = isSearching ? createFilterPredicate(filter) : VIEW_PREDICATES[view];
    const localEntries = filterByQuery(searchableEntries, query).filter(({ workOrder }) =>
      isListed(workOrder, user.id),
    );
    const olderEntries = olderPages.items
      .filter(({ id }) => !database.getRow('workOrder', id))
      .map((workOrder) => ({ id: workOrder.id, workOrder, section: 'older' }));
    return insertSectionHeaders([...localEntries, ...olderEntries]);
  }, [database, searchableEntries, olderPages.items, isSearching, filter, view, query, user.id]);

  return { items, workOrders, isSearching, olderPages };
}
