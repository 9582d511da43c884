import { sumByCurrency } from '@wrenchbook/domain/billing/sumByCurrency.js';
import { summarizeBillingLines } from '@wrenchbook/domain/billing/summarizeBillingLines.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { streamQuery } from '../../repositories/exportQueries.js';
import {
  filterDueOrderIds,
  listBillingLines,
  listFinishedOrders,
  listOverdrawnBanks,
  listZeroRateOrders,
  selectLinesWithOrders,
  summarizeDueOrders,
} from '../../repositories/reports/billingQueries.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { openTranslatedCsv } from '../reports/openReportCsv.js';
import { readReportScope } from '../reports/readReportScope.js';
import { buildPage, DEFAULT_PAGE_SIZE } from '../rows/pagination.js';
import { findDueOrders, saveCheckpoint } from './dueOrderCache.js';

const FILTER_NAMES = ['workOrderId'];
const CSV_COLUMNS = [
  'workOrderNumber',
  'title',
  'customerName',
  'customerReference',
  'kind',
  'occurredAt',
  'description',
  'sku',
  'technicianName',
  'quantity',
  'unitPrice',
  'billingType',
  'amount',
  'currency',
  'hasOverdrawnBank',
  'hasZeroRate',
];

/** Returns those of `workOrderIds` that can be billed, each with its amounts and lines. */
export async function listBillingRows(db, workOrderIds, currency) {
  const workOrders = await listFinishedOrders(db, { workOrderIds, currency });
  const linesByOrderId = groupBy(await listBillingLines(db, { workOrderIds, currency }), (line) => line.workOrderId);
  return workOrders.map((workOrder) => {
    const lines = linesByOrderId.get(workOrder.workOrderId) ?? [];
    return { ...workOrder, ...summarizeBillingLines(lines), lines };
  });
}

function combineTotals(totals, partsCurrency) {
  const amounts = totals.flatMap(({ laborCurrency, laborDue, partsDue }) => [
    { currency: laborCurrency, amount: laborDue },
    { currency: partsCurrency, amount: partsDue },
  ]);
  return { orderCount: totals.reduce((sum, { orderCount }) => sum + orderCount, 0), amounts: sumByCurrency(amounts) };
}

async function readBillingPage(db, scope, dueOrderIds) {
  const limit = scope.limit ?? DEFAULT_PAGE_SIZE;
  const dueScope = { ...scope, workOrderIds: dueOrderIds };
  const { workOrderIds, totals } = await summarizeDueOrders(db, dueScope, { after: scope.after, limit: limit + 1 });
  const rows = await listBillingRows(db, workOrderIds, scope.currency);

  return {
    ...buildPage(rows, limit, 'finishedAt', 'workOrderId'),
    totals: combineTotals(totals, scope.currency),
    overdrawnBanks: await listOverdrawnBanks(db, scope),
    zeroRateOrders: await listZeroRateOrders(db, scope),
  };
}

async function findRequestedDueOrders(db, { workOrderIds }) {
  return workOrderIds ? { dueOrderIds: await filterDueOrderIds(db, workOrderIds) } : findDueOrders(db);
}

/** Returns one page of the work orders that are ready to bill, oldest first, with the totals of all pages. */
export async function getBillingReport(context, actor, query) {
  const scope = await readReportScope(context, actor, query, FILTER_NAMES);
  const { page, checkpoint } = await withReadTransaction(context.pool, actor, async (db) => {
    const dueOrders = await findRequestedDueOrders(db, scope);
    return { ...dueOrders, page: await readBillingPage(db, scope, dueOrders.dueOrderIds) };
  });
  if (checkpoint) await saveCheckpoint(context, actor, checkpoint);
  return page;
}

export async function openBillingCsv(context, actor, query) {
  const scope = await readReportScope(context, actor, query, FILTER_NAMES);
  return openTranslatedCsv(context, actor, scope, {
    fileNameKey: 'fileName.billing',
    csvColumns: CSV_COLUMNS,
    async readRows(db) {
      const { dueOrderIds } = await findRequestedDueOrders(db, scope);
      return streamQuery(db, selectLinesWithOrders({ ...scope, workOrderIds: dueOrderIds }));
    },
  });
}
