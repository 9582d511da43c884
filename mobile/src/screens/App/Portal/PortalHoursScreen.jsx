import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { HoursBankCards } from '#components/organisms/hoursBanks/HoursBankCards.jsx';
import { HoursBankStatement } from '#components/organisms/hoursBanks/HoursBankStatement.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { TabScreen } from '#components/organisms/TabScreen.jsx';
import { useCompany, useRows } from '#hooks/useRows.js';
import { useNewWorkAction } from '#hooks/workOrders/useNewWorkAction.js';

export function PortalHoursScreen() {
  const { t } = useTranslation('customers');
  const company = useCompany();
  const banks = useRows('hoursBank');
  const newRequestAction = useNewWorkAction();

  return (
    <TabScreen title={t('common:tabs.PortalHours')}>
      <ScrollContent isRefreshable hasFloatingButton>
        {banks.length === 0 && (
          <EmptyState
            icon="timer-sand-empty"
            title={t('bank.portalEmptyTitle')}
            message={t('bank.portalEmptyMessage', { company: company.name })}
          />
        )}
        {banks.length === 1 && <HoursBankStatement bank={banks[0]} />}
        {banks.length > 1 && <HoursBankCards banks={banks} />}
      </ScrollContent>
      <FloatingButton {...newRequestAction} />
    </TabScreen>
  );
}
