import { sortByStart } from '@wrenchbook/domain/visits/availability.js';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { EquipmentRow } from '#components/organisms/workOrders/EquipmentRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useUserNames } from '#hooks/formatting/useUserNames.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';

function RequestVisitRow({ visit: { technicianId, startsAt, endsAt } }) {
  const { formatDayTimeRange } = useFormatters();
  const technician = useRow('user', technicianId);
  return (
    <DetailRow icon="calendar-clock-outline" label={technician?.name} value={formatDayTimeRange(startsAt, endsAt)} />
  );
}

/** Where the work is, who does it, and when. */
export function RequestFacts({ workOrder }) {
  const { t } = useTranslation('portal');
  const branch = useRow('branch', workOrder.branchId);
  const equipment = useRow('equipment', workOrder.equipmentId);
  const assigneeNames = useUserNames(workOrder.assigneeIds);
  const visits = sortByStart(useRows('visit', { workOrderId: workOrder.id }));
  const { customerReference } = workOrder;

  return (
    <>
      <Section title={t('detail.facts')}>
        {branch && (
          <DetailRow
            icon="map-marker-outline"
            label={t('terms:field.branchId')}
            value={joinDetails(branch.name, branch.address)}
          />
        )}
        {equipment && <EquipmentRow equipment={equipment} workOrder={workOrder} />}
        {Boolean(assigneeNames) && (
          <DetailRow icon="account-hard-hat-outline" label={t('terms:field.assigneeIds')} value={assigneeNames} />
        )}
        {Boolean(customerReference) && <DetailRow icon="pound" label={t('form.reference')} value={customerReference} />}
      </Section>
      <Section title={t('detail.visits')}>
        {visits.map((visit) => (
          <RequestVisitRow key={visit.id} visit={visit} />
        ))}
      </Section>
    </>
  );
}
