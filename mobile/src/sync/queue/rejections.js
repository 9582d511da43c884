import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { createId } from '@wrenchbook/domain/values/ids.js';
import { canWorkOn } from '@wrenchbook/domain/workOrders/workOrderAccess.js';

const WORK_ORDER_ERROR_CODES = ['work_order_closed', 'not_assigned'];
const MISSING_ROW_ERROR_CODES = ['not_found', 'reference_not_found'];

/** True when the rejection lasts only until the office reopens the work order or assigns it back. */
export function isWorkOrderRejection(error) {
  return WORK_ORDER_ERROR_CODES.includes(error.code);
}

/**
 * True when `mutation` holds input that failed with `error` because its work order was closed or reassigned while the
 * form was open. It is queued all the same, so that it is kept like work that was done offline.
 */
export function isLateWork(error, { entity, action, fields }) {
  const isWorkOrderWrite = entity === 'workOrder' || getEntityDefinition(entity).isWorkOrderChild;
  if (!isWorkOrderWrite || action === 'delete' || fields.status) return false;
  return isWorkOrderRejection(error) || error.code === 'not_found';
}

/** True when the device's rows show that the cause of a rejection is gone. */
export function isCauseResolved(error, database) {
  const { entity, rowId, workOrderId } = error.details ?? {};
  if (MISSING_ROW_ERROR_CODES.includes(error.code)) return database.isSyncedRow(entity, rowId);
  if (!isWorkOrderRejection(error) || !database.isSyncedRow('workOrder', workOrderId)) return false;
  return canWorkOn(database.getActor(), database.getRow('workOrder', workOrderId));
}

/** Returns the entries that were rejected, directly or not, because the row that `entry` creates is missing. */
export function listDependentEntries(entry, rejectedEntries) {
  const entries = new Set([entry]);
  for (const { mutation } of entries) {
    if (mutation.action !== 'create') continue;
    for (const other of rejectedEntries) {
      if (other.error.details?.rowId === mutation.rowId) entries.add(other);
    }
  }
  return [...entries].slice(1);
}

function omitKeys(values, ...overridingValues) {
  const isOverridden = (key) => overridingValues.some((other) => other && key in other);
  return Object.fromEntries(Object.entries(values).filter(([key]) => !isOverridden(key)));
}

/** Returns the fields of a rejected update that `laterMutations` have not changed again. */
export function omitSupersededFields(mutation, laterMutations) {
  if (mutation.action !== 'update') return mutation.fields;
  const rowMutations = laterMutations.filter((later) => later.rowId === mutation.rowId);
  if (rowMutations.some((later) => later.action === 'delete')) return {};
  const laterFields = rowMutations.map((later) => later.fields);

  const fields = omitKeys(mutation.fields, ...laterFields);
  if (laterFields.some((later) => later.status)) delete fields.statusReason;
  for (const name of getEntityDefinition(mutation.entity).mergedFields) {
    const values = omitKeys(mutation.fields[name] ?? {}, ...laterFields.map((later) => later[name]));
    if (Object.keys(values).length > 0) fields[name] = values;
  }
  return fields;
}

/** A retry has a new id, because the server answers a known id with its recorded rejection. */
export function buildRetry(mutation, fields) {
  return { ...mutation, id: createId(), fields };
}
