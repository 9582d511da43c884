import { toCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { clipInterval } from '@wrenchbook/domain/visits/availability.js';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfWeek } from 'date-fns/startOfWeek';

// Visits are shown in the device's time zone, so the schedule's days and hours are local too.

export const WEEK_OPTIONS = { weekStartsOn: 1 };
export const DAYS_PER_WEEK = 7;
export const DEFAULT_VISIT_MINUTES = 60;
const WORKDAY_START_HOUR = 8;
const WORKDAY_END_HOUR = 17;

function toInterval(start, end) {
  return { startsAt: start.toISOString(), endsAt: end.toISOString() };
}

export function buildInterval(startsAt, durationMinutes) {
  return toInterval(new Date(startsAt), addMinutes(startsAt, durationMinutes));
}

export function getDayInterval(date) {
  return toInterval(parseISO(date), addDays(parseISO(date), 1));
}

/** The hours of `date` in which free time is looked for: the usual ones, widened to cover that day's `visits`. */
export function getWorkday(date, visits = []) {
  const usualHours = toInterval(
    setHours(parseISO(date), WORKDAY_START_HOUR),
    setHours(parseISO(date), WORKDAY_END_HOUR),
  );
  const intervals = [usualHours, ...visits.map((visit) => clipInterval(visit, getDayInterval(date)))];
  const instants = intervals.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]).sort(compareStrings);
  return { startsAt: instants[0], endsAt: instants.at(-1) };
}

export function listWeekDates(date) {
  const firstDay = startOfWeek(parseISO(date), WEEK_OPTIONS);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => toCalendarDate(addDays(firstDay, index)));
}

export function roundUpToHalfHour(instant) {
  return roundToNearestMinutes(instant, { nearestTo: 30, roundingMethod: 'ceil' }).toISOString();
}

/** Returns the workday that covers `visits`, in whole hours. */
export function getTimelineInterval(date, visits) {
  const { startsAt, endsAt } = getWorkday(date, visits);
  return toInterval(startOfHour(startsAt), roundToNearestHours(endsAt, { roundingMethod: 'ceil' }));
}
