import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { EquipmentCardList } from '#components/organisms/equipment/EquipmentCardList.jsx';
import { TabScreen } from '#components/organisms/TabScreen.jsx';
import { useEquipmentList } from '#hooks/equipment/useEquipmentList.js';
import { useListSelection } from '#hooks/routing/useListSelection.js';
import { useCompany } from '#hooks/useRows.js';
import { useNewWorkAction } from '#hooks/workOrders/useNewWorkAction.js';
import { EquipmentSplitView } from '../Equipment/list/EquipmentSplitView.jsx';

export function PortalEquipmentScreen() {
  const { t } = useTranslation('equipment');
  const company = useCompany();
  const [query, setQuery] = useState('');
  const { items, hasQuery } = useEquipmentList({ query });
  const { selectedId, openRow } = useListSelection('Equipment', 'equipment');
  const newRequestAction = useNewWorkAction();

  const emptyState = hasQuery ? (
    <NoMatches />
  ) : (
    <EmptyState
      icon="fridge-industrial-outline"
      title={t('emptyTitle')}
      message={t('emptyPortalMessage', { company: company.name })}
    />
  );

  return (
    <EquipmentSplitView selectedId={selectedId}>
      <TabScreen
        title={t('title')}
        toolbarContent={
          <SearchBar value={query} onChange={setQuery} placeholder={t('portalSearchPlaceholder')} canScan />
        }
      >
        <EquipmentCardList items={items} resetKey={query} selectedId={selectedId} onOpen={openRow} empty={emptyState} />
        {!selectedId && <FloatingButton {...newRequestAction} />}
      </TabScreen>
    </EquipmentSplitView>
  );
}
