import { isViewableImage } from '@wrenchbook/domain/attachments/isViewableImage.js';
import { createValidationError } from '@wrenchbook/domain/errors/DomainError.js';
import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { useTranslation } from 'react-i18next';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';

/**
 * Returns `addFiles({ ownerType, ownerId }, files)`, which queues the files for upload and resolves with whether all
 * were queued. A refused file is named in a message, and does not hold back the others.
 */
export function useAddFiles() {
  const { t } = useTranslation('attachments');
  const { syncClient } = useSession();
  const { showErrorMessage } = useToast();

  async function addFile(fields, file) {
    if (file.sizeBytes === 0) throw createValidationError('file', 'emptyFile', 'has sizeBytes 0');
    const kind = isViewableImage(file) ? 'photo' : 'document';
    await syncClient.addUpload(file, { kind, fileName: file.fileName, ...fields });
  }

  return async function addFiles(fields, files) {
    const messages = [];
    for (const file of files) {
      try {
        await addFile(fields, file);
      } catch (error) {
        messages.push(t('notAdded', { fileName: file.fileName, reason: translateError(t, error) }));
      }
    }
    if (messages.length > 0) showErrorMessage(messages.join('\n'));
    return messages.length === 0;
  };
}
