import { useEffect, useState } from 'react';
import { useAdapters, usePreference } from '../useEnvironment.js';
import { useSession } from '../useSession.js';

/** Returns `[link, clearLink]`, where `link` is the `{ token, server }` of the magic link or invitation last opened. */
export function useSignInLink() {
  const { links } = useAdapters();
  const session = useSession();
  const [usedLinkToken] = usePreference('usedLinkToken');
  const [link, setLink] = useState(null);

  useEffect(
    () =>
      links.subscribe(({ token, server }) => {
        if (typeof token === 'string') setLink({ token, server });
      }),
    [links],
  );
  // Android delivers the link that launched the app again each time it restores the app's process.
  const isRedelivered = Boolean(session) && link?.token === usedLinkToken;
  return [isRedelivered ? null : link, () => setLink(null)];
}
