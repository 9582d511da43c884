import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Returns the first truthy result of `getResult`, or throws after `timeoutMs`. */
export async function waitUntil(getResult, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${getResult}`);
}
