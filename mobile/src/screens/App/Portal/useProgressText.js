import { getProgressSummary } from '@wrenchbook/domain/workOrders/customerProgress.js';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useNow } from '#hooks/useNow.js';
import { useRow, useRows } from '#hooks/useRows.js';

/** Returns the line that tells a customer where `workOrder` stands, such as "Marco started at 9:12 AM". */
export function useProgressText(workOrder) {
  const { t } = useTranslation('portal');
  const { formatShortDate, formatTime, formatTimeRange } = useFormatters();
  const now = useNow();
  const visits = useRows('visit', { workOrderId: workOrder.id });
  const laborEntries = useRows('laborEntry', { workOrderId: workOrder.id });
  const { kind, instant, endsAt, technicianId } = getProgressSummary({ workOrder, visits, laborEntries }, now);
  const name = useRow('user', technicianId)?.name.split(' ')[0] ?? t('terms:value.technician');

  if (!workOrder.number) return t('progress.unsent');
  if (!instant) return t(`progress.${kind}`, { name });

  const time = endsAt ? formatTimeRange(instant, endsAt) : formatTime(instant);
  if (isSameDay(instant, now)) return t(`progress.today.${kind}`, { name, time });
  return t(`progress.${kind}`, { name, time, date: formatShortDate(instant) });
}
