import { countCalendarDays } from '../values/dates.js';

export const ENDING_SOON_DAYS = 60;

/** Returns `{ state, daysLeft }` for a warranty or contract; `state` is none, ended, ending or active. */
export function getCoverageState(endDate, today) {
  if (!endDate) return { state: 'none', daysLeft: null };
  const daysLeft = countCalendarDays(today, endDate);
  if (daysLeft < 0) return { state: 'ended', daysLeft };
  return { state: daysLeft <= ENDING_SOON_DAYS ? 'ending' : 'active', daysLeft };
}

/** Returns the billing type that covers `equipment` on `calendarDate`: warranty, contract or null. */
export function findCoverage(equipment, calendarDate) {
  if (equipment?.warrantyEnd && equipment.warrantyEnd >= calendarDate) return 'warranty';
  if (equipment?.contractEnd && equipment.contractEnd >= calendarDate) return 'contract';
  return null;
}
