import { useTranslation } from 'react-i18next';
import { Panel } from '#components/atoms/Panel.jsx';
import { StatRow } from '#components/molecules/StatRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';

export function BillingTotals({ totals: { orderCount, amounts } }) {
  const { t } = useTranslation('office');
  const { formatMoney, formatNumber } = useFormatters();
  const amountStats = amounts.map(({ amount, currency }) => ({
    label: t('billing.dueIn', { currency }),
    value: formatMoney(amount, currency),
  }));

  return (
    <Panel>
      <StatRow stats={[...amountStats, { label: t('billing.orders'), value: formatNumber(orderCount) }]} />
    </Panel>
  );
}
