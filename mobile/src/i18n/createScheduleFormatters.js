import { toCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { parseISO } from 'date-fns/parseISO';

const ZERO_MINUTES_BEFORE_DAY_PERIOD = /:00(?=\s)/;

const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Builds on the result of `createFormatters`. `t` translates the namespace `schedule`. */
export function createScheduleFormatters({ locale, formatTime, formatTimeRange, formatDayTimeRange }, t) {
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'short' });
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'short', year: 'numeric' });
  const longDayFormat = new Intl.DateTimeFormat(locale, { weekday: 'long', month: 'short', day: 'numeric' });

  /** `3 PM`, `3:30 PM` or `15:00` */
  const formatShortTime = (instant) => formatTime(instant).replace(ZERO_MINUTES_BEFORE_DAY_PERIOD, '');

  /** The times alone, unless the interval ends on another day. */
  function formatInterval({ startsAt, endsAt }) {
    const isOneDay = toCalendarDate(new Date(startsAt)) === toCalendarDate(new Date(endsAt));
    return (isOneDay ? formatTimeRange : formatDayTimeRange)(startsAt, endsAt);
  }

  /** Describes the `availability` of a `buildTechnicianDay` result, or one of its `freeIntervals`. */
  function formatAvailability(day, { kind, startsAt, endsAt } = day.availability) {
    if (kind === 'ended' || day.visits.length === 0) return t('visitCount', { count: day.visits.length });
    const times = { start: startsAt && formatShortTime(startsAt), end: endsAt && formatShortTime(endsAt) };
    return t(`availability.${kind}`, times);
  }

  return {
    formatWeekday: (date) => capitalizeText(weekdayFormat.format(parseISO(date))),
    formatLongDay: (date) => capitalizeText(longDayFormat.format(parseISO(date))),
    formatMonth: (date) => capitalizeText(monthFormat.format(parseISO(date))),
    formatShortTime,
    formatInterval,
    formatAvailability,
  };
}
