import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { listDueDates } from '@wrenchbook/domain/maintenance/dueDates.js';
import { addCalendarDays } from '@wrenchbook/domain/values/dates.js';

const PREVIEW_LENGTH = 4;
const TIMING_FIELDS = ['startDate', 'intervalValue', 'intervalUnit', 'active'];

/**
 * Returns `{ dueDates, creationDate }` for a schedule's form `values`: its next due dates, and the day on which the
 * first one gets its work order. Returns null while the values are incomplete.
 * `savedSchedule` is the row being edited, if any, and `workOrders` are those that it has generated.
 */
export function previewSchedule(values, { savedSchedule, workOrders = [], today }) {
  const { fields } = getEntityDefinition('maintenanceSchedule');
  const isValid = (name) => fields[name].isValidSync(values[name]);
  if (!values.startDate || !isValid('intervalValue') || !isValid('leadDays')) return null;

  const schedule = { ...values, intervalValue: fields.intervalValue.cast(values.intervalValue) };
  const isTimingUnchanged = TIMING_FIELDS.every((name) => schedule[name] === savedSchedule?.[name]);
  const fromDate = isTimingUnchanged ? savedSchedule.nextDue : today;
  const generatedDates = workOrders.map((workOrder) => workOrder.scheduleDueDate).filter((date) => date >= fromDate);
  const dueDates = listDueDates(schedule, fromDate, PREVIEW_LENGTH + generatedDates.length)
    .filter((date) => !generatedDates.includes(date))
    .slice(0, PREVIEW_LENGTH);
  const leadDate = addCalendarDays(dueDates[0], -fields.leadDays.cast(values.leadDays));
  return { dueDates, creationDate: leadDate < today ? today : leadDate };
}
