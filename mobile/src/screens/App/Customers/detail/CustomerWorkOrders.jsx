import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { WorkOrderCard } from '#components/organisms/workOrders/WorkOrderCard.jsx';
import { useOpenRecord } from '#hooks/routing/useOpenRecord.js';

/** Takes the result of `useCustomerWorkOrders`. */
export function CustomerWorkOrders({ workOrders, olderPages }) {
  const { t } = useTranslation('customers');
  const openWorkOrder = useOpenRecord('WorkOrder', 'workOrderId');

  return (
    <RecordList
      items={workOrders}
      renderItem={(workOrder) => <WorkOrderCard workOrder={workOrder} onOpen={openWorkOrder} />}
      empty={
        olderPages.isSuccess && (
          <EmptyState
            icon="clipboard-text-outline"
            title={t('workOrders:first.title')}
            message={t('noOrdersMessage')}
          />
        )
      }
      footer={<OnlinePagesFooter query={olderPages} offlineMessage={t('workOrders:olderNeedConnection')} />}
    />
  );
}
