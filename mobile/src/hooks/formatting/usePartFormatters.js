import { getMeasureUnit } from '@wrenchbook/domain/inventory/getMeasureUnit.js';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../useRows.js';
import { useFormatters } from './useFormatters.js';

/** Formats quantities in a part's unit, and amounts in the company's currency. */
export function usePartFormatters() {
  const { t } = useTranslation('inventory');
  const { formatMoney, formatQuantity } = useFormatters();
  const { currency } = useCompany();
  const formatAmount = (amount) => formatMoney(amount, currency);
  const formatPartQuantity = (quantity, unit) => formatQuantity(quantity, getMeasureUnit(unit));

  function formatUnitPrice(price, unit) {
    return t(getMeasureUnit(unit) ? 'pricePerUnit' : 'priceEach', { price: formatAmount(price), unit });
  }

  /** `2 on truck`. Without a `warehouse`, `onHand` is the total of all warehouses. */
  function formatOnHand(onHand, unit, warehouse) {
    return t(`onHand.${warehouse?.kind ?? 'all'}`, {
      quantity: formatPartQuantity(onHand, unit),
      name: warehouse?.name,
    });
  }

  return { formatAmount, formatPartQuantity, formatUnitPrice, formatOnHand };
}
