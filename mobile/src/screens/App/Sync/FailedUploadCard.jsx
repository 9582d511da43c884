import { useSession } from '#hooks/useSession.js';
import { RejectionCard } from './RejectionCard.jsx';
import { useChangeDescriptions } from './useChangeDescriptions.js';

export function FailedUploadCard({ upload }) {
  const { syncClient } = useSession();
  const { title, subtitle } = useChangeDescriptions().describeUpload(upload);
  return (
    <RejectionCard
      title={title}
      subtitle={subtitle}
      error={upload.error}
      onRetry={() => syncClient.retryUpload(upload.id)}
      onDiscard={() => syncClient.cancelUpload(upload.id)}
    />
  );
}
