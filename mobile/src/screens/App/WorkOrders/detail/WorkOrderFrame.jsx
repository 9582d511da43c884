import { canWorkOn } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { TimerBar } from '#components/organisms/labor/TimerBar.jsx';
import { useTimer } from '#components/organisms/labor/useTimer.js';
import { MenuSheet } from '#components/organisms/MenuSheet.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { DetailPaneContext } from '#context/contexts.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { listAvailableActions, selectNextAction } from '#repositories/workOrders/workOrderActions.js';
import { useFileActions } from '../files/useFileActions.js';
import { useWorkOrderActions } from './useWorkOrderActions.js';

/** The toolbar, running timer and pinned next step around a work order's tabs. */
export function WorkOrderFrame({ workOrder, activeTab, openTab, children }) {
  const { t } = useTranslation('workOrders');
  const user = useCurrentUser();
  const showOverlay = useOverlay();
  const isDetailPane = useContext(DetailPaneContext);
  const customer = useRow('customer', workOrder.customerId);
  const ownEntries = useRows('laborEntry', { workOrderId: workOrder.id, technicianId: user.id });
  const { runningEntry } = useTimer();
  const { cameraAction, reportActions } = useFileActions(workOrder);
  const actions = useWorkOrderActions(workOrder, openTab);

  const title = workOrder.number ?? t('pendingNumber');
  const availableNames = listAvailableActions(user, workOrder);
  const secondaryName = ['sign', 'reopen'].find((name) => availableNames.includes(name));
  const menuNames = availableNames.filter((name) => !['startTimer', 'cancel', secondaryName].includes(name));
  const menuAction = {
    icon: 'dots-vertical',
    label: t('common:moreActions'),
    onPress: () =>
      showOverlay(MenuSheet, {
        title,
        actions: [
          ...menuNames.map((name) => actions[name]),
          ...reportActions,
          availableNames.includes('cancel') && actions.cancel,
        ],
      }),
  };
  const isTimerShownElsewhere = isDetailPane || (activeTab === 'Labor' && runningEntry?.workOrderId === workOrder.id);

  return (
    <Screen
      title={title}
      subtitle={customer?.name ?? t('ownEquipment')}
      actions={[canWorkOn(user, workOrder) && cameraAction, menuAction]}
      hasBanner={false}
      primaryAction={actions[selectNextAction(user, workOrder, ownEntries)]}
      secondaryAction={actions[secondaryName]}
    >
      {children}
      {!isTimerShownElsewhere && <TimerBar />}
    </Screen>
  );
}
