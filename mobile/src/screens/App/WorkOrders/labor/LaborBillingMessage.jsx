import { useNavigation } from '@react-navigation/native';
import { getBankBalance, hasHoursLeft } from '@wrenchbook/domain/hoursBanks/hoursBankCharges.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useToday } from '#hooks/useNow.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { findReportedBank, isBankOverdrawn } from '#repositories/customers/hoursBanks.js';

function HoursBankMessage({ workOrder }) {
  const { t } = useTranslation('customers');
  const { formatHours } = useFormatters();
  const navigation = useNavigation();
  const banks = useRows('hoursBank', { customerId: workOrder.customerId });
  const laborEntries = useRows('laborEntry', { workOrderId: workOrder.id });
  const bank = findReportedBank(banks, laborEntries, useToday());
  if (!bank) return isOpen(workOrder) && <InlineMessage tone="warning" message={t('billing.noBank')} />;

  const action = { label: t('statement.title'), onPress: () => navigation.push('HoursBank', { hoursBankId: bank.id }) };
  const hours = formatHours(getBankBalance(bank).abs());
  if (hasHoursLeft(bank)) {
    return <InlineMessage icon="timer-sand" message={t('billing.bankBalance', { hours })} action={action} />;
  }
  const message = isBankOverdrawn(bank) ? t('billing.bankOverdrawn', { hours }) : t('billing.bankEmpty');
  return <InlineMessage tone="warning" message={message} action={action} />;
}

/** Says who pays for the labor when it is not simply billed: a coverage, nobody, or the customer's hours bank. */
export function LaborBillingMessage({ workOrder }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  if (!canRead(role, 'workOrder', 'laborBillingType')) return null;

  if (workOrder.laborBillingType !== 'chargeable') {
    return <InlineMessage icon="shield-check-outline" message={t(`billing.labor.${workOrder.laborBillingType}`)} />;
  }
  return workOrder.useHoursBank && <HoursBankMessage workOrder={workOrder} />;
}
