import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowFrame } from '#components/molecules/RowFrame.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useToday } from '#hooks/useNow.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { previewSchedule } from '#repositories/equipment/maintenancePreview.js';

/** The next due dates that a schedule with `values` gets. `savedSchedule` is its stored row, if any. */
export function DueDatesPreview({ values, savedSchedule }) {
  const { t } = useTranslation('equipment');
  const { formatDate, formatShortDate } = useFormatters();
  const today = useToday();
  const equipment = useRow('equipment', values.equipmentId);
  const customer = useRow('customer', equipment?.customerId);
  const workOrders = useRows('workOrder', savedSchedule ? { scheduleId: savedSchedule.id } : null);
  if (!values.active) return <InlineMessage tone="neutral" icon="pause-circle-outline" message={t('preview.paused')} />;
  if (equipment?.archivedAt || customer?.archivedAt)
    return <InlineMessage tone="warning" message={t('preview.archived')} />;

  const preview = previewSchedule(values, { savedSchedule, workOrders, today });
  if (!preview) return <InlineMessage tone="neutral" message={t('preview.incomplete')} />;

  const { creationDate } = preview;
  const [nextDue, ...laterDates] = preview.dueDates;
  return (
    <RowGroup>
      <ListRow
        icon="calendar-check-outline"
        title={t('schedule.nextDue', { date: formatDate(nextDue) })}
        subtitle={
          creationDate === today
            ? t('preview.createdToday')
            : t('preview.createdOn', { date: formatShortDate(creationDate) })
        }
      />
      <RowFrame>
        <AppText variant="small" color="textSecondary">
          {t('preview.later')}
        </AppText>
        <BadgeRow badges={laterDates.map((date) => ({ label: formatDate(date) }))} />
      </RowFrame>
    </RowGroup>
  );
}
