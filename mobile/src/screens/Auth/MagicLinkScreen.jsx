import { magicLinkSchema } from '@wrenchbook/domain/users/accountSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { OnlineSubmitButton } from '#components/molecules/OnlineSubmitButton.jsx';
import { useAuthRequests } from '#hooks/accounts/useAuthRequests.js';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { AuthLayout } from './AuthLayout.jsx';

/** Requests a sign-in link from `serverUrl`, or from the chosen server when that is omitted. */
export function MagicLinkForm({ initialEmail = '', serverUrl, onBack }) {
  const { t } = useTranslation('auth');
  const { requestMagicLink } = useAuthRequests(serverUrl);
  const [isSent, setIsSent] = useState(false);

  async function handleSubmit({ email }) {
    await requestMagicLink(email);
    setIsSent(true);
  }

  const form = useOnlineForm({
    initialValues: { email: initialEmail },
    schemas: magicLinkSchema.fields,
    onSubmit: handleSubmit,
  });

  if (isSent) {
    return (
      <AuthLayout title={t('magicLink.title')} onBack={onBack}>
        <EmptyState
          icon="email-check-outline"
          title={t('magicLink.sentTitle')}
          message={t('magicLink.sentMessage', { email: form.values.email.trim() })}
          action={{ label: t('magicLink.sendAgain'), variant: 'outlined', onPress: () => setIsSent(false) }}
        />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={t('magicLink.title')} message={t('magicLink.message')} onBack={onBack}>
      <TextField
        kind="email"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.getField('email')}
      />
      <OnlineSubmitButton form={form} label={t('magicLink.send')} />
    </AuthLayout>
  );
}

export function MagicLinkScreen({ navigation, route }) {
  return <MagicLinkForm initialEmail={route.params.email} onBack={navigation.goBack} />;
}
