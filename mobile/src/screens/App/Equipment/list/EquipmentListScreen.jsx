import { ENDING_SOON_DAYS } from '@wrenchbook/domain/equipment/coverage.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { EquipmentCardList } from '#components/organisms/equipment/EquipmentCardList.jsx';
import { ImportButton } from '#components/organisms/ImportButton.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useEquipmentList } from '#hooks/equipment/useEquipmentList.js';
import { useListSelection } from '#hooks/routing/useListSelection.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { EquipmentChips } from './EquipmentChips.jsx';
import { EquipmentSplitView } from './EquipmentSplitView.jsx';

const DEFAULT_FILTER = { view: 'active', customerId: null, ownership: null };

export function EquipmentListScreen({ navigation }) {
  const { t } = useTranslation('equipment');
  const { role } = useCurrentUser();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const { items, hasQuery } = useEquipmentList({ query, ...filter });
  const { selectedId, openRow } = useListSelection('Equipment', 'equipment');
  const hasEquipment = useRows('equipment').length > 0;
  const newAction = canWrite(role, 'equipment', 'create') && {
    icon: 'plus',
    label: t('common:createRecord.equipment'),
    onPress: () => navigation.navigate('EquipmentForm'),
  };

  if (!hasEquipment) {
    const message = t(newAction ? 'emptyMessage' : 'emptyAssignedMessage');
    return (
      <Screen title={t('title')}>
        <ScrollContent isRefreshable>
          <EmptyState icon="fridge-industrial-outline" title={t('emptyTitle')} message={message} action={newAction}>
            <ImportButton collection="equipment" />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  function handleReset() {
    setQuery('');
    setFilter(DEFAULT_FILTER);
  }

  const emptyState =
    hasQuery || filter.customerId || filter.ownership ? (
      <NoMatches action={{ label: t('workOrders:filter.reset'), variant: 'outlined', onPress: handleReset }} />
    ) : (
      <EmptyState
        icon="fridge-industrial-outline"
        title={t(`emptyView.${filter.view}.title`)}
        message={t(`emptyView.${filter.view}.message`, { days: ENDING_SOON_DAYS })}
      />
    );

  return (
    <EquipmentSplitView selectedId={selectedId}>
      <Screen
        title={t('title')}
        toolbarContent={<SearchBar value={query} onChange={setQuery} placeholder={t('searchPlaceholder')} canScan />}
      >
        <EquipmentChips filter={filter} onChange={setFilter} />
        <EquipmentCardList
          items={items}
          resetKey={JSON.stringify([filter, query])}
          hasCustomerNames
          selectedId={selectedId}
          onOpen={openRow}
          empty={emptyState}
        />
        {newAction && <FloatingButton {...newAction} label={t('customers:new')} aria-label={newAction.label} />}
      </Screen>
    </EquipmentSplitView>
  );
}
