import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { OnlineSubmitButton } from '#components/molecules/OnlineSubmitButton.jsx';
import { useAuthRequests } from '#hooks/accounts/useAuthRequests.js';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { useBackHandler } from '#hooks/routing/useBackHandler.js';
import { useServerUrl } from '#hooks/useEnvironment.js';
import { useSession } from '#hooks/useSession.js';
import { getServerName, parseServerUrl } from '#services/api/parseServerUrl.js';
import { AuthLayout } from './AuthLayout.jsx';
import { MagicLinkForm } from './MagicLinkScreen.jsx';

/** Spends the token of a magic link or invitation. It asks first when that changes the server or the account. */
export function LinkSignInScreen({ link, onClose }) {
  const { t } = useTranslation('auth');
  const session = useSession();
  const [chosenServerUrl] = useServerUrl();
  const serverUrl = parseServerUrl(link.server) ?? chosenServerUrl;
  const { signInWithLink } = useAuthRequests(serverUrl);
  const [isRequestingLink, setIsRequestingLink] = useState(false);
  useBackHandler(onClose);

  const [warnings] = useState(() =>
    [
      serverUrl !== chosenServerUrl && t('link.otherServer', { server: getServerName(serverUrl) }),
      session && t('link.otherAccount', { name: session.user.name }),
    ].filter(Boolean),
  );

  async function handleSubmit() {
    await signInWithLink(link.token);
    onClose();
  }

  const form = useOnlineForm({ initialValues: {}, schemas: {}, onSubmit: handleSubmit });
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (warnings.length === 0) submit();
  }, [warnings]);

  if (isRequestingLink) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <MagicLinkForm serverUrl={serverUrl} onBack={onClose} />
      </View>
    );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <AuthLayout title={t('link.title')}>
        {warnings.map((warning) => (
          <InlineMessage key={warning} tone="warning" message={warning} />
        ))}
        {form.requestError?.code === 'link_invalid' ? (
          <>
            <InlineMessage tone="error" message={t('errors:code.link_invalid')} />
            <ActionButton icon="email-outline" label={t('link.requestNew')} onPress={() => setIsRequestingLink(true)} />
          </>
        ) : (
          <OnlineSubmitButton form={form} label={t('link.continue')} />
        )}
        <ActionButton
          variant="outlined"
          label={t(form.requestError ? 'common:back' : 'common:cancel')}
          onPress={onClose}
        />
      </AuthLayout>
    </View>
  );
}
