import { OWNER_ENTITIES } from '@wrenchbook/domain/attachments/attachment.js';
import { createNotFoundError } from '@wrenchbook/domain/errors/DomainError.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { WORK_ORDER_CONTEXT_FIELDS } from '@wrenchbook/domain/sync/syncScope.js';
import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { isParticipant } from '@wrenchbook/domain/workOrders/workOrderAccess.js';

// These mirror the database's row policies; the contract tests compare the two.

function canReadCustomerData(snapshot, actor, entity, row) {
  if (actor.role === 'portal') return (entity === 'customer' ? row.id : row.customerId) === actor.customerId;
  const workOrders = snapshot.listRows('workOrder', { [WORK_ORDER_CONTEXT_FIELDS[entity]]: row.id });
  return workOrders.some((workOrder) => isParticipant(actor, workOrder));
}

function canReadAttachment(snapshot, actor, { ownerType, ownerId, isCustomerVisible }) {
  const ownerEntity = OWNER_ENTITIES[ownerType];
  if (!canReadRow(snapshot, actor, ownerEntity, snapshot.getRow(ownerEntity, ownerId))) return false;
  if (ownerType === 'company' || ownerType === 'article') return true;
  return actor.role === 'portal' ? isCustomerVisible : ownerType !== 'customer';
}

/** Whether `actor` may read `row`. Children of a work order, attachments aside, must be reached through it. */
export function canReadRow(snapshot, actor, entity, row) {
  if (!canRead(actor.role, entity)) return false;
  if (entity === 'notification') return row.userId === actor.id;
  if (isEmployee(actor.role)) return true;
  if (entity in WORK_ORDER_CONTEXT_FIELDS) return canReadCustomerData(snapshot, actor, entity, row);

  const isSubcontractor = actor.role === 'subcontractor';
  switch (entity) {
    case 'workOrder':
      return isParticipant(actor, row);
    case 'note':
      return isSubcontractor || row.isCustomerVisible;
    case 'attachment':
      return canReadAttachment(snapshot, actor, row);
    case 'user':
      return row.role !== 'portal' || row.customerId === actor.customerId;
    case 'article':
      return row.audience === 'everyone' || (row.audience === 'subcontractors' && isSubcontractor);
    case 'warehouse':
      return row.id === actor.defaultWarehouseId;
    case 'stock':
      return row.warehouseId === actor.defaultWarehouseId;
    case 'hoursBank':
      return row.customerId === actor.customerId;
    case 'hoursBankTopUp':
      return snapshot.getRow('hoursBank', row.hoursBankId).customerId === actor.customerId;
    default:
      return true;
  }
}

export function readRow(snapshot, actor, entity, id) {
  const row = snapshot.getRow(entity, id);
  if (!row || !canReadRow(snapshot, actor, entity, row)) throw createNotFoundError(entity, id);
  return row;
}
