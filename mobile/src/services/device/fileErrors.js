import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';

const STATUS_PATTERN = /\bHTTP (\d{3})/;
const MIN_FREE_BYTES = 25 * 1024 * 1024;

export function createStorageError(error) {
  return new DomainError('storage_failed', `writing a file failed: ${error.message}`);
}

/**
 * expo-file-system reports an HTTP status only in its message, and a full disk in the device's language.
 * Returns an error with that `status`, or a storage error when `freeBytes` is low.
 */
export function normalizeDownloadError(error, freeBytes) {
  const match = STATUS_PATTERN.exec(error.message);
  if (match) return Object.assign(new Error(error.message), { status: Number(match[1]) });
  return freeBytes < MIN_FREE_BYTES ? createStorageError(error) : error;
}
