const LABOR_EVENT_KINDS = ['timer_stopped', 'labor_added', 'labor_edited', 'labor_removed'];
const PART_EVENT_KINDS = ['part_added', 'part_edited', 'part_removed'];

/** Returns what a work order's `events` changed after the instant `signedAt`: hours, parts, hoursAndParts or null. */
export function findChangesAfterSigning(events, signedAt) {
  const hasLaterEvent = (kinds) => events.some(({ kind, createdAt }) => kinds.includes(kind) && createdAt > signedAt);
  const hasPartChanges = hasLaterEvent(PART_EVENT_KINDS);
  if (hasLaterEvent(LABOR_EVENT_KINDS)) return hasPartChanges ? 'hoursAndParts' : 'hours';
  return hasPartChanges ? 'parts' : null;
}
