import { isLongTimer } from '@wrenchbook/domain/labor/laborHours.js';
import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import * as Haptics from 'expo-haptics';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRows } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { useSession } from '#hooks/useSession.js';
import { LaborEntrySheet } from './LaborEntrySheet.jsx';

/** The signed-in user's timer. */
export function useTimer() {
  const { user, syncClient } = useSession();
  const save = useSave();
  const showOverlay = useOverlay();
  const [runningEntry] = useRows('laborEntry', { endedAt: null, technicianId: user.id });

  /**
   * Saves the end first, then asks for the billable hours and the work performed, so dismissing the sheet loses no
   * time. A forgotten timer instead asks for its real end. Resolves with whether the timer has stopped.
   */
  async function stopTimer() {
    const endedAt = new Date().toISOString();
    if (isLongTimer(runningEntry, endedAt)) {
      return Boolean(await showOverlay(LaborEntrySheet, { mode: 'forgotten', entry: runningEntry }));
    }
    if (!(await save(buildUpdate('laborEntry', runningEntry, { endedAt })))) return false;
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    await showOverlay(LaborEntrySheet, {
      mode: 'stopped',
      entry: syncClient.database.getRow('laborEntry', runningEntry.id),
    });
    return true;
  }

  const [startTimer] = useAsyncAction(async (workOrderId) => {
    if (runningEntry && !(await stopTimer())) return;
    const isSaved = await save(buildCreate('laborEntry', { workOrderId, startedAt: new Date().toISOString() }));
    if (isSaved) Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  });

  return {
    runningEntry,
    startTimer,
    stopTimer,
    /** Stops the timer if it runs on that work order. Resolves with whether the caller may go on. */
    stopTimerOn: async (workOrderId) => runningEntry?.workOrderId !== workOrderId || stopTimer(),
  };
}
