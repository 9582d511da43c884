import { useTranslation } from 'react-i18next';
import { useShareDownload } from '#hooks/online/useShareDownload.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { countUnsentReportChanges } from '#repositories/workOrders/unsentReportChanges.js';
import { UnsentWorkSheet } from './UnsentWorkSheet.jsx';

/** The service report of `workOrder`. The server builds it, so the work on this phone must be sent first. */
export function useServiceReport(workOrder) {
  const { t } = useTranslation('attachments');
  const { syncClient, triggerSync } = useSession();
  const { database, store } = syncClient;
  const { showSuccess } = useToast();
  const showOverlay = useOverlay();
  const [shareDownload] = useShareDownload();

  /** Resolves with whether the caller may go on to request the report. */
  async function waitForUnsentWork() {
    if (countUnsentReportChanges(database, store.getState(), workOrder.id) === 0) return true;
    triggerSync();
    return Boolean(await showOverlay(UnsentWorkSheet, { workOrderId: workOrder.id }));
  }

  const [shareReport, isSharing] = useAsyncAction(async () => {
    if (!(await waitForUnsentWork())) return;
    showSuccess(t('report.preparing'));
    // A draft gets its number from the sync above.
    const { number } = database.getRow('workOrder', workOrder.id) ?? workOrder;
    await shareDownload({
      path: `/api/v1/work-orders/${workOrder.id}/report.pdf`,
      fileName: t('report.fileName', { number }),
      mime: 'application/pdf',
    });
  });

  return { shareReport, isSharing, waitForUnsentWork };
}
