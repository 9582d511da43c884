import { buildApp } from '../src/buildApp.js';
import { createPortalClient, setUpPortalUser } from '../../test/support/portalClients.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { createTestClient, inviteUser, signUpCompany, TEST_PASSWORD } from '../../test/support/testClients.js';

const server = setUpTestServer({ PUBLIC_URL: 'https://service.example.com' });

describe('password sign-in', () => {
  test('returns to the page that was requested without a session', async () => {
    const { user } = await signUpCompany(server);
    const portal = createPortalClient(server);
    await portal.openPage('/portal/equipment?q=cooler');

    const page = await portal.submitForm('/portal/sign-in', { email: user.email, password: TEST_PASSWORD });

    expect(page).toMatchObject({ status: 200, path: '/portal/equipment?q=cooler' });
  });

  test('ignores a return path outside the portal', async () => {
    const { user } = await signUpCompany(server);
    const portal = createPortalClient(server);
    portal.cookies.set('wrenchbook_return_path', '/health');

    const page = await portal.submitForm('/portal/sign-in', { email: user.email, password: TEST_PASSWORD });

    expect(page.path).toBe('/portal/work-orders');
  });

  test('sets an HttpOnly, Secure, SameSite cookie when PUBLIC_URL is https', async () => {
    const { user } = await signUpCompany(server);
    const portal = createPortalClient(server);
    const { hiddenFields } = await portal.openPage('/portal/sign-in');
    const body = new URLSearchParams({ ...hiddenFields, email: user.email, password: TEST_PASSWORD });

    const { headers } = await portal.request('/portal/sign-in', { method: 'POST', body });

    expect(headers.getSetCookie()[0]).toMatch(/^wrenchbook_session=.*; Path=\/portal; HttpOnly; Secure; SameSite=Lax$/);
  });

  test('keeps the email but not the password after a refusal', async () => {
    const fields = { email: 'nobody@example.com', password: 'wrong-password' };

    const page = await createPortalClient(server).submitForm('/portal/sign-in', fields);

    expect(page.text).toContain("That email and password don't match.");
    expect(page.html).toContain('value="nobody@example.com"');
    expect(page.html).not.toContain('wrong-password');
  });

  test('signing out ends the session on the server', async () => {
    const { contact, portal } = await setUpPortalUser(server);

    await portal.submitForm('/portal/sign-out');

    expect((await contact.request('GET', '/api/v1/company')).status).toBe(401);
  });

  test('an API key in the cookie is no session', async () => {
    const admin = await signUpCompany(server);
    const { key } = await admin.create('api-keys', { label: 'Accounting' });

    const page = await createPortalClient(server, { token: key }).openPage('/portal');

    expect(page.path).toBe('/portal/sign-in');
  });
});

describe('links', () => {
  async function createInvitationToken() {
    return (await inviteUser(await signUpCompany(server), 'technician')).token;
  }

  test('an emailed magic link signs the user in', async () => {
    const { user } = await signUpCompany(server);
    const portal = createPortalClient(server);
    await portal.submitForm('/portal/magic-link', { email: user.email });
    const [, token] = (await server.waitForMail(user.email)).text.match(/\/portal\/link\?token=(\w+)/);

    const page = await portal.submitForm('/portal/link', { token });

    expect(page.text).toContain('You are signed in.');
  });

  test('opening a link does not redeem its token', async () => {
    const token = await createInvitationToken();

    await createPortalClient(server).openPage(`/portal/link?token=${token}`);

    expect((await createTestClient(server).request('POST', '/auth/magic/verify', { token })).status).toBe(200);
  });

  test("the link page offers the app with the token and the server's address", async () => {
    const token = await createInvitationToken();

    const page = await createPortalClient(server).openPage(`/portal/link?token=${token}`);

    expect(page.html).toContain(`"wrenchbook://link?token=${token}&amp;server=https%3A%2F%2Fservice.example.com"`);
  });

  test('an invited user sets a password without a current one', async () => {
    const { user, token } = await inviteUser(await signUpCompany(server), 'technician');
    const portal = createPortalClient(server);
    const { path } = await portal.submitForm('/portal/link', { token });

    await portal.submitForm(path, { password: 'a new password' });

    const credentials = { email: user.email, password: 'a new password' };
    expect((await createTestClient(server).request('POST', '/auth/login', credentials)).status).toBe(200);
  });

  test('a redeemed link offers to send a new one', async () => {
    const token = await createInvitationToken();
    await createPortalClient(server).submitForm('/portal/link', { token });

    const page = await createPortalClient(server).submitForm('/portal/link', { token });

    expect(page.text).toMatch(/This link no longer works.*Email me a sign-in link/);
  });
});

describe('CSRF protection', () => {
  test('refuses a form without a token', async () => {
    const { portal } = await setUpPortalUser(server);
    await portal.openPage('/portal');

    const page = await portal.postForm('/portal/account', { name: 'Eve Stone' });

    expect(page.status).toBe(403);
    expect(page.text).toContain('That form has expired');
  });

  test("refuses a multipart form with another browser's token", async () => {
    const { admin, portal } = await setUpPortalUser(server);
    await portal.openPage('/portal');
    const { hiddenFields } = await createPortalClient(server).openPage('/portal/sign-in');

    const page = await portal.postForm('/portal/new-request', { ...hiddenFields, description: 'Forged' }, []);

    expect(page.status).toBe(403);
    expect(await admin.list('work-orders')).toEqual([]);
  });

  test('refuses a valid token that another origin submits', async () => {
    const { portal } = await setUpPortalUser(server);
    const body = new URLSearchParams((await portal.openPage('/portal/account')).hiddenFields);
    const headers = { 'sec-fetch-site': 'same-site' };

    const page = await portal.request('/portal/sign-out', { method: 'POST', body, headers });

    expect(page.status).toBe(403);
  });

  test('a second server accepts a form that the first one rendered', async () => {
    const { portal } = await setUpPortalUser(server);
    const { hiddenFields } = await portal.openPage('/portal/account');
    const secondApp = await buildApp(server.context);
    const secondPortal = createPortalClient(
      { url: await secondApp.listen({ host: '127.0.0.1', port: 0 }) },
      {},
      portal.cookies,
    );

    const page = await secondPortal
      .postForm('/portal/account', { ...hiddenFields, name: 'Dana Stone' })
      .finally(() => secondApp.close());

    expect(page.text).toContain('Your changes are saved.');
  });
});

test('pages allow nothing by default and no inline script', async () => {
  const { headers } = await createPortalClient(server).openPage('/portal/sign-in');

  expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'; script-src 'self'; style-src 'self';/);
});

test("the sign-in page follows the browser's language", async () => {
  const headers = { 'accept-language': 'fr-CA, es-MX;q=0.9, en;q=0.8' };

  const page = await createPortalClient(server).openPage('/portal/sign-in', { headers });

  expect(page.text).toContain('Iniciar sesión');
});
