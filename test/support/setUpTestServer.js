import { startTestServer } from './startTestServer.js';

/** Runs a server for the tests of the calling file. The returned object is filled before the first test. */
export function setUpTestServer(environment) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(environment));
  });
  afterEach(() => server.setNow(null));
  afterAll(() => server.stop());
  return server;
}
