import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

// A query fails at once without a connection, so that its screen can say so and offer a retry.
const QUERY_DEFAULTS = { retry: false, networkMode: 'always' };

/** Mounted once per session, so that no result outlives its account. */
export function OnlineQueryProvider({ children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
