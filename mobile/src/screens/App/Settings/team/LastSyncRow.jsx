import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOnlineQuery } from '#hooks/online/useOnlineQuery.js';
import { isConnectionError } from '#services/api/apiErrors.js';

/** When a device of `user` last reached the server. */
export function LastSyncRow({ user }) {
  const { t } = useTranslation('settings');
  const { formatDayTime } = useFormatters();
  const { data, error, refetch } = useOnlineQuery(
    `/api/v1/users/${user.id}/activity`,
    user.firstSignedInAt ? {} : null,
  );

  function describeLastSync() {
    if (!user.firstSignedInAt) return t('team.never');
    if (error) return t(isConnectionError(error) ? 'common:needsConnection' : 'common:loadFailed');
    if (!data) return t('team.checking');
    return data.lastSyncedAt ? formatDayTime(data.lastSyncedAt) : t('team.signedOut');
  }

  return (
    <DetailRow
      icon="cloud-sync-outline"
      label={t('team.lastSynced')}
      value={describeLastSync()}
      accessory={error && <IconButton isRowEnd icon="refresh" label={t('common:retry')} onPress={refetch} />}
    />
  );
}
