import { calculateBackoffMs, createRunScheduler } from './createRunScheduler.js';
import { openChangeSocket } from '#network/openChangeSocket.js';

function hasNewUpload(state, previousState, status) {
  const previousIds = new Set(previousState.uploads.filter((upload) => upload.status === status).map(({ id }) => id));
  return state.uploads.some((upload) => upload.status === status && !previousIds.has(upload.id));
}

/**
 * Syncs on launch, after a save, on return to the foreground, on reconnect, when the server announces a change, and
 * on a timer. Uploads have their own scheduler, so a large file never delays mutations.
 */
export function startBackgroundSync({ syncClient, serverUrl, token, connectivity }) {
  const { store } = syncClient;

  const uploadScheduler = createRunScheduler(syncClient.runUploads, (uploadError) => store.setState({ uploadError }));
  const syncScheduler = createRunScheduler(syncClient.runSync, (syncError) => {
    store.setState(syncError ? { syncError } : { syncError, syncedAt: new Date().toISOString() });
    if (!syncError) uploadScheduler.triggerRun();
  });

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    const lastMutation = state.pendingMutations.at(-1);
    if (lastMutation && lastMutation !== previousState.pendingMutations.at(-1)) syncScheduler.triggerRun();
    if (state.uploads === previousState.uploads) return;
    if (hasNewUpload(state, previousState, 'waiting')) uploadScheduler.triggerRun();
    if (['uploaded', 'cancelled'].some((status) => hasNewUpload(state, previousState, status)))
      syncScheduler.triggerRun();
  });

  const socket = openChangeSocket({ serverUrl, token, calculateBackoffMs, onChange: syncScheduler.triggerRun });

  function resumeSync() {
    socket.reconnect();
    syncScheduler.triggerRun();
  }

  const unsubscribeFromConnectivity = connectivity.subscribe({
    onForeground: resumeSync,
    onNetworkChange(hasNetwork) {
      if (hasNetwork === store.getState().hasNetwork) return;
      store.setState({ hasNetwork });
      if (hasNetwork) resumeSync();
    },
  });
  syncScheduler.triggerRun();

  async function stop() {
    unsubscribeFromConnectivity();
    unsubscribeFromStore();
    socket.close();
    await Promise.all([syncScheduler.stop(), uploadScheduler.stop()]);
  }

  return { triggerSync: syncScheduler.triggerRun, stop };
}
