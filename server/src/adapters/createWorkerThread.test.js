import { createWorkerThread } from './createWorkerThread.js';

const SCRIPT = `
  import { parentPort } from 'node:worker_threads';
  parentPort.on('message', async (input) => {
    if (input === 'throw') throw new Error('layout failed');
    if (input !== 'ignore') parentPort.postMessage(input * 2);
  });`;
const SCRIPT_URL = new URL(`data:text/javascript,${encodeURIComponent(SCRIPT)}`);

let thread;

afterEach(() => thread.close());

test('gives each of several concurrent tasks its own result', async () => {
  thread = createWorkerThread(SCRIPT_URL, { timeoutMs: 30_000 });

  expect(await Promise.all([1, 2, 3].map(thread.runTask))).toEqual([2, 4, 6]);
});

test('runs the task that follows a failed one', async () => {
  thread = createWorkerThread(SCRIPT_URL, { timeoutMs: 30_000 });

  const results = await Promise.allSettled([thread.runTask('throw'), thread.runTask(2)]);

  expect(results).toMatchObject([{ reason: { message: 'layout failed' } }, { value: 4 }]);
});

test('rejects a task that exceeds the timeout', async () => {
  thread = createWorkerThread(SCRIPT_URL, { timeoutMs: 1 });

  await expect(thread.runTask('ignore')).rejects.toMatchObject({ name: 'AbortError' });
});
