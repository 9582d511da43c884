import { getCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { useEffect, useMemo, useState } from 'react';
import { useDatabaseValue } from './useRows.js';

/** Returns the current ISO instant, and renders again every `intervalMs`. */
export function useNow(intervalMs = 60_000) {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date().toISOString()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}

/** Today's calendar date in the company's time zone. */
export function useToday() {
  const now = useNow();
  const timeZone = useDatabaseValue((database) => database.getRow('company', database.getActor().companyId).timeZone);
  return useMemo(() => getCalendarDate(now, timeZone), [now, timeZone]);
}
