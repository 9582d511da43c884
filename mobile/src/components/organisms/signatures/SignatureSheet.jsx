import { LIGHT_COLORS } from '@wrenchbook/domain/branding/colorTokens.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useSyncStore } from '#hooks/useSession.js';
import { Panel } from '../../atoms/Panel.jsx';
import { AttachmentImage } from '../attachments/AttachmentImage.jsx';
import { UploadMessage } from '../attachments/UploadMessage.jsx';
import { Sheet } from '../Sheet.jsx';

export function SignatureSheet({ signature, onClose }) {
  const { t } = useTranslation('signature');
  const { formatDayTime } = useFormatters();
  const upload = useSyncStore(({ uploads }) => uploads.find(({ id }) => id === signature.id));

  return (
    <Sheet
      title={t('signedBy', { name: signature.signerName })}
      message={formatDayTime(signature.createdAt)}
      onDismiss={onClose}
    >
      <Panel style={styles.panel}>
        <AttachmentImage
          attachment={signature}
          size="full"
          contentFit="contain"
          label={t('section')}
          style={styles.image}
        />
      </Panel>
      <UploadMessage upload={upload} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ panel: { backgroundColor: LIGHT_COLORS.surface }, image: { height: 140 } });
