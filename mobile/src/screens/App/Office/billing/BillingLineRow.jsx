import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** A labor, part or charge line, or what was billed before. Prepaid and covered work says why nothing is due. */
export function BillingLineRow({ line }) {
  const { t } = useTranslation('office');
  const { formatShortDate, formatHours, formatNumber, formatMoney } = useFormatters();
  const { kind, billingType, description, currency } = line;
  const date = formatShortDate(line.occurredAt);
  const describePrice = (quantityText) => `${quantityText} × ${formatMoney(line.unitPrice, currency)}`;

  function describeLine() {
    switch (kind) {
      case 'labor':
        return {
          title: description || t('billing.kind.labor'),
          subtitle: joinDetails(describePrice(formatHours(line.quantity)), line.technicianName, date),
        };
      case 'part':
      case 'charge':
        return { title: description, subtitle: joinDetails(describePrice(formatNumber(line.quantity)), line.sku) };
      default:
        return { title: t(`billing.kind.${kind}`), subtitle: joinDetails(description, date) };
    }
  }

  function describeCoverage() {
    if (!billingType || billingType === 'chargeable') return null;
    return t(billingType === 'prepaid' ? 'billing.prepaid' : `terms:value.${billingType}`);
  }

  return (
    <ListRow
      {...describeLine()}
      titleLines={2}
      trailing={<RowFigure value={formatMoney(line.amount, currency)} caption={describeCoverage()} />}
    />
  );
}
