import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { isDuplicateEmailError } from '../../repositories/databaseErrors.js';

/** Converts an error for which `isDataError` holds. Only the database sees other companies' email addresses. */
export function convertDataError(error) {
  if (isDuplicateEmailError(error)) {
    return new DomainError('duplicate_email', 'email is already used by an account on this server', { field: 'email' });
  }
  return new DomainError('validation_failed', `the database refused a value: ${error.constraint ?? error.code}`);
}
