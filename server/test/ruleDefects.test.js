import { vi } from 'vitest';
import { customer } from '@wrenchbook/domain/customers/customer.js';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { signUpCompany } from '../../test/support/testClients.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

afterEach(() => vi.restoreAllMocks());

function injectError(target, methodName, error = new TypeError('Cannot read properties of null')) {
  vi.spyOn(target, methodName).mockImplementation(() => {
    throw error;
  });
}

function buildQueue() {
  return [
    buildCreate('supplier', { name: 'Baker Supply' }),
    buildCreate('customer', { name: 'Harbor Market' }),
    buildCreate('supplier', { name: 'Chen Supply' }),
  ];
}

test.each([
  ['validation', customer.fields.name, 'validateSync'],
  ['a rule', customer, 'deriveFields'],
  ['saving', customer, 'getSearchValues'],
])('a TypeError in %s rejects only the mutation that causes it', async (_, target, methodName) => {
  const admin = await signUpCompany(server);
  injectError(target, methodName);

  const results = await admin.push(buildQueue());

  expect(results.map(({ status, error }) => error?.code ?? status)).toEqual(['applied', 'internal_error', 'applied']);
  expect(await admin.list('suppliers')).toHaveLength(2);
  expect(await admin.list('customers')).toEqual([]);
});

test('a TypeError in a rule is logged once', async () => {
  const admin = await signUpCompany(server);
  const logError = vi.spyOn(server.context.logger, 'error');
  injectError(customer, 'deriveFields');

  await admin.push(buildQueue());

  expect(logError.mock.calls).toEqual([[{ err: expect.any(TypeError) }, 'mutation failed']]);
});

test('a connection that is lost inside a rule rejects nothing, so the retry applies', async () => {
  const admin = await signUpCompany(server);
  const mutations = buildQueue();
  injectError(customer, 'deriveFields', new Error('Connection terminated unexpectedly'));
  const failedResponse = await admin.request('POST', '/sync', { mutations });
  vi.restoreAllMocks();

  const results = await admin.push(mutations);

  expect(failedResponse.status).toBe(503);
  expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'applied']);
});
