import { createUnreachableError } from '../api/apiErrors.js';

/** Stores the server's `remoteSource` at `path` and returns its URI. */
export async function downloadFile(files, remoteSource, path) {
  try {
    return await files.downloadFile(remoteSource, path);
  } catch (error) {
    throw createUnreachableError(`downloading ${remoteSource.uri} failed: ${error.message}`);
  }
}
