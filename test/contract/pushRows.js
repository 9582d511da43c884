import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { createTestClient, createUniqueEmail } from '../support/testClients.js';

// The fake server has no REST collections, so contract tests create their rows through POST /sync.

/** Creates a row and returns it as `client` pulls it. */
export async function pushRow(client, entity, fields) {
  const mutation = buildCreate(entity, fields);
  const [{ error }] = await client.push([mutation]);
  if (error) throw new Error(`the create of ${entity} was rejected: ${error.message}`);
  const { changes } = await client.pull();
  return changes[entity].find((row) => row.id === mutation.rowId);
}

export async function pushWorkOrder(admin, fields) {
  const customer = await pushRow(admin, 'customer', { name: 'Harbor Market' });
  return pushRow(admin, 'workOrder', { customerId: customer.id, description: 'Cooler is warm', ...fields });
}

/** Creates and invites a user with `role`, accepts the invitation and returns that user's client. */
export async function pushUser(admin, role) {
  const user = await pushRow(admin, 'user', { name: 'Marco Ortiz', email: createUniqueEmail(role), role });
  const { url } = await admin.post(`/api/v1/users/${user.id}/invitation`);
  return createTestClient(admin.server, (await verifyLink(admin.server, url)).body);
}

export function verifyLink(server, url) {
  const token = new URL(url).searchParams.get('token');
  return createTestClient(server).request('POST', '/auth/magic/verify', { token });
}
