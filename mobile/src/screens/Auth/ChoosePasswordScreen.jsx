import { MIN_PASSWORD_LENGTH, passwordSchema } from '@wrenchbook/domain/users/accountSchemas.js';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { PasswordField } from '#components/molecules/fields/PasswordField.jsx';
import { OnlineSubmitButton } from '#components/molecules/OnlineSubmitButton.jsx';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { useSessionStore } from '#hooks/useEnvironment.js';
import { useSession } from '#hooks/useSession.js';
import { AuthLayout } from './AuthLayout.jsx';

/** Follows a sign-in by link, which may set a password without the current one. */
export function ChoosePasswordScreen() {
  const { t } = useTranslation('auth');
  const { api, user } = useSession();
  const dismissPasswordOffer = useSessionStore((state) => state.dismissPasswordOffer);

  async function handleSubmit(values) {
    await api.post('/auth/password', values);
    dismissPasswordOffer();
  }

  const form = useOnlineForm({
    initialValues: { password: '' },
    schemas: { password: passwordSchema.fields.password },
    onSubmit: handleSubmit,
  });

  return (
    <AuthLayout title={t('password.chooseTitle')} message={t('password.chooseMessage', { email: user.email })}>
      <PasswordField
        isNew
        hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={form.submit}
        {...form.getField('password')}
        label={t('password.new')}
      />
      <OnlineSubmitButton form={form} label={t('password.save')} />
      <ActionButton variant="outlined" label={t('password.skip')} onPress={dismissPasswordOffer} />
    </AuthLayout>
  );
}
