import { WORK_ORDER_CHILD_ENTITIES } from '@wrenchbook/domain/entities.js';

/** Adds to the buffer `changes` the deletion of each child row that `rowCache` has for the work order. */
export function deleteChildren(changes, rowCache, workOrderId) {
  for (const entity of WORK_ORDER_CHILD_ENTITIES) {
    for (const row of rowCache.listRows(entity, { workOrderId })) changes.setRow(entity, row.id, null);
  }
}
