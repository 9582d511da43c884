import { getCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDatabaseValue } from './useRows.js';

const MS_PER_MINUTE = 60_000;

/** Returns the current ISO instant, and renders again every `intervalMs`. */
export function useNow(intervalMs = MS_PER_MINUTE) {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date().toISOString()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}

function subscribeToMinutes(onMinute) {
  const interval = setInterval(onMinute, MS_PER_MINUTE);
  return () => clearInterval(interval);
}

/** Returns today's calendar date in the company's time zone, and renders again only when that date changes. */
export function useToday() {
  const timeZone = useDatabaseValue((database) => database.getRow('company', database.getActor().companyId).timeZone);
  return useSyncExternalStore(subscribeToMinutes, () => getCalendarDate(new Date().toISOString(), timeZone));
}
