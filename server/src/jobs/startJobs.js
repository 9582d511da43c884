import { setTimeout } from 'node:timers/promises';
import { MS_PER_HOUR } from '@wrenchbook/domain/values/dates.js';
import { indexPendingSearchEntries } from '../repositories/indexPendingSearchEntries.js';
import { unlockAbandonedJobs } from '../repositories/jobQueue.js';
import { runDailyJobs } from './daily/runDailyJobs.js';
import { runWorker } from './worker.js';

const WORKER_RESTART_DELAY_MS = 2000;
const SEARCH_INDEX_INTERVAL_MS = 30_000;
const UNLOCK_INTERVAL_MS = 60_000;
/** A queued job takes seconds, so an older lock belongs to a server that died. The queue itself waits 4 hours. */
const MAX_JOB_LOCK_MINUTES = 5;

/** Starts the worker and the periodic jobs. `stop` waits for the jobs and transactions that are running. */
export function startJobs(context) {
  const abortController = new AbortController();
  const { signal } = abortController;

  /** Runs `runTask` now, and again `delayMs` after each end or failure. */
  async function repeatTask(taskName, delayMs, runTask) {
    while (!signal.aborted) {
      await runTask().catch((error) => context.logger.error({ err: error }, `${taskName} failed`));
      // The timer rejects only when `signal` aborts, which also ends the loop.
      await Promise.allSettled([setTimeout(delayMs, null, { signal })]);
    }
  }

  const loops = [
    repeatTask('runWorker', WORKER_RESTART_DELAY_MS, () => runWorker(context, signal)),
    repeatTask('runDailyJobs', MS_PER_HOUR, () => runDailyJobs(context, signal)),
    repeatTask('unlockAbandonedJobs', UNLOCK_INTERVAL_MS, () =>
      unlockAbandonedJobs(context.pool, MAX_JOB_LOCK_MINUTES),
    ),
    repeatTask('indexPendingSearchEntries', SEARCH_INDEX_INTERVAL_MS, () =>
      indexPendingSearchEntries(context.pool, { signal }),
    ),
  ];

  async function stop() {
    abortController.abort();
    await Promise.all(loops);
  }

  return { stop };
}
