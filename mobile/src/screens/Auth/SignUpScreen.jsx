import { MIN_PASSWORD_LENGTH, signUpSchema } from '@wrenchbook/domain/users/accountSchemas.js';
import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '#components/molecules/fields/PasswordField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { OnlineSubmitButton } from '#components/molecules/OnlineSubmitButton.jsx';
import { useAuthRequests } from '#hooks/accounts/useAuthRequests.js';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { AuthLayout } from './AuthLayout.jsx';

const INITIAL_VALUES = { companyName: '', name: '', email: '', password: '' };
const SCHEMAS = signUpSchema.pick(Object.keys(INITIAL_VALUES)).fields;

export function SignUpScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const { signUp } = useAuthRequests();

  function handleSubmit(values) {
    const [{ timeZone }] = getCalendars();
    const [{ currencyCode }] = getLocales();
    return signUp({ ...values, timeZone, currency: currencyCode, language: i18n.language });
  }

  const form = useOnlineForm({ initialValues: INITIAL_VALUES, schemas: SCHEMAS, onSubmit: handleSubmit });

  return (
    <AuthLayout title={t('createCompany')} message={t('signUp.message')} onBack={navigation.goBack}>
      <TextField kind="name" autoComplete="organization" {...form.getField('companyName')} />
      <TextField kind="name" autoComplete="name" {...form.getField('name')} label={t('signUp.yourName')} />
      <TextField kind="email" autoComplete="email" {...form.getField('email')} />
      <PasswordField
        isNew
        hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={form.submit}
        {...form.getField('password')}
      />
      <OnlineSubmitButton form={form} label={t('signUp.submit')} />
    </AuthLayout>
  );
}
