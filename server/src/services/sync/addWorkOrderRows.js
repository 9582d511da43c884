import { WORK_ORDER_CHILD_ENTITIES } from '@wrenchbook/domain/entities.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { WORK_ORDER_CONTEXT_FIELDS } from '@wrenchbook/domain/sync/syncScope.js';
import { listRowsByIds } from '../../repositories/syncQueries.js';

/** Adds to `changes[entity]` those of `rows` that it lacks. An entity without rows gets no key. */
export function addRows(changes, entity, rows) {
  if (rows.length === 0) return;
  const presentRows = changes[entity] ?? [];
  const presentIds = new Set(presentRows.map((row) => row.id));
  changes[entity] = presentRows.concat(rows.filter((row) => !presentIds.has(row.id)));
}

/** Makes the work orders in `changes` whole: adds their children and, for a subcontractor, the rows that they name. */
export async function addWorkOrderRows(db, role, changes) {
  const listIds = (field) => [...new Set(changes.workOrder?.map((workOrder) => workOrder[field]))].filter(Boolean);
  const workOrderIds = listIds('id');

  for (const entity of WORK_ORDER_CHILD_ENTITIES.filter((name) => canRead(role, name))) {
    addRows(changes, entity, await listRowsByIds(db, role, entity, 'workOrderId', workOrderIds));
  }
  if (role !== 'subcontractor') return;
  for (const [entity, field] of Object.entries(WORK_ORDER_CONTEXT_FIELDS)) {
    addRows(changes, entity, await listRowsByIds(db, role, entity, 'id', listIds(field)));
  }
  addRows(changes, 'attachment', await listRowsByIds(db, role, 'attachment', 'ownerId', listIds('equipmentId')));
}
