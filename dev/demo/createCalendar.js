import { toCalendarDate } from '@wrenchbook/domain/values/dates.js';

const MS_PER_MINUTE = 60_000;
const WEEKEND_DAYS = [0, 6];

export function addMinutes(instant, minuteCount) {
  return new Date(Date.parse(instant) + minuteCount * MS_PER_MINUTE).toISOString();
}

/** Dates and instants relative to the instant `now`, in the machine's time zone. A `dayOffset` of 0 is today. */
export function createCalendar(now) {
  function getLocalDate(dayOffset, time = '12:00') {
    const [hours, minutes] = time.split(':').map(Number);
    const today = new Date(now);
    return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, hours, minutes);
  }

  /** Returns the day offset of the weekday that is `workdayCount` weekdays before today. */
  function getWorkdayOffset(workdayCount) {
    let dayOffset = 0;
    let remainingCount = workdayCount;
    while (remainingCount > 0) {
      dayOffset -= 1;
      if (!WEEKEND_DAYS.includes(getLocalDate(dayOffset).getDay())) remainingCount -= 1;
    }
    return dayOffset;
  }

  return {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    getDate: (dayOffset) => toCalendarDate(getLocalDate(dayOffset)),
    getInstant: (dayOffset, time) => getLocalDate(dayOffset, time).toISOString(),
    /** What happened today is dated with this, since a fixed time of today may lie in the future. */
    getMinutesAgo: (minuteCount) => addMinutes(now, -minuteCount),
    getWorkdayOffset,
  };
}
