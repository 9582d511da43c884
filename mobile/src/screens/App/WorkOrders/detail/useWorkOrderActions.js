import { useNavigation } from '@react-navigation/native';
import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/organisms/ConfirmSheet.jsx';
import { useTimer } from '#components/organisms/labor/useTimer.js';
import { useSignAction } from '#components/organisms/signatures/useSignAction.js';
import { useAssignWorkOrder } from '#components/organisms/workOrders/useAssignWorkOrder.js';
import { useSaveDrafts } from '#hooks/forms/useAutosave.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useSave } from '#hooks/useSave.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { hasWaitingUpload } from '#repositories/attachments.js';
import { readCompletionBlockers } from '#repositories/workOrders/completionBlockers.js';
import { BlockersSheet } from './BlockersSheet.jsx';
import { ReasonSheet } from './ReasonSheet.jsx';

/** Returns `{ icon, label, onPress }` for each action that `listAvailableActions` can name. */
export function useWorkOrderActions(workOrder, openTab) {
  const { t } = useTranslation('workOrders');
  const { user, syncClient } = useSession();
  const { showErrorMessage } = useToast();
  const { startTimer, stopTimerOn } = useTimer();
  const navigation = useNavigation();
  const save = useSave();
  const showOverlay = useOverlay();
  const assignWorkOrder = useAssignWorkOrder();
  const openSignature = useSignAction(workOrder);
  const saveDrafts = useSaveDrafts();
  const [saveDraftsAndRun] = useAsyncAction(async (runAction) => {
    if (await saveDrafts()) await runAction();
  });
  const workOrderId = workOrder.id;

  /** Reads the row again, because it can change while a sheet is open. */
  function saveFields(fields, actionName) {
    const currentRow = syncClient.database.getRow('workOrder', workOrderId) ?? workOrder;
    return save(buildUpdate('workOrder', currentRow, fields), t(`saved.${actionName}`));
  }

  function confirmAction(actionName) {
    const texts = { title: t(`confirm.${actionName}.title`), message: t(`confirm.${actionName}.message`) };
    return showOverlay(ConfirmSheet, { ...texts, confirmLabel: t(`action.${actionName}`) });
  }

  async function changeStatusWithReason(status, actionName) {
    const reasonFields = await showOverlay(ReasonSheet, { actionName });
    if (reasonFields && (await stopTimerOn(workOrderId))) await saveFields({ status, ...reasonFields }, actionName);
  }

  async function handleComplete() {
    const blockers = readCompletionBlockers(syncClient.database, workOrderId);
    if (blockers.length > 0) {
      const target = await showOverlay(BlockersSheet, { blockers, number: workOrder.number });
      if (target) openTab(target.tab, { blockerId: target.blockerId });
    } else if ((await stopTimerOn(workOrderId)) && (await confirmAction('complete'))) {
      await saveFields({ status: 'completed' }, 'complete');
    }
  }

  /** A closed work order would refuse the files that are still on this phone. */
  async function handleClose() {
    const { uploads } = syncClient.store.getState();
    if (hasWaitingUpload(uploads, workOrderId)) {
      showErrorMessage(t('filesStillSending'));
    } else if (await confirmAction('close')) {
      await saveFields({ status: 'closed' }, 'close');
    }
  }

  function defineAction(name, icon, runAction) {
    return [name, { icon, label: t(`action.${name}`), onPress: () => saveDraftsAndRun(runAction) }];
  }

  const actions = Object.fromEntries([
    defineAction('edit', 'pencil-outline', () => navigation.navigate('WorkOrderForm', { workOrderId })),
    defineAction('assign', 'account-plus-outline', () => assignWorkOrder(workOrder)),
    defineAction('join', 'account-plus-outline', () =>
      saveFields({ assigneeIds: [...workOrder.assigneeIds, user.id] }, 'join'),
    ),
    defineAction('startTimer', 'play', () => startTimer(workOrderId)),
    defineAction('sign', 'draw', openSignature),
    defineAction('complete', 'check', handleComplete),
    defineAction('hold', 'pause', () => changeStatusWithReason('on_hold', 'hold')),
    defineAction('resume', 'play', () => saveFields({ status: 'in_progress' }, 'resume')),
    defineAction('sendBack', 'undo-variant', () => changeStatusWithReason('in_progress', 'sendBack')),
    defineAction('close', 'lock-outline', handleClose),
    defineAction('cancel', 'cancel', () => changeStatusWithReason('cancelled', 'cancel')),
    defineAction('reopen', 'lock-open-variant-outline', () => changeStatusWithReason('in_progress', 'reopen')),
  ]);
  return { ...actions, cancel: { ...actions.cancel, isDestructive: true } };
}
