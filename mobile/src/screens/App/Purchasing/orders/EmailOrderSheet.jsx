import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { useRow } from '#hooks/useRows.js';
import { useToast } from '#hooks/useToast.js';
import { useOrderSending } from './useOrderSending.js';

const SCHEMAS = { to: types.email.required() };

/** Emails the PDF of `purchaseOrder`. A draft becomes sent. */
export function EmailOrderSheet({ purchaseOrder, onClose }) {
  const { t } = useTranslation('purchasing');
  const { showSuccess } = useToast();
  const { sendByEmail } = useOrderSending(purchaseOrder);
  const supplier = useRow('supplier', purchaseOrder.supplierId);

  async function handleSubmit(values) {
    const { to } = await sendByEmail(values.to);
    showSuccess(t('send.emailed', { to }));
    onClose();
  }

  const form = useOnlineForm({ initialValues: { to: supplier?.email }, schemas: SCHEMAS, onSubmit: handleSubmit });
  return (
    <FormSheet
      form={form}
      title={t('send.email')}
      message={t('send.emailMessage')}
      submitLabel={t('send.emailSubmit')}
      onClose={onClose}
    >
      <TextField kind="email" {...form.getField('to')} label={t('terms:field.email')} />
    </FormSheet>
  );
}
