import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { spacing } from '#themes/layout.js';
import { Badge } from '../../atoms/Badge.jsx';
import { ProgressBar } from '../../atoms/ProgressBar.jsx';
import { Touchable } from '../../atoms/Touchable.jsx';
import { AttachmentImage } from './AttachmentImage.jsx';
import { TileIcon } from './TileIcon.jsx';
import { useUploadStatus } from './useUploadStatus.js';

export function PhotoTile({ photo, number, onPress }) {
  const { t } = useTranslation('attachments');
  const { role } = useCurrentUser();
  const uploadStatus = useUploadStatus(photo);
  const isMarkedVisible = Boolean(photo.isCustomerVisible) && role !== 'portal';
  const label = joinDetails(
    t('numberedPhoto', { number }),
    isMarkedVisible && t('terms:field.isCustomerVisible'),
    uploadStatus?.label,
  );

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.fill}>
      <View aria-hidden style={styles.fill}>
        <AttachmentImage attachment={photo} style={styles.fill} />
      </View>
      {isMarkedVisible && <TileIcon icon="eye-outline" />}
      {uploadStatus && (
        <View style={styles.status}>
          <Badge {...uploadStatus} style={styles.badge} />
          {uploadStatus.fraction > 0 && <ProgressBar height={4} segments={[{ fraction: uploadStatus.fraction }]} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs, gap: spacing.xs },
  badge: { alignSelf: 'flex-start', paddingHorizontal: spacing.sm },
});
