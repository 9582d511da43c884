import { useTranslation } from 'react-i18next';
import { useSyncStore } from '#hooks/useSession.js';

/** Returns the Badge props for the queued `upload` of an attachment, with its sent `fraction`; null without one. */
export function useUploadStatus({ id, upload }) {
  const { t } = useTranslation('attachments');
  const sentFraction = useSyncStore(({ uploadProgress }) =>
    uploadProgress?.id === id ? uploadProgress.fraction : null,
  );
  if (!upload) return null;
  if (upload.status === 'failed') return { tone: 'error', icon: 'alert-circle-outline', label: t('upload.failed') };

  const fraction = upload.status === 'uploaded' ? 1 : sentFraction;
  const icon = 'cloud-upload-outline';
  if (!fraction) return { tone: 'warning', icon, label: t('upload.waiting') };
  return { tone: 'info', icon, label: t('upload.progress', { percent: Math.round(fraction * 100) }), fraction };
}
