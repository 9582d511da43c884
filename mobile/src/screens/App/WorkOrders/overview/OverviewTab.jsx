import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { ActivitySection } from './ActivitySection.jsx';
import { BillingSection } from './BillingSection.jsx';
import { SignatureWarning } from './SignatureWarning.jsx';
import { StatusMessage } from './StatusMessage.jsx';
import { SummaryCard } from './SummaryCard.jsx';
import { VisitsSection } from './VisitsSection.jsx';
import { WorkOrderFacts } from './WorkOrderFacts.jsx';

export function OverviewTab({ workOrder, canEdit }) {
  return (
    <ScrollContent isRefreshable>
      <StatusMessage workOrder={workOrder} canEdit={canEdit} />
      <SignatureWarning workOrder={workOrder} />
      <SummaryCard workOrder={workOrder} />
      <WorkOrderFacts workOrder={workOrder} canEdit={canEdit} />
      <VisitsSection workOrder={workOrder} canEdit={canEdit} />
      <BillingSection workOrder={workOrder} canEdit={canEdit} />
      <ActivitySection workOrderId={workOrder.id} />
    </ScrollContent>
  );
}
