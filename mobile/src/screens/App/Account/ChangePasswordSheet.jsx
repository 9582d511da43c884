import { MIN_PASSWORD_LENGTH, passwordSchema } from '@wrenchbook/domain/users/accountSchemas.js';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '#components/molecules/fields/PasswordField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useForm } from '#hooks/forms/useForm.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';

export function ChangePasswordSheet({ onClose }) {
  const { t } = useTranslation('account');
  const { api } = useSession();
  const { showSuccess } = useToast();

  async function handleSubmit(values) {
    await api.post('/auth/password', values);
    showSuccess(t('password.changed'));
    onClose();
  }

  const form = useForm({
    initialValues: { currentPassword: '', password: '' },
    schemas: passwordSchema.fields,
    onSubmit: handleSubmit,
  });

  return (
    <FormSheet form={form} title={t('password.change')} message={t('password.message')} onClose={onClose}>
      <PasswordField hint={t('password.forgotten')} {...form.getField('currentPassword')} />
      <PasswordField
        isNew
        hint={t('auth:password.hint', { min: MIN_PASSWORD_LENGTH })}
        {...form.getField('password')}
        label={t('auth:password.new')}
      />
    </FormSheet>
  );
}
