import { sumByCurrency } from '@wrenchbook/domain/billing/sumByCurrency.js';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '#components/atoms/LinkButton.jsx';
import { LoadingIndicator } from '#components/atoms/LoadingIndicator.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { ConfirmSheet } from '#components/organisms/ConfirmSheet.jsx';
import { useAmountsFormatter } from '#hooks/formatting/useAmountsFormatter.js';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCompany, useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';

export function BillingRecordRow({ record, customerId, onDelete }) {
  const { t } = useTranslation('office');
  const { formatDay } = useFormatters();
  const { currency } = useCompany();
  const formatAmounts = useAmountsFormatter();
  const showOverlay = useOverlay();
  const customer = useRow('customer', customerId);
  const [deleteRecord, isDeleting] = useAsyncAction(onDelete);

  const reference = record.invoiceReference ?? t('billing.noReference');
  const amounts = sumByCurrency([
    { amount: record.laborAmount, currency: customer?.currency ?? currency },
    { amount: record.partsAmount, currency },
  ]);
  const amountsText = formatAmounts(amounts.length > 0 ? amounts : [{ amount: '0', currency }]);

  async function handleUndo() {
    const isConfirmed = await showOverlay(ConfirmSheet, {
      title: t('billing.undoTitle'),
      message: t('billing.undoMessage', { amounts: amountsText }),
      confirmLabel: t('billing.confirmUndo'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRecord(record.id);
  }

  const undoButton = (
    <LinkButton label={t('common:undo')} aria-label={t('billing.undoNamed', { reference })} onPress={handleUndo} />
  );
  return (
    <ListRow
      title={reference}
      subtitle={joinDetails(amountsText, formatDay(record.createdAt))}
      accessory={isDeleting ? <LoadingIndicator /> : undoButton}
    />
  );
}
