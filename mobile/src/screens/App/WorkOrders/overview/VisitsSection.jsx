import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { listOverlappingVisits, sortByStart } from '@wrenchbook/domain/visits/availability.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/atoms/Badge.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { VisitSheet } from '#components/organisms/visits/VisitSheet.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useNow } from '#hooks/useNow.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow, useRows, useRowsByIds } from '#hooks/useRows.js';
import { canChangeVisit } from '#repositories/schedule/schedule.js';

function WorkOrderVisitRow({ visit, workOrder, onPress }) {
  const { t } = useTranslation('schedule');
  const { formatDayTimeRange } = useFormatters();
  const technician = useRow('user', visit.technicianId);
  const isUpcoming = visit.endsAt > useNow();
  const overlappingVisits = listOverlappingVisits(visit, useRows('visit', { technicianId: visit.technicianId }));
  const otherWorkOrders = useRowsByIds(
    'workOrder',
    overlappingVisits.map((other) => other.workOrderId),
  );
  const hasOverlap = isUpcoming && isOpen(workOrder) && otherWorkOrders.some(isOpen);

  return (
    <DetailRow
      icon={isUpcoming ? 'calendar-clock-outline' : 'history'}
      label={formatDayTimeRange(visit.startsAt, visit.endsAt)}
      value={technician?.name}
      badge={hasOverlap && <Badge tone="error" label={t('availability.overlap')} />}
      onPress={onPress}
    />
  );
}

export function VisitsSection({ workOrder, canEdit }) {
  const { t } = useTranslation('schedule');
  const user = useCurrentUser();
  const showOverlay = useOverlay();
  const visits = sortByStart(useRows('visit', { workOrderId: workOrder.id }));
  const canBook = canEdit && isOpen(workOrder) && canWrite(user.role, 'visit', 'create');
  const bookAction = {
    label: t(visits.length > 0 ? 'bookReturnVisit' : 'bookVisit'),
    onPress: () => showOverlay(VisitSheet, { initialValues: { workOrderId: workOrder.id } }),
  };

  return (
    <Section title={t('visits')} action={canBook && bookAction} emptyText={canBook && t('noVisitYet')}>
      {visits.map((visit) => (
        <WorkOrderVisitRow
          key={visit.id}
          visit={visit}
          workOrder={workOrder}
          onPress={canChangeVisit(user, visit, workOrder) ? () => showOverlay(VisitSheet, { visit }) : undefined}
        />
      ))}
    </Section>
  );
}
