import { useTranslation } from 'react-i18next';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useOnHand } from '#hooks/inventory/useInventory.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { QuantityRow } from './QuantityRow.jsx';

/** A row of the PartPickerScreen, with the stock of `part` in `warehouse`, or in all warehouses without one. */
export function PartPickerRow({ form, part, warehouse, initialQuantity, children }) {
  const { t } = useTranslation('inventory');
  const { formatOnHand, formatPartQuantity } = usePartFormatters();
  const onHand = useOnHand(part.id, warehouse?.id);
  const savedQuantity = form.getSavedQuantity?.(part.id);
  const savedText = savedQuantity && t('alreadyAdded', { quantity: formatPartQuantity(savedQuantity, part.unit) });

  return (
    <QuantityRow
      title={part.name}
      subtitle={joinDetails(part.sku, formatOnHand(onHand, part.unit, warehouse), savedText)}
      field={form.getQuantityField(part.id)}
      initialQuantity={initialQuantity}
    >
      {children}
    </QuantityRow>
  );
}
