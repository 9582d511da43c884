import { buildDelete } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useSave } from '#hooks/useSave.js';

/** Sets the rate of `customer` for `workType`. `laborRate` is the row that holds it now, if any. */
export function LaborRateSheet({ customer, workType, laborRate, onClose }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormatters();
  const save = useSave();
  const form = useEntityForm({
    entity: 'laborRate',
    row: laborRate,
    fieldNames: ['customerId', 'workType', 'hourlyRate'],
    initialValues: laborRate ? {} : { customerId: customer.id, workType, hourlyRate: customer.defaultRate },
    onSaved: onClose,
  });

  async function handleReset() {
    if (await save(buildDelete('laborRate', laborRate.id))) onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t(`rate.sheetTitle.${workType}`)}
      message={t('rate.message')}
      secondaryAction={laborRate && { label: t('rate.reset'), onPress: handleReset }}
      onClose={onClose}
    >
      <DecimalField
        suffix={customer.currency}
        hint={t('rate.defaultHint', { rate: formatMoney(customer.defaultRate, customer.currency) })}
        {...form.getField('hourlyRate')}
      />
    </FormSheet>
  );
}
