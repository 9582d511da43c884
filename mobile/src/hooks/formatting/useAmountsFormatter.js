import { useFormatters } from './useFormatters.js';

/** Returns `formatAmounts([{ amount, currency }])`, which lists the currencies instead of adding them together. */
export function useAmountsFormatter() {
  const { formatMoney } = useFormatters();
  return (amounts) => amounts.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');
}
