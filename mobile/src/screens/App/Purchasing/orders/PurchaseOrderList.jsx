import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip.jsx';
import { ChipBar } from '#components/molecules/ChipBar.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { SectionedList } from '#components/organisms/SectionedList.jsx';
import { usePartCatalog } from '#hooks/inventory/useInventory.js';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { buildPurchaseOrderSections } from '#repositories/inventory/purchaseOrderList.js';
import { filterSections } from '#repositories/listSections.js';
import { PurchaseOrderCard } from './PurchaseOrderCard.jsx';

/** Purchase orders grouped by status. A chip narrows the list to one status. */
export function PurchaseOrderList({ query, selectedId, onOpen }) {
  const { t } = useTranslation('purchasing');
  const navigation = useNavigation();
  const canCreate = canWrite(useCurrentUser().role, 'purchaseOrder', 'create');
  const purchaseOrders = useRows('purchaseOrder');
  const purchaseOrderLines = useRows('purchaseOrderLine');
  const suppliers = useRows('supplier');
  const partCatalog = usePartCatalog();
  const [status, setStatus] = useState(null);
  const listRef = useScrollReset(`${status} ${query}`);
  const sections = useMemo(
    () => buildPurchaseOrderSections({ purchaseOrders, purchaseOrderLines, suppliers, partCatalog }),
    [purchaseOrders, purchaseOrderLines, suppliers, partCatalog],
  );
  const openForm = () => navigation.navigate('PurchaseOrderForm');

  if (purchaseOrders.length === 0) {
    return (
      <ScrollContent isRefreshable>
        <EmptyState
          icon="cart-outline"
          title={t('orders.emptyTitle')}
          message={t('orders.emptyMessage')}
          action={canCreate && { label: t('orders.createFirst'), icon: 'plus', onPress: openForm }}
        />
      </ScrollContent>
    );
  }

  const chipSections = sections.filter(({ id, entries }) => entries.length > 0 || id === status);
  const listedSections = sections.filter(({ id }) => status === null || id === status);

  return (
    <>
      <ChipBar>
        <Chip label={t('orders.all')} isSelected={status === null} onPress={() => setStatus(null)} />
        {chipSections.map(({ id, entries }) => (
          <Chip
            key={id}
            label={`${t(`status.${id}`)} ${entries.length}`}
            isSelected={id === status}
            onPress={() => setStatus(id)}
          />
        ))}
      </ChipBar>
      <SectionedList
        ref={listRef}
        sections={filterSections(listedSections, query)}
        renderEntry={({ id, purchaseOrder }) => (
          <PurchaseOrderCard purchaseOrder={purchaseOrder} isSelected={id === selectedId} onOpen={onOpen} />
        )}
        empty={<NoMatches />}
      />
      {canCreate && <FloatingButton label={t('orders.new')} onPress={openForm} />}
    </>
  );
}
