import { useMemo } from 'react';
import { sortHistory } from '#repositories/workOrders/workHistory.js';
import { useOnlinePages } from '../online/useOnlineQuery.js';
import { useRows } from '../useRows.js';
import { useSession } from '../useSession.js';

/** Returns the customer's `workOrders`, open ones first and then the newest; `olderPages` adds those held only online. */
export function useCustomerWorkOrders(customerId) {
  const { database } = useSession().syncClient;
  const localWorkOrders = useRows('workOrder', { customerId });
  const olderPages = useOnlinePages('/api/v1/work-orders', { customerId });

  const workOrders = useMemo(() => {
    const olderWorkOrders = olderPages.items.filter(({ id }) => !database.getRow('workOrder', id));
    return sortHistory([...localWorkOrders, ...olderWorkOrders]);
  }, [database, localWorkOrders, olderPages.items]);

  return { workOrders, olderPages };
}
