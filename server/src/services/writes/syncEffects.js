import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { diffAssignees } from '@wrenchbook/domain/workOrders/assignees.js';

// What a transaction's changes, `[{ entity, id, row, previousRow }]`, mean for later pulls.

function getParentWorkOrderId({ entity, row, previousRow }) {
  return getEntityDefinition(entity).isWorkOrderChild ? (row ?? previousRow).workOrderId : null;
}

function haveReadersChanged({ entity, row, previousRow }) {
  if (!row || !previousRow) return false;
  return getEntityDefinition(entity).visibilityFields.some((field) => row[field] !== previousRow[field]);
}

/** Returns the unchanged rows that devices must receive again because of `changes`. */
export async function listResentRows({ unitOfWork }, changes) {
  const resentRows = new Map();

  async function resendRow(entity, id) {
    if (!id || unitOfWork.changes.hasRow(entity, id)) return;
    const row = await unitOfWork.getRow(entity, id);
    resentRows.set(`${entity}:${id}`, { entity, id, row, previousRow: row });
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
      await resendRow('attachment', attachment.id);
    }
  }
  return [...resentRows.values()];
}

function hasLeftDeviceScope({ entity, row, previousRow }) {
  if (entity !== 'workOrder' || !previousRow) return false;
  const { removedIds } = diffAssignees(previousRow.assigneeIds, row.assigneeIds);
  return removedIds.length > 0 || row.customerId !== previousRow.customerId;
}

/** Returns the changes that need a removal. It precedes the row's own sequence value, so readers get the row back. */
export function listRemovedRows(changes) {
  const idsWithNewReaders = new Set(changes.filter(haveReadersChanged).map((change) => change.id));
  const hasNewReaders = ({ id, row }) => idsWithNewReaders.has(id) || idsWithNewReaders.has(row.ownerId);
  return changes
    .filter((change) => getEntityDefinition(change.entity).isSynced && !getParentWorkOrderId(change))
    .filter((change) => !change.row || hasNewReaders(change) || hasLeftDeviceScope(change));
}

/** Returns `changes` with the entities of each work order's changed children added to its `childEntities`. */
export function addChildEntities(changes) {
  const changesByParentId = groupBy(changes, getParentWorkOrderId);
  return changes.map((change) => {
    if (change.entity !== 'workOrder') return change;
    const storedEntities = change.previousRow?.childEntities ?? [];
    const changedEntities = (changesByParentId.get(change.id) ?? []).map((child) => child.entity);
    const childEntities = [...new Set([...storedEntities, ...changedEntities])];
    return { ...change, row: { ...change.row, childEntities } };
  });
}
