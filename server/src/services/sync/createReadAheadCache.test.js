import { vi } from 'vitest';
import { createReadAheadCache } from './createReadAheadCache.js';

const createCache = () => createReadAheadCache({ maxEntryCount: 1, expiryMs: 1000 });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a result is taken once', async () => {
  const cache = createCache();
  cache.startRead('second', async () => 'page 2');

  expect([await cache.takeResult('second'), await cache.takeResult('second')]).toEqual(['page 2', undefined]);
});

test('a failed read gives no result', async () => {
  const cache = createCache();
  cache.startRead('second', () => Promise.reject(new Error('connection lost')));

  expect(await cache.takeResult('second')).toBeUndefined();
});

test('a full cache starts no read', () => {
  const cache = createCache();
  const readResult = vi.fn();
  cache.startRead('second', async () => 'page 2');

  cache.startRead('third', readResult);

  expect(readResult).not.toHaveBeenCalled();
});

test('an expired entry frees its slot', async () => {
  const cache = createCache();
  cache.startRead('second', async () => 'page 2');
  vi.advanceTimersByTime(1000);

  cache.startRead('third', async () => 'page 3');

  expect(await cache.takeResult('third')).toBe('page 3');
});
