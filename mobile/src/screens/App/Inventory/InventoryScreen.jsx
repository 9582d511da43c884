import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { SegmentedControl } from '#components/molecules/SegmentedControl.jsx';
import { SplitView } from '#components/organisms/SplitView.jsx';
import { TabScreen } from '#components/organisms/TabScreen.jsx';
import { useListSelection } from '#hooks/routing/useListSelection.js';
import { PurchaseOrderList } from '#screens/App/Purchasing/orders/PurchaseOrderList.jsx';
import { PurchaseOrderDetail } from '#screens/App/Purchasing/orders/PurchaseOrderScreen.jsx';
import { SupplierList } from '#screens/App/Purchasing/suppliers/SupplierList.jsx';
import { SupplierDetail } from '#screens/App/Purchasing/suppliers/SupplierScreen.jsx';
import { readableWidth, spacing } from '#themes/layout.js';
import { PartList } from './parts/PartList.jsx';
import { PartDetail } from './parts/PartScreen.jsx';
import { WarehouseList } from './warehouses/WarehouseList.jsx';
import { WarehouseDetail } from './warehouses/WarehouseScreen.jsx';

const VIEWS = {
  parts: { icon: 'package-variant-closed', List: PartList, renderDetail: (id) => <PartDetail key={id} partId={id} /> },
  orders: {
    icon: 'cart-outline',
    List: PurchaseOrderList,
    renderDetail: (id) => <PurchaseOrderDetail key={id} purchaseOrderId={id} />,
  },
  warehouses: {
    icon: 'warehouse',
    List: WarehouseList,
    renderDetail: (id) => <WarehouseDetail key={id} warehouseId={id} />,
  },
  suppliers: {
    icon: 'storefront-outline',
    List: SupplierList,
    renderDetail: (id) => <SupplierDetail key={id} supplierId={id} />,
  },
};

/** The route's `view` parameter is a key of `VIEWS`. */
export function InventoryScreen({ navigation, route }) {
  const view = route.params?.view ?? 'parts';
  const { t } = useTranslation('inventory');
  const [queriesByView, setQueriesByView] = useState({});
  const selectionsByView = {
    parts: useListSelection('Part', 'part', { isVisible: view === 'parts' }),
    orders: useListSelection('PurchaseOrder', 'purchaseOrder', { isVisible: view === 'orders' }),
    warehouses: useListSelection('Warehouse', 'warehouse', { isVisible: view === 'warehouses' }),
    suppliers: useListSelection('Supplier', 'supplier', { isVisible: view === 'suppliers' }),
  };

  const { icon, List, renderDetail } = VIEWS[view];
  const { selectedId, openRow } = selectionsByView[view];
  const query = queriesByView[view] ?? '';
  const setQuery = (text) => setQueriesByView({ ...queriesByView, [view]: text });

  return (
    <SplitView
      detail={selectedId && renderDetail(selectedId)}
      placeholder={{ icon, title: t(`select.${view}`), message: t('selectMessage') }}
    >
      <TabScreen
        title={t('title')}
        toolbarContent={
          <SearchBar
            value={query}
            onChange={setQuery}
            placeholder={t(`search.${view}`)}
            canScan={view === 'parts' || view === 'orders'}
          />
        }
      >
        <View style={styles.viewBar}>
          <SegmentedControl
            options={Object.keys(VIEWS).map((value) => ({ value, label: t(`view.${value}`) }))}
            value={view}
            onChange={(nextView) => navigation.setParams({ view: nextView })}
          />
        </View>
        <List query={query} selectedId={selectedId} onOpen={openRow} />
      </TabScreen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  viewBar: { ...readableWidth, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
