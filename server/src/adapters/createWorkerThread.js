import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * Runs the script at `scriptUrl`, which answers each message with one message, outside the event loop.
 * The thread starts on first use, takes one task at a time, and is replaced after an error or `timeoutMs`.
 */
export function createWorkerThread(scriptUrl, { timeoutMs }) {
  let worker = null;
  let previousTask = Promise.resolve();

  async function terminateWorker() {
    await worker?.terminate();
    worker = null;
  }

  async function exchangeMessage(input) {
    worker ??= new Worker(scriptUrl);
    worker.postMessage(input);
    try {
      const [output] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
      return output;
    } catch (error) {
      await terminateWorker();
      throw error;
    }
  }

  function runTask(input) {
    const task = previousTask.then(() => exchangeMessage(input));
    previousTask = Promise.allSettled([task]);
    return task;
  }

  return { runTask, close: () => previousTask.then(terminateWorker) };
}
