import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { GroupedList } from '#components/organisms/GroupedList.jsx';
import { PurchaseOrderLinkRow } from '#components/organisms/inventory/PurchaseOrderLinkRow.jsx';
import { SupplierPartSheet } from '#components/organisms/inventory/SupplierPartSheet.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useDetailActions } from '#components/organisms/useDetailActions.js';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useRowsWithParts } from '#hooks/inventory/useRowsWithParts.js';
import { useCloseDetail } from '#hooks/routing/useCloseDetail.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { listCurrentPurchaseOrders } from '#repositories/inventory/purchaseOrderList.js';
import { SupplierFacts } from './SupplierFacts.jsx';

function SupplierContent({ supplier }) {
  const supplierId = supplier.id;
  const { t } = useTranslation('purchasing');
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const canEdit = canWrite(useCurrentUser().role, 'supplier', 'update');
  const purchaseOrders = listCurrentPurchaseOrders(useRows('purchaseOrder', { supplierId }));
  const numberEntries = useRowsWithParts(useRows('supplierPart', { supplierId }));
  const toolbarActions = useDetailActions({
    title: supplier.name,
    onEdit: canEdit && (() => navigation.navigate('SupplierForm', { supplierId })),
    menuActions: useRemovalActions('supplier', supplier, { onDeleted: useCloseDetail() }),
  });

  const openNumberSheet = (supplierPart) => showOverlay(SupplierPartSheet, { supplierId, supplierPart });
  const orderAction = {
    icon: 'plus',
    label: t('orders.newTitle'),
    onPress: () => navigation.navigate('PurchaseOrderForm', { supplierId }),
  };

  const renderNumber = ({ row, part }) => (
    <ListRow
      title={part.name}
      subtitle={joinDetails(part.sku, t('theirs', { sku: row.supplierSku }))}
      onPress={() => (canEdit ? openNumberSheet(row) : navigation.navigate('Part', { partId: part.id }))}
    />
  );

  return (
    <Screen
      title={supplier.name}
      subtitle={t('terms:entity.supplier')}
      actions={toolbarActions}
      primaryAction={canEdit && !supplier.archivedAt && orderAction}
    >
      <GroupedList
        sections={[{ id: 'numbers', entries: numberEntries }]}
        renderEntry={renderNumber}
        header={
          <>
            <SupplierFacts supplier={supplier} />
            <Section title={t('suppliers.orders')}>
              {purchaseOrders.map((purchaseOrder) => (
                <PurchaseOrderLinkRow key={purchaseOrder.id} purchaseOrder={purchaseOrder} />
              ))}
            </Section>
            <SectionHeader
              title={t('numbers.title')}
              action={canEdit && { label: t('numbers.add'), onPress: openNumberSheet }}
            />
          </>
        }
        empty={<InlineMessage tone="neutral" message={t('numbers.empty')} />}
      />
    </Screen>
  );
}

export function SupplierDetail({ supplierId }) {
  const supplier = useRow('supplier', supplierId);
  return supplier ? <SupplierContent supplier={supplier} /> : <MissingRecordScreen entity="supplier" />;
}

export function SupplierScreen({ route }) {
  return <SupplierDetail supplierId={route.params.supplierId} />;
}
