import { TZDate } from '@date-fns/tz';
import { createValidationError } from '@wrenchbook/domain/errors/DomainError.js';
import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { getCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { OPEN_STATUSES, WORK_ORDER_TYPES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { object } from 'yup';
import { assertKnownNames } from '../assertKnownNames.js';
import { assertOffice } from '../assertOffice.js';
import { decodePageCursor } from '../rows/pagination.js';
import { readOfficeSettings } from './readOfficeSettings.js';

const commonParameters = {
  from: types.calendarDate,
  to: types.calendarDate,
  customerId: types.id,
  technicianId: types.id,
  type: types.defineEnum(WORK_ORDER_TYPES),
  format: types.defineEnum(['json', 'csv']),
  limit: types.defineInteger(1, 500),
  cursor: types.shortText,
};

export const reportQuerySchema = object({
  ...commonParameters,
  partId: types.id,
  warehouseId: types.id,
  status: types.defineEnum(OPEN_STATUSES),
  minAgeDays: types.defineInteger(0, 100_000),
  maxAgeDays: types.defineInteger(0, 100_000),
  workOrderId: types
    .defineList(types.id, 200)
    .default(undefined)
    .transform((value, input) => [input].flat()),
});

function assertValidQuery(query, filterNames) {
  assertKnownNames(query, [...Object.keys(commonParameters), ...filterNames]);
  if (query.from && query.to && query.to < query.from) {
    throw createValidationError('to', 'invalid', `must not be before from ${query.from}`);
  }
}

/** Returns the first instant of the day that is `dayOffset` days after `calendarDate` in `timeZone`. */
function getDayStart(calendarDate, timeZone, dayOffset = 0) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day + dayOffset, timeZone).getTime()).toISOString();
}

/** Authorizes `actor` and returns the `scope` of the report queries. `filterNames` are the report's own filters. */
export async function readReportScope(context, actor, query, filterNames) {
  assertOffice(actor, 'read reports');
  assertValidQuery(query, filterNames);
  const settings = await readOfficeSettings(context, actor);
  const { from, to, cursor, workOrderId, ...filters } = query;
  return {
    ...filters,
    ...settings,
    workOrderIds: workOrderId,
    after: decodePageCursor(cursor),
    today: getCalendarDate(context.getNow(), settings.timeZone),
    periodStart: from && getDayStart(from, settings.timeZone),
    periodEnd: to && getDayStart(to, settings.timeZone, 1),
  };
}
