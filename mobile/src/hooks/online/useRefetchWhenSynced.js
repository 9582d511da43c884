import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSyncStatus } from '../useSyncStatus.js';

/** Calls `refetch` when the user returns to the screen, when saved work has reached the server, and on reconnecting. */
export function useRefetchWhenSynced(refetch) {
  const { state, pendingCount } = useSyncStatus();
  const isSynced = pendingCount === 0 && (state === 'synced' || state === 'rejected');

  useFocusEffect(
    useCallback(() => {
      // On the first focus this joins the request that the query has just started.
      if (isSynced) refetch({ cancelRefetch: false });
    }, [isSynced, refetch]),
  );
}
