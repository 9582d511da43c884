import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { TabScreen } from '#components/organisms/TabScreen.jsx';
import { WorkOrderCard } from '#components/organisms/workOrders/WorkOrderCard.jsx';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useListSelection } from '#hooks/routing/useListSelection.js';
import { useCompany, useCurrentUser } from '#hooks/useRows.js';
import { useWorkOrderList } from '#hooks/workOrders/useWorkOrderList.js';
import { EMPTY_FILTER } from '#repositories/workOrders/workOrderFilters.js';
import { spacing } from '#themes/layout.js';
import { FirstWorkOrderPrompt } from './FirstWorkOrderPrompt.jsx';
import { ViewChips } from './ViewChips.jsx';
import { WorkOrderSplitView } from './WorkOrderSplitView.jsx';

const getItemType = (item) => (item.workOrder ? 'card' : 'header');

export function WorkOrdersScreen({ navigation }) {
  const { t } = useTranslation('workOrders');
  const { role } = useCurrentUser();
  const company = useCompany();
  const [view, setView] = useState(isOffice(role) ? 'open' : 'mine');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [query, setQuery] = useState('');
  const { items, workOrders, isSearching, olderPages } = useWorkOrderList({ view, filter, query });
  const listRef = useScrollReset(JSON.stringify([view, filter, query]));
  const { selectedId, openRow } = useListSelection('WorkOrder', 'workOrder');

  if (isOffice(role) && workOrders.length === 0 && company.nextWoNumber === 1) {
    return (
      <TabScreen title={t('title')}>
        <FirstWorkOrderPrompt />
      </TabScreen>
    );
  }

  function handleViewChange(nextView) {
    setView(nextView);
    setFilter(EMPTY_FILTER);
    setQuery('');
  }

  function renderItem({ workOrder, section }) {
    if (!workOrder) return <SectionHeader title={t(`section.${section}`)} style={styles.sectionHeader} />;
    return <WorkOrderCard workOrder={workOrder} isSelected={workOrder.id === selectedId} onOpen={openRow} />;
  }

  const emptyState = isSearching ? (
    !olderPages.isPending && (
      <NoMatches action={{ label: t('filter.reset'), variant: 'outlined', onPress: () => handleViewChange(view) }} />
    )
  ) : (
    <EmptyState icon="clipboard-check-outline" title={t(`empty.${view}.title`)} message={t(`empty.${view}.message`)} />
  );

  return (
    <WorkOrderSplitView selectedId={selectedId}>
      <TabScreen
        title={t('title')}
        toolbarContent={<SearchBar value={query} onChange={setQuery} placeholder={t('searchPlaceholder')} canScan />}
      >
        <ViewChips
          workOrders={workOrders}
          view={isSearching ? null : view}
          filter={filter}
          onViewChange={handleViewChange}
          onFilterChange={setFilter}
        />
        <RecordList
          ref={listRef}
          items={items}
          renderItem={renderItem}
          getItemType={getItemType}
          empty={emptyState}
          footer={isSearching && <OnlinePagesFooter query={olderPages} offlineMessage={t('olderNeedConnection')} />}
        />
        {canWrite(role, 'workOrder', 'create') && (
          <FloatingButton
            label={t('new')}
            aria-label={t('form.newTitle')}
            onPress={() => navigation.navigate('WorkOrderForm')}
          />
        )}
      </TabScreen>
    </WorkOrderSplitView>
  );
}

const styles = StyleSheet.create({ sectionHeader: { marginBottom: -spacing.xs } });
