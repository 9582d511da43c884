import { useCursorPages } from '#hooks/online/useCursorPages.js';
import { useRefetchWhenSynced } from '#hooks/online/useRefetchWhenSynced.js';
import { useSession } from '#hooks/useSession.js';

/** Reads a paged report. Returns TanStack Query's result, with the `rows` of all pages so far. */
export function useReportPages(path, params) {
  const { api } = useSession();

  async function fetchPage(cursor) {
    const { rows, ...page } = await api.get(path, { ...params, cursor });
    return { ...page, items: rows };
  }

  const { items: rows, ...query } = useCursorPages({ queryKey: [path, params, 'pages'], fetchPage });
  useRefetchWhenSynced(query.refetch);
  return { ...query, rows };
}
