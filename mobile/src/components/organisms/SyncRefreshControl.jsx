import { RefreshControl } from 'react-native';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useSession } from '#hooks/useSession.js';
import { useAppTheme } from '#hooks/useTheme.js';
import { useQueryClient } from '@tanstack/react-query';

/** Pull to refresh: syncs, and reloads the online queries on screen. Android passes the scroll view in `props`. */
export function SyncRefreshControl(props) {
  const { colors } = useAppTheme();
  const { triggerSync } = useSession();
  const queryClient = useQueryClient();
  const [refresh, isRefreshing] = useAsyncAction(() => Promise.all([triggerSync(), queryClient.invalidateQueries()]));

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
