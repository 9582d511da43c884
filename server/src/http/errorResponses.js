import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { isConnectionError } from '../repositories/databaseErrors.js';

/** Converts any error of a request to a DomainError. Unexpected errors are logged and reveal nothing. */
export function toDomainError(error, request) {
  if (error instanceof DomainError) return error;
  if (error.statusCode === 413) return new DomainError('request_too_large', error.message);
  if (error.statusCode >= 400 && error.statusCode < 500) return new DomainError('validation_failed', error.message);

  request.log.error({ err: error }, 'request failed');
  if (isConnectionError(error)) return new DomainError('service_unavailable', 'the database is not reachable');
  return new DomainError('internal_error', `request ${request.id} failed unexpectedly`);
}

export function handleError(error, request, reply) {
  const { status, ...body } = toDomainError(error, request).toJSON();
  return reply.code(status).type('application/json').send({ error: body });
}

export function handleNotFound(request, reply) {
  const path = request.url.split('?')[0];
  return handleError(new DomainError('not_found', `no route matches ${request.method} ${path}`), request, reply);
}
