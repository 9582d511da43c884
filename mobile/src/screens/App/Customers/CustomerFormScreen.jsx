import { useTranslation } from 'react-i18next';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { FieldRow } from '#components/molecules/fields/FieldRow.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCompany, useRow } from '#hooks/useRows.js';
import { getRequiredCoordinates } from '#repositories/customers/coordinates.js';
import { CoordinateFields } from './location/CoordinateFields.jsx';

const FIELD_NAMES = ['name', 'phone', 'email', 'address', 'latitude', 'longitude', 'defaultRate', 'currency', 'notes'];

/** Edits the customer `customerId`, or creates one. */
export function CustomerFormScreen({ navigation, route }) {
  const { t } = useTranslation('customers');
  const { defaultRate, currency } = useCompany();
  const customer = useRow('customer', route.params?.customerId);
  const form = useEntityForm({
    entity: 'customer',
    row: customer,
    fieldNames: FIELD_NAMES,
    initialValues: customer ? {} : { defaultRate, currency },
    getRequiredFields: (values) => ['defaultRate', 'currency', ...getRequiredCoordinates(values)],
    onSaved: (customerId) => (customer ? navigation.goBack() : navigation.replace('Customer', { customerId })),
  });
  const isCurrencyChanged = Boolean(customer) && form.values.currency.toUpperCase() !== customer.currency;

  return (
    <FormScreen form={form} title={t(customer ? 'editTitle' : 'common:createRecord.customer')}>
      <TextField kind="name" {...form.getField('name')} />
      <TextField kind="name" {...form.getField('address')} />
      <TextField kind="phone" {...form.getField('phone')} />
      <TextField kind="email" {...form.getField('email')} />
      {form.hasField('defaultRate') && (
        <FieldRow>
          <DecimalField {...form.getField('defaultRate')} label={t('terms:field.hourlyRate')} />
          <TextField kind="code" maxLength={3} {...form.getField('currency')} />
        </FieldRow>
      )}
      {isCurrencyChanged && <InlineMessage tone="warning" message={t('currencyWarning')} />}
      <TextField kind="multiline" hint={t('notesHint')} {...form.getField('notes')} />
      <CoordinateFields form={form} />
    </FormScreen>
  );
}
