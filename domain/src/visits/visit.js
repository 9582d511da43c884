import { createRequiredError, DomainError } from '../errors/DomainError.js';
import { defineEntity, FULL_ACCESS } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { addAssignee, assertAssignable } from '../workOrders/assignees.js';
import { assertOwnRow, authorizeWorkOrderChild } from '../workOrders/workOrderAccess.js';
import { recordEvent } from '../workOrders/workOrderEvent.js';

const BOOKING_FIELDS = ['technicianId', 'startsAt', 'endsAt'];
const EVENT_KINDS = { create: 'visit_booked', update: 'visit_moved', delete: 'visit_removed' };

async function authorize(change) {
  await authorizeWorkOrderChild(change);
  assertOwnRow(change, 'technicianId');
}

async function deriveFields({ unitOfWork, action, actor, row, hasChanged }) {
  const technicianId = row.technicianId ?? (action === 'create' ? actor.id : null);
  if (!technicianId) throw createRequiredError('technicianId');
  if (row.endsAt <= row.startsAt) {
    throw new DomainError('visit_end_before_start', `endsAt ${row.endsAt} is not after startsAt ${row.startsAt}`, {
      field: 'endsAt',
    });
  }
  if (hasChanged(...BOOKING_FIELDS)) await assertAssignable(unitOfWork, technicianId, 'technicianId');
  return { technicianId };
}

async function applyEffects(change) {
  const { action, row } = change;
  if (action === 'update' && !change.hasChanged(...BOOKING_FIELDS)) return;
  recordEvent(change, row.workOrderId, EVENT_KINDS[action], { userIds: [row.technicianId], startsAt: row.startsAt });
  if (action !== 'delete') await addAssignee(change, row.workOrderId, row.technicianId);
}

export const visit = defineEntity({
  name: 'visit',
  fields: {
    workOrderId: types.defineReference('workOrder').required(),
    technicianId: types.defineReference('user'),
    startsAt: types.instant.required(),
    endsAt: types.instant.required(),
  },
  createOnlyFields: ['workOrderId'],
  writeAccess: { technician: FULL_ACCESS },
  isWorkOrderChild: true,
  authorize,
  deriveFields,
  applyEffects,
});
