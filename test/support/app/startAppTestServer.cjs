const { fork } = require('node:child_process');
const { once } = require('node:events');

/** The server runs in a process of its own, out of reach of the Babel transform that the app's code needs. */
module.exports = async function startAppTestServer() {
  const serverProcess = fork(require.resolve('./runAppTestServer.js'));
  const failure = once(serverProcess, 'exit').then(([exitCode]) => [{ exitCode }]);
  const [{ url, exitCode }] = await Promise.race([once(serverProcess, 'message'), failure]);
  if (!url) throw new Error(`the test server exited with code ${exitCode}`);

  globalThis.appTestServerProcess = serverProcess;
  process.env.APP_TEST_SERVER_URL = url;
  // Keeps Node's fetch, through which axios reaches the server.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
};
