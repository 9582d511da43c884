import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useOnHand } from '#hooks/inventory/useInventory.js';

/** Warns when taking `quantity` of `part` would leave `warehouse` below zero, and renders nothing otherwise. */
export function ShortageWarning({ part, warehouse, quantity }) {
  const { t } = useTranslation('inventory');
  const { formatPartQuantity } = usePartFormatters();
  const remainder = useOnHand(part.id, warehouse.id).minus(quantity);
  if (quantity.lte(0) || remainder.gte(0)) return null;

  const message = t('shortageWarning', {
    warehouse: warehouse.name,
    quantity: formatPartQuantity(remainder, part.unit),
  });
  return <InlineMessage tone="warning" message={message} />;
}
