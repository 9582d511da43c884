import { apiKey } from '@wrenchbook/domain/apiKeys/apiKey.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { ApiKeySecretSheet } from './ApiKeySecretSheet.jsx';

/** `createApiKey(fields)` resolves with the new row and its secret `key`. */
export function NewApiKeySheet({ createApiKey, onClose }) {
  const { t } = useTranslation('settings');
  const showOverlay = useOverlay();
  const accessOptions = [
    { value: true, label: t('apiKeys.readOnly') },
    { value: false, label: t('apiKeys.readWrite') },
  ];

  async function handleSubmit(fields) {
    const { key } = await createApiKey(fields);
    onClose();
    showOverlay(ApiKeySecretSheet, { secret: key });
  }

  const form = useOnlineForm({
    initialValues: { label: '', isReadOnly: true },
    schemas: { label: apiKey.fields.label },
    onSubmit: handleSubmit,
  });

  return (
    <FormSheet form={form} title={t('apiKeys.new')} submitLabel={t('apiKeys.create')} onClose={onClose}>
      <TextField placeholder={t('apiKeys.namePlaceholder')} {...form.getField('label')} label={t('terms:field.name')} />
      <ChipsField
        options={accessOptions}
        hint={t(form.values.isReadOnly ? 'apiKeys.readOnlyHint' : 'apiKeys.readWriteHint')}
        {...form.getField('isReadOnly')}
        label={t('team.access')}
      />
    </FormSheet>
  );
}
