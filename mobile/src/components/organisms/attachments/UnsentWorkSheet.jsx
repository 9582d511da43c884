import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSyncStore } from '#hooks/useSession.js';
import { useSyncStatus } from '#hooks/useSyncStatus.js';
import { countUnsentReportChanges } from '#repositories/workOrders/unsentReportChanges.js';
import { ActionButton } from '../../atoms/ActionButton.jsx';
import { Column } from '../../atoms/Column.jsx';
import { InlineMessage } from '../../molecules/InlineMessage.jsx';
import { Sheet } from '../Sheet.jsx';

/** Closes with true once the work on `workOrderId` has reached the server, or when the user goes on without it. */
export function UnsentWorkSheet({ workOrderId, onClose }) {
  const { t } = useTranslation('attachments');
  const { database } = useSession().syncClient;
  const { isConnected, tone, icon, label } = useSyncStatus();
  const count = useSyncStore((syncState) => countUnsentReportChanges(database, syncState, workOrderId));

  useEffect(() => {
    if (count === 0) onClose(true);
  }, [count, onClose]);

  return (
    <Sheet title={t('report.unsentTitle')} message={t('report.unsentMessage', { count })} onDismiss={onClose}>
      <InlineMessage tone={tone} icon={icon} message={isConnected ? label : t('report.needsConnection')} />
      <Column gap="sm">
        {isConnected && <ActionButton variant="outlined" label={t('report.continue')} onPress={() => onClose(true)} />}
        <ActionButton variant="text" label={t('common:cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
