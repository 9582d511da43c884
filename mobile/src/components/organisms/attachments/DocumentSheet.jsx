import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachments } from '#hooks/useAttachments.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { LoadingIndicator } from '../../atoms/LoadingIndicator.jsx';
import { ListRow } from '../../molecules/ListRow.jsx';
import { RowGroup } from '../../molecules/RowGroup.jsx';
import { Sheet } from '../Sheet.jsx';
import { UploadMessage } from './UploadMessage.jsx';
import { useAttachmentActions } from './useAttachmentActions.js';
import { useAttachmentTexts } from './useAttachmentTexts.js';
import { VisibilitySwitch } from './VisibilitySwitch.jsx';

function DocumentOptions({ attachment, canEdit, onClose }) {
  const { t } = useTranslation();
  const { title, sizeText, originText } = useAttachmentTexts(attachment);
  const { shareFile, isExporting, deleteFile, canDelete } = useAttachmentActions(attachment, canEdit);

  return (
    <Sheet title={title} message={joinDetails(sizeText, originText)} onDismiss={onClose}>
      <UploadMessage upload={attachment.upload} />
      <VisibilitySwitch attachment={attachment} canEdit={canEdit} />
      <RowGroup>
        <ListRow
          icon="share-variant-outline"
          title={t('share')}
          trailing={isExporting && <LoadingIndicator />}
          onPress={shareFile}
        />
        {canDelete && (
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title={t('delete')}
            titleColor="error"
            trailing={null}
            onPress={deleteFile}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

/** The options of one document of `ownerId`. It closes when that document is deleted. */
export function DocumentSheet({ ownerId, attachmentId, canEdit, onClose }) {
  const attachment = useAttachments(ownerId).documents.find(({ id }) => id === attachmentId);

  useEffect(() => {
    if (!attachment) onClose();
  }, [attachment, onClose]);

  return attachment ? <DocumentOptions attachment={attachment} canEdit={canEdit} onClose={onClose} /> : null;
}
