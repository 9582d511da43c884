import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useAttachments } from '#hooks/useAttachments.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { ListRow } from '../../molecules/ListRow.jsx';
import { Section } from '../../molecules/Section.jsx';
import { UploadBadge } from '../attachments/UploadBadge.jsx';
import { SignatureSheet } from './SignatureSheet.jsx';
import { useSignAction } from './useSignAction.js';

export function SignatureSection({ workOrder }) {
  const { t } = useTranslation('signature');
  const { formatDayTime } = useFormatters();
  const { signatures } = useAttachments(workOrder.id);
  const showOverlay = useOverlay();
  const openSignature = useSignAction(workOrder);

  return (
    <Section title={t('section')} emptyText={t('neverSigned')}>
      {signatures.length === 0 && openSignature && (
        <ListRow icon="draw" title={t('notSigned')} subtitle={t('handOver')} onPress={openSignature} />
      )}
      {signatures.map((signature) => (
        <ListRow
          key={signature.id}
          icon="draw"
          tone="success"
          title={t('signedBy', { name: signature.signerName })}
          subtitle={formatDayTime(signature.createdAt)}
          onPress={() => showOverlay(SignatureSheet, { signature })}
        >
          <UploadBadge attachment={signature} />
        </ListRow>
      ))}
    </Section>
  );
}
