import { isDeepStrictEqual } from 'node:util';
import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { getScopeKey } from '@wrenchbook/domain/sync/syncScope.js';
import { collectScope, getEntryKey, listWorkOrdersInScope } from './syncScope.js';

/** A device drops these itself, when `workOrderCount` differs from its own count. */
const ENTITIES_WITHOUT_DELETIONS = ['workOrder', 'equipmentHistory'];

/** Returns the snapshot that `cursor` was issued for, or the empty one for an omitted cursor. */
export function getCursorSnapshot({ instanceId, snapshots }, cursor) {
  if (!cursor) return snapshots[0];
  const [cursorInstanceId, index] = String(cursor).split('.');
  const snapshot = cursorInstanceId === instanceId && snapshots[Number(index)];
  if (!snapshot) throw new DomainError('cursor_invalid', 'the cursor was not issued by this process');
  return snapshot;
}

/** Returns the distinct rows of `entries`, by entity. */
export function groupRows(entries) {
  const rowsByEntity = {};
  for (const { entity, row } of new Map(entries.map((entry) => [getEntryKey(entry), entry])).values()) {
    (rowsByEntity[entity] ??= []).push(row);
  }
  return rowsByEntity;
}

function groupDeletions(previousScope, scope) {
  const idsByEntity = {};
  for (const [key, [{ entity, row }]] of previousScope) {
    if (!scope.has(key) && !ENTITIES_WITHOUT_DELETIONS.includes(entity)) (idsByEntity[entity] ??= []).push(row.id);
  }
  return idsByEntity;
}

/** Returns everything that changed for `actor` after the cursor `since`, as one page. */
export function pullChanges(company, actor, since) {
  const snapshot = company.getLatestSnapshot();
  const previousScope = collectScope(getCursorSnapshot(company, since), actor);
  const scope = collectScope(snapshot, actor);
  const changedGroups = [...scope].filter(([key, entries]) => !isDeepStrictEqual(entries, previousScope.get(key)));

  return {
    cursor: `${company.instanceId}.${company.snapshots.length - 1}`,
    hasMore: false,
    scopeKey: getScopeKey(actor),
    workOrderCount: listWorkOrdersInScope(snapshot, actor).length,
    changes: groupRows(changedGroups.flatMap(([, entries]) => entries)),
    deletions: groupDeletions(previousScope, scope),
  };
}
