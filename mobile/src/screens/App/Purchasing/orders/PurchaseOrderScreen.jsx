import { useNavigation } from '@react-navigation/native';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { calculateOrderTotal } from '@wrenchbook/domain/purchasing/calculateOrderTotal.js';
import { getRemainingQuantity, isReceivable } from '@wrenchbook/domain/purchasing/purchaseOrderValues.js';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { TotalCard } from '#components/organisms/inventory/TotalCard.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useDetailActions } from '#components/organisms/useDetailActions.js';
import { WorkOrderLinkRow } from '#components/organisms/workOrders/WorkOrderLinkRow.jsx';
import { useOrderLines } from '#hooks/inventory/useOrderLines.js';
import { useCurrentUser, useDatabaseValue, useRow } from '#hooks/useRows.js';
import { listWaitingWorkOrders } from '#repositories/inventory/partOrders.js';
import { listMenuActionNames, selectNextActionName } from '#repositories/inventory/purchaseOrderActions.js';
import { DeliveriesSection } from '../receiving/DeliveriesSection.jsx';
import { OrderLineRow } from './OrderLineRow.jsx';
import { PurchaseOrderFacts } from './PurchaseOrderFacts.jsx';
import { usePurchaseOrderActions } from './usePurchaseOrderActions.js';

function PurchaseOrderContent({ purchaseOrder }) {
  const { t } = useTranslation('purchasing');
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const entries = useOrderLines(purchaseOrder);
  const actions = usePurchaseOrderActions(purchaseOrder);

  const lines = entries.map(({ line }) => line);
  const openLines = lines.filter((line) => getRemainingQuantity(line).gt(0));
  const waitingWorkOrders = useDatabaseValue((database) =>
    isReceivable(purchaseOrder) ? listWaitingWorkOrders(database, purchaseOrder, openLines) : [],
  );
  const canManage = canWrite(role, 'purchaseOrder', 'update');
  const isEditable = canManage && purchaseOrder.status === 'draft';
  const hasCosts = canRead(role, 'purchaseOrderLine', 'unitCost');
  const title = purchaseOrder.number ?? t('workOrders:pendingNumber');
  const toolbarActions = useDetailActions({
    title,
    onEdit: canManage && (() => navigation.navigate('PurchaseOrderForm', { purchaseOrderId: purchaseOrder.id })),
    menuActions: canManage ? listMenuActionNames(purchaseOrder).map((name) => actions[name]) : [],
  });
  const { label, onPress } = actions.addLines;

  return (
    <Screen
      title={title}
      subtitle={t('terms:entity.purchaseOrder')}
      actions={toolbarActions}
      primaryAction={canManage && actions[selectNextActionName(purchaseOrder, lines)]}
    >
      <ScrollContent isRefreshable>
        {actions.share.isLoading && <InlineMessage icon="file-document-outline" message={t('send.preparing')} />}
        {purchaseOrder.status === 'received' && openLines.length > 0 && (
          <InlineMessage tone="neutral" message={t('closeRest.done')} />
        )}
        <PurchaseOrderFacts purchaseOrder={purchaseOrder} />
        <Section
          title={t('lines.title')}
          action={isEditable && lines.length > 0 && { label, onPress }}
          emptyText={t('orders.noLines')}
        >
          {entries.map((entry) => (
            <OrderLineRow
              key={entry.line.id}
              entry={entry}
              purchaseOrder={purchaseOrder}
              isEditable={isEditable}
              hasCosts={hasCosts}
            />
          ))}
        </Section>
        {hasCosts && lines.length > 0 && <TotalCard label={t('orders.total')} amount={calculateOrderTotal(lines)} />}
        <DeliveriesSection title={t('deliveries.title')} purchaseOrder={purchaseOrder} />
        <Section title={t('waiting.title')}>
          {waitingWorkOrders.map((workOrder) => (
            <WorkOrderLinkRow
              key={workOrder.id}
              workOrder={workOrder}
              onPress={() => navigation.navigate('WorkOrder', { workOrderId: workOrder.id })}
            />
          ))}
        </Section>
        <CustomFieldValues entity="purchaseOrder" row={purchaseOrder} />
      </ScrollContent>
    </Screen>
  );
}

export function PurchaseOrderDetail({ purchaseOrderId }) {
  const purchaseOrder = useRow('purchaseOrder', purchaseOrderId);
  return purchaseOrder ? (
    <PurchaseOrderContent purchaseOrder={purchaseOrder} />
  ) : (
    <MissingRecordScreen entity="purchaseOrder" />
  );
}

export function PurchaseOrderScreen({ route }) {
  return <PurchaseOrderDetail purchaseOrderId={route.params.purchaseOrderId} />;
}
