import { useQuery } from '@tanstack/react-query';
import { listCompletionBlockers } from '@wrenchbook/domain/workOrders/completion.js';
import { selectCompletionRows } from '#repositories/workOrders/completionBlockers.js';
import { useDatabaseValue, useRow } from '../useRows.js';
import { useSession } from '../useSession.js';

/** Returns `{ workOrder, error, refetch }`. One that the device does not hold is fetched, with its children. */
export function useWorkOrder(workOrderId) {
  const { syncClient } = useSession();
  const workOrder = useRow('workOrder', workOrderId);
  const isSynced = useDatabaseValue((database) => database.isSyncedRow('workOrder', workOrderId));
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['wholeWorkOrder', workOrderId],
    // The rows go into the local database, so the query itself keeps no data.
    queryFn: () => syncClient.fetchWorkOrder(workOrderId).then(() => null),
    enabled: !isSynced,
  });
  return { workOrder, error: isFetching ? null : error, refetch };
}

/** Returns what must be finished before `workOrder` can be completed. */
export function useCompletionBlockers(workOrder) {
  const rows = useDatabaseValue((database) => selectCompletionRows(database, workOrder.id));
  return listCompletionBlockers({ ...rows, workOrder });
}
