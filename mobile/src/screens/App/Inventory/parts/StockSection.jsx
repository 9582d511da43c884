import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '#components/molecules/Section.jsx';
import { getWarehouseIcon } from '#components/organisms/inventory/getWarehouseIcon.js';
import { useCurrentUser, useRows, useRowsByIds } from '#hooks/useRows.js';
import { sortByText } from '#repositories/sortByText.js';
import { StockRow } from '../stock/StockRow.jsx';

/** What each warehouse holds of `part`, the user's own first. */
export function StockSection({ part }) {
  const { t } = useTranslation('inventory');
  const { defaultWarehouseId } = useCurrentUser();
  const navigation = useNavigation();
  const stocks = useRows('stock', { partId: part.id });
  const warehouses = useRowsByIds(
    'warehouse',
    stocks.map((stock) => stock.warehouseId),
  );

  const rows = sortByText(warehouses, ({ id, name }) => `${id === defaultWarehouseId ? 0 : 1} ${name}`)
    .map((warehouse) => ({ warehouse, stock: stocks.find(({ warehouseId }) => warehouseId === warehouse.id) }))
    .filter(({ stock }) => stock.onHand !== '0');
  const historyAction = {
    label: t('history.link'),
    onPress: () => navigation.navigate('StockHistory', { partId: part.id }),
  };

  return (
    <Section title={t('parts.stockTitle')} action={historyAction} emptyText={t('parts.noStock')}>
      {rows.map(({ warehouse, stock }) => (
        <StockRow
          key={stock.id}
          icon={getWarehouseIcon(warehouse)}
          title={warehouse.name}
          part={part}
          warehouse={warehouse}
          stock={stock}
        />
      ))}
    </Section>
  );
}
