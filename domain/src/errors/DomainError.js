import { ERROR_STATUSES } from './errorCatalog.js';

/** An expected failure, identified by a code from the error catalog. */
export class DomainError extends Error {
  constructor(code, message, { field, details } = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.field = field;
    this.details = details;
  }

  toJSON() {
    return { status: this.status, code: this.code, message: this.message, field: this.field, details: this.details };
  }
}

/** `rule` and `limits` let the app show a translated message under the field. */
export function createValidationError(field, rule, message, limits = {}) {
  return new DomainError('validation_failed', `${field} ${message}`, { field, details: { rule, ...limits } });
}

export function createRequiredError(field) {
  return createValidationError(field, 'required', 'is required');
}

export function createNotFoundError(entity, rowId) {
  return new DomainError('not_found', `${entity} ${rowId} does not exist`, { details: { entity, rowId } });
}

export function createForbiddenError(actor, operation, field) {
  return new DomainError('forbidden', `role ${actor.role} may not ${operation}`, { field });
}
