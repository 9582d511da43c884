import { Worker } from 'node:worker_threads';
import { createFileError } from './createFileError.js';

const WORKER_URL = new URL('workbookWorker.js', import.meta.url);
const MAX_HEAP_MB = 512;
const TIMEOUT_MS = 30_000;

/**
 * Returns `[{ name, rows: [{ rowNumber, values }] }]`. A small workbook can unpack to gigabytes, so it is read in a
 * thread with limits on memory and time.
 */
export function readWorkbookSheets(bytes) {
  return new Promise((resolve, reject) => {
    const worker = new Worker(WORKER_URL, {
      workerData: bytes,
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    });
    const timer = setTimeout(() => worker.terminate(), TIMEOUT_MS);
    worker.once('message', resolve);
    worker.once('error', (error) => {
      reject(createFileError(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? 'workbookTooLarge' : 'unreadableWorkbook'));
    });
    worker.once('exit', () => {
      clearTimeout(timer);
      reject(createFileError('workbookTooLarge'));
    });
  });
}
