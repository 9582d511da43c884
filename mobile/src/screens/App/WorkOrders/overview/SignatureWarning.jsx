import { findChangesAfterSigning } from '@wrenchbook/domain/attachments/findChangesAfterSigning.js';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { useSignAction } from '#components/organisms/signatures/useSignAction.js';
import { useAttachments } from '#hooks/useAttachments.js';
import { useRows } from '#hooks/useRows.js';

/** Says when hours or parts changed after the last signature, which may still be waiting to upload. */
export function SignatureWarning({ workOrder }) {
  const { t } = useTranslation('signature');
  const openSignature = useSignAction(workOrder);
  const signature = useAttachments(workOrder.id).signatures.at(-1);
  const filter = { workOrderId: workOrder.id };
  const events = useRows('workOrderEvent', filter);
  const laborEntries = useRows('laborEntry', filter);
  const partUsages = useRows('partUsage', filter);
  const changes = signature && findChangesAfterSigning(signature, { events, laborEntries, partUsages });
  if (!changes) return null;

  return (
    <InlineMessage
      tone="warning"
      message={t(`changed.${changes}`, { name: signature.signerName })}
      action={openSignature && { label: t('signAgain'), onPress: openSignature }}
    />
  );
}
