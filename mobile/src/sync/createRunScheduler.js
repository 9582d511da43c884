import { createMutex } from './createMutex.js';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const POLL_INTERVAL_MS = 60_000;

export function calculateBackoffMs(failureCount) {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
}

/**
 * Runs `run` one at a time. A trigger during a run causes one more run. After a failure the next run follows with a
 * growing delay, and after a success within a minute, so no run depends on a connectivity event alone.
 * `onRunEnd(error)` receives the error of a failed run, or null.
 */
export function createRunScheduler(run, onRunEnd) {
  const runWithLock = createMutex();
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let timer;

  async function runOnce() {
    isRunQueued = false;
    if (isStopped) return;
    const [{ reason: error = null }] = await Promise.allSettled([run()]);
    if (isStopped) return;

    failureCount = error ? failureCount + 1 : 0;
    if (!isRunQueued) timer = setTimeout(triggerRun, error ? calculateBackoffMs(failureCount) : POLL_INTERVAL_MS);
    onRunEnd(error);
  }

  /** Resolves once a run that began after this call has ended. */
  function triggerRun() {
    clearTimeout(timer);
    if (!isRunQueued) lastRun = runWithLock(runOnce);
    isRunQueued = true;
    return lastRun;
  }

  /** Resolves once the active run has ended. */
  function stop() {
    isStopped = true;
    clearTimeout(timer);
    return lastRun;
  }

  return { triggerRun, stop };
}
