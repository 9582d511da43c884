import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters.js';
import { useCompany } from './useRows.js';

/** Units that only mean "pieces", and are left out after a quantity. */
const PIECE_UNITS = ['each', 'ea', 'unit', 'unidad'];

const getMeasureUnit = (unit) => (PIECE_UNITS.includes(unit?.toLowerCase()) ? null : unit);

/** Formats quantities in a part's unit, and amounts in the company's currency. */
export function usePartFormatters() {
  const { t } = useTranslation('inventory');
  const { formatMoney, formatQuantity } = useFormatters();
  const { currency } = useCompany();
  const formatAmount = (amount) => formatMoney(amount, currency);

  function formatUnitPrice(price, unit) {
    return t(getMeasureUnit(unit) ? 'pricePerUnit' : 'priceEach', { price: formatAmount(price), unit });
  }

  return {
    formatAmount,
    formatUnitPrice,
    formatPartQuantity: (quantity, unit) => formatQuantity(quantity, getMeasureUnit(unit)),
  };
}
