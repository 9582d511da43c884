import { useQuery } from '@tanstack/react-query';
import { createAttachmentCache } from '#services/storage/createAttachmentCache.js';
import { useAdapters } from './useEnvironment.js';
import { useSession } from './useSession.js';

const DOWNLOAD_RETRY_INTERVAL_MS = 10_000;

export function useAttachmentCache() {
  return createAttachmentCache(useSession(), useAdapters().files);
}

/** Returns `{ uri, hasFailed }` for the local copy of `attachment`, which it downloads if needed. */
export function useAttachmentUri(attachment, size) {
  const cache = useAttachmentCache();
  const { data: uri, errorUpdateCount } = useQuery({
    queryKey: ['attachmentUri', attachment.id, size],
    queryFn: () => cache.loadUri(attachment, size),
    initialData: () => cache.findUri(attachment, size) ?? undefined,
    refetchInterval: (query) => !query.state.data && DOWNLOAD_RETRY_INTERVAL_MS,
    gcTime: 0,
  });
  return { uri, hasFailed: !uri && errorUpdateCount > 0 };
}
