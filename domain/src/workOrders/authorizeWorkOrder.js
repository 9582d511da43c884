import { createForbiddenError, createRequiredError } from '../errors/DomainError.js';
import { diffAssignees } from './assignees.js';
import { assertNotReadOnly, assertParticipant } from './workOrderAccess.js';
import { ACTIVE_STATUSES, isOpen, isReadOnly } from './workOrderValues.js';

const REOPENED_STATUSES = [...ACTIVE_STATUSES, 'completed'];

/** Compares with the list that the technician saw, so that an offline join survives other assignments. */
function authorizeOwnAssignment({ actor, mutation, row, previousRow }) {
  const baseIds = mutation.baseFields?.assigneeIds;
  const previousIds = previousRow && Array.isArray(baseIds) ? baseIds : (previousRow?.assigneeIds ?? []);
  const { addedIds, removedIds } = diffAssignees(previousIds, row.assigneeIds);
  if ([...addedIds, ...removedIds].every((id) => id === actor.id)) return;
  throw createForbiddenError(actor, 'assign or unassign other users', 'assigneeIds');
}

function isJoining({ actor, fields, previousRow }) {
  return actor.role === 'technician' && isOpen(previousRow) && Boolean(fields.assigneeIds?.includes(actor.id));
}

/**
 * A write to a closed or cancelled work order passes only as an admin's reopening with a reason.
 * A status change that was queued before the writer saw the work order closed is not a reopening.
 */
function authorizeReopening({ actor, mutation, fields, previousRow }) {
  const isAdmin = actor.role === 'admin';
  const wasSeenReadOnly = isReadOnly({ status: mutation.baseFields?.status ?? previousRow.status });
  const isReopening = wasSeenReadOnly && REOPENED_STATUSES.includes(fields.status) && (isAdmin || fields.statusReason);
  if (!isReopening) assertNotReadOnly(previousRow);
  if (!isAdmin) throw createForbiddenError(actor, 'reopen a work order', 'status');
  if (!fields.statusReason) throw createRequiredError('statusReason');
}

function authorizeStatus({ actor, row, previousRow }) {
  const isClosingDenied = row.status === 'closed' && actor.role !== 'admin';
  const isSubcontractorDenied = actor.role === 'subcontractor' && (row.status === 'cancelled' || !isOpen(previousRow));
  if (isClosingDenied || isSubcontractorDenied) {
    throw createForbiddenError(actor, `change status from ${previousRow.status} to ${row.status}`, 'status');
  }
}

export function authorizeWorkOrder(change) {
  const { actor, fields, previousRow } = change;
  if (actor.role === 'portal' && (fields.customerId ?? actor.customerId) !== actor.customerId) {
    throw createForbiddenError(actor, "create another customer's work order", 'customerId');
  }
  if (previousRow) {
    if (!isJoining(change)) assertParticipant(actor, previousRow);
    if (isReadOnly(previousRow)) authorizeReopening(change);
    if (change.hasChanged('status')) authorizeStatus(change);
  }
  if (actor.role === 'technician' && fields.assigneeIds) authorizeOwnAssignment(change);
}
