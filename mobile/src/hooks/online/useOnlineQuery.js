import { useQuery } from '@tanstack/react-query';
import { useSession } from '../useSession.js';
import { useCursorPages } from './useCursorPages.js';

// For what a device does not hold. Both return TanStack Query's result; null `params` disable the query.

export function useOnlineQuery(path, params = {}) {
  const { api } = useSession();
  return useQuery({ queryKey: [path, params], queryFn: () => api.get(path, params), enabled: params !== null });
}

/** Reads a REST collection page by page, and adds the rows so far as `items`. */
export function useOnlinePages(path, params = {}) {
  const { api } = useSession();
  return useCursorPages({
    queryKey: [path, params, 'pages'],
    fetchPage: (cursor) => api.get(path, { limit: 30, order: 'desc', ...params, cursor }),
    enabled: params !== null,
  });
}
