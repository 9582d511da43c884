import { getBankBalance } from '@wrenchbook/domain/hoursBanks/hoursBankCharges.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useToday } from '#hooks/useNow.js';
import { isBankExpired } from '#repositories/customers/hoursBanks.js';
import { DecimalField } from '../../molecules/fields/DecimalField.jsx';
import { InlineMessage } from '../../molecules/InlineMessage.jsx';
import { FormSheet } from '../FormSheet.jsx';
import { useDeleteAction } from '../useDeleteAction.js';

/** Adds hours to `bank`, or corrects its `topUp`. */
export function TopUpSheet({ bank, topUp, onClose }) {
  const { t } = useTranslation('customers');
  const { formatHours } = useFormatters();
  const today = useToday();
  const confirmation = { title: t('bank.deleteTopUp'), message: t('bank.deleteTopUpMessage') };
  const deleteAction = useDeleteAction('hoursBankTopUp', topUp, confirmation, onClose);
  const form = useEntityForm({
    entity: 'hoursBankTopUp',
    row: topUp,
    fieldNames: ['hoursBankId', 'hours'],
    initialValues: { hoursBankId: bank.id },
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t(topUp ? 'bank.editTopUp' : 'bank.topUp')}
      message={t('bank.currentBalance', { hours: formatHours(getBankBalance(bank)) })}
      secondaryAction={deleteAction}
      onClose={onClose}
    >
      {isBankExpired(bank, today) && <InlineMessage tone="warning" message={t('bank.expiredWarning')} />}
      <DecimalField suffix="h" {...form.getField('hours')} />
    </FormSheet>
  );
}
