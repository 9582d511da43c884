import { jest } from '@jest/globals';
import { createStore } from 'zustand/vanilla';
import { startBackgroundSync } from './startBackgroundSync.js';

let sockets, syncClient, listeners, backgroundSync;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  const store = createStore(() => ({ pendingMutations: [], uploads: [], hasNetwork: false }));
  syncClient = { store, runSync: jest.fn(), runUploads: jest.fn() };
  const connectivity = { subscribe: jest.fn(() => jest.fn()) };
  backgroundSync = startBackgroundSync({ syncClient, connectivity, serverUrl: 'https://example.test', token: 'token' });
  [[listeners]] = connectivity.subscribe.mock.calls;
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  backgroundSync.stop();
  jest.useRealTimers();
});

test.each([
  ['a save', () => syncClient.store.setState({ pendingMutations: [{ id: 'mutation-1' }] })],
  ['a finished upload', () => syncClient.store.setState({ uploads: [{ id: 'upload-1', status: 'uploaded' }] })],
  ['a return to the foreground', () => listeners.onForeground()],
  ['a reconnect', () => listeners.onNetworkChange(true)],
  ['a change notification', () => sockets[0].onmessage()],
])('%s adds one sync run to that of the launch', async (_, emitEvent) => {
  emitEvent();
  await jest.advanceTimersByTimeAsync(0);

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
    while (sockets.at(-1) === socket) await jest.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - startTime);
  }

  expect(delays).toEqual([1000, 2000, 4000]);
});
