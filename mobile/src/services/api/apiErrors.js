import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const RETRYABLE_STATUSES = [401, 408, 429];
const DOWNLOAD_ERROR_CODES = {
  400: 'validation_failed',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
  500: 'internal_error',
};

export function createUnreachableError(message) {
  return new DomainError('server_unreachable', message);
}

/** Converts an axios error. An answer that is not the server's own, such as a proxy's page, counts as unreachable. */
export function convertHttpError(httpError) {
  const { response, code, message } = httpError;
  const error = response?.data?.error;
  if (error?.code) return Object.assign(new DomainError(error.code, error.message, error), { status: response.status });
  if (response?.status === 413) return new DomainError('request_too_large', message);
  return TIMEOUT_CODES.includes(code) ? new DomainError('request_timeout', message) : createUnreachableError(message);
}

/** Converts an error of `files.downloadFile`, which has the response's `status` but not its body. */
export function convertDownloadError(error) {
  if (error instanceof DomainError) return error;
  const code = DOWNLOAD_ERROR_CODES[error.status];
  return code ? new DomainError(code, error.message) : createUnreachableError(error.message);
}

/** True when the server refused the request itself, so that sending it again unchanged would fail again. */
export function isRejection(error) {
  return error.status >= 400 && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status);
}

export function isConnectionError(error) {
  return ['server_unreachable', 'request_timeout'].includes(error.code);
}
