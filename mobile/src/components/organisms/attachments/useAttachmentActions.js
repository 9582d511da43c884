import { canChangeAttachment } from '@wrenchbook/domain/attachments/canChangeAttachment.js';
import { isViewableImage } from '@wrenchbook/domain/attachments/isViewableImage.js';
import { buildDelete } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useAttachmentCache } from '#hooks/useAttachmentCache.js';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { ConfirmSheet } from '../ConfirmSheet.jsx';

/** What the user can do with an item of `useAttachments`. `canEdit` is whether its owner accepts the user's files. */
export function useAttachmentActions(attachment, canEdit) {
  const { t } = useTranslation('attachments');
  const { sharing } = useAdapters();
  const { syncClient } = useSession();
  const user = useCurrentUser();
  const cache = useAttachmentCache();
  const showOverlay = useOverlay();
  const { id, mime, fileName } = attachment;

  const [exportFile, isExporting] = useAsyncAction(async (sendToApp) =>
    sendToApp(await cache.loadUri(attachment, 'full'), { mime, fileName }),
  );

  const [deleteFile] = useAsyncAction(async () => {
    const title = t(isViewableImage(attachment) ? 'deletePhotoTitle' : 'deleteFileTitle');
    const texts = { title, message: t('common:cannotUndo'), confirmLabel: t('common:delete') };
    if (!(await showOverlay(ConfirmSheet, { ...texts, isDestructive: true }))) return;

    // The upload can finish while the sheet is open, so its status is read afterwards.
    const upload = syncClient.store.getState().uploads.find((candidate) => candidate.id === id);
    if (upload && upload.status !== 'confirmed') await syncClient.cancelUpload(id);
    else await syncClient.save([buildDelete('attachment', id)]);
    await cache.deleteCopies(attachment);
  });

  return {
    openFile: () => exportFile(sharing.openFile),
    shareFile: () => exportFile(sharing.shareFile),
    isExporting,
    deleteFile,
    canDelete: Boolean(attachment.upload) || (canEdit && canChangeAttachment(user, attachment)),
  };
}
