import { LANGUAGES } from '@wrenchbook/domain/schemas/fieldTypes.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { FormHeading } from '#components/molecules/fields/FormHeading.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useCompany } from '#hooks/useRows.js';
import { useToast } from '#hooks/useToast.js';
import { TimeZoneField } from './TimeZoneField.jsx';

const FIELD_NAMES = ['name', 'addressText', 'phone', 'timeZone', 'language', 'currency', 'defaultRate'];

export function CompanySettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { showSuccess } = useToast();
  const company = useCompany();
  const languageOptions = useEnumOptions(LANGUAGES);

  function handleSaved() {
    showSuccess(t('common:saved'));
    navigation.goBack();
  }

  const form = useEntityForm({ entity: 'company', row: company, fieldNames: FIELD_NAMES, onSaved: handleSaved });
  const currency = form.values.currency.toUpperCase();

  return (
    <FormScreen form={form} title={t('account:more.CompanySettings.title')}>
      <FormHeading title={t('company.contactTitle')} />
      <TextField kind="name" {...form.getField('name')} label={t('terms:field.companyName')} />
      <TextField kind="multiline" {...form.getField('addressText')} />
      <TextField kind="phone" hint={t('company.contactHint')} {...form.getField('phone')} />
      <FormHeading title={t('company.regionTitle')} />
      <TimeZoneField {...form.getField('timeZone')} />
      <ChipsField options={languageOptions} hint={t('company.languageHint')} {...form.getField('language')} />
      <FormHeading title={t('company.pricesTitle')} />
      <TextField kind="code" maxLength={3} hint={t('company.currencyHint')} {...form.getField('currency')} />
      {currency !== company.currency && <InlineMessage tone="warning" message={t('company.currencyWarning')} />}
      <DecimalField suffix={currency || undefined} hint={t('company.rateHint')} {...form.getField('defaultRate')} />
    </FormScreen>
  );
}
