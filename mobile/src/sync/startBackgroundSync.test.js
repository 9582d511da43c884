import { vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { startBackgroundSync } from './startBackgroundSync.js';

let sockets, syncClient, listeners, backgroundSync;

class FakeWebSocket {
  send = vi.fn();
  close = vi.fn();

  constructor() {
    sockets.push(this);
  }
}

beforeEach(async () => {
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
  sockets = [];
  const store = createStore(() => ({ pendingMutations: [], uploads: [], hasNetwork: false }));
  syncClient = { store, runSync: vi.fn(), runUploads: vi.fn() };
  const connectivity = { subscribe: vi.fn(() => vi.fn()) };
  backgroundSync = startBackgroundSync({ syncClient, connectivity, serverUrl: 'https://example.test', token: 'token' });
  [[listeners]] = connectivity.subscribe.mock.calls;
  await vi.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  backgroundSync.stop();
  vi.useRealTimers();
});

test.each([
  ['a save', () => syncClient.store.setState({ pendingMutations: [{ id: 'mutation-1' }] })],
  ['a finished upload', () => syncClient.store.setState({ uploads: [{ id: 'upload-1', status: 'uploaded' }] })],
  ['a return to the foreground', () => listeners.onForeground()],
  ['a reconnect', () => listeners.onNetworkChange(true)],
  ['a change notification', () => sockets[0].onmessage()],
])('%s adds one sync run to that of the launch', async (_, emitEvent) => {
  emitEvent();
  await vi.advanceTimersByTimeAsync(0);

  expect(syncClient.runSync).toHaveBeenCalledTimes(2);
});

test('an upload that never ends does not delay sync runs', async () => {
  syncClient.runUploads.mockReturnValue(new Promise(() => {}));
  await backgroundSync.triggerSync();

  await backgroundSync.triggerSync();

  expect(syncClient.runSync).toHaveBeenCalledTimes(3);
});

test('a server that closes each socket at once is asked less and less often', async () => {
  const delays = [];
  while (delays.length < 3) {
    const [startTime, socket] = [Date.now(), sockets.at(-1)];
    socket.onopen();
    socket.onclose();
    while (sockets.at(-1) === socket) await vi.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - startTime);
  }

  expect(delays).toEqual([1000, 2000, 4000]);
});
