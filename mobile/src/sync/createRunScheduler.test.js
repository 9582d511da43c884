import { vi } from 'vitest';
import { createRunScheduler } from './createRunScheduler.js';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

/** Each run takes 100 ms and fails while `shouldFail(runIndex)`. */
function createScheduler(shouldFail = () => false) {
  const startTimes = [];
  const onRunEnd = vi.fn();
  const scheduler = createRunScheduler(async () => {
    const runIndex = startTimes.push(Date.now()) - 1;
    await new Promise((resolve) => setTimeout(resolve, 100));
    if (shouldFail(runIndex)) throw new Error('run failed');
  }, onRunEnd);
  return { ...scheduler, startTimes, onRunEnd };
}

test('triggers during a run cause one more run, after it', async () => {
  const { triggerRun, startTimes } = createScheduler();
  triggerRun();
  await vi.advanceTimersByTimeAsync(50);

  triggerRun();
  triggerRun();
  await vi.advanceTimersByTimeAsync(1000);

  expect(startTimes).toEqual([0, 100]);
});

test('a trigger resolves with the end of its own run, although more runs follow', async () => {
  const { triggerRun } = createScheduler();
  const endTime = triggerRun().then(() => Date.now());
  await vi.advanceTimersByTimeAsync(50);

  triggerRun();
  await vi.advanceTimersByTimeAsync(1000);

  expect(await endTime).toBe(100);
});

test('the delay after failures doubles from 1 second up to 30', async () => {
  const { triggerRun, startTimes } = createScheduler(() => true);

  triggerRun();
  await vi.advanceTimersByTimeAsync(100_000);

  expect(startTimes).toEqual([0, 1100, 3200, 7300, 15_400, 31_500, 61_600, 91_700]);
});

test('a success resets the delay and is followed by a run a minute later', async () => {
  const { triggerRun, startTimes } = createScheduler((runIndex) => runIndex !== 2);

  triggerRun();
  await vi.advanceTimersByTimeAsync(65_000);

  expect(startTimes).toEqual([0, 1100, 3200, 63_300, 64_400]);
});

test('a trigger replaces the pending retry', async () => {
  const { triggerRun, startTimes } = createScheduler((runIndex) => runIndex === 0);
  triggerRun();
  await vi.advanceTimersByTimeAsync(500);

  triggerRun();
  await vi.advanceTimersByTimeAsync(5000);

  expect(startTimes).toEqual([0, 500]);
});

test('each run reports its error, or null', async () => {
  const { triggerRun, onRunEnd } = createScheduler((runIndex) => runIndex === 0);

  triggerRun();
  await vi.advanceTimersByTimeAsync(5000);

  expect(onRunEnd.mock.calls).toEqual([[new Error('run failed')], [null]]);
});

test('stop waits for the active run, and no other run follows', async () => {
  const { triggerRun, stop, startTimes } = createScheduler();
  triggerRun();
  await vi.advanceTimersByTimeAsync(50);
  triggerRun();

  const stopTime = stop().then(() => Date.now());
  await vi.advanceTimersByTimeAsync(100_000);

  expect([await stopTime, startTimes]).toEqual([100, [0]]);
});
