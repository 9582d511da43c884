import { waitUntil } from './waitUntil.js';

/** Resolves once the job queue of `pool`'s database is empty, so every enqueued mail has reached the SMTP server. */
export function waitForQueuedJobs(pool) {
  return waitUntil(async () => (await pool.query('SELECT FROM graphile_worker.jobs LIMIT 1')).rowCount === 0);
}
