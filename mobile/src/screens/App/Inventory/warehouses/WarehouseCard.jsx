import { useTranslation } from 'react-i18next';
import { ListCard } from '#components/molecules/ListCard.jsx';
import { getWarehouseIcon } from '#components/organisms/inventory/getWarehouseIcon.js';
import { RowFigure } from '#components/organisms/inventory/RowFigure.jsx';
import { useStockValue } from '#hooks/useInventory.js';
import { usePartFormatters } from '#hooks/usePartFormatters.js';
import { useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { sortByText } from '#repositories/search.js';

export function WarehouseCard({ warehouse, isSelected, onOpen }) {
  const { t } = useTranslation('inventory');
  const { formatAmount } = usePartFormatters();
  const stocks = useRows('stock', { warehouseId: warehouse.id });
  const users = useRows('user', { defaultWarehouseId: warehouse.id, active: true });
  const stockValue = useStockValue({ warehouseId: warehouse.id });
  const partCount = stocks.filter(({ onHand }) => onHand !== '0').length;

  return (
    <ListCard
      icon={getWarehouseIcon(warehouse)}
      title={warehouse.name}
      subtitle={joinDetails(
        t('partCount', { count: partCount }),
        sortByText(users)
          .map(({ name }) => name)
          .join(', '),
      )}
      trailing={stockValue ? <RowFigure value={formatAmount(stockValue)} /> : undefined}
      isSelected={isSelected}
      onPress={() => onOpen(warehouse.id)}
    />
  );
}
