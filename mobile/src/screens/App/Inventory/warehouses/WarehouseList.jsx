import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { FirstWarehousePrompt } from '#components/organisms/inventory/FirstWarehousePrompt.jsx';
import { TotalCard } from '#components/organisms/inventory/TotalCard.jsx';
import { WarehouseSheet } from '#components/organisms/inventory/WarehouseSheet.jsx';
import { SectionedList } from '#components/organisms/SectionedList.jsx';
import { useStockValue } from '#hooks/inventory/useInventory.js';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { buildNameSections, filterSections } from '#repositories/listSections.js';
import { WarehouseCard } from './WarehouseCard.jsx';

export function WarehouseList({ query, selectedId, onOpen }) {
  const { t } = useTranslation('inventory');
  const { role, defaultWarehouseId } = useCurrentUser();
  const showOverlay = useOverlay();
  const warehouses = useRows('warehouse');
  const stockValue = useStockValue({});
  const listRef = useScrollReset(query);
  const sections = useMemo(
    () => buildNameSections('warehouse', warehouses, defaultWarehouseId),
    [warehouses, defaultWarehouseId],
  );

  const hasWarehouses = warehouses.length > 0;
  const openWarehouseSheet = () => showOverlay(WarehouseSheet);

  return (
    <>
      <SectionedList
        ref={listRef}
        sections={filterSections(sections, query)}
        getSectionTitle={(id) => id === 'archived' && t('common:archived')}
        renderEntry={({ id, row }) => <WarehouseCard warehouse={row} isSelected={id === selectedId} onOpen={onOpen} />}
        header={
          hasWarehouses && query === '' && stockValue && <TotalCard label={t('totalStockValue')} amount={stockValue} />
        }
        empty={hasWarehouses ? <NoMatches /> : <FirstWarehousePrompt onCreate={openWarehouseSheet} />}
      />
      {hasWarehouses && canWrite(role, 'warehouse', 'create') && (
        <FloatingButton label={t('warehouses.new')} onPress={openWarehouseSheet} />
      )}
    </>
  );
}
