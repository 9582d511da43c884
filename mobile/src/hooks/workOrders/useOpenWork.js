import { selectOpenWork } from '@wrenchbook/domain/users/openWork.js';
import { useNow } from '../useNow.js';
import { useRows } from '../useRows.js';

/** Returns the `{ workOrders, visits }` that `userId` still has to do. */
export function useOpenWork(userId) {
  const rows = { workOrders: useRows('workOrder'), visits: useRows('visit', { technicianId: userId }) };
  return selectOpenWork(userId, rows, useNow());
}
