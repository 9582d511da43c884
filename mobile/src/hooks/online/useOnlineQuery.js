import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../useSession.js';

// For what a device does not hold. Both return TanStack Query's result; null `params` disable the query.

export function useOnlineQuery(path, params = {}) {
  const { api } = useSession();
  return useQuery({ queryKey: [path, params], queryFn: () => api.get(path, params), enabled: params !== null });
}

/** Reads a REST collection page by page, and adds the rows so far as `items`. */
export function useOnlinePages(path, params = {}) {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam }) => api.get(path, { limit: 30, order: 'desc', ...params, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: params !== null,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
