import { WORK_ORDER_CONTEXT_FIELDS } from '@wrenchbook/domain/sync/syncScope.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';

/** Adds to `changes` the deletion of rows that the device held only for work orders that no longer need them. */
export function dropOrphanedRows(changes, rowCache, role) {
  const listRows = (entity, filter = {}) => changes.overlayRows(entity, filter, rowCache.listRows(entity, filter));

  function deleteUnreferencedRows(entity, rows, field, keptValues) {
    const keptSet = new Set(keptValues);
    for (const row of rows) {
      if (!keptSet.has(row[field])) changes.setRow(entity, row.id, null);
    }
  }

  if (role === 'technician') {
    const equipmentIds = listRows('workOrder')
      .filter(isOpen)
      .map((workOrder) => workOrder.equipmentId);
    deleteUnreferencedRows('equipmentHistory', listRows('equipmentHistory'), 'id', equipmentIds);
  }

  if (role === 'subcontractor') {
    const listNamedIds = (field) => listRows('workOrder').map((workOrder) => workOrder[field]);
    for (const [entity, field] of Object.entries(WORK_ORDER_CONTEXT_FIELDS)) {
      deleteUnreferencedRows(entity, listRows(entity), 'id', listNamedIds(field));
    }
    deleteUnreferencedRows(
      'attachment',
      listRows('attachment', { ownerType: 'equipment' }),
      'ownerId',
      listNamedIds('equipmentId'),
    );
  }
}
