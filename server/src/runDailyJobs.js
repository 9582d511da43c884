import { readConfig } from './config.js';
import { closeContext, createContext } from './createContext.js';
import { runDailyJobs } from './jobs/daily/runDailyJobs.js';
import { runQueuedJobs } from './jobs/worker.js';
import { migrateDatabase } from './repositories/migrateDatabase.js';

try {
  const context = createContext(readConfig(process.env));
  await migrateDatabase(context);
  const { errorCount } = await runDailyJobs(context);
  // The mail goes out even when no server is running.
  await runQueuedJobs(context);
  await closeContext(context);
  if (errorCount > 0) process.exitCode = 1;
} catch (error) {
  console.error(`The daily jobs could not run: ${error.message || error.code}`);
  process.exit(1);
}
