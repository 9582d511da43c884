import { useRefetchWhenSynced } from '#hooks/online/useRefetchWhenSynced.js';
import { useStoredQuery } from '#hooks/online/useStoredQuery.js';
import { useToday } from '#hooks/useNow.js';
import { buildReportParams, countReportConditions } from '#repositories/office/reportFilters.js';

export const REPORT_NAMES = ['technician-hours', 'billable-hours', 'parts-usage', 'open-orders'];

/** Keeps a stored result far below the size limit of one value on Android. */
export const MAX_REPORT_ROW_COUNT = 200;

export function getReportPath(reportName) {
  return `/api/v1/reports/${reportName}`;
}

/** A `useStoredQuery` whose result maps each report's name to its `{ params, rows, totals }` for `filter`. */
export function useReports(filter) {
  const today = useToday();

  async function fetchReport(api, name) {
    const params = buildReportParams(name, filter, today);
    const report = await api.get(getReportPath(name), { ...params, limit: MAX_REPORT_ROW_COUNT });
    return [name, { params, ...report }];
  }

  const query = useStoredQuery({
    storageKey: `reports:${countReportConditions(filter) > 0 ? 'filtered' : filter.period}`,
    params: filter,
    fetchResult: async (api) =>
      Object.fromEntries(await Promise.all(REPORT_NAMES.map((name) => fetchReport(api, name)))),
  });
  useRefetchWhenSynced(query.refetch);
  return query;
}
