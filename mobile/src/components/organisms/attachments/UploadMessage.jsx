import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useSession } from '#hooks/useSession.js';
import { InlineMessage } from '../../molecules/InlineMessage.jsx';

/** Says that the file of `upload` is only on this phone, or why the server refused it. */
export function UploadMessage({ upload }) {
  const { t } = useTranslation('attachments');
  const { syncClient } = useSession();
  const [handleRetry] = useAsyncAction(() => syncClient.retryUpload(upload.id));

  if (upload?.status === 'waiting') {
    return <InlineMessage tone="warning" icon="cloud-upload-outline" message={t('upload.waitingMessage')} />;
  }
  if (upload?.status !== 'failed') return null;
  return (
    <InlineMessage
      tone="error"
      message={t('upload.failedMessage', { reason: translateError(t, upload.error) })}
      action={{ label: t('common:retry'), onPress: handleRetry }}
    />
  );
}
