import { splitDescription } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useUserNames } from '#hooks/formatting/useUserNames.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { getHistoryInstant } from '#repositories/workOrders/workHistory.js';

/** What was done on a finished work order that the device does not hold. Closes with true to open it online. */
export function WorkSummarySheet({ summary, onClose }) {
  const { t } = useTranslation('equipment');
  const { formatDate, formatHours } = useFormatters();
  const { formatPartQuantity } = usePartFormatters();
  const assigneeNames = useUserNames(summary.assigneeIds);
  const { title, details } = splitDescription(summary);
  const partLines = summary.parts.map(
    (part) => `${formatPartQuantity(part.quantity, part.partUnit)} × ${part.partName}`,
  );
  const facts = [
    { icon: 'text-box-outline', label: t('terms:field.description'), value: details },
    { icon: 'wrench-outline', label: t('history.workPerformed'), value: summary.workPerformed.join('\n') },
    { icon: 'cog-outline', label: t('history.partsUsed'), value: partLines.join('\n') },
    {
      icon: 'timer-outline',
      label: t('terms:field.hours'),
      value: Number(summary.hours) > 0 && formatHours(summary.hours),
    },
    {
      icon: 'account-hard-hat-outline',
      label: t('history.doneBy'),
      value: assigneeNames,
    },
  ];

  return (
    <Sheet
      title={title}
      message={joinDetails(summary.number, t(`terms:value.${summary.type}`), formatDate(getHistoryInstant(summary)))}
      onDismiss={onClose}
    >
      <RowGroup>{facts.map((fact) => Boolean(fact.value) && <DetailRow key={fact.icon} {...fact} />)}</RowGroup>
      <ActionButton
        variant="outlined"
        icon="cloud-outline"
        label={t('history.openOrder')}
        onPress={() => onClose(true)}
      />
    </Sheet>
  );
}
