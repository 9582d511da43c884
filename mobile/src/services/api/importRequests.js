import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { MAX_IMPORT_BYTES } from '@wrenchbook/domain/imports/importLimits.js';
import { isConnectionError } from './apiErrors.js';

export const IMPORT_POLL_INTERVAL_MS = 1000;
const MAX_IDLE_POLL_COUNT = 30;

/** Returns `{ processedCount, rowCount, result }`, or null until the server has read the file. */
export async function findImportRun(api, importId) {
  try {
    return await api.get(`/api/v1/import-runs/${importId}`);
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}

/** Returns the result of an import that the server is still running, or null when it has none or makes no progress. */
async function waitForImportResult(api, importId) {
  let idlePollCount = 0;
  let processedCount = null;
  while (idlePollCount < MAX_IDLE_POLL_COUNT) {
    const importRun = await findImportRun(api, importId);
    if (!importRun) return null;
    if (importRun.result) return importRun.result;
    idlePollCount = importRun.processedCount === processedCount ? idlePollCount + 1 : 0;
    processedCount = importRun.processedCount;
    await new Promise((resolve) => setTimeout(resolve, IMPORT_POLL_INTERVAL_MS));
  }
  return null;
}

/** Uploads `file`, a picked document, and returns the import's result, also when the response to the upload is lost. */
export async function sendImport({ api, files }, { collection, file, choices = {}, isDryRun, importId }) {
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    throw new DomainError('file_too_large', `sizeBytes ${file.sizeBytes} exceeds ${MAX_IMPORT_BYTES}`, {
      details: { cause: 'tooLarge' },
    });
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(choices)) form.append(name, JSON.stringify(value));
  await files.appendFile(form, { uri: file.uri, name: file.fileName, type: file.mime });
  try {
    return await api.upload(`/api/v1/imports/${collection}`, form, { params: { dryRun: isDryRun, importId } });
  } catch (error) {
    const result = isConnectionError(error) && (await waitForImportResult(api, importId));
    if (!result) throw error;
    return result;
  }
}
