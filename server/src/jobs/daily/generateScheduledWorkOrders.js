import { findDueDateAfter, findDueDateFrom } from '@wrenchbook/domain/maintenance/dueDates.js';
import { applyMutation } from '@wrenchbook/domain/mutations/applyMutation.js';
import { addCalendarDays } from '@wrenchbook/domain/values/dates.js';
import { listDueScheduleIds, listGeneratedDueDates } from '../../repositories/dailyJobQueries.js';
import { prefetchReferences } from '../../services/notifications/prefetchReferences.js';
import { prefetchRows } from '../../services/writes/prefetchRows.js';
import { buildScheduleMutations } from './buildScheduleMutations.js';
import { processInBatches } from './processInBatches.js';

/** Bounds how long a transaction holds the lock when checklists are long or many dates are due. */
const MAX_MUTATIONS_PER_TRANSACTION = 150;

async function isArchived({ unitOfWork }, schedule) {
  const equipment = await unitOfWork.getRow('equipment', schedule.equipmentId);
  const customer = await unitOfWork.getRow('customer', equipment.customerId);
  return Boolean(equipment.archivedAt || customer?.archivedAt);
}

/** Dates that pass while equipment or its customer is archived get no work order when it is restored. */
function skipPastDueDates({ unitOfWork }, schedule, today) {
  if (schedule.nextDue >= today) return;
  unitOfWork.updateRow('maintenanceSchedule', schedule, { nextDue: findDueDateFrom(schedule, today) });
}

/** Reads the schedules again under the lock, since a user or another server may have changed them. */
async function loadActiveSchedules(transaction, scheduleIds) {
  await transaction.source.prefetchRows('maintenanceSchedule', scheduleIds);
  const rows = scheduleIds.map((id) => transaction.source.getCachedRow('maintenanceSchedule', id));
  const schedules = rows.filter((schedule) => schedule?.active);
  const equipmentRows = await prefetchReferences(transaction, schedules, 'equipment');
  const customerIds = (await prefetchReferences(transaction, equipmentRows, 'customer')).map(({ id }) => id);
  await transaction.source.prefetchLists('contact', 'customerId', customerIds);
  await prefetchReferences(transaction, schedules, 'checklistTemplate', 'templateId');
  await prefetchReferences(transaction, schedules, 'user', 'assigneeIds');
  return schedules;
}

/** Advances `schedule` and appends its work orders to `mutations`. Returns false when due dates remain. */
async function advanceSchedule(transaction, schedule, { today, generatedDueDates, mutations }) {
  const lastDueDate = addCalendarDays(today, schedule.leadDays);
  const isGenerated = (date) => generatedDueDates.some((row) => row.scheduleId === schedule.id && row.dueDate === date);

  let { nextDue } = schedule;
  while (nextDue <= lastDueDate && mutations.length < MAX_MUTATIONS_PER_TRANSACTION) {
    if (!isGenerated(nextDue)) mutations.push(...(await buildScheduleMutations(transaction, schedule, nextDue)));
    nextDue = findDueDateAfter(schedule, nextDue);
  }
  transaction.unitOfWork.updateRow('maintenanceSchedule', schedule, { nextDue });
  return nextDue > lastDueDate;
}

async function generateBatch(transaction, scheduleIds, today) {
  const { db, source, unitOfWork, actor, now } = transaction;
  const schedules = await loadActiveSchedules(transaction, scheduleIds);
  const generatedDueDates = await listGeneratedDueDates(db, actor.companyId, schedules);

  const mutations = [];
  const remainingIds = [];
  for (const schedule of schedules) {
    if (await isArchived(transaction, schedule)) {
      skipPastDueDates(transaction, schedule, today);
      continue;
    }
    const isFinished = await advanceSchedule(transaction, schedule, { today, generatedDueDates, mutations });
    if (!isFinished) remainingIds.push(schedule.id);
  }

  await prefetchRows(source, mutations);
  for (const mutation of mutations) await applyMutation(unitOfWork, mutation, { actor, now });
  return remainingIds;
}

/** Creates one work order for each due date with `nextDue - leadDays <= today`, and advances `nextDue`. */
export async function generateScheduledWorkOrders(context, run) {
  const scheduleIds = await listDueScheduleIds(context.pool, run.companyId, run.today);
  await processInBatches(context, run, scheduleIds, (transaction, ids) => generateBatch(transaction, ids, run.today));
}
