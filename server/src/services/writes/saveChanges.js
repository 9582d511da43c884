import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { buildSearchText } from '@wrenchbook/domain/values/text.js';
import { diffAssignees } from '@wrenchbook/domain/workOrders/assignees.js';
import { awaitPipeline } from '../../repositories/awaitPipeline.js';
import { findLatestChange, insertChange, insertRemovals } from '../../repositories/changeLog.js';
import { discardStalePlans } from '../../repositories/discardStalePlans.js';
import { deleteRows, insertRows, updateRows } from '../../repositories/rowWrites.js';

function getParentWorkOrderId({ entity, row, previousRow }) {
  return getEntityDefinition(entity).isWorkOrderChild ? (row ?? previousRow).workOrderId : null;
}

function haveReadersChanged({ entity, row, previousRow }) {
  if (!row || !previousRow) return false;
  return getEntityDefinition(entity).visibilityFields.some((field) => row[field] !== previousRow[field]);
}

/** Returns the unchanged rows that devices must receive again because of `changes`. */
async function listResentRows({ unitOfWork }, changes) {
  const resentRows = new Map();

  async function resendRow(entity, id, hasNewReaders = false) {
    if (!id || unitOfWork.changes.hasRow(entity, id)) return;
    const row = await unitOfWork.getRow(entity, id);
    resentRows.set(`${entity}:${id}`, { entity, id, row, previousRow: row, hasNewReaders });
  }

  for (const change of changes) {
    const { entity, id, row, previousRow } = change;
    await resendRow('workOrder', getParentWorkOrderId(change));
    // A deleted row has no sequence value, and the billing checkpoint must learn that the amount due has changed.
    if (entity === 'billingRecord' && !row) await resendRow('workOrder', previousRow.workOrderId);
    // The history of the equipment that a work order leaves has changed.
    if (entity === 'workOrder' && row.equipmentId !== previousRow?.equipmentId) {
      await resendRow('equipment', previousRow?.equipmentId);
    }
    if (!haveReadersChanged(change)) continue;
    for (const attachment of await unitOfWork.listRows('attachment', { ownerId: id })) {
      await resendRow('attachment', attachment.id, true);
    }
  }
  return [...resentRows.values()];
}

function hasLeftDeviceScope({ entity, row, previousRow }) {
  if (entity !== 'workOrder' || !previousRow) return false;
  const { removedIds } = diffAssignees(previousRow.assigneeIds, row.assigneeIds);
  return removedIds.length > 0 || row.customerId !== previousRow.customerId;
}

/** A removal precedes the row's own sequence value, so devices that may still read the row get it back. */
function needsRemoval(change) {
  if (!getEntityDefinition(change.entity).isSynced || getParentWorkOrderId(change)) return false;
  return !change.row || change.hasNewReaders || haveReadersChanged(change) || hasLeftDeviceScope(change);
}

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
  const allChanges = [...ruleChanges, ...(await listResentRows(transaction, ruleChanges))];
  const firstSequence = ((await findLatestChange(db))?.sequence ?? 0) + 1;

  const removals = allChanges
    .filter(needsRemoval)
    .map(({ entity, id }, index) => ({ sequence: firstSequence + index, entity, id }));
  const changes = allChanges.map((change, index) => {
    const changeSequence = firstSequence + removals.length + index;
    return { ...change, stamp: { changeSequence, changedAt: now, searchText: getSearchText(change) } };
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
