import { useMemo } from 'react';
import { joinWorkOrders, partitionOpenWorkOrders } from '#repositories/schedule/schedule.js';
import { useNow } from '../useNow.js';
import { useCurrentUser, useRows } from '../useRows.js';

/** Returns the visits of the user's work orders, by start, each with its `workOrder`. */
export function useVisits() {
  const user = useCurrentUser();
  const visits = useRows('visit');
  const workOrders = useRows('workOrder');
  return useMemo(() => joinWorkOrders(visits, workOrders, user), [visits, workOrders, user]);
}

/** Returns the user's open work orders as `{ unscheduled, scheduled }`, the most urgent first. */
export function useOpenWorkOrders() {
  const user = useCurrentUser();
  const now = useNow();
  const visits = useRows('visit');
  const workOrders = useRows('workOrder');
  return useMemo(() => partitionOpenWorkOrders(workOrders, user, { visits, now }), [workOrders, user, visits, now]);
}
