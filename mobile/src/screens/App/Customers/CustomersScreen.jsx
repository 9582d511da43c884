import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip.jsx';
import { ChipBar } from '#components/molecules/ChipBar.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { ImportButton } from '#components/organisms/ImportButton.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { SplitView } from '#components/organisms/SplitView.jsx';
import { TabScreen } from '#components/organisms/TabScreen.jsx';
import { useCustomerList } from '#hooks/customers/useCustomerList.js';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useListSelection } from '#hooks/routing/useListSelection.js';
import { useRow } from '#hooks/useRows.js';
import { CustomerCard } from './CustomerCard.jsx';
import { CustomerDetail } from './detail/CustomerScreen.jsx';

export function CustomersScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const [query, setQuery] = useState('');
  const [isArchiveView, setIsArchiveView] = useState(false);
  const { items, hasQuery, activeCount, archivedCount } = useCustomerList({ query, isArchiveView });
  const listRef = useScrollReset(`${isArchiveView} ${query}`);
  const { selectedId, openRow } = useListSelection('Customer', 'customer');
  const selectedCustomer = useRow('customer', selectedId);
  const newLabel = t('common:createRecord.customer');
  const openForm = () => navigation.navigate('CustomerForm');
  // The chips disappear with the last archived customer.
  if (isArchiveView && archivedCount === 0) setIsArchiveView(false);

  function renderViewChip(label, isArchiveChip) {
    function handlePress() {
      setIsArchiveView(isArchiveChip);
      setQuery('');
    }
    return <Chip label={label} isSelected={!hasQuery && isArchiveView === isArchiveChip} onPress={handlePress} />;
  }

  const emptyState = hasQuery ? (
    <NoMatches />
  ) : (
    <EmptyState
      icon="domain"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ icon: 'plus', label: newLabel, onPress: openForm }}
    >
      <ImportButton collection="customers" />
    </EmptyState>
  );

  return (
    <SplitView
      detail={selectedCustomer && <CustomerDetail key={selectedId} customer={selectedCustomer} />}
      placeholder={{ icon: 'domain', title: t('selectTitle'), message: t('selectMessage') }}
    >
      <TabScreen
        title={t('common:tabs.Customers')}
        toolbarContent={<SearchBar value={query} onChange={setQuery} placeholder={t('searchPlaceholder')} />}
      >
        {archivedCount > 0 && (
          <ChipBar>
            {renderViewChip(t('activeView', { total: activeCount }), false)}
            {renderViewChip(t('archiveView', { total: archivedCount }), true)}
          </ChipBar>
        )}
        <RecordList
          ref={listRef}
          items={items}
          renderItem={(customer) => (
            <CustomerCard customer={customer} isSelected={customer.id === selectedId} onOpen={openRow} />
          )}
          empty={emptyState}
        />
        {(hasQuery || items.length > 0) && <FloatingButton label={t('new')} aria-label={newLabel} onPress={openForm} />}
      </TabScreen>
    </SplitView>
  );
}
