import { screen, waitFor } from '@testing-library/react-native';
import { setUpAssignedWorkOrder } from '../support/app/setUpAssignedWorkOrder.js';
import { launchSignedIn, server } from '../support/app/testDevice.jsx';
import { press, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { addUser, createUniqueEmail, createWorkOrder, signUpCompany } from '../support/testClients.js';

async function setUpCustomer(fields) {
  const admin = await signUpCompany(server);
  const customer = await admin.create('customers', { name: 'Harbor Market', ...fields });
  return { admin, customerId: customer.id };
}

async function openCustomer(client) {
  const device = await launchSignedIn(client);
  await press('Customers', 'Harbor Market');
  return device;
}

describe('a customer', () => {
  test('with work orders cannot be deleted, and is archived instead', async () => {
    const { admin, customerId } = await setUpCustomer();
    await createWorkOrder(admin, { customerId });
    await openCustomer(admin);

    await press('More actions', 'Delete');
    await screen.findByText(/This customer has work orders, so it can't be deleted/);
    await press('Archive');

    await waitForRows(admin, 'customers', [{ id: customerId, archivedAt: expect.any(String) }]);
  });

  test('with equipment is offered archiving once the deletion is refused', async () => {
    const { admin, customerId } = await setUpCustomer();
    await admin.create('equipment', { customerId, serial: 'KC-1' });
    await openCustomer(admin);

    await press('More actions', 'Delete');
    await screen.findByText('Delete Harbor Market?');
    await press('Delete');

    expect(await screen.findByText('Archive Harbor Market instead?')).toBeOnTheScreen();
  });

  test('shows a subcontractor no rates, hours or editing', async () => {
    const { admin, customerId } = await setUpCustomer({ defaultRate: 100, notes: 'Use the rear door' });
    await admin.create('hours-banks', { customerId, purchasedHours: 10 });
    const subcontractor = await addUser(admin, 'subcontractor');
    await createWorkOrder(admin, { customerId, assigneeIds: [subcontractor.user.id] });
    await launchSignedIn(subcontractor);

    await press('Cooler is warm', 'Harbor Market');

    expect(await screen.findByText('Use the rear door')).toBeOnTheScreen();
    expect(screen.queryByText(/\$|Labor rates|Hours bank/)).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Add|More actions|New work order/ })).not.toBeOnTheScreen();
  });
});

describe('the map pin', () => {
  test("is taken from the phone's position", async () => {
    const { adapters } = await openCustomer((await setUpCustomer()).admin);
    adapters.location.getPosition.mockResolvedValue({ latitude: 45.52890004, longitude: -122.6712 });

    await press('Edit', 'Use my current location');
    await screen.findByDisplayValue('45.528900');
    await press('Save');

    expect((await screen.findByTestId('map')).props).toMatchObject({ latitude: 45.5289, longitude: -122.6712 });
  });

  test('can be pasted after the location permission is denied', async () => {
    const { admin } = await setUpCustomer();
    const { adapters } = await openCustomer(admin);
    adapters.location.getPosition.mockResolvedValue(null);

    await press('Edit', 'Use my current location');
    await screen.findByText(/isn't allowed to use your location/);
    await type('Latitude', '45.5289, -122.6712');
    await press('Save');

    await waitForRows(admin, 'customers', [{ latitude: '45.5289', longitude: '-122.6712' }]);
  });

  test('is shown as coordinates in a build without maps', async () => {
    const { admin } = await setUpCustomer({ address: '210 Pier Street', latitude: 45.5289, longitude: -122.6712 });
    const { adapters } = await launchSignedIn(admin);
    adapters.map.isAvailable = false;

    await press('Customers', 'Harbor Market');

    expect(await screen.findByText('45.5289, -122.6712')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
  });
});

describe('portal access', () => {
  test("is given from the contact's row", async () => {
    const { admin, customerId } = await setUpCustomer();
    const email = createUniqueEmail('dana');
    await admin.create('contacts', { customerId, name: 'Dana Whitlock', email });
    await openCustomer(admin);

    await press('Dana Whitlock', 'Give portal access', 'Give access');

    await screen.findByText('Invitation sent');
    expect(await admin.list('users', { role: 'portal' })).toMatchObject([{ email, customerId, active: true }]);
  });

  test("is removed from the contact's row, which ends the user's session", async () => {
    const { admin, customerId } = await setUpCustomer();
    const portalClient = await addUser(admin, 'portal', { customerId });
    await admin.create('contacts', { customerId, name: 'Dana Whitlock', portalUserId: portalClient.user.id });
    await openCustomer(admin);

    await press('Dana Whitlock', 'Remove portal access', 'Remove access');

    await waitFor(async () => expect((await portalClient.request('GET', '/sync')).status).toBe(401));
  });
});

describe('hours banks and billing', () => {
  test("a new bank's hours are a top-up, which can be corrected", async () => {
    const { admin } = await setUpCustomer();
    await openCustomer(admin);

    await press(/hours bank/i);
    await type(/^Hours/, '12,5');
    await press('Save');

    await waitForRows(admin, 'hours-bank-top-ups', [{ hours: '12.50' }]);
    expect(await admin.list('hours-banks')).toMatchObject([{ purchasedHours: '12.50' }]);
  });

  test('a top-up made offline raises the balance', async () => {
    const { admin, customerId } = await setUpCustomer();
    await admin.create('hours-banks', { customerId, purchasedHours: 10 });
    const device = await openCustomer(admin);
    device.setOnline(false);

    await press('Hours bank', 'Top up hours');
    await type('Hours', '2,5');
    await press('Save');

    expect(await screen.findByText('Balance 12.50 h')).toBeOnTheScreen();
  });

  test('time beyond the balance warns the technician, offline too', async () => {
    const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
    await admin.create('hours-banks', { customerId: workOrder.customerId, purchasedHours: 1 });
    await admin.update('work-orders', workOrder.id, { useHoursBank: true });
    const device = await launchSignedIn(technician);
    device.setOnline(false);

    await press('Cooler is warm', 'Labor', 'Add time by hand');
    await type('Billable hours', '2.5');
    await press('Save');

    expect(await screen.findByText('Hours bank overdrawn by 1.50 h.')).toBeOnTheScreen();
  });

  test("the unit's warranty is applied to labor and parts in one tap", async () => {
    const { admin, customerId } = await setUpCustomer();
    const equipment = await admin.create('equipment', { customerId, serial: 'KC-1', warrantyEnd: '2999-01-01' });
    await createWorkOrder(admin, { customerId, equipmentId: equipment.id });
    await launchSignedIn(admin);

    await press('Cooler is warm', 'Apply');

    await waitForRows(admin, 'work-orders', [{ laborBillingType: 'warranty', partsBillingType: 'warranty' }]);
  });
});
