import { createRequiredError } from '../errors/DomainError.js';
import { chargeHoursBank, refundHoursBank } from '../hoursBanks/hoursBankCharges.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { refreshActiveStatus } from '../workOrders/activeStatus.js';
import { assertAssignable } from '../workOrders/assignees.js';
import { assertOwnRow, authorizeWorkOrderChild } from '../workOrders/workOrderAccess.js';
import { recordEvent } from '../workOrders/workOrderEvent.js';
import { calculateWorkedHours } from './laborHours.js';
import { findHourlyRate } from './laborPricing.js';
import { clampEndTime, stopTimer } from './timers.js';

const timeFields = {
  workOrderId: types.defineReference('workOrder').required(),
  technicianId: types.defineReference('user'),
  startedAt: types.instant,
  endedAt: types.instant,
  billableHours: types.hours,
  description: types.longText,
};
const WORKER_FIELDS = [...Object.keys(timeFields), 'customFields'];
const WORKER_ACCESS = { create: WORKER_FIELDS, update: WORKER_FIELDS, delete: true };

async function authorize(change) {
  await authorizeWorkOrderChild(change);
  assertOwnRow(change, 'technicianId');
}

/**
 * Keeps one running timer per technician. Returns the end of the new entry: null when it stops the running one,
 * or the running one's start when the new entry arrived late and is older.
 */
async function startTimer(change, { technicianId, startedAt }) {
  await assertAssignable(change.unitOfWork, technicianId, 'technicianId');
  const [runningEntry] = await change.unitOfWork.listRows('laborEntry', { technicianId, endedAt: null });
  if (!runningEntry) return null;
  if (startedAt < runningEntry.startedAt) return runningEntry.startedAt;
  await stopTimer(change, runningEntry, startedAt);
  return null;
}

async function deriveEndTime(change, entry) {
  const { previousRow } = change;
  if (!previousRow) return entry.endedAt ?? startTimer(change, entry);
  if (previousRow.endedAt && !entry.endedAt) throw createRequiredError('endedAt');
  const isStopping = !previousRow.endedAt && entry.endedAt;
  return isStopping ? clampEndTime(entry, entry.endedAt) : entry.endedAt;
}

/** Billable hours follow the worked hours until someone sets them to another value. */
function deriveHours({ fields, previousRow }, entry) {
  if (!entry.endedAt) return {};
  const workedHours = calculateWorkedHours(entry.startedAt, entry.endedAt);
  const isFollowing = !('billableHours' in fields) && previousRow?.billableHours === previousRow?.workedHours;
  return { workedHours, billableHours: isFollowing ? workedHours : (entry.billableHours ?? workedHours) };
}

async function deriveFields(change) {
  const { unitOfWork, actor, row, previousRow } = change;
  const derived = {
    technicianId: row.technicianId ?? actor.id,
    startedAt: row.startedAt ?? previousRow?.startedAt ?? change.occurredAt,
  };
  if (!derived.technicianId) throw createRequiredError('technicianId');
  derived.endedAt = await deriveEndTime(change, { ...row, ...derived });
  Object.assign(derived, deriveHours(change, { ...row, ...derived }));

  const workOrder = await unitOfWork.getRow('workOrder', row.workOrderId);
  derived.rate = row.rate ?? (await findHourlyRate(unitOfWork, workOrder));
  if (!previousRow || change.hasChanged('startedAt', 'endedAt', 'billableHours')) {
    await refundHoursBank(unitOfWork, previousRow);
    derived.hoursBankId = await chargeHoursBank(unitOfWork, { ...row, ...derived }, workOrder);
  }
  return derived;
}

function getEventKind({ action, row, previousRow, hasChanged }) {
  if (action === 'delete') return 'labor_removed';
  if (action === 'create') return row.endedAt ? 'labor_added' : 'timer_started';
  if (!row.endedAt) return null;
  if (!previousRow.endedAt) return 'timer_stopped';
  return hasChanged('startedAt', 'endedAt', 'billableHours') ? 'labor_edited' : null;
}

async function applyEffects(change) {
  const { unitOfWork, action, row } = change;
  if (action === 'delete') await refundHoursBank(unitOfWork, row);
  if (action !== 'update') await refreshActiveStatus(unitOfWork, row.workOrderId);
  const eventKind = getEventKind(change);
  if (eventKind) recordEvent(change, row.workOrderId, eventKind, { hours: row.workedHours });
}

export const laborEntry = defineEntity({
  name: 'laborEntry',
  fields: { ...timeFields, rate: types.money },
  computedFields: { workedHours: types.hours, hoursBankId: types.defineReference('hoursBank') },
  createOnlyFields: ['workOrderId', 'technicianId'],
  // `endedAt` and the times of writes would reveal the worked hours, which the customer view leaves out.
  hiddenFields: {
    subcontractor: ['rate', 'hoursBankId'],
    portal: ['rate', 'workedHours', 'endedAt', 'createdAt', 'updatedAt'],
  },
  writeAccess: { technician: WORKER_ACCESS, subcontractor: WORKER_ACCESS },
  isWorkOrderChild: true,
  getSearchValues: (row) => [row.description],
  authorize,
  deriveFields,
  applyEffects,
});
