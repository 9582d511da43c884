import { StripedCard } from '#components/organisms/workOrders/StripedCard.jsx';
import { useRow } from '#hooks/useRows.js';
import { useProgressText } from '../useProgressText.js';

export function RequestCard({ workOrder, ...cardProps }) {
  const branch = useRow('branch', workOrder.branchId);
  const progressText = useProgressText(workOrder);
  return <StripedCard workOrder={workOrder} subtitle={branch?.name} footnote={progressText} {...cardProps} />;
}
