import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { wasEverFinished } from '@wrenchbook/domain/workOrders/workOrderDates.js';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { SummaryCard } from '#components/organisms/workOrders/SummaryCard.jsx';
import { useCurrentUser, useDatabaseValue } from '#hooks/useRows.js';
import { ActivitySection } from './ActivitySection.jsx';
import { BillingRecordsSection } from './BillingRecordsSection.jsx';
import { BillingSection } from './BillingSection.jsx';
import { SignatureWarning } from './SignatureWarning.jsx';
import { StatusMessage } from './StatusMessage.jsx';
import { VisitsSection } from './VisitsSection.jsx';
import { WorkOrderFacts } from './WorkOrderFacts.jsx';

export function OverviewTab({ workOrder, canEdit }) {
  const { role } = useCurrentUser();
  const wasFinished = useDatabaseValue((database) =>
    wasEverFinished(workOrder, database.listRows('workOrderEvent', { workOrderId: workOrder.id })),
  );
  return (
    <ScrollContent isRefreshable>
      <StatusMessage workOrder={workOrder} canEdit={canEdit} />
      <SignatureWarning workOrder={workOrder} />
      <SummaryCard workOrder={workOrder} />
      <WorkOrderFacts workOrder={workOrder} canEdit={canEdit} />
      <VisitsSection workOrder={workOrder} canEdit={canEdit} />
      <BillingSection workOrder={workOrder} canEdit={canEdit} />
      {isOffice(role) && wasFinished && <BillingRecordsSection workOrder={workOrder} />}
      <ActivitySection workOrderId={workOrder.id} />
    </ScrollContent>
  );
}
