import { getEntityDefinition } from '../entities.js';
import { createForbiddenError, DomainError } from '../errors/DomainError.js';

/** Whether `role` may ever run `action` on `entity`, and on `field` when given. Rules may still refuse a row. */
export function canWrite(role, entity, action, field) {
  const access = getEntityDefinition(entity).writeAccess[role]?.[action];
  if (!access) return false;
  return field === undefined || access === true || access.includes(field);
}

export function assertActionAccess(actor, { entity, action }) {
  if (actor.isReadOnly) throw new DomainError('forbidden', `a read-only API key may not ${action} ${entity}`);
  if (actor.apiKeyId && entity === 'user') throw new DomainError('forbidden', `an API key may not ${action} user`);
  if (!canWrite(actor.role, entity, action)) throw createForbiddenError(actor, `${action} ${entity}`);
}

export function assertWriteAccess(actor, mutation) {
  const { entity, action, fields } = mutation;
  assertActionAccess(actor, mutation);
  if (action === 'create' && getEntityDefinition(entity).isServerCreated && !mutation.assignedFields) {
    throw new DomainError('forbidden', `${entity} rows are created through their own endpoint`);
  }
  const deniedField = Object.keys(fields).find((field) => !canWrite(actor.role, entity, action, field));
  if (deniedField) throw createForbiddenError(actor, `write ${entity}.${deniedField}`, deniedField);
}
