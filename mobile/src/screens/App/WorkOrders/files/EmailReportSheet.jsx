import { email } from '@wrenchbook/domain/schemas/fieldTypes.js';
import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { OnlineSubmitButton } from '#components/molecules/OnlineSubmitButton.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';

const SCHEMAS = { to: email.required() };

/** Emails the service report to the contact or the customer. Only employees may type another address. */
export function EmailReportSheet({ workOrder, onClose }) {
  const { t } = useTranslation('attachments');
  const { api } = useSession();
  const { showSuccess } = useToast();
  const canChooseAddress = isEmployee(useCurrentUser().role);
  const contact = useRow('contact', workOrder.contactId);
  const customer = useRow('customer', workOrder.customerId);
  const defaultAddress = (!contact?.archivedAt && contact?.email) || customer?.email;

  async function sendReport(values) {
    const { to } = await api.post(`/api/v1/work-orders/${workOrder.id}/report-email`, values);
    showSuccess(t('report.sent', { to }));
    onClose();
  }

  const form = useOnlineForm({ initialValues: { to: defaultAddress ?? '' }, schemas: SCHEMAS, onSubmit: sendReport });

  return (
    <Sheet title={t('report.email')} message={t('report.emailMessage')} onDismiss={onClose}>
      {canChooseAddress || defaultAddress ? (
        <>
          <TextField kind="email" editable={canChooseAddress} {...form.getField('to')} label={t('report.recipient')} />
          <OnlineSubmitButton form={form} label={t('report.send')} />
        </>
      ) : (
        <InlineMessage tone="warning" message={t('report.noAddress')} />
      )}
    </Sheet>
  );
}
