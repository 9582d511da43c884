import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, countCalendarDays, toCalendarDate } from '../values/dates.js';

const UNITS = {
  day: { addUnits: addDays, maxDays: 1 },
  week: { addUnits: addWeeks, maxDays: 7 },
  month: { addUnits: addMonths, maxDays: 31 },
};

export const INTERVAL_UNITS = Object.keys(UNITS);

/** Every due date is counted from `startDate`, so a month end that was clamped does not shift later dates. */
function getDueDate({ startDate, intervalValue, intervalUnit }, index) {
  return toCalendarDate(UNITS[intervalUnit].addUnits(parseISO(startDate), index * intervalValue));
}

/** Returns the first due date of `schedule` on or after `fromDate`. */
export function findDueDateFrom(schedule, fromDate) {
  const maxIntervalDays = UNITS[schedule.intervalUnit].maxDays * schedule.intervalValue;
  let index = Math.max(0, Math.floor(countCalendarDays(schedule.startDate, fromDate) / maxIntervalDays));
  while (getDueDate(schedule, index) < fromDate) index += 1;
  return getDueDate(schedule, index);
}

export function findDueDateAfter(schedule, calendarDate) {
  return findDueDateFrom(schedule, addCalendarDays(calendarDate, 1));
}

/** Returns the first `count` due dates on or after `fromDate`. */
export function listDueDates(schedule, fromDate, count) {
  const dueDates = [findDueDateFrom(schedule, fromDate)];
  while (dueDates.length < count) dueDates.push(findDueDateAfter(schedule, dueDates.at(-1)));
  return dueDates;
}
