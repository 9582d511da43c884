import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { OnlineSubmitButton } from '#components/molecules/OnlineSubmitButton.jsx';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { useServerUrl } from '#hooks/useEnvironment.js';
import { createApiClient } from '#services/api/createApiClient.js';
import { parseServerUrl } from '#services/api/parseServerUrl.js';
import { AuthLayout } from './AuthLayout.jsx';

const HEALTH_TIMEOUT_MS = 10_000;
const SCHEMAS = {
  address: string()
    .required()
    .test('url', 'must be an HTTP or HTTPS address', (text) => parseServerUrl(text) !== null),
};

export function ServerScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const [serverUrl, setServerUrl] = useServerUrl();
  const onBack = navigation.canGoBack() ? navigation.goBack : undefined;

  async function handleSubmit({ address }) {
    const nextServerUrl = parseServerUrl(address);
    await createApiClient({ serverUrl: nextServerUrl, timeoutMs: HEALTH_TIMEOUT_MS }).get('/health');
    setServerUrl(nextServerUrl);
    onBack?.();
  }

  const form = useOnlineForm({ initialValues: { address: serverUrl ?? '' }, schemas: SCHEMAS, onSubmit: handleSubmit });

  return (
    <AuthLayout title={t('server.title')} message={t('server.message')} onBack={onBack}>
      <TextField
        kind="url"
        placeholder="https://service.example.com"
        onSubmitEditing={form.submit}
        {...form.getField('address')}
        label={t('server.address')}
      />
      <OnlineSubmitButton form={form} label={t('server.submit')} />
    </AuthLayout>
  );
}
