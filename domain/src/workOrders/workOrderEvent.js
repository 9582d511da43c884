import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { WORKER_ROLES } from '../users/roles.js';
import { deriveId } from '../values/ids.js';

export const EVENT_KINDS = [
  'created',
  'edited',
  'assigned',
  'unassigned',
  'visit_booked',
  'visit_moved',
  'visit_removed',
  'timer_stopped',
  'timer_started',
  'labor_added',
  'labor_edited',
  'labor_removed',
  'part_added',
  'part_edited',
  'part_removed',
  'charge_added',
  'charge_edited',
  'charge_removed',
  'status_changed',
];

/** The append-only history of a work order. `createdBy` and `createdAt` say who acted and when. */
export const workOrderEvent = defineEntity({
  name: 'workOrderEvent',
  fields: {},
  computedFields: {
    workOrderId: types.defineReference('workOrder').required(),
    kind: types.defineEnum(EVENT_KINDS).required(),
    details: types.details,
  },
  readRoles: WORKER_ROLES,
  writeAccess: { office: {} },
  isWorkOrderChild: true,
});

/** Appends an event. Subcontractors read the history, so `details` must never hold a price. */
export function recordEvent({ unitOfWork, mutation }, workOrderId, kind, details = null) {
  let id = mutation.id;
  while (unitOfWork.changes.hasRow('workOrderEvent', id)) id = deriveId('event', id);
  unitOfWork.insertRow('workOrderEvent', { id, workOrderId, kind, details });
}
