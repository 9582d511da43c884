import { createValidationError } from '@wrenchbook/domain/errors/DomainError.js';

/** Refuses a key of `values` that is not in `knownNames`, so that a misspelled option is never ignored. */
export function assertKnownNames(values, knownNames) {
  const unknownName = Object.keys(values).find((name) => !knownNames.includes(name));
  if (!unknownName) return;
  throw createValidationError(unknownName.slice(0, 100), 'invalid', `is not one of ${knownNames.join(', ')}`);
}
