import { BILLING_TYPES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import {
  allowNull,
  BOOLEAN,
  DATE,
  DECIMAL,
  describeArray,
  describeObject,
  ID,
  INSTANT,
  INTEGER,
  TEXT,
} from '../jsonSchemas.js';

const OPTIONAL_TEXT = allowNull(TEXT);
const OPTIONAL_DECIMAL = allowNull(DECIMAL);

function describeRows(columns) {
  return describeArray(describeObject(columns));
}

function describeGroupedReport({ rowColumns, totalColumns, detailColumns }) {
  return {
    summary: describeObject({ rows: describeRows(rowColumns), totals: describeObject(totalColumns) }),
    details: describeObject({
      rows: describeRows({ id: ID, ...ORDER_COLUMNS, ...detailColumns }),
      nextCursor: OPTIONAL_TEXT,
    }),
  };
}

const AMOUNT_COLUMNS = { amount: DECIMAL, currency: TEXT };
const AMOUNTS = describeRows(AMOUNT_COLUMNS);
const ORDER_COLUMNS = { workOrderId: ID, workOrderNumber: TEXT, title: TEXT, customerName: OPTIONAL_TEXT };
const HOUR_COLUMNS = { workedHours: DECIMAL, billableHours: DECIMAL };
const HOUR_TOTAL_COLUMNS = { entryCount: INTEGER, ...HOUR_COLUMNS, billablePercent: allowNull(INTEGER) };
const PART_COLUMNS = { sku: TEXT, partName: TEXT, unit: OPTIONAL_TEXT };
const PART_TOTAL_COLUMNS = { quantity: DECIMAL, cost: DECIMAL, ...AMOUNT_COLUMNS };
const COUNT_COLUMNS = {
  orderCount: INTEGER,
  overdueCount: INTEGER,
  age0To7Count: INTEGER,
  age8To30Count: INTEGER,
  age31To90Count: INTEGER,
  ageOver90Count: INTEGER,
};
const LABOR_DETAIL_COLUMNS = {
  customerId: allowNull(ID),
  startedAt: INSTANT,
  technicianId: ID,
  technicianName: OPTIONAL_TEXT,
  description: OPTIONAL_TEXT,
  ...HOUR_COLUMNS,
  rate: OPTIONAL_DECIMAL,
  ...AMOUNT_COLUMNS,
};

/** The `{ summary, details }` response schemas of each grouped report, by its name. */
export const GROUPED_REPORT_SCHEMAS = {
  'technician-hours': describeGroupedReport({
    rowColumns: { technicianId: ID, technicianName: TEXT, ...HOUR_TOTAL_COLUMNS },
    totalColumns: HOUR_TOTAL_COLUMNS,
    detailColumns: LABOR_DETAIL_COLUMNS,
  }),
  'billable-hours': describeGroupedReport({
    rowColumns: { customerId: allowNull(ID), customerName: OPTIONAL_TEXT, ...HOUR_TOTAL_COLUMNS, ...AMOUNT_COLUMNS },
    totalColumns: { ...HOUR_TOTAL_COLUMNS, amounts: AMOUNTS },
    detailColumns: LABOR_DETAIL_COLUMNS,
  }),
  'parts-usage': describeGroupedReport({
    rowColumns: { partId: ID, ...PART_COLUMNS, ...PART_TOTAL_COLUMNS },
    totalColumns: { partCount: INTEGER, ...PART_TOTAL_COLUMNS },
    detailColumns: {
      usedAt: INSTANT,
      partId: ID,
      ...PART_COLUMNS,
      warehouseName: OPTIONAL_TEXT,
      technicianName: OPTIONAL_TEXT,
      unitPrice: OPTIONAL_DECIMAL,
      ...PART_TOTAL_COLUMNS,
    },
  }),
  'open-orders': describeGroupedReport({
    rowColumns: { status: TEXT, ...COUNT_COLUMNS },
    totalColumns: COUNT_COLUMNS,
    detailColumns: {
      createdAt: INSTANT,
      status: TEXT,
      priority: TEXT,
      dueDate: allowNull(DATE),
      isOverdue: BOOLEAN,
      ageDays: INTEGER,
      assigneeNames: OPTIONAL_TEXT,
    },
  }),
};

const BILLING_LINES = describeRows({
  id: ID,
  workOrderId: ID,
  kind: { ...TEXT, enum: ['labor', 'part', 'charge', 'billedLabor', 'billedParts'] },
  occurredAt: INSTANT,
  description: OPTIONAL_TEXT,
  sku: OPTIONAL_TEXT,
  technicianName: OPTIONAL_TEXT,
  quantity: OPTIONAL_DECIMAL,
  unitPrice: OPTIONAL_DECIMAL,
  billingType: { ...OPTIONAL_TEXT, enum: [...BILLING_TYPES, 'prepaid', null] },
  hasOverdrawnBank: BOOLEAN,
  hasZeroRate: BOOLEAN,
  ...AMOUNT_COLUMNS,
});

export const BILLING_REPORT_SCHEMA = describeObject({
  rows: describeRows({
    ...ORDER_COLUMNS,
    status: TEXT,
    finishedAt: INSTANT,
    customerId: allowNull(ID),
    customerReference: OPTIONAL_TEXT,
    laborCurrency: TEXT,
    partsCurrency: TEXT,
    laborAmount: DECIMAL,
    partsAmount: DECIMAL,
    laborBilled: DECIMAL,
    partsBilled: DECIMAL,
    laborDue: DECIMAL,
    partsDue: DECIMAL,
    amountsDue: AMOUNTS,
    hasOverdrawnBank: BOOLEAN,
    hasZeroRate: BOOLEAN,
    lines: BILLING_LINES,
  }),
  nextCursor: OPTIONAL_TEXT,
  totals: describeObject({ orderCount: INTEGER, amounts: AMOUNTS }),
  overdrawnBanks: describeRows({ hoursBankId: ID, customerId: ID, customerName: TEXT, overdrawnHours: DECIMAL }),
  zeroRateOrders: describeRows(ORDER_COLUMNS),
});
