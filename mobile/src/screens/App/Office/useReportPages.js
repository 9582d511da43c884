import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRefetchWhenSynced } from '#hooks/online/useRefetchWhenSynced.js';
import { useSession } from '#hooks/useSession.js';

/** Reads a paged report. Returns TanStack Query's result, with the `rows` of all pages so far. */
export function useReportPages(path, params) {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  useRefetchWhenSynced(query.refetch);
  const rows = useMemo(() => query.data?.pages.flatMap((page) => page.rows) ?? [], [query.data]);
  return { ...query, rows };
}
