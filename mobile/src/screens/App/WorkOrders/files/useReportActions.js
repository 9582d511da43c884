import { isParticipant } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { useTranslation } from 'react-i18next';
import { useServiceReport } from '#components/organisms/attachments/useServiceReport.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { EmailReportSheet } from './EmailReportSheet.jsx';

/** Returns `[{ icon, label, hint, isBusy, onPress }]`: the ways in which the user may send the service report. */
export function useReportActions(workOrder) {
  const { t } = useTranslation('attachments');
  const user = useCurrentUser();
  const showOverlay = useOverlay();
  const { shareReport, isSharing, waitForUnsentWork } = useServiceReport(workOrder);
  const [emailReport] = useAsyncAction(async () => {
    if (await waitForUnsentWork()) await showOverlay(EmailReportSheet, { workOrder });
  });

  const shareAction = {
    icon: 'share-variant-outline',
    label: t('report.share'),
    hint: t('report.shareHint'),
    isBusy: isSharing,
    onPress: shareReport,
  };
  const emailAction = {
    icon: 'email-outline',
    label: t('report.email'),
    hint: t('report.emailHint'),
    onPress: emailReport,
  };
  return isParticipant(user, workOrder) ? [shareAction, emailAction] : [shareAction];
}
