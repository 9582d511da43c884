import { buildPortalAccess } from '@wrenchbook/domain/customers/buildPortalAccess.js';
import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useForm } from '#hooks/forms/useForm.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';

const SCHEMAS = { email: getEntityDefinition('user').fields.email };

/** Gives `contact` portal access with the confirmed email address. Closes with the portal user's id. */
export function PortalAccessSheet({ contact, onClose }) {
  const { t } = useTranslation('customers');
  const { syncClient } = useSession();
  const customer = useRow('customer', contact.customerId);
  const portalUsers = useRows('user', { customerId: contact.customerId });

  async function handleSubmit({ email }) {
    const { userId, mutations } = buildPortalAccess(contact, email, portalUsers);
    await syncClient.save(mutations);
    onClose(userId);
  }

  const form = useForm({ initialValues: { email: contact.email }, schemas: SCHEMAS, onSubmit: handleSubmit });
  return (
    <FormSheet
      form={form}
      title={t('portal.give')}
      message={t('portal.giveMessage', { name: contact.name, customer: customer?.name })}
      submitLabel={t('portal.confirmGive')}
      onClose={onClose}
    >
      <TextField kind="email" hint={t('portal.emailHint')} {...form.getField('email')} />
    </FormSheet>
  );
}
