import { chargeHoursBank } from '../hoursBanks/hoursBankCharges.js';
import { recordEvent } from '../workOrders/workOrderEvent.js';
import { calculateWorkedHours } from './laborHours.js';

/** Returns `instant`, or the start of `entry` when a wrong clock puts `instant` before it. */
export function clampEndTime(entry, instant) {
  return instant < entry.startedAt ? entry.startedAt : instant;
}

export async function stopTimer(change, entry, instant) {
  const { unitOfWork } = change;
  const endedAt = clampEndTime(entry, instant);
  const workedHours = calculateWorkedHours(entry.startedAt, endedAt);
  const fields = { endedAt, workedHours, billableHours: entry.billableHours ?? workedHours };
  const workOrder = await unitOfWork.getRow('workOrder', entry.workOrderId);
  const hoursBankId = workOrder && (await chargeHoursBank(unitOfWork, { ...entry, ...fields }, workOrder));

  unitOfWork.updateRow('laborEntry', entry, { ...fields, hoursBankId });
  recordEvent(change, entry.workOrderId, 'timer_stopped', { hours: workedHours });
}

/** A colleague's timer that began after an offline `change` ran until that change arrived, and keeps those hours. */
function getStopTime({ actor, occurredAt, now }, entry) {
  return entry.technicianId !== actor.id && entry.startedAt > occurredAt ? now : occurredAt;
}

/** Stops the running entries that match `filter`, at the time of `change`. */
export async function stopRunningTimers(change, filter) {
  for (const entry of await change.unitOfWork.listRows('laborEntry', { ...filter, endedAt: null })) {
    await stopTimer(change, entry, getStopTime(change, entry));
  }
}
