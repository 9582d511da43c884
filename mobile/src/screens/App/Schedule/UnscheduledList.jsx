import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { StripedCard } from '#components/organisms/workOrders/StripedCard.jsx';
import { useWorkOrderTiming } from '#components/organisms/workOrders/useWorkOrderTiming.js';
import { useUserNames } from '#hooks/formatting/useUserNames.js';
import { useRow } from '#hooks/useRows.js';
import { useOpenWorkOrders } from '#hooks/workOrders/useSchedule.js';
import { joinDetails } from '#i18n/joinDetails.js';

function UnscheduledCard({ workOrder, onPress }) {
  const { t } = useTranslation('schedule');
  const { text, isOverdue } = useWorkOrderTiming(workOrder);
  const customer = useRow('customer', workOrder.customerId);
  const assigneeNames = useUserNames(workOrder.assigneeIds);

  return (
    <StripedCard
      workOrder={workOrder}
      subtitle={joinDetails(customer?.name ?? t('workOrders:ownEquipment'), assigneeNames)}
      footnote={text}
      footnoteColor={isOverdue ? 'error' : undefined}
      trailing={
        <AppText variant="small" weight="semibold" color="primary">
          {t('book')}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

/** The work orders that need a visit, the most urgent first. `onBook` receives the id of the pressed one. */
export function UnscheduledList({ header, onBook }) {
  const { t } = useTranslation('schedule');
  const { unscheduled } = useOpenWorkOrders();

  return (
    <RecordList
      items={unscheduled}
      header={header}
      renderItem={(workOrder) => <UnscheduledCard workOrder={workOrder} onPress={() => onBook(workOrder.id)} />}
      empty={
        <EmptyState
          icon="calendar-check-outline"
          title={t('unscheduled.emptyTitle')}
          message={t('unscheduled.emptyMessage')}
        />
      }
    />
  );
}
