import { useTranslation } from 'react-i18next';
import { isConnectionError } from '#services/api/apiErrors.js';
import { useSyncStore } from './useSession.js';

const STATE_STYLES = {
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  unreachable: { icon: 'cloud-off-outline', tone: 'warning' },
  failing: { icon: 'cloud-alert-outline', tone: 'warning' },
  rejected: { icon: 'cloud-alert-outline', tone: 'error' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
};

function getState({ hasNetwork, syncError }, pendingCount, rejectedCount) {
  if (!hasNetwork) return 'offline';
  if (syncError) return isConnectionError(syncError) ? 'unreachable' : 'failing';
  if (rejectedCount > 0) return 'rejected';
  return pendingCount > 0 ? 'sending' : 'synced';
}

/** Returns the sync `state`, with its `icon`, `tone` and `label`, and the counts of changes that have not been applied. */
export function useSyncStatus() {
  const { t } = useTranslation('sync');
  const status = useSyncStore((syncState) => {
    const countUploads = (uploadStatus) => syncState.uploads.filter((upload) => upload.status === uploadStatus).length;
    const pendingCount = syncState.pendingMutations.length + countUploads('waiting');
    const rejectedCount = syncState.rejectedMutations.length + countUploads('failed');
    return { state: getState(syncState, pendingCount, rejectedCount), pendingCount, rejectedCount };
  });
  const label = t(`state.${status.state}`, { count: status.rejectedCount || status.pendingCount });
  const isConnected = status.state !== 'offline' && status.state !== 'unreachable';
  return { ...status, ...STATE_STYLES[status.state], label, isConnected };
}
