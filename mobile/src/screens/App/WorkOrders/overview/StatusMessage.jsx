import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { ReadOnlyMessage } from '../detail/ReadOnlyMessage.jsx';

/** Says why the work order is read-only, and the reason given for its status. */
export function StatusMessage({ workOrder, canEdit }) {
  const { t } = useTranslation('workOrders');
  const { status, statusReason } = workOrder;
  const isOnHold = status === 'on_hold';
  return (
    <>
      {!canEdit && <ReadOnlyMessage workOrder={workOrder} />}
      {Boolean(statusReason) && (
        <InlineMessage
          tone={isOnHold ? 'hold' : 'neutral'}
          icon={isOnHold ? 'pause-circle-outline' : undefined}
          message={t(isOnHold ? 'holdReason' : 'statusReason', { reason: statusReason })}
        />
      )}
    </>
  );
}
