import { buildApp } from './buildApp.js';
import { closeContext } from './createContext.js';
import { startJobs } from './jobs/startJobs.js';
import { migrateDatabase } from './repositories/migrateDatabase.js';

const IDLE_CONNECTION_CHECK_MS = 100;

/** A keep-alive connection that becomes idle after `close` began would otherwise stay open until its own timeout. */
async function closeApp(app) {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  await app.close().finally(() => clearInterval(timer));
}

/** Migrates the database, then serves HTTP and runs jobs. `stop` waits for running requests and jobs. */
export async function startServer(context) {
  await context.fileStore.prepareDirectory();
  await migrateDatabase(context);
  const app = await buildApp(context);
  const url = await app.listen({ host: context.config.host, port: context.config.port });
  const jobs = startJobs(context);

  async function stop() {
    await closeApp(app);
    await jobs.stop();
    await closeContext(context);
  }

  return { url, stop };
}
