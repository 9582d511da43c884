import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { QueryPlaceholder } from '#components/molecules/QueryPlaceholder.jsx';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useDebouncedValue } from '#hooks/lists/useDebouncedValue.js';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useOnlinePages } from '#hooks/online/useOnlineQuery.js';
import { useRefetchWhenSynced } from '#hooks/online/useRefetchWhenSynced.js';
import { useNewWorkAction } from '#hooks/workOrders/useNewWorkAction.js';
import { RequestCard } from './list/RequestCard.jsx';

/** Every request of the customer, read from the server because the phone holds only the recent ones. */
export function AllRequestsScreen({ navigation }) {
  const { t } = useTranslation('portal');
  const newRequestAction = useNewWorkAction();
  const [query, setQuery] = useState('');
  const onlineQuery = useDebouncedValue(query.trim());
  const pages = useOnlinePages('/api/v1/work-orders', { q: onlineQuery || null });
  const listRef = useScrollReset(onlineQuery);
  useRefetchWhenSynced(pages.refetch);

  function renderEmptyState() {
    if (!pages.data) return <QueryPlaceholder query={pages} />;
    if (onlineQuery) return <NoMatches />;
    return <EmptyState icon="clipboard-text-outline" title={t('all.emptyTitle')} action={newRequestAction} />;
  }

  const openRequest = (workOrderId) => navigation.navigate('WorkOrder', { workOrderId });
  return (
    <Screen
      title={t('all.title')}
      toolbarContent={<SearchBar value={query} onChange={setQuery} placeholder={t('all.searchPlaceholder')} />}
    >
      <RecordList
        ref={listRef}
        items={pages.items}
        renderItem={(workOrder) => <RequestCard workOrder={workOrder} onPress={() => openRequest(workOrder.id)} />}
        empty={renderEmptyState()}
        footer={pages.data && <OnlinePagesFooter query={pages} offlineMessage={t('all.offline')} />}
      />
    </Screen>
  );
}
