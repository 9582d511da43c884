import { serializeHours, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';

const HISTORY_LENGTH = 5;

function summarizeWorkOrder(snapshot, { id, number, description, type, status, assigneeIds, completedAt }) {
  const laborEntries = snapshot.listRows('laborEntry', { workOrderId: id });
  const partUsages = snapshot.listRows('partUsage', { workOrderId: id }).sort(compareByCreation);
  const workedHours = serializeHours(sumDecimals(laborEntries.map((entry) => entry.workedHours ?? 0)));
  return {
    id,
    number,
    description,
    type,
    status,
    assigneeIds,
    completedAt,
    workedHours: laborEntries.length > 0 ? workedHours : null,
    workPerformed: laborEntries.map((entry) => entry.description).filter(Boolean),
    parts: partUsages.map(({ partName, partUnit, quantity }) => ({ partName, partUnit, quantity })),
  };
}

/** Returns `[{ id, workOrders }]`: the last finished work orders of the equipment on the open ones of `workOrders`. */
export function listEquipmentHistories(snapshot, workOrders) {
  const equipmentIds = new Set(workOrders.filter(isOpen).map((workOrder) => workOrder.equipmentId));
  return [...equipmentIds].filter(Boolean).map((equipmentId) => ({
    id: equipmentId,
    workOrders: snapshot
      .listRows('workOrder', { equipmentId })
      .filter((workOrder) => workOrder.completedAt)
      .sort((first, second) => second.completedAt.localeCompare(first.completedAt))
      .slice(0, HISTORY_LENGTH)
      .map((workOrder) => summarizeWorkOrder(snapshot, workOrder)),
  }));
}
