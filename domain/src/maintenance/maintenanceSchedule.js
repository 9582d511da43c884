import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';
import { getCalendarDate } from '../values/dates.js';
import { WORK_ORDER_TYPES } from '../workOrders/workOrderValues.js';
import { findDueDateAfter, findDueDateFrom, INTERVAL_UNITS } from './dueDates.js';

/** A new, retimed or reactivated schedule continues at its first due date from today that has no work order. */
async function deriveFields({ unitOfWork, action, actor, row, now, hasChanged }) {
  const isReactivated = hasChanged('active') && row.active;
  if (action === 'update' && !isReactivated && !hasChanged('startDate', 'intervalValue', 'intervalUnit')) return {};

  const company = await unitOfWork.getRow('company', actor.companyId);
  const today = getCalendarDate(now, company.timeZone);
  const schedule = { ...row, startDate: row.startDate ?? today };
  const workOrders = action === 'create' ? [] : await unitOfWork.listRows('workOrder', { scheduleId: row.id });
  const generatedDates = new Set(workOrders.map((workOrder) => workOrder.scheduleDueDate));

  let nextDue = findDueDateFrom(schedule, today);
  while (generatedDates.has(nextDue)) nextDue = findDueDateAfter(schedule, nextDue);
  return { startDate: schedule.startDate, nextDue };
}

export const maintenanceSchedule = defineEntity({
  name: 'maintenanceSchedule',
  fields: {
    equipmentId: types.defineReference('equipment', 'cascade').required(),
    intervalValue: types.defineInteger(1, 999).required(),
    intervalUnit: types.defineEnum(INTERVAL_UNITS).required(),
    startDate: types.calendarDate,
    leadDays: types.defineInteger(0, 365).default(0).required(),
    templateId: types.defineReference('checklistTemplate'),
    workOrderType: types.defineEnum(WORK_ORDER_TYPES).default('maintenance').required(),
    description: types.longText,
    assigneeIds: types.userIds,
    active: types.flag.default(true),
  },
  computedFields: { nextDue: types.calendarDate.required() },
  createOnlyFields: ['equipmentId'],
  readRoles: EMPLOYEE_ROLES,
  getSearchValues: (row) => [row.description],
  deriveFields,
});
