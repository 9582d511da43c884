import { buildApp } from './buildApp.js';
import { closeContext } from './createContext.js';
import { startJobs } from './jobs/startJobs.js';
import { migrateDatabase } from './repositories/migrateDatabase.js';

/** Migrates the database, then serves HTTP and runs jobs. `stop` waits for running requests and jobs. */
export async function startServer(context) {
  await migrateDatabase(context);
  const app = await buildApp(context);
  const url = await app.listen({ host: context.config.host, port: context.config.port });
  const jobs = startJobs(context);

  async function stop() {
    await app.close();
    await jobs.stop();
    await closeContext(context);
  }

  return { url, stop };
}
