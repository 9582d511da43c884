import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { MenuSheet } from '#components/organisms/MenuSheet.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { useStockActions } from './useStockActions.js';

/** The `stock` of `part` in `warehouse`. Pressing it offers the ways to change that stock, and `extraAction`. */
export function StockRow({ part, warehouse, stock, subtitle, extraAction, ...rowProps }) {
  const { t } = useTranslation('inventory');
  const { formatShortDate } = useFormatters();
  const { formatPartQuantity } = usePartFormatters();
  const showOverlay = useOverlay();
  const actions = [...Object.values(useStockActions(stock)), extraAction];
  const quantity = formatPartQuantity(stock.onHand, part.unit);
  const message = t('movement.current', { warehouse: warehouse.name, quantity });

  return (
    <ListRow
      subtitle={joinDetails(subtitle, stock.countedAt && t('countedOn', { date: formatShortDate(stock.countedAt) }))}
      trailing={<RowFigure value={quantity} color={Number(stock.onHand) < 0 ? 'error' : 'text'} />}
      onPress={() => showOverlay(MenuSheet, { title: part.name, message, actions })}
      {...rowProps}
    />
  );
}
