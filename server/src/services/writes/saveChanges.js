import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { buildSearchText } from '@wrenchbook/domain/values/text.js';
import { awaitPipeline } from '../../repositories/awaitPipeline.js';
import { findLatestChange, insertChange, insertRemovals } from '../../repositories/changeLog.js';
import { discardStalePlans } from '../../repositories/discardStalePlans.js';
import { deleteRows, insertRows, updateRows } from '../../repositories/rowWrites.js';
import { addChildEntities, listRemovedRows, listResentRows } from './syncEffects.js';

function getSearchText({ entity, row }) {
  const { getSearchValues } = getEntityDefinition(entity);
  return row && getSearchValues ? buildSearchText(getSearchValues(row)) : undefined;
}

/** Sends one statement per entity, and returns their promises. */
function writeByEntity(db, writeRows, changes) {
  const changesByEntity = groupBy(changes, (change) => change.entity);
  return [...changesByEntity].map(([entity, entityChanges]) => writeRows(db, entity, entityChanges));
}

/** Stamps each changed row with the company's next sequence value, and stores it. */
export async function saveChanges(transaction, ruleChanges) {
  if (ruleChanges.length === 0) return;
  const { db, now } = transaction;
  const allChanges = addChildEntities([...ruleChanges, ...(await listResentRows(transaction, ruleChanges))]);
  const firstSequence = ((await findLatestChange(db))?.sequence ?? 0) + 1;

  const removals = listRemovedRows(allChanges).map(({ entity, id }, index) => ({
    sequence: firstSequence + index,
    entity,
    id,
  }));
  const changes = allChanges.map((change, index) => {
    const changeSequence = firstSequence + removals.length + index;
    const { entity, id, row, previousRow } = change;
    return {
      entity,
      id,
      row,
      previousRow,
      stamp: { changeSequence, changedAt: now, searchText: getSearchText(change) },
    };
  });

  const deletions = changes.filter(({ row }) => !row);
  const updates = changes.filter(({ row, previousRow }) => row && previousRow);
  const insertions = changes.filter(({ previousRow }) => !previousRow);
  const lastSequence = changes.at(-1).stamp.changeSequence;

  // Deletions and updates come first, since they can free a unique value that a new row takes.
  await awaitPipeline([
    ...writeByEntity(db, deleteRows, deletions),
    ...writeByEntity(db, updateRows, updates),
    ...writeByEntity(db, insertRows, insertions),
    insertRemovals(db, removals),
    insertChange(db, lastSequence),
    discardStalePlans(db, lastSequence),
  ]);
}
