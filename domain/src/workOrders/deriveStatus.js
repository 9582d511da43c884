import { DomainError } from '../errors/DomainError.js';
import { deriveActiveStatus } from './activeStatus.js';
import { assertCompletable } from './completion.js';
import { ACTIVE_STATUSES, OPEN_STATUSES, READ_ONLY_STATUSES } from './workOrderValues.js';

const PREVIOUS_STATUSES = {
  on_hold: OPEN_STATUSES,
  cancelled: OPEN_STATUSES,
  completed: [...OPEN_STATUSES, ...READ_ONLY_STATUSES],
  closed: ['completed'],
};

function createTransitionError(from, to) {
  return new DomainError('invalid_status_transition', `status cannot change from ${from} to ${to}`, {
    field: 'status',
    details: { from, to },
  });
}

function deriveInitialStatus(workOrder) {
  if (!['new', 'assigned'].includes(workOrder.status)) throw createTransitionError('new', workOrder.status);
  return workOrder.assigneeIds.length > 0 ? 'assigned' : 'new';
}

/**
 * Returns the status of `row` after a create or an update. Asking for any active status resumes, sends back or
 * reopens the work order, and its assignees and labor decide which active status it gets.
 */
export async function deriveStatus({ unitOfWork, row, previousRow, hasChanged }) {
  if (!previousRow) return deriveInitialStatus(row);
  const from = previousRow.status;
  const to = row.status;

  if (ACTIVE_STATUSES.includes(to)) {
    return hasChanged('status', 'assigneeIds') ? deriveActiveStatus(unitOfWork, row) : to;
  }
  if (to === from) return to;
  if (!PREVIOUS_STATUSES[to].includes(from)) throw createTransitionError(from, to);
  if (to === 'completed' && from !== 'closed') await assertCompletable(unitOfWork, row);
  return to;
}
