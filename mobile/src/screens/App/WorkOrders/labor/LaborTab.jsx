import { sumLabor } from '@wrenchbook/domain/labor/laborHours.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { Panel } from '#components/atoms/Panel.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { StatRow } from '#components/molecules/StatRow.jsx';
import { LaborEntrySheet } from '#components/organisms/labor/LaborEntrySheet.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { ReadOnlyMessage } from '../detail/ReadOnlyMessage.jsx';
import { LaborBillingMessage } from './LaborBillingMessage.jsx';
import { LaborEntryRow } from './LaborEntryRow.jsx';
import { TimerCard } from './TimerCard.jsx';

export function LaborTab({ workOrder, canEdit }) {
  const { t } = useTranslation('labor');
  const { formatHours, formatMoney } = useFormatters();
  const user = useCurrentUser();
  const showOverlay = useOverlay();
  const customer = useRow('customer', workOrder.customerId);
  const allEntries = useRows('laborEntry', { workOrderId: workOrder.id });

  const isOwnTimer = (entry) => !entry.endedAt && entry.technicianId === user.id;
  const entries = allEntries.filter((entry) => !isOwnTimer(entry));
  entries.sort((first, second) => compareStrings(second.startedAt, first.startedAt));
  const totals = sumLabor(entries);
  const currency = canRead(user.role, 'laborEntry', 'rate') ? customer?.currency : null;
  const addAction = {
    label: t('addByHand'),
    onPress: () => showOverlay(LaborEntrySheet, { mode: 'new', workOrderId: workOrder.id }),
  };

  return (
    <ScrollContent isRefreshable>
      {!canEdit && <ReadOnlyMessage workOrder={workOrder} />}
      {canEdit && (isOpen(workOrder) || allEntries.some(isOwnTimer)) && <TimerCard workOrderId={workOrder.id} />}
      <Panel>
        <StatRow
          stats={[
            { label: t('worked'), value: formatHours(totals.workedHours) },
            { label: t('billable'), value: formatHours(totals.billableHours) },
            currency && { label: t('amount'), value: formatMoney(totals.amount, currency) },
          ]}
        />
      </Panel>
      <LaborBillingMessage workOrder={workOrder} />
      <Section title={t('entries')} action={canEdit && addAction} emptyText={t('noEntries')}>
        {entries.map((entry) => (
          <LaborEntryRow key={entry.id} entry={entry} currency={currency} canEdit={canEdit} />
        ))}
      </Section>
    </ScrollContent>
  );
}
