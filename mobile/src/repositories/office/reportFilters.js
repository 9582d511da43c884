import { toCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subMonths } from 'date-fns/subMonths';
import { subWeeks } from 'date-fns/subWeeks';
import { WEEK_OPTIONS } from '../schedule/scheduleTimes.js';

const getWeek = (day) => [startOfWeek(day, WEEK_OPTIONS), endOfWeek(day, WEEK_OPTIONS)];
const getMonth = (day) => [startOfMonth(day), endOfMonth(day)];

const PERIOD_GETTERS = {
  thisWeek: getWeek,
  lastWeek: (today) => getWeek(subWeeks(today, 1)),
  thisMonth: getMonth,
  lastMonth: (today) => getMonth(subMonths(today, 1)),
};

export const NAMED_PERIODS = Object.keys(PERIOD_GETTERS);

const NO_REPORT_CONDITIONS = { technicianId: null, customerId: null, type: null, warehouseId: null };

/** `period` is one of NAMED_PERIODS, or `custom` with the inclusive calendar dates `from` and `to`. */
export const DEFAULT_REPORT_FILTER = { period: 'thisMonth', from: null, to: null, ...NO_REPORT_CONDITIONS };

export function countReportConditions(filter) {
  return Object.keys(NO_REPORT_CONDITIONS).filter((name) => filter[name]).length;
}

export function setNamedPeriod(filter, period) {
  return { ...filter, period, from: null, to: null };
}

export function getPeriodDates({ period, from, to }, today) {
  if (period === 'custom') return { from, to };
  const [firstDay, lastDay] = PERIOD_GETTERS[period](parseISO(today));
  return { from: toCalendarDate(firstDay), to: toCalendarDate(lastDay) };
}

/** Open orders are counted whenever they were created. */
export function hasPeriod(reportName) {
  return reportName !== 'open-orders';
}

export function buildReportParams(reportName, filter, today) {
  const { technicianId, customerId, type, warehouseId } = filter;
  return {
    technicianId,
    customerId,
    type,
    ...(hasPeriod(reportName) && getPeriodDates(filter, today)),
    ...(reportName === 'parts-usage' && { warehouseId }),
  };
}
