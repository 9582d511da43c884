import { useMemo } from 'react';
import { buildPartialStatement, getUnlistedHours } from '#repositories/customers/hoursBanks.js';
import { useOnlinePages } from '../online/useOnlineQuery.js';
import { useRows } from '../useRows.js';
import { useSession } from '../useSession.js';

const MAX_PAGE_SIZE = 1000;

/**
 * Returns the statement `lines` of `bank`, each with its `workOrder` where that is known. When the device lacks some of
 * the labor entries, `olderPages` is the query that reads them online; otherwise it is null.
 */
export function useHoursBankStatement(bank) {
  const { database } = useSession().syncClient;
  const filter = { hoursBankId: bank.id };
  const topUps = useRows('hoursBankTopUp', filter);
  const localEntries = useRows('laborEntry', filter);
  const isComplete = getUnlistedHours(bank, localEntries).eq(0);
  const toParams = (onlineFilter) => (isComplete ? null : { ...onlineFilter, limit: MAX_PAGE_SIZE });
  const entryPages = useOnlinePages('/api/v1/labor-entries', toParams(filter));
  const workOrderPages = useOnlinePages(
    '/api/v1/work-orders',
    toParams({ customerId: bank.customerId, useHoursBank: true }),
  );

  const lines = useMemo(() => {
    const onlineWorkOrders = new Map(workOrderPages.items.map((workOrder) => [workOrder.id, workOrder]));
    // A work order syncs whole, so the device's entries of it replace the server's, unsent edits included.
    const olderEntries = entryPages.items.filter((entry) => !database.getRow('workOrder', entry.workOrderId));
    return buildPartialStatement(bank, topUps, [...localEntries, ...olderEntries]).map((line) => ({
      ...line,
      workOrder: database.getRow('workOrder', line.workOrderId) ?? onlineWorkOrders.get(line.workOrderId),
    }));
  }, [database, bank, topUps, localEntries, entryPages.items, workOrderPages.items]);

  return { lines, olderPages: isComplete ? null : entryPages };
}
