import { buildApp } from './buildApp.js';
import { closeContext } from './createContext.js';
import { startWorker } from './jobs/startWorker.js';
import { migrateDatabase } from './repositories/migrateDatabase.js';

/** Migrates the database, then serves HTTP and runs jobs. `stop` waits for running requests and jobs. */
export async function startServer(context) {
  await migrateDatabase(context);
  const app = await buildApp(context);
  const url = await app.listen({ host: context.config.host, port: context.config.port });
  const worker = await startWorker(context);

  async function stop() {
    await app.close();
    await worker.stop();
    await closeContext(context);
  }

  return { url, stop };
}
