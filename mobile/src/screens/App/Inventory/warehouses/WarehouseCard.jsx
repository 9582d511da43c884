import { useTranslation } from 'react-i18next';
import { ListCard } from '#components/molecules/ListCard.jsx';
import { getWarehouseIcon } from '#components/organisms/inventory/getWarehouseIcon.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useStockValue } from '#hooks/inventory/useInventory.js';
import { useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { sortByText } from '#repositories/sortByText.js';

export function WarehouseCard({ warehouse, isSelected, onOpen }) {
  const { t } = useTranslation('inventory');
  const { formatAmount } = usePartFormatters();
  const stocks = useRows('stock', { warehouseId: warehouse.id });
  const users = useRows('user', { defaultWarehouseId: warehouse.id, active: true });
  const stockValue = useStockValue({ warehouseId: warehouse.id });
  const partCount = stocks.filter(({ onHand }) => onHand !== '0').length;
  const contents = joinDetails(t('partCount', { count: partCount }), stockValue && formatAmount(stockValue));
  const userNames = sortByText(users).map(({ name }) => name);

  return (
    <ListCard
      icon={getWarehouseIcon(warehouse)}
      title={warehouse.name}
      subtitle={[contents, userNames.join(', ')].filter(Boolean).join('\n')}
      isSelected={isSelected}
      onPress={() => onOpen(warehouse.id)}
    />
  );
}
