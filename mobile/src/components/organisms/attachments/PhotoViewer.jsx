import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAttachmentUri } from '#hooks/useAttachmentCache.js';
import { useAttachments } from '#hooks/useAttachments.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useStyles } from '#hooks/useTheme.js';
import { readableWidth, spacing } from '#themes/layout.js';
import { ActionButton } from '../../atoms/ActionButton.jsx';
import { InlineMessage } from '../../molecules/InlineMessage.jsx';
import { FullScreenOverlay } from '../FullScreenOverlay.jsx';
import { PhotoAnnotator } from './PhotoAnnotator.jsx';
import { PhotoGallery } from './PhotoGallery.jsx';
import { UploadMessage } from './UploadMessage.jsx';
import { useAttachmentActions } from './useAttachmentActions.js';
import { useAttachmentTexts } from './useAttachmentTexts.js';
import { VisibilitySwitch } from './VisibilitySwitch.jsx';

function ViewerFrame({ photo, title, canEdit, onClose, children }) {
  const { t } = useTranslation('attachments');
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const showOverlay = useOverlay();
  const { originText } = useAttachmentTexts(photo);
  const { hasFailed } = useAttachmentUri(photo, 'full');
  const { shareFile, isExporting, deleteFile, canDelete } = useAttachmentActions(photo, canEdit);

  async function handleDraw() {
    if (await showOverlay(PhotoAnnotator, { photo })) onClose();
  }

  const actions = [
    { icon: 'share-variant-outline', label: t('common:share'), disabled: isExporting, onPress: shareFile },
    canDelete && { icon: 'trash-can-outline', label: t('common:delete'), onPress: deleteFile },
  ];

  return (
    <FullScreenOverlay title={title} subtitle={originText} actions={actions} onDismiss={onClose}>
      {children}
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <View style={styles.controls}>
          {hasFailed && <InlineMessage tone="neutral" icon="cloud-off-outline" message={t('viewer.needsConnection')} />}
          <UploadMessage upload={photo.upload} />
          <VisibilitySwitch attachment={photo} canEdit={canEdit} />
          {canEdit && <ActionButton variant="outlined" icon="draw" label={t('drawing.title')} onPress={handleDraw} />}
        </View>
      </View>
    </FullScreenOverlay>
  );
}

/** Shows the photos of `ownerId` on the whole screen. It closes when the current photo is deleted. */
export function PhotoViewer({ ownerId, initialPhotoId, canEdit, onClose }) {
  const { t } = useTranslation('attachments');
  const { photos } = useAttachments(ownerId);
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const index = photos.findIndex((photo) => photo.id === photoId);

  useEffect(() => {
    if (index === -1) onClose();
  }, [index, onClose]);

  if (index === -1) return null;
  const title = t('viewer.title', { number: index + 1, total: photos.length });
  return (
    <ViewerFrame photo={photos[index]} title={title} canEdit={canEdit} onClose={onClose}>
      <PhotoGallery photos={photos} index={index} onIndexChange={(nextIndex) => setPhotoId(photos[nextIndex].id)} />
    </ViewerFrame>
  );
}

const buildStyles = (colors) => ({
  footer: { paddingTop: spacing.sm, backgroundColor: colors.surface },
  controls: { ...readableWidth, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
