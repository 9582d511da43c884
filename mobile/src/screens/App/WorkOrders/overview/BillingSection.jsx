import { filterUnexpiredBanks, getBankBalance, selectBank } from '@wrenchbook/domain/hoursBanks/hoursBankCharges.js';
import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { findCoverageAtCreation } from '@wrenchbook/domain/workOrders/workOrderDates.js';
import { useTranslation } from 'react-i18next';
import { Column } from '#components/atoms/Column.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { SwitchField } from '#components/molecules/fields/SwitchField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { RowFrame } from '#components/molecules/RowFrame.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useToday } from '#hooks/useNow.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCompany, useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { BillingTypeSheet } from './BillingTypeSheet.jsx';

const BILLING_TYPE_ICONS = { laborBillingType: 'timer-outline', partsBillingType: 'cog-outline' };

/** Who pays for the labor and the parts. The office changes it; technicians read it. */
export function BillingSection({ workOrder, canEdit }) {
  const { t } = useTranslation('customers');
  const { formatHours } = useFormatters();
  const { role } = useCurrentUser();
  const { timeZone } = useCompany();
  const save = useSave();
  const showOverlay = useOverlay();
  const today = useToday();
  const equipment = useRow('equipment', workOrder.equipmentId);
  const banks = useRows('hoursBank', { customerId: workOrder.customerId });
  if (!workOrder.customerId || !canRead(role, 'workOrder', 'laborBillingType')) return null;

  const canChange = canEdit && canWrite(role, 'workOrder', 'update', 'laborBillingType');
  const coverage = findCoverageAtCreation(workOrder, equipment, timeZone);
  const isLaborChargeable = workOrder.laborBillingType === 'chargeable';
  const hasSuggestion = canChange && coverage && isLaborChargeable && workOrder.partsBillingType === 'chargeable';
  const bank = selectBank(filterUnexpiredBanks(banks, today));
  const saveFields = (fields) => save(buildUpdate('workOrder', workOrder, fields));

  async function handleBillingTypePress(field) {
    const sheetProps = { title: t(`terms:field.${field}`), value: workOrder[field], suggestedValue: coverage };
    const billingType = await showOverlay(BillingTypeSheet, sheetProps);
    if (billingType) await saveFields({ [field]: billingType });
  }

  function renderHoursBankRow() {
    const label = t('terms:field.useHoursBank');
    const hint = bank ? t('statement.balance', { hours: formatHours(getBankBalance(bank)) }) : t('billing.noValidBank');
    if (canChange) {
      const handleChange = (value) => saveFields({ useHoursBank: value });
      return (
        <RowFrame leading={<Icon name="timer-sand" size={22} />}>
          <SwitchField label={label} hint={hint} value={workOrder.useHoursBank} onChange={handleChange} />
        </RowFrame>
      );
    }
    const value = workOrder.useHoursBank ? joinDetails(t('terms:yes'), hint) : t('terms:no');
    return <DetailRow icon="timer-sand" label={label} value={value} />;
  }

  return (
    <Column gap="sm">
      <Section title={t('billing.title')}>
        {Object.entries(BILLING_TYPE_ICONS).map(([field, icon]) => (
          <DetailRow
            key={field}
            icon={icon}
            label={t(`terms:field.${field}`)}
            value={t(`terms:value.${workOrder[field]}`)}
            onPress={canChange ? () => handleBillingTypePress(field) : undefined}
          />
        ))}
        {isLaborChargeable && Boolean(bank ?? workOrder.useHoursBank) && renderHoursBankRow()}
      </Section>
      {hasSuggestion && (
        <InlineMessage
          icon="shield-check-outline"
          message={t(`billing.suggestion.${coverage}`)}
          action={{
            label: t('billing.apply'),
            onPress: () => saveFields({ laborBillingType: coverage, partsBillingType: coverage }),
          }}
        />
      )}
    </Column>
  );
}
