import { set } from 'date-fns/set';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startTestServer } from '../../test/support/startTestServer.js';
import { addUser, createTestClient, signUpCompany } from '../../test/support/testClients.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins.js';
import { loadDemoCompany } from '../demo/loadDemoCompany.js';

/** Starts a temporary server with the demo company, with its clock stopped on the morning of a working day. */
export async function startDemoServer() {
  const server = await startTestServer();
  const now = set(startOfWeek(new Date(), { weekStartsOn: 2 }), { hours: 9, minutes: 54 });
  server.setNow(now);
  await loadDemoCompany(server.context);

  /** `login` is a role of the demo company, or an empty company's admin (`newCompany`) or portal user (`newCustomer`). */
  async function createClient(login) {
    if (login === 'newCompany') return signUpCompany(server);
    if (login === 'newCustomer') {
      const admin = await signUpCompany(server);
      const customer = await admin.create('customers', { name: 'Harbor Market' });
      return addUser(admin, 'portal', { customerId: customer.id });
    }
    const credentials = { email: DEMO_LOGINS[login], password: DEMO_PASSWORD };
    return createTestClient(server, await createTestClient(server).post('/auth/login', credentials));
  }

  return { ...server, now, createClient };
}
