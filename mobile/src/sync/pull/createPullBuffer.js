import { WORK_ORDER_CHILD_ENTITIES } from '@wrenchbook/domain/entities.js';
import { createChangeBuffer } from '@wrenchbook/domain/mutations/createChangeBuffer.js';
import { deleteChildren } from '../cache/deleteChildren.js';

/** Collects the pages of one pull. A work order arrives whole, so its latest page replaces all of its children. */
export function createPullBuffer() {
  const topLevelChanges = createChangeBuffer();
  const rowsByWorkOrder = new Map();

  function addPage({ changes, deletions = {} }) {
    for (const [entity, ids] of Object.entries(deletions)) {
      for (const id of ids) topLevelChanges.setRow(entity, id, null);
    }
    const { workOrder: workOrders = [], ...otherChanges } = changes;
    for (const row of workOrders) rowsByWorkOrder.set(row.id, [{ entity: 'workOrder', row }]);

    for (const [entity, rows] of Object.entries(otherChanges)) {
      const isChildEntity = WORK_ORDER_CHILD_ENTITIES.includes(entity);
      for (const row of rows) {
        if (isChildEntity && row.workOrderId) rowsByWorkOrder.get(row.workOrderId).push({ entity, row });
        else topLevelChanges.setRow(entity, row.id, row);
      }
    }
  }

  /** Returns the ids of the buffered work orders that `rowCache` lacks. */
  function listNewWorkOrderIds(rowCache) {
    return [...rowsByWorkOrder.keys()].filter((id) => !rowCache.getRow('workOrder', id));
  }

  function dropWorkOrder(id) {
    rowsByWorkOrder.set(id, []);
    topLevelChanges.setRow('workOrder', id, null);
  }

  /** Ends the pull: returns the change buffer that turns `rowCache` into the pulled state. */
  function buildChanges(rowCache) {
    for (const [workOrderId, rows] of rowsByWorkOrder) {
      if (rowCache.getRow('workOrder', workOrderId)) deleteChildren(topLevelChanges, rowCache, workOrderId);
      for (const { entity, row } of rows) topLevelChanges.setRow(entity, row.id, row);
    }
    return topLevelChanges;
  }

  return { addPage, listNewWorkOrderIds, dropWorkOrder, buildChanges };
}
