import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { HoursBankStatement } from '#components/organisms/hoursBanks/HoursBankStatement.jsx';
import { TopUpSheet } from '#components/organisms/hoursBanks/TopUpSheet.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useDetailActions } from '#components/organisms/useDetailActions.js';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useCloseDetail } from '#hooks/routing/useCloseDetail.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useNewWorkAction } from '#hooks/workOrders/useNewWorkAction.js';
import { HoursBankSheet } from './HoursBankSheet.jsx';

function HoursBankDetail({ bank }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();
  const customer = useRow('customer', bank.customerId);
  const newRequestAction = useNewWorkAction();
  const title = t('terms:entity.hoursBank');
  const menuActions = useRemovalActions('hoursBank', bank, {
    name: t('bank.thisBank'),
    deleteMessage: t('bank.deleteMessage'),
    inUseErrorCode: Number(bank.usedHours) > 0 ? 'record_in_use' : undefined,
    onDeleted: useCloseDetail(),
  });
  const actions = useDetailActions({
    title,
    menuActions,
    onEdit: canWrite(role, 'hoursBank', 'update') ? () => showOverlay(HoursBankSheet, { bank }) : undefined,
  });
  const topUpAction = canWrite(role, 'hoursBankTopUp', 'create') && {
    icon: 'plus',
    label: t('bank.topUp'),
    onPress: () => showOverlay(TopUpSheet, { bank }),
  };

  return (
    <Screen
      title={title}
      subtitle={customer?.name}
      actions={actions}
      primaryAction={role === 'portal' ? newRequestAction : topUpAction}
    >
      <ScrollContent isRefreshable>
        <HoursBankStatement bank={bank} />
      </ScrollContent>
    </Screen>
  );
}

export function HoursBankScreen({ route }) {
  const bank = useRow('hoursBank', route.params.hoursBankId);
  return bank ? <HoursBankDetail key={bank.id} bank={bank} /> : <MissingRecordScreen entity="hoursBank" />;
}
