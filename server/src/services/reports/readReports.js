import { runQuery } from '../../repositories/queryBuilder.js';
import { selectInOrder } from '../../repositories/reports/reportSql.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { buildPage, DEFAULT_PAGE_SIZE } from '../rows/pagination.js';
import { readReportScope } from './readReportScope.js';

/** Returns `{ rows, totals }` for one of `GROUPED_REPORTS`. The totals include the rows past `query.limit`. */
export async function getReport(context, actor, report, query) {
  const scope = await readReportScope(context, actor, query, report.filterNames);
  const rows = await withReadTransaction(context.pool, actor, (db) => report.listRows(db, scope));
  return { rows: rows.slice(0, scope.limit ?? rows.length), totals: report.sumRows(rows, scope) };
}

/** Returns `{ rows, nextCursor }`: one page of the rows behind a report, oldest first. */
export async function listReportDetails(context, actor, report, query) {
  const scope = await readReportScope(context, actor, query, report.filterNames);
  const { selectRows, instantField } = report.details;
  const limit = scope.limit ?? DEFAULT_PAGE_SIZE;
  const builder = selectInOrder(selectRows(scope).as('details'), instantField, scope.after).limit(limit + 1);
  const rows = await withReadTransaction(context.pool, actor, (db) => runQuery(db, builder));
  return buildPage(rows, limit, instantField);
}
