import pino from 'pino';
import { createFileStore } from './adapters/createFileStore.js';
import { createMailer } from './adapters/createMailer.js';
import { createWorkerThread } from './adapters/createWorkerThread.js';
import { createPool } from './repositories/createPool.js';
import { createSessionLoader } from './repositories/sessions.js';

const PDF_THREAD_URL = new URL('services/documents/pdfThread.js', import.meta.url);

/** Creates the dependencies that every service takes as its first argument. `getNow` returns an ISO instant. */
export function createContext(config, { getNow = () => new Date().toISOString() } = {}) {
  const logger = pino({
    level: config.logLevel,
    serializers: {
      // The query string can hold a link token, and a database error's other properties can hold row values.
      req: (request) => ({ method: request.method, path: request.url.split('?')[0] }),
      err: (error) => ({ code: error.code, stack: error.stack }),
    },
  });

  const pool = createPool(config.databaseUrl, logger);

  return {
    config,
    logger,
    getNow,
    pool,
    sessionLoader: createSessionLoader(pool),
    mailer: createMailer(config),
    fileStore: createFileStore(config),
    pdfThread: createWorkerThread(PDF_THREAD_URL, { timeoutMs: 30_000 }),
  };
}

export async function closeContext({ pool, mailer, pdfThread }) {
  await pdfThread.close();
  mailer.close();
  await pool.end();
}
