import { signInSchema } from '@wrenchbook/domain/users/accountSchemas.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { AppText } from '#components/atoms/AppText.jsx';
import { Touchable } from '#components/atoms/Touchable.jsx';
import { PasswordField } from '#components/molecules/fields/PasswordField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { OnlineSubmitButton } from '#components/molecules/OnlineSubmitButton.jsx';
import { useAuthRequests } from '#hooks/accounts/useAuthRequests.js';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { usePreference, useServerUrl, useSessionStore } from '#hooks/useEnvironment.js';
import { getServerName } from '#services/api/parseServerUrl.js';
import { sizes } from '#themes/layout.js';
import { AuthLayout } from './AuthLayout.jsx';

function FooterLink({ prefix, label, variant, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.footerLink} {...touchableProps}>
      <AppText variant={variant} color="textSecondary" align="center">
        {prefix}{' '}
        <AppText variant={variant} weight="semibold" color="primary">
          {label}
        </AppText>
      </AppText>
    </Touchable>
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { signIn } = useAuthRequests();
  const [serverUrl] = useServerUrl();
  const [lastEmail] = usePreference('lastEmail');
  const isExpired = useSessionStore((state) => state.isExpired);
  const passwordInputRef = useRef(null);
  const form = useOnlineForm({
    initialValues: { email: lastEmail, password: '' },
    schemas: signInSchema.fields,
    onSubmit: signIn,
  });

  const footer = (
    <>
      <FooterLink prefix={t('newHere')} label={t('createCompany')} onPress={() => navigation.navigate('SignUp')} />
      <FooterLink
        variant="small"
        prefix={`${getServerName(serverUrl)} ·`}
        label={t('server.change')}
        onPress={() => navigation.navigate('Server')}
      />
    </>
  );

  return (
    <AuthLayout title={t('signIn')} footer={footer}>
      {isExpired && <InlineMessage tone="warning" message={t('sessionEnded')} />}
      <TextField
        kind="email"
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => passwordInputRef.current.focus()}
        {...form.getField('email')}
      />
      <PasswordField
        ref={passwordInputRef}
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.getField('password')}
      />
      <OnlineSubmitButton form={form} label={t('signIn')} />
      <ActionButton
        variant="outlined"
        icon="email-outline"
        label={t('magicLink.offer')}
        onPress={() => navigation.navigate('MagicLink', { email: form.values.email })}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ footerLink: { minHeight: sizes.touchTarget, justifyContent: 'center' } });
