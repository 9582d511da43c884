import { isReadOnly } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { AttachmentsSection } from '#components/organisms/attachments/AttachmentsSection.jsx';
import { useServiceReport } from '#components/organisms/attachments/useServiceReport.js';
import { NoteSheet } from '#components/organisms/notes/NoteSheet.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { SummaryCard } from '#components/organisms/workOrders/SummaryCard.jsx';
import { WorkOrderLoadingScreen } from '#components/organisms/workOrders/WorkOrderLoadingScreen.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCompany } from '#hooks/useRows.js';
import { useNewWorkAction } from '#hooks/workOrders/useNewWorkAction.js';
import { useWorkOrder } from '#hooks/workOrders/useWorkOrder.js';
import { RequestFacts } from './detail/RequestFacts.jsx';
import { RequestNotes } from './detail/RequestNotes.jsx';
import { RequestProgressCard } from './detail/RequestProgressCard.jsx';
import { RequestWork } from './detail/RequestWork.jsx';

function LoadedRequest({ workOrder }) {
  const { t } = useTranslation('portal');
  const company = useCompany();
  const showOverlay = useOverlay();
  const { shareReport, isSharing } = useServiceReport(workOrder);
  const { id: workOrderId, number, status, equipmentId } = workOrder;
  const newRequestAction = useNewWorkAction({ equipmentId });
  const canEdit = !isReadOnly(workOrder);
  const isCompleted = Boolean(workOrder.completedAt);
  const noteAction = { label: t('detail.addNote'), onPress: () => showOverlay(NoteSheet, { workOrderId }) };

  function getPrimaryAction() {
    if (isCompleted) {
      return { icon: 'file-download-outline', label: t('serviceReport'), isLoading: isSharing, onPress: shareReport };
    }
    return canEdit ? { icon: 'note-plus-outline', ...noteAction } : newRequestAction;
  }

  return (
    <Screen
      title={number ?? t('workOrders:pendingNumber')}
      subtitle={company.name}
      actions={[status === 'closed' && newRequestAction]}
      primaryAction={getPrimaryAction()}
    >
      <ScrollContent isRefreshable>
        {!number && <InlineMessage icon="cloud-upload-outline" message={t('detail.unsent')} />}
        {!canEdit && <InlineMessage tone="neutral" icon="lock-outline" message={t(`detail.readOnly.${status}`)} />}
        <SummaryCard workOrder={workOrder} />
        {Boolean(number) && status !== 'cancelled' && <RequestProgressCard workOrder={workOrder} />}
        <RequestNotes workOrderId={workOrderId} addAction={canEdit && isCompleted && noteAction} />
        <RequestFacts workOrder={workOrder} />
        <AttachmentsSection ownerType="work_order" ownerId={workOrderId} canEdit={canEdit} />
        <RequestWork workOrder={workOrder} />
      </ScrollContent>
    </Screen>
  );
}

/** A work order as its customer sees it. */
export function RequestDetail({ workOrderId }) {
  const { workOrder, error, refetch } = useWorkOrder(workOrderId);
  if (!workOrder) return <WorkOrderLoadingScreen error={error} onRetry={refetch} />;
  return <LoadedRequest key={workOrderId} workOrder={workOrder} />;
}

export function RequestScreen({ route }) {
  return <RequestDetail workOrderId={route.params.workOrderId} />;
}
