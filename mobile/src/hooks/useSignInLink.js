import { useEffect, useState } from 'react';
import { useAdapters } from './useEnvironment.js';

/** Returns `[link, clearLink]`, where `link` is the `{ token, server }` of the magic link or invitation last opened. */
export function useSignInLink() {
  const { links } = useAdapters();
  const [link, setLink] = useState(null);

  useEffect(
    () =>
      links.subscribe(({ token, server }) => {
        if (typeof token === 'string') setLink({ token, server });
      }),
    [links],
  );
  return [link, () => setLink(null)];
}
