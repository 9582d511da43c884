import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { parseDecimal } from '@wrenchbook/domain/values/decimals.js';
import { useTranslation } from 'react-i18next';
import { DateField } from '#components/molecules/fields/DateField.jsx';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';

/** The first hours are saved as a top-up, because a top-up can be corrected and `purchasedHours` cannot. */
function moveHoursToTopUp(mutation) {
  const { purchasedHours: hours, ...fields } = mutation.fields;
  if (parseDecimal(hours).eq(0)) return [mutation];
  return [{ ...mutation, fields }, buildCreate('hoursBankTopUp', { hoursBankId: mutation.rowId, hours })];
}

/** Edits `bank`, or creates one for `customerId`. */
export function HoursBankSheet({ customerId, bank, onClose }) {
  const { t } = useTranslation('customers');
  const form = useEntityForm({
    entity: 'hoursBank',
    row: bank,
    fieldNames: bank ? ['expiresOn'] : ['customerId', 'purchasedHours', 'expiresOn'],
    initialValues: bank ? {} : { customerId, purchasedHours: null },
    extendSave: bank ? undefined : moveHoursToTopUp,
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title={t(bank ? 'bank.editTitle' : 'bank.newTitle')} onClose={onClose}>
      {!bank && <DecimalField suffix="h" {...form.getField('purchasedHours')} />}
      <DateField placeholder={t('bank.noExpiry')} hint={t('bank.expiryHint')} {...form.getField('expiresOn')} />
    </FormSheet>
  );
}
