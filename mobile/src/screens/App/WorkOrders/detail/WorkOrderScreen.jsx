import { WorkOrderLoadingScreen } from '#components/organisms/workOrders/WorkOrderLoadingScreen.jsx';
import { AutosaveProvider } from '#context/AutosaveProvider.jsx';
import { useWorkOrder } from '#hooks/workOrders/useWorkOrder.js';
import { WorkOrderTabs } from './WorkOrderTabs.jsx';

export function WorkOrderDetail({ workOrderId }) {
  const { workOrder, error, refetch } = useWorkOrder(workOrderId);
  return workOrder ? (
    <AutosaveProvider>
      <WorkOrderTabs workOrder={workOrder} />
    </AutosaveProvider>
  ) : (
    <WorkOrderLoadingScreen error={error} onRetry={refetch} />
  );
}

export function WorkOrderScreen({ route }) {
  const { workOrderId } = route.params;
  return <WorkOrderDetail key={workOrderId} workOrderId={workOrderId} />;
}
