import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  addUser,
  createTestClient,
  createUniqueEmail,
  inviteUser,
  signUpCompany,
} from '../../test/support/testClients.js';
import { deleteExpiredTokens } from '../src/services/accounts/deleteExpiredTokens.js';
import { describeResponse, getTokenStatus } from './support/responses.js';

const server = setUpTestServer();
const anonymousClient = createTestClient(server);

const requestMagicLink = (email) => anonymousClient.request('POST', '/auth/magic', { email });
const spendToken = (token) => anonymousClient.request('POST', '/auth/magic/verify', { token });
const requestInvitation = (client, user) => client.request('POST', `/api/v1/users/${user.id}/invitation`);

async function readMailedToken(email) {
  return (await server.waitForMail(email)).text.match(/token=(\w+)/)[1];
}

async function setUpMagicLink() {
  const admin = await signUpCompany(server);
  await requestMagicLink(admin.user.email);
  return { admin, token: await readMailedToken(admin.user.email) };
}

async function setUpInvitation() {
  const admin = await signUpCompany(server);
  return { admin, ...(await inviteUser(admin, 'technician')) };
}

async function listStoredLinks(user) {
  return (await server.context.pool.query('SELECT * FROM link_tokens WHERE user_id = $1', [user.id])).rows;
}

describe('a magic link', () => {
  test('signs its user in', async () => {
    const { admin, token } = await setUpMagicLink();

    expect((await spendToken(token)).body).toEqual({ token: expect.any(String), user: admin.user });
  });

  test('works once, for concurrent requests too', async () => {
    const { token } = await setUpMagicLink();

    const responses = await Promise.all([spendToken(token), spendToken(token)]);

    expect(responses.map(describeResponse).sort()).toEqual(['200', '401 link_invalid']);
  });

  test('expires after 15 minutes', async () => {
    const { token } = await setUpMagicLink();

    server.setNow(addMinutes(Date.now(), 15));

    expect(describeResponse(await spendToken(token))).toBe('401 link_invalid');
  });

  test('is not redeemed by opening its page', async () => {
    const { token } = await setUpMagicLink();

    await anonymousClient.get(`/portal/link?token=${token}`);

    expect((await spendToken(token)).status).toBe(200);
  });

  test('is stored as a hash', async () => {
    const { admin, token } = await setUpMagicLink();

    const storedLinks = await listStoredLinks(admin.user);

    expect(storedLinks).toHaveLength(1);
    expect(JSON.stringify(storedLinks)).not.toContain(token);
  });

  test('can be requested five times in a row, for an unknown address too', async () => {
    const email = createUniqueEmail();

    const responses = await Promise.all(Array.from({ length: 6 }, () => requestMagicLink(email)));

    expect(responses.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 202, 429]);
  });

  test('allows one password reset without the current password', async () => {
    const { token } = await setUpMagicLink();
    const client = createTestClient(server, (await spendToken(token)).body);

    const firstResponse = await client.request('POST', '/auth/password', { password: 'new-password-2' });
    const secondResponse = await client.request('POST', '/auth/password', { password: 'new-password-3' });

    expect([firstResponse.status, secondResponse.status]).toEqual([204, 400]);
  });

  test('allows no password reset 30 minutes after it was redeemed', async () => {
    const { token } = await setUpMagicLink();
    const client = createTestClient(server, (await spendToken(token)).body);
    server.setNow(addMinutes(Date.now(), 30));

    const { body } = await client.request('POST', '/auth/password', { password: 'new-password-2' });

    expect(body.error.field).toBe('currentPassword');
  });
});

describe('an invitation', () => {
  test('lets a technician set a password and join that company', async () => {
    const { admin, user } = await setUpInvitation();
    const { body: session } = await spendToken(await readMailedToken(user.email));

    await createTestClient(server, session).post('/auth/password', { password: 'new-password-2' });

    const signIn = await anonymousClient.post('/auth/login', { email: user.email, password: 'new-password-2' });
    expect(signIn.user).toMatchObject({ companyId: admin.user.companyId, role: 'technician' });
  });

  test.each([
    ['2027-01-18T08:59:00Z', 200],
    ['2027-01-18T09:00:00Z', 401],
  ])('from January 11 at 09:00, redeemed at %s, gives %d', async (instant, expectedStatus) => {
    server.setNow('2027-01-11T09:00:00Z');
    const { token } = await setUpInvitation();

    server.setNow(instant);

    expect((await spendToken(token)).status).toBe(expectedStatus);
  });

  test('is voided by a new one', async () => {
    const { admin, user, token } = await setUpInvitation();

    await requestInvitation(admin, user);

    expect(describeResponse(await spendToken(token))).toBe('401 link_invalid');
  });

  test('is voided by a change of email address', async () => {
    const { admin, user, token } = await setUpInvitation();

    await admin.update('users', user.id, { email: createUniqueEmail() });

    expect(describeResponse(await spendToken(token))).toBe('401 link_invalid');
  });

  test('stays revoked after deactivation and reactivation', async () => {
    const { admin, user, token } = await setUpInvitation();

    await admin.update('users', user.id, { active: false });
    await admin.update('users', user.id, { active: true });

    expect(describeResponse(await spendToken(token))).toBe('401 link_invalid');
  });

  test('is refused for a user who has signed in', async () => {
    const { admin, user, token } = await setUpInvitation();
    await spendToken(token);

    expect(describeResponse(await requestInvitation(admin, user))).toBe('409 already_signed_in');
  });

  test('cannot be created by a dispatcher', async () => {
    const { admin, user } = await setUpInvitation();
    const dispatcher = await addUser(admin, 'dispatcher');

    expect(describeResponse(await requestInvitation(dispatcher, user))).toBe('403 forbidden');
  });
});

test('deleteExpiredTokens deletes an expired invitation and keeps a valid session', async () => {
  const { admin, user } = await setUpInvitation();
  server.setNow(addDays(Date.now(), 8));

  await deleteExpiredTokens(server.context);

  expect([await listStoredLinks(user), await getTokenStatus(admin)]).toEqual([[], 200]);
});
