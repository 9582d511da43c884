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
  let activeRuns = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let timer;

  async function runUntilIdle() {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      try {
        await run();
        failureCount = 0;
        onRunEnd(null);
      } catch (error) {
        failureCount += 1;
        onRunEnd(error);
      }
    }
    activeRuns = null;
    if (!isStopped) timer = setTimeout(trigger, failureCount > 0 ? calculateBackoffMs(failureCount) : POLL_INTERVAL_MS);
  }

  /** Resolves once a run that began after this call has ended. */
  async function trigger() {
    if (isStopped) return;
    clearTimeout(timer);
    isRunRequested = true;
    activeRuns ??= Promise.resolve().then(runUntilIdle);
    await activeRuns;
  }

  async function stop() {
    isStopped = true;
    clearTimeout(timer);
    await activeRuns;
  }

  return { trigger, stop };
}
