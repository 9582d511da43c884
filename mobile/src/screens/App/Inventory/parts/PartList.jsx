import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { FirstPartPrompt } from '#components/organisms/inventory/FirstPartPrompt.jsx';
import { SectionedList } from '#components/organisms/SectionedList.jsx';
import { useInventoryFigures, usePartCatalog, useReorderSuggestions } from '#hooks/inventory/useInventory.js';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { buildInventorySections } from '#repositories/inventory/partCatalog.js';
import { filterSections } from '#repositories/listSections.js';
import { PartCard } from './PartCard.jsx';
import { ReorderBanner } from './ReorderBanner.jsx';

export function PartList({ query, selectedId, onOpen }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const { role, defaultWarehouseId } = useCurrentUser();
  const catalog = usePartCatalog();
  const figuresByPartId = useInventoryFigures(useRows('part'));
  const suggestions = useReorderSuggestions(figuresByPartId);
  const ownWarehouse = useRow('warehouse', isOffice(role) ? null : defaultWarehouseId);
  const ownStocks = useRows('stock', ownWarehouse && { warehouseId: ownWarehouse.id });
  const listRef = useScrollReset(query);
  const sections = useMemo(
    () => buildInventorySections(catalog, figuresByPartId, ownStocks),
    [catalog, figuresByPartId, ownStocks],
  );
  const matchingSections = filterSections(sections, query);

  function getSectionTitle(sectionId) {
    if (sectionId === 'archived') return t('common:archived');
    if (sectionId !== 'own') return matchingSections[0].id === 'own' && t('section.other');
    return ownWarehouse.kind === 'truck' ? t('section.ownTruck') : t('section.warehouse', { name: ownWarehouse.name });
  }

  const renderPart = ({ id, part }) => (
    <PartCard
      part={part}
      figures={figuresByPartId.get(id)}
      ownWarehouse={ownWarehouse}
      isSelected={id === selectedId}
      onOpen={onOpen}
    />
  );
  const openPartForm = () => navigation.navigate('PartForm');

  return (
    <>
      <SectionedList
        ref={listRef}
        sections={matchingSections}
        getSectionTitle={getSectionTitle}
        renderEntry={renderPart}
        header={isOffice(role) && query === '' && suggestions.length > 0 && <ReorderBanner suggestions={suggestions} />}
        empty={catalog.length > 0 ? <NoMatches /> : <FirstPartPrompt onCreate={openPartForm} />}
      />
      {catalog.length > 0 && canWrite(role, 'part', 'create') && (
        <FloatingButton label={t('parts.new')} onPress={openPartForm} />
      )}
    </>
  );
}
