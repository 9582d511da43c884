import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { GroupedList } from '#components/organisms/GroupedList.jsx';
import { WarehouseSheet } from '#components/organisms/inventory/WarehouseSheet.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useDetailActions } from '#components/organisms/useDetailActions.js';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { usePartCatalog } from '#hooks/inventory/useInventory.js';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useCloseDetail } from '#hooks/routing/useCloseDetail.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { buildContentSections } from '#repositories/inventory/partCatalog.js';
import { filterSections } from '#repositories/listSections.js';
import { StockRow } from '../stock/StockRow.jsx';
import { useStockActions } from '../stock/useStockActions.js';
import { WarehouseFacts } from './WarehouseFacts.jsx';

function WarehouseContent({ warehouse }) {
  const warehouseId = warehouse.id;
  const { t } = useTranslation('inventory');
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const catalog = usePartCatalog();
  const stocks = useRows('stock', { warehouseId });
  const canRestock = useRows('warehouse', { archivedAt: null }).length > 1 && !warehouse.archivedAt;
  const [query, setQuery] = useState('');
  const listRef = useScrollReset(query);
  const sections = useMemo(() => buildContentSections(catalog, stocks), [catalog, stocks]);
  const { countAction } = useStockActions({ warehouseId });
  const toolbarActions = useDetailActions({
    title: warehouse.name,
    onEdit: canWrite(role, 'warehouse', 'update') && (() => showOverlay(WarehouseSheet, { warehouse })),
    menuActions: useRemovalActions('warehouse', warehouse, { onDeleted: useCloseDetail() }),
  });

  const restockAction = {
    icon: 'tray-arrow-down',
    label: t('restock.action'),
    onPress: () => navigation.navigate('Restock', { warehouseId }),
  };

  function renderStock({ part, stock }) {
    const openPart = () => navigation.navigate('Part', { partId: part.id });
    return (
      <StockRow
        title={part.name}
        subtitle={part.sku}
        part={part}
        warehouse={warehouse}
        stock={stock}
        extraAction={{ icon: 'package-variant-closed', label: t('parts.open'), onPress: openPart }}
      />
    );
  }

  return (
    <Screen
      title={warehouse.name}
      subtitle={t(`terms:value.${warehouse.kind}`)}
      actions={toolbarActions}
      toolbarContent={<SearchBar value={query} onChange={setQuery} placeholder={t('search.parts')} canScan />}
      primaryAction={canRestock ? restockAction : countAction}
      secondaryAction={canRestock && countAction}
    >
      <GroupedList
        ref={listRef}
        sections={filterSections(sections, query)}
        getSectionTitle={(id) => t(`contents.${id}`)}
        renderEntry={renderStock}
        header={query === '' && <WarehouseFacts warehouse={warehouse} />}
        empty={
          query ? (
            <NoMatches />
          ) : (
            <EmptyState icon="package-variant" title={t('contents.emptyTitle')} message={t('contents.emptyMessage')} />
          )
        }
      />
    </Screen>
  );
}

export function WarehouseDetail({ warehouseId }) {
  const warehouse = useRow('warehouse', warehouseId);
  return warehouse ? <WarehouseContent warehouse={warehouse} /> : <MissingRecordScreen entity="warehouse" />;
}

export function WarehouseScreen({ route }) {
  return <WarehouseDetail warehouseId={route.params.warehouseId} />;
}
