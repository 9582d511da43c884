import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { StatRow } from '#components/molecules/StatRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useOnHand } from '#hooks/inventory/useInventory.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { FIGURE_NAMES, getFigureColor } from './figureNames.js';
import { SupplyBadge } from './SupplyBadge.jsx';

/** `ownWarehouse` adds what the user carries. `onOpen` receives the part's id. */
export const PartCard = memo(function PartCard({ part, figures, ownWarehouse, isSelected, onOpen }) {
  const { t } = useTranslation('inventory');
  const { formatNumber } = useFormatters();
  const { formatPartQuantity, formatUnitPrice } = usePartFormatters();
  const onHand = useOnHand(part.id, ownWarehouse?.id);
  const stats = FIGURE_NAMES.map((name) => ({
    label: t(`figure.${name}`),
    value: formatNumber(figures[name]),
    color: getFigureColor(name, figures[name]),
  }));

  return (
    <Panel isSelected={isSelected} onPress={() => onOpen(part.id)}>
      <Row>
        <Column flex={1}>
          <AppText weight="medium">{part.name}</AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails(part.sku, formatUnitPrice(part.price, part.unit))}
          </AppText>
        </Column>
        {ownWarehouse && !onHand.eq(0) ? (
          <Badge
            tone={onHand.lt(0) ? 'error' : 'info'}
            label={t(`ownStock.${ownWarehouse.kind}`, { quantity: formatPartQuantity(onHand, part.unit) })}
          />
        ) : (
          <SupplyBadge part={part} figures={figures} />
        )}
      </Row>
      <StatRow stats={stats} />
    </Panel>
  );
});
