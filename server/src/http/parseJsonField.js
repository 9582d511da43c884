import { createValidationError } from '@wrenchbook/domain/errors/DomainError.js';

/** Returns the value of the multipart field `name`, which holds JSON. A part of type application/json arrives parsed. */
export function parseJsonField(fields, name) {
  if (typeof fields[name] !== 'string') return fields[name];
  try {
    return JSON.parse(fields[name] || 'null');
  } catch {
    throw createValidationError(name, 'invalid', 'must be JSON');
  }
}
