import { sumByCurrency } from '@wrenchbook/domain/billing/sumByCurrency.js';
import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useAmountsFormatter } from '#hooks/formatting/useAmountsFormatter.js';
import { useOnlineForm } from '#hooks/forms/useOnlineForm.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { joinDetails } from '#i18n/joinDetails.js';

const SCHEMAS = { invoiceReference: getEntityDefinition('billingRecord').fields.invoiceReference.required() };

/** Records one invoice for `rows` of the billing report. Closes with true when the report has to be read again. */
export function RecordBillingSheet({ rows, onClose }) {
  const { t } = useTranslation('office');
  const { api } = useSession();
  const { showSuccess, showError } = useToast();
  const formatAmounts = useAmountsFormatter();
  const customerCount = new Set(rows.map((row) => row.customerId)).size;
  const amounts = sumByCurrency(rows.flatMap((row) => row.amountsDue));

  async function handleSubmit({ invoiceReference }) {
    const workOrders = rows.map(({ workOrderId, laborDue, partsDue }) => ({ workOrderId, laborDue, partsDue }));
    try {
      const { billedCount } = await api.post('/api/v1/billing', { invoiceReference, workOrders });
      showSuccess(t('billing.recorded', { count: billedCount }));
    } catch (error) {
      if (error.code !== 'billing_amount_changed') throw error;
      showError(error);
    }
    onClose(true);
  }

  const form = useOnlineForm({ initialValues: { invoiceReference: '' }, schemas: SCHEMAS, onSubmit: handleSubmit });

  return (
    <FormSheet
      form={form}
      title={t('billing.record')}
      message={joinDetails(t('orderCount', { count: rows.length }), formatAmounts(amounts))}
      submitLabel={t('billing.confirm')}
      onClose={onClose}
    >
      {customerCount > 1 && (
        <InlineMessage tone="warning" message={t('billing.severalCustomers', { count: customerCount })} />
      )}
      <TextField kind="code" hint={t('billing.recordHint')} {...form.getField('invoiceReference')} />
    </FormSheet>
  );
}
