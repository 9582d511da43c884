import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { WorkOrderLinkRow } from '#components/organisms/workOrders/WorkOrderLinkRow.jsx';

/** Names the held `workOrders` that were waiting for a delivery. Closes with the id of the one to open. */
export function WaitingWorkOrdersSheet({ workOrders, onClose }) {
  const { t } = useTranslation('purchasing');
  return (
    <Sheet
      title={t('receive.saved')}
      message={t('waiting.message', { count: workOrders.length })}
      primaryAction={{ label: t('common:done'), onPress: onClose }}
      onDismiss={onClose}
    >
      <RowGroup>
        {workOrders.map((workOrder) => (
          <WorkOrderLinkRow
            key={workOrder.id}
            icon="pause"
            tone="hold"
            workOrder={workOrder}
            onPress={() => onClose(workOrder.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
