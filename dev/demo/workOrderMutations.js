import { buildChecklistMutations } from '@wrenchbook/domain/checklists/buildChecklistMutations.js';
import { addMinutes } from './createCalendar.js';
import { CONTACTS } from './data/customers.js';
import { buildEquipment } from './data/equipment.js';
import { CHECKLISTS } from './data/settings.js';
import { USERS } from './data/team.js';
import { buildDemoCreate, buildDemoUpdate, createStep } from './demoMutations.js';

/** Returns the keys of the customer, branch and primary contact that go with a work order's equipment. */
export function findSite(calendar, fields) {
  const { customerId, branchId } = buildEquipment(calendar)[fields.equipmentId] ?? fields;
  const isPrimaryContact = (key) => CONTACTS[key].customerId === customerId && CONTACTS[key].isPrimary;
  return { customerId, branchId, contactId: Object.keys(CONTACTS).find(isPrimaryContact) };
}

function buildTasks(key, checklistKey) {
  return buildChecklistMutations(CHECKLISTS[checklistKey], key).map(({ fields }, index) =>
    buildDemoCreate('workOrderTask', `${key}:${index}`, fields),
  );
}

function buildVisits(key, visits) {
  return visits.map(([technicianId, startsAt, minutes], index) =>
    buildDemoCreate('visit', `${key}:${index}`, {
      workOrderId: key,
      technicianId,
      startsAt,
      endsAt: addMinutes(startsAt, minutes),
    }),
  );
}

/**
 * Returns the step in which `createdBy` opens the work order `key`, with its `checklist`, its `plannedParts`
 * (quantities by part) and its `visits` (each `[technician, start, minutes]`). Other properties are its fields.
 */
export function buildOpeningStep(calendar, key, workOrder) {
  const { createdAt, createdBy = 'ruth', checklist, plannedParts = {}, visits = [], ...fields } = workOrder;
  const { contactId, ...site } = findSite(calendar, fields);
  const contact = USERS[createdBy].role === 'portal' ? {} : { contactId };

  return createStep(createdBy, createdAt, [
    buildDemoCreate('workOrder', key, { ...site, ...contact, ...fields }),
    ...(checklist ? buildTasks(key, checklist) : []),
    ...buildPlannedParts(key, plannedParts),
    ...buildVisits(key, visits),
  ]);
}

export function buildPlannedParts(key, quantities) {
  return Object.entries(quantities).map(([partId, qty]) =>
    buildDemoCreate('plannedPart', `${key}:${partId}`, { workOrderId: key, partId, qty }),
  );
}

export function buildPartUsages(key, technicianKey, quantities) {
  const warehouseId = USERS[technicianKey].defaultWarehouseId;
  return Object.entries(quantities).map(([partId, quantity]) =>
    buildDemoCreate('partUsage', `${key}:${partId}`, { workOrderId: key, partId, warehouseId, quantity }),
  );
}

/** Returns the step in which a technician logs `minutes` of work, at the instant when that work ends. */
export function buildLaborStep(key, technicianKey, { startedAt, minutes, ...fields }) {
  const endedAt = addMinutes(startedAt, minutes);
  return createStep(technicianKey, endedAt, [
    buildDemoCreate('laborEntry', `${key}:${technicianKey}`, { workOrderId: key, startedAt, endedAt, ...fields }),
  ]);
}

export function buildTaskTick(key, taskIndex) {
  return buildDemoUpdate('workOrderTask', `${key}:${taskIndex}`, { done: true });
}

export function buildStatusChange(key, status, statusReason) {
  return buildDemoUpdate('workOrder', key, { status, statusReason });
}
