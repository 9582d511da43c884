import { createTestClient, createUniqueEmail, signUpCompany, TEST_PASSWORD } from '../support/testClients.js';
import { pushUser, verifyLink } from './pushRows.js';

export function defineAccountTests(server) {
  const postWithoutToken = (path, body) => createTestClient(server).request('POST', path, body);

  async function requestMagicLink({ email }) {
    await postWithoutToken('/auth/magic', { email });
    return server.waitForLink(email);
  }

  test('sign-up creates a company without work orders', async () => {
    const admin = await signUpCompany(server, { companyName: 'Eastside Cooling' });

    const page = await admin.pull();

    expect(page).toMatchObject({ workOrderCount: 0, changes: { company: [{ name: 'Eastside Cooling' }] } });
  });

  test('sign-up refuses an email address that is in use', async () => {
    const { user } = await signUpCompany(server);

    const fields = { companyName: 'Second', name: 'Ines', email: user.email, password: TEST_PASSWORD };
    const response = await postWithoutToken('/auth/signup', fields);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'duplicate_email', field: 'email' } } });
  });

  test('sign-in refuses a wrong password', async () => {
    const { user } = await signUpCompany(server);

    const response = await postWithoutToken('/auth/login', { email: user.email, password: 'wrong-password' });

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_credentials' } } });
  });

  test('sign-in names an invalid field', async () => {
    const response = await postWithoutToken('/auth/login', { email: 'ines', password: TEST_PASSWORD });

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'validation_failed', field: 'email' } } });
  });

  test('a magic link request for an unknown address is accepted', async () => {
    const response = await postWithoutToken('/auth/magic', { email: createUniqueEmail() });

    expect(response.status).toBe(202);
  });

  test('a magic link signs in once', async () => {
    const { user } = await signUpCompany(server);
    const url = await requestMagicLink(user);

    const responses = [await verifyLink(server, url), await verifyLink(server, url)];

    expect(responses).toMatchObject([
      { status: 200, body: { user: { id: user.id } } },
      { status: 401, body: { error: { code: 'link_invalid' } } },
    ]);
  });

  test('an invited user sets a password and signs in with it', async () => {
    const technician = await pushUser(await signUpCompany(server), 'technician');
    await technician.post('/auth/password', { password: 'new-password-1' });

    const response = await postWithoutToken('/auth/login', {
      email: technician.user.email,
      password: 'new-password-1',
    });

    expect(response).toMatchObject({ status: 200, body: { user: { role: 'technician' } } });
  });

  test('a password change needs the current password', async () => {
    const admin = await signUpCompany(server);

    const response = await admin.request('POST', '/auth/password', { password: 'new-password-1' });

    expect(response).toMatchObject({ status: 400, body: { error: { field: 'currentPassword' } } });
  });

  test('sign-out ends the session', async () => {
    const admin = await signUpCompany(server);
    await admin.post('/auth/logout');

    const response = await admin.request('GET', '/sync');

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthenticated' } } });
  });
}
