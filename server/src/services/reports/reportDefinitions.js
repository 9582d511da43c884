import { sumByCurrency } from '@wrenchbook/domain/billing/sumByCurrency.js';
import { serializeQuantity, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import Big from 'big.js';
import { listCustomerHours, listTechnicianHours, selectLaborDetails } from '../../repositories/reports/laborQueries.js';
import { listOpenOrderCounts, selectOpenOrderDetails } from '../../repositories/reports/openOrderQueries.js';
import { listPartTotals, selectPartUsageDetails } from '../../repositories/reports/partUsageQueries.js';

const ORDER_COLUMNS = ['workOrderNumber', 'title', 'customerName'];
const HOUR_COLUMNS = ['entryCount', 'workedHours', 'billableHours', 'billablePercent'];
const PART_COLUMNS = ['sku', 'partName', 'quantity', 'unit', 'cost', 'amount', 'currency'];
const COUNT_COLUMNS = [
  'orderCount',
  'overdueCount',
  'age0To7Count',
  'age8To30Count',
  'age31To90Count',
  'ageOver90Count',
];

function sumColumn(rows, column) {
  return sumDecimals(rows.map((row) => row[column]));
}

function addBillablePercent(row) {
  if (Number(row.workedHours) === 0) return { ...row, billablePercent: null };
  return { ...row, billablePercent: new Big(row.billableHours).times(100).div(row.workedHours).round().toNumber() };
}

function sumHours(rows) {
  return addBillablePercent({
    entryCount: sumColumn(rows, 'entryCount').toNumber(),
    workedHours: sumColumn(rows, 'workedHours').toFixed(2),
    billableHours: sumColumn(rows, 'billableHours').toFixed(2),
  });
}

const laborDetails = {
  selectRows: selectLaborDetails,
  instantField: 'startedAt',
  csvColumns: [
    'startedAt',
    'technicianName',
    ...ORDER_COLUMNS,
    'description',
    'workedHours',
    'billableHours',
    'rate',
    'amount',
    'currency',
  ],
};

const technicianHours = {
  name: 'technician-hours',
  filterNames: [],
  listRows: async (db, scope) => (await listTechnicianHours(db, scope)).map(addBillablePercent),
  sumRows: sumHours,
  csvColumns: ['technicianName', ...HOUR_COLUMNS],
  details: laborDetails,
};

const billableHours = {
  name: 'billable-hours',
  filterNames: [],
  listRows: async (db, scope) => (await listCustomerHours(db, scope)).map(addBillablePercent),
  sumRows: (rows) => ({ ...sumHours(rows), amounts: sumByCurrency(rows) }),
  csvColumns: ['customerName', ...HOUR_COLUMNS, 'amount', 'currency'],
  details: laborDetails,
};

const partsUsage = {
  name: 'parts-usage',
  filterNames: ['partId', 'warehouseId'],
  listRows: listPartTotals,
  sumRows: (rows, { currency }) => ({
    partCount: rows.length,
    quantity: serializeQuantity(sumColumn(rows, 'quantity')),
    cost: sumColumn(rows, 'cost').toFixed(2),
    amount: sumColumn(rows, 'amount').toFixed(2),
    currency,
  }),
  csvColumns: PART_COLUMNS,
  details: {
    selectRows: selectPartUsageDetails,
    instantField: 'usedAt',
    csvColumns: ['usedAt', ...ORDER_COLUMNS, 'technicianName', 'warehouseName', ...PART_COLUMNS],
  },
};

const openOrders = {
  name: 'open-orders',
  filterNames: ['status', 'minAgeDays', 'maxAgeDays'],
  listRows: listOpenOrderCounts,
  sumRows: (rows) => Object.fromEntries(COUNT_COLUMNS.map((column) => [column, sumColumn(rows, column).toNumber()])),
  csvColumns: ['status', ...COUNT_COLUMNS],
  details: {
    selectRows: selectOpenOrderDetails,
    instantField: 'createdAt',
    csvColumns: [...ORDER_COLUMNS, 'status', 'priority', 'assigneeNames', 'createdAt', 'dueDate', 'ageDays'],
  },
};

/** The reports that group rows. `details` describes the drill-down to the rows behind the groups. */
export const GROUPED_REPORTS = [technicianHours, billableHours, partsUsage, openOrders];
