import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useForm } from '#hooks/forms/useForm.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';

const SCHEMAS = { name: getEntityDefinition('user').fields.name };

export function NameSheet({ onClose }) {
  const { t } = useTranslation('auth');
  const { syncClient } = useSession();
  const user = useCurrentUser();

  async function handleSubmit(values) {
    await syncClient.save([buildUpdate('user', user, values)]);
    onClose();
  }

  const form = useForm({ initialValues: { name: user.name }, schemas: SCHEMAS, onSubmit: handleSubmit });

  return (
    <FormSheet form={form} title={t('signUp.yourName')} onClose={onClose}>
      <TextField kind="name" autoComplete="name" {...form.getField('name')} />
    </FormSheet>
  );
}
