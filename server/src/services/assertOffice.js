import { createForbiddenError } from '@wrenchbook/domain/errors/DomainError.js';
import { isOffice } from '@wrenchbook/domain/users/roles.js';

export function assertOffice(actor, operation) {
  if (!isOffice(actor.role)) throw createForbiddenError(actor, operation);
}
