import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { ListCard } from '#components/molecules/ListCard.jsx';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { ImportButton } from '#components/organisms/ImportButton.jsx';
import { SectionedList } from '#components/organisms/SectionedList.jsx';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { buildNameSections, filterSections } from '#repositories/listSections.js';

export function SupplierList({ query, selectedId, onOpen }) {
  const { t } = useTranslation('purchasing');
  const navigation = useNavigation();
  const canCreate = canWrite(useCurrentUser().role, 'supplier', 'create');
  const suppliers = useRows('supplier');
  const listRef = useScrollReset(query);
  const sections = useMemo(() => buildNameSections('supplier', suppliers), [suppliers]);

  const openForm = () => navigation.navigate('SupplierForm');
  const renderSupplier = ({ id, row }) => (
    <ListCard
      icon="storefront-outline"
      title={row.name}
      subtitle={row.phone ?? row.email}
      isSelected={id === selectedId}
      onPress={() => onOpen(id)}
    />
  );
  const firstSupplierPrompt = (
    <EmptyState
      icon="storefront-outline"
      title={t('suppliers.emptyTitle')}
      message={t('suppliers.emptyMessage')}
      action={canCreate && { label: t('suppliers.createFirst'), icon: 'plus', onPress: openForm }}
    >
      <ImportButton collection="suppliers" />
    </EmptyState>
  );

  return (
    <>
      <SectionedList
        ref={listRef}
        sections={filterSections(sections, query)}
        getSectionTitle={(id) => id === 'archived' && t('common:archived')}
        renderEntry={renderSupplier}
        empty={suppliers.length > 0 ? <NoMatches /> : firstSupplierPrompt}
      />
      {canCreate && suppliers.length > 0 && (
        <FloatingButton label={t('common:createRecord.supplier')} onPress={openForm} />
      )}
    </>
  );
}
