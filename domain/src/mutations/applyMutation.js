import isEqual from 'fast-deep-equal';
import { mergeCustomFields } from '../customFields/customFieldValues.js';
import { getEntityDefinition } from '../entities.js';
import { createNotFoundError, createValidationError, DomainError } from '../errors/DomainError.js';
import { createRowWriter } from './createRowWriter.js';
import { createUnitOfWork } from './createUnitOfWork.js';
import { deleteWithDependents } from './deleteWithDependents.js';
import { detectConflicts } from './detectConflicts.js';
import { assertWriteAccess } from './writeAccess.js';

async function loadPreviousRow(unitOfWork, { entity, action, rowId }) {
  const row = await unitOfWork.getRow(entity, rowId);
  if (action === 'create' && row) throw new DomainError('already_exists', `${entity} ${rowId} already exists`);
  if (action !== 'create' && !row) throw createNotFoundError(entity, rowId);
  return row;
}

/**
 * Builds the argument of every rule:
 * - `previousRow` is the stored row, null in a create.
 * - `row` is the row with the mutation's `fields`; in `applyEffects` it also has the computed fields.
 *   In a delete it equals `previousRow`.
 * - `occurredAt` is when the user acted, by the device's clock, and never later than `now`.
 */
async function describeChange(source, definition, mutation, { actor, now }) {
  const { action, fields } = mutation;
  const occurredAt = mutation.occurredAt && mutation.occurredAt < now ? mutation.occurredAt : now;
  const unitOfWork = createRowWriter(createUnitOfWork(source), { actor, now, occurredAt });
  const previousRow = await loadPreviousRow(unitOfWork, mutation);
  const row = { ...(previousRow ?? definition.defaults), ...fields, ...mutation.assignedFields, id: mutation.rowId };
  const hasChanged = (...names) => names.some((name) => name in fields && !isEqual(fields[name], previousRow?.[name]));
  return { unitOfWork, mutation, action, fields, actor, now, occurredAt, previousRow, row, hasChanged };
}

async function writeRow(definition, change) {
  const { unitOfWork, previousRow, fields, mutation } = change;
  const immutableField = previousRow && definition.createOnlyFields.find((field) => change.hasChanged(field));
  if (immutableField) throw createValidationError(immutableField, 'invalid', 'cannot change after creation');

  const values = { ...fields, ...mutation.assignedFields };
  if (fields.customFields) values.customFields = await mergeCustomFields(change);
  const derivedFields = await definition.deriveFields?.({ ...change, row: { ...change.row, ...values } });

  if (previousRow) return unitOfWork.updateRow(definition.name, previousRow, { ...values, ...derivedFields });
  return unitOfWork.insertRow(definition.name, { ...values, ...derivedFields, id: mutation.rowId });
}

async function deleteRow(definition, change) {
  await definition.checkDelete?.(change);
  await deleteWithDependents(change.unitOfWork, definition, change.row.id);
  return change.row;
}

/**
 * Authorizes a validated `mutation` for `actor` and runs its entity's rules. The changes reach `unitOfWork` only
 * when every rule passes; otherwise a DomainError is thrown. Returns `{ row, previousRow, conflict }`.
 *
 * `actor` is `{ id, companyId, role, customerId, defaultWarehouseId }`; `id` is null for jobs and API keys.
 * Server code may add `mutation.assignedFields` to set computed fields; `validateMutation` never passes it on.
 */
export async function applyMutation(unitOfWork, mutation, { actor, now }) {
  const definition = getEntityDefinition(mutation.entity);
  assertWriteAccess(actor, mutation);

  const change = await describeChange(unitOfWork, definition, mutation, { actor, now });
  await definition.authorize?.(change);
  const row = await (mutation.action === 'delete' ? deleteRow(definition, change) : writeRow(definition, change));
  await definition.applyEffects?.({ ...change, row });

  for (const { entity, id, row: changedRow } of change.unitOfWork.changes.listChanges()) {
    unitOfWork.changes.setRow(entity, id, changedRow);
  }
  const { previousRow } = change;
  const conflict = mutation.action === 'update' ? detectConflicts(definition, previousRow, mutation, actor, row) : null;
  return { row, previousRow, conflict };
}
