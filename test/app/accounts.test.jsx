import { screen, waitFor } from '@testing-library/react-native';
import { createDevice, launchSignedIn, server, waitUntilSynced } from '../support/app/testDevice.jsx';
import { press, type } from '../support/app/userActions.js';
import {
  addUser,
  createTestClient,
  createUniqueEmail,
  createWorkOrder,
  inviteUser,
  signUpCompany,
  TEST_PASSWORD,
} from '../support/testClients.js';

async function launchSignedOut() {
  const device = await createDevice();
  device.launch();
  await screen.findByLabelText('Email');
  return device;
}

async function signIn(email, password = TEST_PASSWORD) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

test('acceptance check 1: a new admin signs up and is asked to create the first work order', async () => {
  await launchSignedOut();

  await press('Create your company');
  await type('Company name', 'Northside Refrigeration');
  await type('Your name', 'Ines Park');
  await type('Email', createUniqueEmail());
  await type('Password', TEST_PASSWORD);
  await press('Create company');

  expect(await screen.findByRole('button', { name: 'Create first work order' })).toBeOnTheScreen();
  expect(screen.getByText('No work orders yet')).toBeOnTheScreen();
});

describe('signing in with a password', () => {
  test('a wrong password is refused in plain words', async () => {
    const admin = await signUpCompany(server);
    await launchSignedOut();

    await signIn(admin.user.email, 'not-the-password');

    expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  });

  test('an unreachable server offers a retry that signs in', async () => {
    const admin = await signUpCompany(server);
    const device = await launchSignedOut();
    device.setServerReachable(false);
    await signIn(admin.user.email);
    await screen.findByText("Can't reach the server. Check your connection and try again.");

    device.setServerReachable(true);
    await press('Try again');

    expect(await screen.findByRole('tab', { name: 'Work orders' })).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('asking for a sign-in link says where to find it', async () => {
    await launchSignedOut();
    await type('Email', createUniqueEmail());

    await press('Email me a sign-in link', 'Send link');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('an invited technician opens the link, sets a password and joins that company', async () => {
    const admin = await signUpCompany(server);
    const { user, token } = await inviteUser(admin, 'technician');
    const device = await launchSignedOut();

    device.emitEvent('link', { token, server: device.serverUrl });
    await type('New password', 'chosen-password');
    await press('Save password');
    await waitUntilSynced();

    const session = await createTestClient(server).post('/auth/login', {
      email: user.email,
      password: 'chosen-password',
    });
    expect(session.user).toMatchObject({ role: 'technician', companyId: admin.user.companyId });
  });

  test('a link that names another server asks before its token is sent', async () => {
    const { token } = await inviteUser(await signUpCompany(server), 'technician');
    const device = await launchSignedOut();

    device.emitEvent('link', { token, server: server.url });
    await screen.findByText(/This link is for another server/);
    await press('Cancel');

    expect((await createTestClient(server).request('POST', '/auth/magic/verify', { token })).status).toBe(200);
  });
});

describe('ending a session', () => {
  test('a session that the server refuses returns to sign-in', async () => {
    const admin = await signUpCompany(server);
    const technician = await addUser(admin, 'technician');
    const device = await launchSignedIn(technician);
    // A connected app could sign out before the restart, which would then have no session to refuse.
    device.setServerReachable(false);
    await admin.update('users', technician.user.id, { active: false });

    device.setServerReachable(true);
    device.launch();

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });

  test('work that was unsent at sign-out is sent after the next sign-in', async () => {
    const admin = await signUpCompany(server);
    await createWorkOrder(admin);
    const device = await launchSignedIn(admin);
    device.setOnline(false);
    await press('Cooler is warm', 'Notes', 'Add note');
    await type('Note', 'Gate code 4411');
    await press('Save', 'Back', 'More', 'Account', 'Sign out');
    await screen.findByText(/1 change has not reached the office/);
    await press('Sign out');
    await screen.findByLabelText('Password');

    device.setOnline(true);
    await signIn(admin.user.email);
    await waitUntilSynced();

    await press('Cooler is warm', 'Notes');
    expect(await screen.findByText('Gate code 4411')).toBeOnTheScreen();
  });
});

test('choosing Spanish changes the screens and the language of the user', async () => {
  const admin = await signUpCompany(server);
  await launchSignedIn(admin);

  await press('More', 'Account', 'Español');

  expect(await screen.findByRole('button', { name: 'Cerrar sesión' })).toBeOnTheScreen();
  await waitFor(async () => expect((await admin.read('users', admin.user.id)).language).toBe('es'));
});

describe('the inbox', () => {
  async function launchAndAssign() {
    const admin = await signUpCompany(server);
    const technician = await addUser(admin, 'technician');
    const device = await launchSignedIn(technician);
    await createWorkOrder(admin, { assigneeIds: [technician.user.id] });
    await screen.findByLabelText('Inbox, 1 unread');
    return device;
  }

  test('a new notification raises an alert that opens its work order', async () => {
    const device = await launchAndAssign();
    const [[alert]] = device.adapters.notifications.showAlert.mock.calls;

    device.emitEvent('alertPress', alert.data);

    expect(await screen.findByRole('heading', { name: 'WO-00001' })).toBeOnTheScreen();
  });

  test('an alert that is tapped over a sheet opens its work order only after the sheet closes', async () => {
    const device = await launchAndAssign();
    const [[alert]] = device.adapters.notifications.showAlert.mock.calls;
    await press(/^Filter/);

    device.emitEvent('alertPress', alert.data);

    expect(screen.queryByRole('heading', { name: 'WO-00001', includeHiddenElements: true })).toBeNull();
    await press('Dismiss');
    expect(await screen.findByRole('heading', { name: 'WO-00001' })).toBeOnTheScreen();
  });

  test('marking all read clears the unread count', async () => {
    await launchAndAssign();

    await press('Inbox, 1 unread', 'Mark all read');

    expect(await screen.findByText('All read')).toBeOnTheScreen();
  });
});
