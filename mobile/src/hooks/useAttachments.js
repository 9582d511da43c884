import { useMemo } from 'react';
import { groupAttachments } from '#repositories/attachments.js';
import { useRows } from './useRows.js';
import { useSession, useSyncStore } from './useSession.js';

/** Returns the `{ photos, documents, signatures }` of `ownerId`, with those that still wait to be uploaded. */
export function useAttachments(ownerId) {
  const { user } = useSession();
  const rows = useRows('attachment', { ownerId });
  const uploads = useSyncStore((state) => state.uploads.filter((upload) => upload.fields.ownerId === ownerId));
  return useMemo(() => groupAttachments(rows, uploads, user.id), [rows, uploads, user.id]);
}
