import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { QuantityRow } from '#components/organisms/inventory/QuantityRow.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** A part to order with the form's quantity `field`. Without a supplier it asks for one first. */
export function SuggestionRow({ suggestion: { part, toOrder, draftedQty, supplierId }, field, onChooseSupplier }) {
  const { t } = useTranslation('purchasing');
  const { formatPartQuantity } = usePartFormatters();
  const chooseButton = (
    <Chip
      label={t('reorder.chooseSupplier')}
      aria-label={t('reorder.chooseSupplierFor', { name: part.name })}
      onPress={onChooseSupplier}
    />
  );

  return (
    <QuantityRow
      title={part.name}
      subtitle={joinDetails(part.sku, t('reorder.toOrder', { quantity: formatPartQuantity(toOrder, part.unit) }))}
      field={field}
      control={!supplierId && chooseButton}
    >
      {draftedQty !== '0' && (
        <InlineMessage message={t('reorder.drafted', { quantity: formatPartQuantity(draftedQty, part.unit) })} />
      )}
    </QuantityRow>
  );
}
