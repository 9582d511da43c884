import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * Returns TanStack Query's result for pages that end in a `nextCursor`, with the `items` of all pages so far.
 * `fetchPage(cursor)` resolves with one page.
 */
export function useCursorPages({ queryKey, fetchPage, enabled = true }) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
