import { createConcurrencyLimit } from './createConcurrencyLimit.js';

test('starts a task beyond the limit only after an earlier one has ended', async () => {
  const runLimited = createConcurrencyLimit(2);
  const events = [];
  async function runTask(name) {
    events.push(`start ${name}`);
    await Promise.resolve();
    events.push(`end ${name}`);
  }

  await Promise.all(['a', 'b', 'c'].map((name) => runLimited(() => runTask(name))));

  expect(events).toEqual(['start a', 'start b', 'end a', 'end b', 'start c', 'end c']);
});

test('runs the next task after one that failed', async () => {
  const runLimited = createConcurrencyLimit(1);
  await expect(runLimited(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(await runLimited(async () => 'done')).toBe('done');
});
