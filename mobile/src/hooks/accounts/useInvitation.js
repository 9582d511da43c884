import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession, useSyncStore } from '../useSession.js';

/**
 * Invites `userId` on mount, after a sync that sends a user who exists only on the phone.
 * Returns `{ url, error, isUserRejected, retry }`; `url` and `error` are both empty while it runs.
 */
export function useInvitation(userId) {
  const { api, runSyncOrThrow } = useSession();
  const rejection = useSyncStore((state) =>
    state.rejectedMutations.find(({ mutation }) => mutation.rowId === userId && mutation.action === 'create'),
  );

  async function sendInvitation() {
    // Without the sync, the server could still have the user's previous email address.
    await runSyncOrThrow();
    return api.post(`/api/v1/users/${userId}/invitation`);
  }

  const { data, error, mutate } = useMutation({ mutationFn: sendInvitation, networkMode: 'always', gcTime: 0 });
  useEffect(() => mutate(), [mutate]);

  return {
    url: data?.url,
    error: error && (rejection?.error ?? error),
    isUserRejected: Boolean(rejection),
    retry: mutate,
  };
}
