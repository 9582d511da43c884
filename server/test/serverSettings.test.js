import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { createTestClient, signUpCompany } from '../../test/support/testClients.js';
import { describeResponse, getTokenStatus } from './support/responses.js';

describe('without SIGNUP_MODE', () => {
  const server = setUpTestServer({ SIGNUP_MODE: undefined });

  test('only the first of several concurrent sign-ups creates a company', async () => {
    const results = await Promise.allSettled([signUpCompany(server), signUpCompany(server), signUpCompany(server)]);

    const errorMessages = results.filter(({ reason }) => reason).map(({ reason }) => reason.message);
    expect(errorMessages).toEqual([expect.stringContaining('signup_closed'), expect.stringContaining('signup_closed')]);
  });
});

describe('with RATE_LIMIT_PER_MINUTE=5', () => {
  const server = setUpTestServer({ RATE_LIMIT_PER_MINUTE: '5' });

  async function sendSixthRequest(client, path, headers) {
    await Promise.all(Array.from({ length: 5 }, () => client.request('GET', path, undefined, headers)));
    return client.request('GET', path, undefined, headers);
  }

  test("a session's sixth request gets 429 with Retry-After", async () => {
    const response = await sendSixthRequest(await signUpCompany(server), '/api/v1/company');

    expect(describeResponse(response)).toBe('429 rate_limited');
    expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
  });

  test('a limited session does not limit another from the same address', async () => {
    const otherAdmin = await signUpCompany(server);

    await sendSixthRequest(await signUpCompany(server), '/api/v1/company');

    expect(await getTokenStatus(otherAdmin)).toBe(200);
  });

  test('requests with an invalid token are limited by address', async () => {
    const client = createTestClient(server, { token: 'unknown' });

    const response = await sendSixthRequest(client, '/api/v1/company', { 'x-forwarded-for': '192.0.2.1' });

    expect(response.status).toBe(429);
  });

  test('the health check is not limited', async () => {
    expect((await sendSixthRequest(createTestClient(server), '/health')).status).toBe(200);
  });
});
