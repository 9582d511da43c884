import { act, render, screen } from '@testing-library/react-native';
import { App } from '@wrenchbook/mobile/App.jsx';
import { createTestAdapters } from './createTestAdapters.jsx';
import { startNetworkProxy } from './startNetworkProxy.js';

/** The real server of this test run, for `signUpCompany(server)`. */
export const server = { url: process.env.APP_TEST_SERVER_URL };

const proxies = [];
afterEach(() => Promise.all(proxies.splice(0).map((proxy) => proxy.stop())));

/** A phone with its own storage and network. Only the device launched last is on `screen`. */
export async function createDevice() {
  const { adapters, events } = createTestAdapters();
  const proxy = await startNetworkProxy(server.url);
  proxies.push(proxy);

  /** Starts the app, after closing whichever app is running. */
  function launch() {
    if (!screen.isDetached) screen.unmount();
    // Responses from the real server update the app at any time, so updates cannot all be inside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    render(<App adapters={adapters} defaultServerUrl={proxy.url} />);
  }

  function setOnline(isOnline) {
    proxy.setConnected(isOnline);
    act(() => void events.emit('network', isOnline));
  }

  return {
    adapters,
    serverUrl: proxy.url,
    launch,
    /** Airplane mode, as the operating system reports it. */
    setOnline,
    /** Drops the connections to the server while the operating system still reports a network. */
    setServerReachable: proxy.setConnected,
    emitEvent: (eventName, payload) => act(() => void events.emit(eventName, payload)),
  };
}

/** Resolves once the device's queue is empty and its last sync succeeded. */
export function waitUntilSynced() {
  return screen.findAllByLabelText('Sync status: Everything is synced', { includeHiddenElements: true });
}

/** Launches a new device with the session of a test client, and waits for its first pull. */
export async function launchSignedIn({ token, user }) {
  const device = await createDevice();
  await device.adapters.secureStorage.setItem(
    'credentials',
    JSON.stringify({ serverUrl: device.serverUrl, token, user }),
  );
  device.launch();
  await waitUntilSynced();
  return device;
}
