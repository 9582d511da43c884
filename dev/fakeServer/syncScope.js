import { ENTITY_DEFINITIONS, WORK_ORDER_CHILD_ENTITIES } from '@wrenchbook/domain/entities.js';
import { serializeRow } from '@wrenchbook/domain/mutations/serializeRow.js';
import { RECENT_WORK_ORDER_DAYS, WORK_ORDER_CONTEXT_FIELDS } from '@wrenchbook/domain/sync/syncScope.js';
import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { isParticipant } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { isReadOnly } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { listEquipmentHistories } from './listEquipmentHistories.js';
import { canReadRow } from './rowPolicies.js';

// An entry is `{ entity, row }`, with the row as the actor may see it.

const TOP_LEVEL_ENTITIES = ENTITY_DEFINITIONS.filter(({ isSynced, isWorkOrderChild }) => isSynced && !isWorkOrderChild)
  .map((definition) => definition.name)
  .filter((entity) => entity !== 'workOrder');

function listEntries(snapshot, actor, entity, filter) {
  return snapshot
    .listRows(entity, filter)
    .filter((row) => canReadRow(snapshot, actor, entity, row))
    .map((row) => ({ entity, row: serializeRow(entity, row, actor.role) }));
}

function listContextEntries(snapshot, actor, workOrder) {
  return [
    ...Object.entries(WORK_ORDER_CONTEXT_FIELDS).flatMap(([entity, field]) =>
      listEntries(snapshot, actor, entity, { id: workOrder[field] }),
    ),
    ...listEntries(snapshot, actor, 'attachment', { ownerId: workOrder.equipmentId }),
  ];
}

/** Returns the entries of a whole work order: itself, its children and, for a subcontractor, the rows that it names. */
export function listWorkOrderEntries(snapshot, actor, workOrder) {
  return [
    ...listEntries(snapshot, actor, 'workOrder', { id: workOrder.id }),
    ...WORK_ORDER_CHILD_ENTITIES.flatMap((entity) =>
      listEntries(snapshot, actor, entity, { workOrderId: workOrder.id }),
    ),
    ...(actor.role === 'subcontractor' ? listContextEntries(snapshot, actor, workOrder) : []),
  ];
}

export function listWorkOrdersInScope(snapshot, actor) {
  const cutoffDate = new Date(Date.now() - RECENT_WORK_ORDER_DAYS * MS_PER_DAY).toISOString().slice(0, 10);
  const isRecent = (workOrder) => !isReadOnly(workOrder) || workOrder.updatedAt >= cutoffDate;
  return snapshot.listRows('workOrder').filter((workOrder) => isParticipant(actor, workOrder) && isRecent(workOrder));
}

/** Returns what a device of `actor` holds, as a Map of groups of entries that sync together, keyed by their first. */
export function collectScope(snapshot, actor) {
  const workOrders = listWorkOrdersInScope(snapshot, actor);
  const histories = actor.role === 'technician' ? listEquipmentHistories(snapshot, workOrders) : [];
  const singleEntries = [
    ...TOP_LEVEL_ENTITIES.flatMap((entity) => listEntries(snapshot, actor, entity)),
    ...listEntries(snapshot, actor, 'attachment', { workOrderId: null }),
    ...histories.map((row) => ({ entity: 'equipmentHistory', row })),
  ];
  const groups = [
    ...singleEntries.map((entry) => [entry]),
    ...workOrders.map((workOrder) => listWorkOrderEntries(snapshot, actor, workOrder)),
  ];
  return new Map(groups.map((entries) => [getEntryKey(entries[0]), entries]));
}

export function getEntryKey({ entity, row }) {
  return `${entity}:${row.id}`;
}
