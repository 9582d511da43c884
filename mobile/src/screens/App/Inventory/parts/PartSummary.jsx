import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { StatRow } from '#components/molecules/StatRow.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useStockValue } from '#hooks/inventory/useInventory.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { SupplyBadge } from './SupplyBadge.jsx';

export function PartSummary({ part, figures }) {
  const { t } = useTranslation('inventory');
  const { formatAmount } = usePartFormatters();
  const stockValue = useStockValue({ partId: part.id });
  const costStats = stockValue
    ? [
        { label: t('terms:field.cost'), value: formatAmount(part.cost) },
        { label: t('stockValue'), value: formatAmount(stockValue) },
      ]
    : [];

  return (
    <Panel>
      <AppText variant="headline" selectable>
        {part.name}
      </AppText>
      <Row isWrapping>
        <SupplyBadge part={part} figures={figures} />
        <AppText color="textSecondary" selectable>
          {joinDetails(part.sku, part.barcode && t('parts.barcode', { barcode: part.barcode }))}
        </AppText>
      </Row>
      <StatRow stats={[{ label: t('terms:field.price'), value: formatAmount(part.price) }, ...costStats]} />
    </Panel>
  );
}
