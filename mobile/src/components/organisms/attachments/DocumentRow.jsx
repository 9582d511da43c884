import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useAttachmentCache } from '#hooks/useAttachmentCache.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { IconButton } from '../../atoms/IconButton.jsx';
import { LoadingIndicator } from '../../atoms/LoadingIndicator.jsx';
import { ListRow } from '../../molecules/ListRow.jsx';
import { DocumentSheet } from './DocumentSheet.jsx';
import { UploadBadge } from './UploadBadge.jsx';
import { useAttachmentActions } from './useAttachmentActions.js';
import { useAttachmentTexts } from './useAttachmentTexts.js';

const MIME_ICONS = [
  { pattern: /pdf/, icon: 'file-pdf-box' },
  { pattern: /^image/, icon: 'file-image-outline' },
  { pattern: /^video/, icon: 'file-video-outline' },
  { pattern: /csv|excel|spreadsheet/, icon: 'file-table-outline' },
];

export function DocumentRow({ attachment, canEdit }) {
  const { t } = useTranslation('attachments');
  const cache = useAttachmentCache();
  const showOverlay = useOverlay();
  const { title, sizeText } = useAttachmentTexts(attachment);
  const { openFile, isExporting } = useAttachmentActions(attachment, canEdit);
  const [showOptions] = useAsyncAction(() =>
    showOverlay(DocumentSheet, { ownerId: attachment.ownerId, attachmentId: attachment.id, canEdit }),
  );

  return (
    <ListRow
      icon={MIME_ICONS.find(({ pattern }) => pattern.test(attachment.mime))?.icon ?? 'file-document-outline'}
      title={title}
      titleLines={2}
      subtitle={joinDetails(sizeText, cache.isAvailableOffline(attachment) && t('availableOffline'))}
      trailing={isExporting && <LoadingIndicator />}
      accessory={
        <IconButton
          isRowEnd
          icon="dots-vertical"
          color="textSecondary"
          label={t('fileOptions', { title })}
          onPress={showOptions}
        />
      }
      onPress={openFile}
    >
      <UploadBadge attachment={attachment} />
    </ListRow>
  );
}
