import { useNavigation } from '@react-navigation/native';
import { isPastDue } from '@wrenchbook/domain/workOrders/workOrderDates.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useToday } from '#hooks/useNow.js';
import { useOpenWorkOrders } from '#hooks/workOrders/useSchedule.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** Counts the work orders that need a visit, and leads to their list, which books on `date`. */
export function UnscheduledSummary({ date }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const today = useToday();
  const { unscheduled } = useOpenWorkOrders();
  if (unscheduled.length === 0) return null;

  const overdueCount = unscheduled.filter((workOrder) => isPastDue(workOrder, today)).length;
  const dueTodayCount = unscheduled.filter(({ dueDate }) => dueDate === today).length;

  return (
    <RowGroup>
      <ListRow
        icon="tray-full"
        tone="new"
        title={t('unscheduled.count', { count: unscheduled.length })}
        subtitle={joinDetails(
          overdueCount > 0 && t('unscheduled.overdue', { count: overdueCount }),
          dueTodayCount > 0 && t('unscheduled.dueToday', { count: dueTodayCount }),
        )}
        onPress={() => navigation.navigate('UnscheduledWorkOrders', { date })}
      />
    </RowGroup>
  );
}
