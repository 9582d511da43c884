import { getFinishedAt, isPastDue } from '@wrenchbook/domain/workOrders/workOrderDates.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useToday } from '#hooks/useNow.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { findNextVisit } from '#repositories/workOrders/workOrderList.js';

/** Returns `{ text, isOverdue }`: when a work order is next due or was finished, and what it is waiting for. */
export function useWorkOrderTiming(workOrder) {
  const { t } = useTranslation('workOrders');
  const { formatDay, formatShortDate, formatTimeRange, formatDayTimeRange } = useFormatters();
  const { user } = useSession();
  const today = useToday();
  const visit = findNextVisit(useRows('visit', { workOrderId: workOrder.id }), today, user.id);
  const creator = useRow('user', workOrder.createdBy);
  const { status, statusReason, dueDate, type } = workOrder;
  const isOverdue = isPastDue(workOrder, today);

  function describeTime() {
    if (!isOpen(workOrder)) return formatDay(getFinishedAt(workOrder));
    if (visit) return (isToday(visit.startsAt) ? formatTimeRange : formatDayTimeRange)(visit.startsAt, visit.endsAt);
    if (!dueDate) return null;
    return dueDate === today
      ? t('dueToday')
      : t(isOverdue ? 'overdueSince' : 'dueOn', { date: formatShortDate(dueDate) });
  }

  function describeContext() {
    if (status === 'on_hold' && statusReason) return statusReason;
    if (isOverdue && visit) return t('overdue');
    return status === 'new' && creator?.role === 'portal' ? t('fromPortal') : t(`terms:value.${type}`);
  }

  return { text: joinDetails(describeTime(), describeContext()), isOverdue };
}
