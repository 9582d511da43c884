import { screen, waitFor } from '@testing-library/react-native';
import { createTestFile } from '../support/app/createTestMedia.jsx';
import { PNG_BYTES } from '../support/app/pngBytes.js';
import { setUpAssignedWorkOrder } from '../support/app/setUpAssignedWorkOrder.js';
import { launchSignedIn, server } from '../support/app/testDevice.jsx';
import { press, type } from '../support/app/userActions.js';
import { addUser, createTestClient, createUniqueEmail, signUpCompany } from '../support/testClients.js';

/** Opens the settings screen `name` as `client`, and returns the device. */
async function openSettings(client, name) {
  const device = await launchSignedIn(client);
  await press('More', name);
  return device;
}

async function enterNewUser(email) {
  await press('Invite');
  await type('Name', 'Theo Brandt');
  await type('Email', email);
}

const getCopiedText = (device) => device.adapters.sharing.copyText.mock.lastCall[0];

describe('team', () => {
  test('the copied invitation link signs the new user in with the chosen role', async () => {
    const admin = await signUpCompany(server);
    const device = await openSettings(admin, 'Team');
    await enterNewUser(createUniqueEmail());

    await press('Subcontractor', 'Send invitation', 'Copy link');

    const token = new URL(getCopiedText(device)).searchParams.get('token');
    const { user } = await createTestClient(server).post('/auth/magic/verify', { token });
    expect(user).toMatchObject({ name: 'Theo Brandt', role: 'subcontractor', companyId: admin.user.companyId });
  });

  test('an invitation that fails offline says so and can be retried', async () => {
    const device = await openSettings(await signUpCompany(server), 'Team');
    await enterNewUser(createUniqueEmail());
    device.setOnline(false);
    await press('Send invitation');
    await screen.findByText(/Theo Brandt is saved, but an invitation needs a connection/);

    device.setOnline(true);
    await press('Try again');

    expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
  });

  test("inviting the address of another company's user names the cause", async () => {
    const otherAdmin = await signUpCompany(server);
    await openSettings(await signUpCompany(server), 'Team');
    await enterNewUser(otherAdmin.user.email);

    await press('Send invitation');

    await screen.findByText('The invitation was not sent');
    expect(screen.getByText('An account already uses this email address.')).toBeOnTheScreen();
  });

  test("a user's role is changed", async () => {
    const admin = await signUpCompany(server);
    const { user } = await addUser(admin, 'technician');
    await openSettings(admin, 'Team');

    await press('Marco Ortiz', 'Edit', 'Dispatcher', 'Save');

    await waitFor(async () => expect((await admin.read('users', user.id)).role).toBe('dispatcher'));
  });

  test('deactivating a technician moves their open work order and visit to the chosen colleague', async () => {
    const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
    const { user: colleague } = await addUser(admin, 'technician', { name: 'Priya Nair' });
    const period = { startsAt: '2099-01-13T09:00:00.000Z', endsAt: '2099-01-13T10:00:00.000Z' };
    await admin.create('visits', { workOrderId: workOrder.id, technicianId: technician.user.id, ...period });
    await openSettings(admin, 'Team');
    await press('Marco Ortiz', 'Deactivate account');
    await screen.findByText('Deactivate Marco Ortiz?');
    await screen.findByText(/^Today, /);

    await press('Reassign to', 'Priya Nair');
    await screen.findByRole('button', { name: 'Clear Reassign to' });
    await press('Deactivate');

    await waitFor(async () => expect((await admin.read('users', technician.user.id)).active).toBe(false));
    expect((await admin.read('work-orders', workOrder.id)).assigneeIds).toEqual([colleague.id]);
    expect(await admin.list('visits')).toMatchObject([{ technicianId: colleague.id, ...period }]);
    expect(await admin.list('notifications')).toEqual([]);
  });
});

describe('company', () => {
  test('a time zone is found by its country', async () => {
    const admin = await signUpCompany(server);
    await openSettings(admin, 'Company');

    await press('Time zone');
    await type('Search', 'spain');
    await press('Madrid');
    await screen.findByText('Madrid · Spain');
    await press('Save');

    await waitFor(async () => expect((await admin.get('/api/v1/company')).timeZone).toBe('Europe/Madrid'));
  });

  test("a saved accent color becomes the color of the app's main buttons", async () => {
    await openSettings(await signUpCompany(server), 'Branding');

    await type('Accent color', '7dd3fc');
    await press('Save', 'Work orders');

    const button = await screen.findByRole('button', { name: 'Create first work order' });
    expect(button).toHaveStyle({ backgroundColor: '#7DD3FC' });
  });

  test('a saved logo is shown to portal users', async () => {
    const admin = await signUpCompany(server);
    const customer = await admin.create('customers', { name: 'Harbor Market' });
    const { adapters } = await openSettings(admin, 'Branding');
    adapters.media.pickLogo.mockResolvedValue(createTestFile(PNG_BYTES, { fileName: 'logo.png', mime: 'image/png' }));
    await press('Choose a logo');
    await screen.findByText('Change logo');
    await press('Save');
    await waitFor(async () => expect((await admin.get('/api/v1/company')).logoUrl).not.toBeNull());

    await launchSignedIn(await addUser(admin, 'portal', { customerId: customer.id }));

    expect(await screen.findByRole('img', { name: 'Logo of Northside Refrigeration' })).toBeOnTheScreen();
  });

  test('a notification rule is saved with its lead days and recipients', async () => {
    const admin = await signUpCompany(server);
    await openSettings(admin, 'Notification rules');

    await press('Add a rule: Service contract is ending');
    await type('Days ahead', '45');
    await press('Customer contact', 'Save');

    await waitFor(async () =>
      expect(await admin.list('notification-rules', { event: 'contract_ending' })).toMatchObject([
        { leadDays: 45, recipients: ['technician', 'customer_contact'] },
      ]),
    );
  });
});

describe('API keys', () => {
  test('a new key is shown once, and then only by its prefix', async () => {
    const device = await openSettings(await signUpCompany(server), 'API keys');
    await press('New key');
    await type('Name', 'Accounting');
    await press('Create key', 'Copy key');
    const key = getCopiedText(device);
    await screen.findByText('Copied');
    expect(screen.getByText(key)).toBeOnTheScreen();

    await press('Done');

    await screen.findByText(`${key.slice(0, 10)}… · Never used`);
    expect(screen.queryByText(key, { includeHiddenElements: true })).toBeNull();
  });

  test('a revoked key is refused by the server', async () => {
    const admin = await signUpCompany(server);
    const { key } = await admin.create('api-keys', { label: 'Accounting' });
    await openSettings(admin, 'API keys');

    await press('Revoke Accounting', 'Revoke key');

    await screen.findByText(/^Revoked /);
    const response = await createTestClient(server, { token: key }).request('GET', '/api/v1/customers');
    expect(response.status).toBe(401);
  });
});
