import { MS_PER_HOUR } from '../values/dates.js';
import { compareStrings } from '../values/sorting.js';

// An interval is any `{ startsAt, endsAt }` of ISO instants in UTC, such as a visit or a workday.

/** A shorter gap between visits is travel time. */
const MIN_FREE_DURATION_MS = MS_PER_HOUR / 2;

export function getDurationMs({ startsAt, endsAt }) {
  return Date.parse(endsAt) - Date.parse(startsAt);
}

/** Intervals that only touch do not overlap. */
export function isOverlapping(first, second) {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

export function sortByStart(intervals) {
  return [...intervals].sort((first, second) => compareStrings(first.startsAt, second.startsAt));
}

/** Returns the part of `interval` that lies within `bounds`. */
export function clipInterval(interval, bounds) {
  return {
    startsAt: interval.startsAt > bounds.startsAt ? interval.startsAt : bounds.startsAt,
    endsAt: interval.endsAt < bounds.endsAt ? interval.endsAt : bounds.endsAt,
  };
}

export function listOverlappingVisits(visit, visits) {
  return visits.filter((other) => other.id !== visit.id && isOverlapping(visit, other));
}

/** Returns the intervals of `workday`, from `now` on, that none of `visits` covers. */
export function listFreeIntervals(visits, workday, now) {
  const intervals = [];
  let startsAt = now > workday.startsAt ? now : workday.startsAt;
  for (const visit of sortByStart(visits.filter((other) => isOverlapping(other, workday)))) {
    intervals.push({ startsAt, endsAt: visit.startsAt });
    if (visit.endsAt > startsAt) startsAt = visit.endsAt;
  }
  intervals.push({ startsAt, endsAt: workday.endsAt });
  return intervals.filter((interval) => getDurationMs(interval) >= MIN_FREE_DURATION_MS);
}

/** Says which ends of a free `interval` a visit sets. The others only reflect the assumed workday, and are not named. */
export function classifyFreeInterval(interval, visits) {
  const hasLaterVisit = visits.some((visit) => visit.startsAt === interval.endsAt);
  if (visits.some((visit) => visit.endsAt === interval.startsAt)) return hasLaterVisit ? 'freeBetween' : 'freeFrom';
  return hasLaterVisit ? 'freeUntil' : 'noVisits';
}

/**
 * Returns `{ kind, startsAt?, endsAt? }` for the longest free interval that is left of `workday`; of equal ones, the
 * last. `workday` must cover the day's `visits`.
 */
export function summarizeAvailability(visits, workday, now) {
  if (now >= workday.endsAt) return { kind: 'ended' };
  const intervals = listFreeIntervals(visits, workday, now);
  if (intervals.length === 0) {
    const endsAt = visits
      .map((visit) => visit.endsAt)
      .sort(compareStrings)
      .at(-1);
    return endsAt > now ? { kind: 'bookedUntil', endsAt } : { kind: 'ended' };
  }
  const interval = intervals.reduce((longest, next) =>
    getDurationMs(next) >= getDurationMs(longest) ? next : longest,
  );
  return { kind: classifyFreeInterval(interval, visits), ...interval };
}

/** Returns the share of the whole `workday`, from 0 to 1, that is not free. */
export function calculateBookedFraction(visits, workday) {
  const freeIntervals = listFreeIntervals(visits, workday, workday.startsAt);
  return 1 - freeIntervals.reduce((total, interval) => total + getDurationMs(interval), 0) / getDurationMs(workday);
}

/** Splits `visits` into as few lists as possible that have no overlap within them. */
export function partitionByOverlap(visits) {
  const partitions = [];
  for (const visit of sortByStart(visits)) {
    const partition = partitions.find((others) => !isOverlapping(others.at(-1), visit));
    if (partition) partition.push(visit);
    else partitions.push([visit]);
  }
  return partitions;
}
