import { refreshPartDemand } from '../inventory/partDemand.js';
import { rechargeHoursBanks, restampLaborRates } from '../labor/laborPricing.js';
import { stopRunningTimers } from '../labor/timers.js';
import { diffAssignees } from './assignees.js';
import { recordEvent } from './workOrderEvent.js';
import { ACTIVE_STATUSES, isOpen } from './workOrderValues.js';

const FIELDS_WITH_OWN_EVENT = ['status', 'statusReason', 'assigneeIds'];

async function removeFutureVisits({ unitOfWork, now }, filter) {
  for (const visit of await unitOfWork.listRows('visit', filter)) {
    if (visit.startsAt > now) unitOfWork.deleteRow('visit', visit.id);
  }
}

async function applyAssigneeEffects(change) {
  const { row, previousRow } = change;
  const { addedIds, removedIds } = diffAssignees(previousRow?.assigneeIds ?? [], row.assigneeIds);
  if (addedIds.length > 0) recordEvent(change, row.id, 'assigned', { userIds: addedIds });
  if (removedIds.length > 0) recordEvent(change, row.id, 'unassigned', { userIds: removedIds });
  for (const technicianId of removedIds) {
    await stopRunningTimers(change, { workOrderId: row.id, technicianId });
    await removeFutureVisits(change, { workOrderId: row.id, technicianId });
  }
}

async function applyStatusEffects(change) {
  const { unitOfWork, row, previousRow } = change;
  const from = previousRow.status;
  const to = row.status;
  if (from === to || (ACTIVE_STATUSES.includes(from) && ACTIVE_STATUSES.includes(to))) return;

  recordEvent(change, row.id, 'status_changed', { from, to, reason: row.statusReason });
  if (!isOpen(row)) await stopRunningTimers(change, { workOrderId: row.id });
  if (to === 'cancelled') await removeFutureVisits(change, { workOrderId: row.id });
  if (isOpen(row) !== isOpen(previousRow)) await refreshPartDemand(unitOfWork, row.id);
}

async function applyEditEffects(change) {
  const { unitOfWork, fields, row, hasChanged } = change;
  const editedFields = Object.keys(fields).filter((name) => !FIELDS_WITH_OWN_EVENT.includes(name) && hasChanged(name));
  if (editedFields.length > 0) recordEvent(change, row.id, 'edited', { fields: editedFields });
  if (hasChanged('type', 'customerId')) await restampLaborRates(unitOfWork, row);
  if (hasChanged('useHoursBank', 'laborBillingType', 'customerId')) await rechargeHoursBanks(unitOfWork, row);
}

export async function applyWorkOrderEffects(change) {
  if (change.action === 'create') {
    recordEvent(change, change.row.id, 'created');
  } else {
    await applyStatusEffects(change);
    await applyEditEffects(change);
  }
  await applyAssigneeEffects(change);
}
