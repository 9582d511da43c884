import { calculateWorkDigests } from './calculateWorkDigests.js';

const LABOR_EVENT_KINDS = ['timer_stopped', 'labor_added', 'labor_edited', 'labor_removed'];
const PART_EVENT_KINDS = ['part_added', 'part_edited', 'part_removed'];

/**
 * Returns what has changed on a work order since `signature`: hours, parts, hoursAndParts or null.
 * The digests reveal earlier work that had not reached the signing device. The `events` reveal later work, also for a
 * signature whose digests the server added on arrival, or that has none.
 */
export function findChangesAfterSigning(signature, { events, laborEntries, partUsages }) {
  const digests = calculateWorkDigests({ laborEntries, partUsages });
  const hasOtherDigest = (field) => Boolean(signature[field]) && signature[field] !== digests[field];
  const hasLaterEvent = (kinds) =>
    events.some(({ kind, createdAt }) => kinds.includes(kind) && createdAt > signature.createdAt);

  const hasLaborChanges = hasOtherDigest('laborDigest') || hasLaterEvent(LABOR_EVENT_KINDS);
  const hasPartChanges = hasOtherDigest('partsDigest') || hasLaterEvent(PART_EVENT_KINDS);
  if (hasLaborChanges) return hasPartChanges ? 'hoursAndParts' : 'hours';
  return hasPartChanges ? 'parts' : null;
}
