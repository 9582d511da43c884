import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/demoLogins.js';
import { createTestClient } from './testClients.js';

/** Returns the client of the demo company's user with `role`. */
export async function signInToDemo(server, role) {
  const credentials = { email: DEMO_LOGINS[role], password: DEMO_PASSWORD };
  return createTestClient(server, await createTestClient(server).post('/auth/login', credentials));
}
