import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { getScopeKey } from '@wrenchbook/domain/sync/syncScope.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { awaitPipeline } from '../../repositories/awaitPipeline.js';
import { findLatestChange, listRemovals } from '../../repositories/changeLog.js';
import { listChangedEquipmentHistories } from '../../repositories/equipmentHistory.js';
import { countWorkOrdersInScope, summarizePage } from '../../repositories/syncQueries.js';
import { listChangedRows } from '../../repositories/syncRowQueries.js';
import { parseRows, serializePage } from './changeTexts.js';
import { assertKnownCursor, encodeCursor } from './cursor.js';

/** The number of changed rows in a page, not counting the children of work orders. */
export const PAGE_SIZE = 2000;

async function readChanges(db, role, entities, range) {
  const queries = entities.map((entity) => listChangedRows(db, role, entity, range));
  if (role === 'technician') queries.push(listChangedEquipmentHistories(db, range));
  return (await awaitPipeline(queries)).flat();
}

/** Work orders are left out: a device learns from `workOrderCount` that one has left its scope. */
function groupDeletions(role, removals, changeTexts) {
  const deletions = {};
  for (const [entity, entityRemovals] of groupBy(removals, (removal) => removal.entity)) {
    if (entity === 'workOrder' || !canRead(role, entity)) continue;
    const resentIds = new Set(parseRows(changeTexts, entity).map((row) => row.id));
    const ids = entityRemovals.map((removal) => removal.id).filter((id) => !resentIds.has(id));
    if (ids.length > 0) deletions[entity] = ids;
  }
  return deletions;
}

/** A last page's count holds through its day, until a work order in scope or a user changes, or a removal occurs. */
function isCountCurrent(cursor, day, changedEntities) {
  if (cursor?.day !== day || cursor.position !== cursor.sequence) return false;
  return !changedEntities.some((entity) => ['workOrder', 'user', null].includes(entity));
}

/** Finds the sequence range of the page after `cursor`, and its entities. `nextCursor` is null for the last page. */
export async function planPage(db, actor, cursor, { day, cutoff }) {
  const afterSequence = cursor?.position ?? 0;
  // Changes from before a first pull began concern no row that the device holds.
  const heldAfterSequence = Math.max(afterSequence, cursor?.heldAfterSequence ?? actor.latestChange.sequence);
  const range = { afterSequence, heldAfterSequence, cutoff };

  const [latestChange, summary] = await awaitPipeline([
    findLatestChange(db),
    summarizePage(db, actor.role, range, PAGE_SIZE),
    assertKnownCursor(db, cursor),
  ]);
  const isFull = summary.reduce((total, { rowCount }) => total + rowCount, 0) === PAGE_SIZE;
  const lastSequence = isFull ? Math.max(...summary.map((group) => group.lastSequence)) : latestChange.sequence;
  const entities = summary.map((group) => group.entity);
  const cursorFields = { ...latestChange, position: lastSequence, heldAfterSequence, day };

  return {
    range: { ...range, lastSequence },
    entities,
    cursorFields,
    nextCursor: lastSequence < latestChange.sequence ? encodeCursor(cursorFields) : null,
    knownCount: isCountCurrent(cursor, day, entities) ? cursor.workOrderCount : null,
  };
}

/** Returns the page of a `planPage` result from the same transaction, as the bytes of its JSON. */
export async function readPage(db, actor, { range, entities, cursorFields, nextCursor, knownCount }) {
  const { role } = actor;
  const hasMore = nextCursor !== null;
  const [changeTexts, removals, workOrderCount] = await awaitPipeline([
    readChanges(db, role, entities.filter(Boolean), range),
    entities.includes(null) ? listRemovals(db, range.heldAfterSequence, range.lastSequence) : [],
    hasMore ? undefined : (knownCount ?? countWorkOrdersInScope(db, role, range.cutoff)),
  ]);

  const page = {
    cursor: nextCursor ?? encodeCursor({ ...cursorFields, workOrderCount }),
    hasMore,
    scopeKey: getScopeKey(actor),
    workOrderCount,
    deletions: groupDeletions(role, removals, changeTexts),
  };
  return Buffer.from(serializePage(page, changeTexts));
}
