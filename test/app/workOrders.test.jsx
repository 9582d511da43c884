import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpAssignedWorkOrder } from '../support/app/setUpAssignedWorkOrder.js';
import { launchSignedIn, server, waitUntilSynced } from '../support/app/testDevice.jsx';
import { pickDate, press, setDeviceTime, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { addUser, createWorkOrder, signUpCompany } from '../support/testClients.js';

const ONE_HOUR = { startedAt: '2025-01-13T09:00:00Z', endedAt: '2025-01-13T10:00:00Z' };

describe('labor', () => {
  test('acceptance check 2: six minutes on the timer give 0.10 hours, and billable hours can be edited', async () => {
    const { admin, technician } = await setUpAssignedWorkOrder();
    await launchSignedIn(technician);
    setDeviceTime('2025-01-13T09:00:00Z');
    await press('Cooler is warm', 'Start timer');
    await screen.findByText('Timer started');

    setDeviceTime('2025-01-13T09:06:00Z');
    await press('Stop');
    expect(await screen.findByLabelText('Billable hours')).toHaveDisplayValue('0.10');
    await type('Billable hours', '0.25');
    await press('Save');

    await waitForRows(admin, 'labor-entries', [{ workedHours: '0.10', billableHours: '0.25' }]);
  });

  test('a timer left running overnight asks for the real end time', async () => {
    const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
    await technician.create('labor-entries', { workOrderId: workOrder.id, startedAt: new Date('2025-01-13T16:00') });
    await launchSignedIn(technician);
    setDeviceTime('2025-01-14T08:00');

    await press('Stop');
    await screen.findByText('When did the work end?');
    await pickDate('End time', '2025-01-13T18:30');
    await press('Save');

    await waitForRows(admin, 'labor-entries', [{ workedHours: '2.50', billableHours: '2.50' }]);
  });

  test("ending a colleague's five-minute timer suggests the current time", async () => {
    const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
    await technician.create('labor-entries', { workOrderId: workOrder.id, startedAt: '2025-01-13T09:00:00Z' });
    await launchSignedIn(admin);
    setDeviceTime('2025-01-13T09:05:00Z');

    await press('Cooler is warm', 'Labor', /Running/, 'Save');

    await waitForRows(admin, 'labor-entries', [{ endedAt: '2025-01-13T09:05:00.000Z', billableHours: '0.08' }]);
  });

  test('billable hours that are typed back after a later end time are kept', async () => {
    const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
    const times = { startedAt: new Date('2025-01-13T09:00'), endedAt: new Date('2025-01-13T10:00') };
    await technician.create('labor-entries', { workOrderId: workOrder.id, ...times, description: 'Replaced the fan' });
    await launchSignedIn(technician);
    await press('Cooler is warm', 'Labor', /Replaced the fan/);

    await pickDate('End time', '2025-01-13T11:00');
    await type('Billable hours', '1.00');
    await press('Save');

    await waitForRows(admin, 'labor-entries', [{ workedHours: '2.00', billableHours: '1.00' }]);
  });

  test('an entry shows its custom fields to a colleague who cannot edit it', async () => {
    const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
    await admin.create('custom-field-defs', { entity: 'laborEntry', key: 'miles', label: 'Miles', type: 'number' });
    await admin.create('labor-entries', { workOrderId: workOrder.id, ...ONE_HOUR, customFields: { miles: '42' } });
    await launchSignedIn(technician);

    await press('Cooler is warm', 'Labor');

    expect(await screen.findByText(/Miles: 42/)).toBeOnTheScreen();
  });

  test('an entry shows its amount and its rate to the office', async () => {
    const { admin, workOrder } = await setUpAssignedWorkOrder();
    await admin.create('labor-entries', { workOrderId: workOrder.id, ...ONE_HOUR, billableHours: '1.5', rate: '90' });
    await launchSignedIn(admin);

    await press('Cooler is warm', 'Labor');

    expect(await screen.findByText(/\$135\.00 at \$90\.00\/h/)).toBeOnTheScreen();
  });

  test('negative billable hours get a message under the field', async () => {
    const { technician } = await setUpAssignedWorkOrder();
    await launchSignedIn(technician);
    await press('Cooler is warm', 'Labor', 'Add time by hand');

    await type('Billable hours', '-1');
    await press('Save');

    expect(await screen.findByText('Enter 0 or more.')).toBeOnTheScreen();
  });
});

test("the customer's number can be called when the contact has none", async () => {
  const admin = await signUpCompany(server);
  const customer = await admin.create('customers', { name: 'Harbor Market', phone: '555-0100' });
  const contact = await admin.create('contacts', { customerId: customer.id, name: 'Dana Whitlock' });
  await createWorkOrder(admin, { customerId: customer.id, contactId: contact.id });
  await launchSignedIn(admin);

  await press('Cooler is warm');

  expect(await screen.findByRole('button', { name: 'Call Harbor Market' })).toBeOnTheScreen();
});

describe('creating', () => {
  test('a missing customer is created inside the picker', async () => {
    await launchSignedIn(await signUpCompany(server));
    await press('Create first work order', 'Customer');
    await type('Search', 'Harbor Market');

    await press('New customer', 'Save');

    expect(await screen.findByRole('button', { name: 'Customer', value: { text: 'Harbor Market' } })).toBeOnTheScreen();
  });

  test('three taps on Save create one work order', async () => {
    const admin = await signUpCompany(server);
    await admin.create('customers', { name: 'Harbor Market' });
    await launchSignedIn(admin);
    await press('Create first work order', 'Customer', 'Harbor Market');
    await type('Description', 'Cooler is warm');
    await screen.findByText('Harbor Market');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    [1, 2, 3].forEach(() => fireEvent.press(saveButton));

    expect(await screen.findByRole('heading', { name: 'WO-00001' })).toBeOnTheScreen();
    expect(await admin.list('work-orders')).toHaveLength(1);
  });

  test('leaving a form with typed text asks first', async () => {
    await launchSignedIn(await signUpCompany(server));
    await press('Create first work order');
    await type('Description', 'Cooler is warm');

    await press('Close', 'Keep editing');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Cooler is warm');
  });
});

describe('status', () => {
  test('the gold action leads from new to closed', async () => {
    const admin = await signUpCompany(server);
    const { id } = await createWorkOrder(admin);
    await launchSignedIn(admin);

    await press('Cooler is warm', 'Assign', 'Ines Park', 'Done');
    await press('Start timer', 'Complete job', 'Save');
    await screen.findByText('Complete this job?');
    await press('Complete job', 'Close order');
    await screen.findByText('Close this order?');
    await press('Close order');

    expect(await screen.findByText('This order is closed, so it is read-only.')).toBeOnTheScreen();
    await waitUntilSynced();
    expect((await admin.read('work-orders', id)).status).toBe('closed');
  });

  test('a hold shows its reason and offers to resume', async () => {
    const { technician } = await setUpAssignedWorkOrder();
    await launchSignedIn(technician);

    await press('Cooler is warm', 'More actions', 'Put on hold', 'Waiting for parts', 'Put on hold');

    expect(await screen.findByText('On hold: Waiting for parts')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume job' })).toBeOnTheScreen();
  });
});

describe('finding', () => {
  test('an offline search for helene finds Hélène', async () => {
    const admin = await signUpCompany(server);
    const customer = await admin.create('customers', { name: 'Boulangerie Hélène' });
    await createWorkOrder(admin, { customerId: customer.id, description: 'Oven fan rattles' });
    await createWorkOrder(admin);
    const device = await launchSignedIn(admin);
    device.setOnline(false);

    await type('Number, customer or serial', 'helene');

    expect(screen.getByText('Oven fan rattles')).toBeOnTheScreen();
    expect(screen.queryByText('Cooler is warm')).not.toBeOnTheScreen();
  });

  test('the status filter lists finished work orders only', async () => {
    const admin = await signUpCompany(server);
    const finished = await createWorkOrder(admin, { description: 'Oven fan rattles' });
    await admin.create('labor-entries', { workOrderId: finished.id, ...ONE_HOUR });
    await admin.update('work-orders', finished.id, { status: 'completed' });
    await createWorkOrder(admin);
    await launchSignedIn(admin);

    await press('Filter', 'Completed', 'Show results');

    expect(await screen.findByText('Oven fan rattles')).toBeOnTheScreen();
    expect(screen.queryByText('Cooler is warm')).not.toBeOnTheScreen();
  });

  test("a technician finds another's work order online and joins it", async () => {
    const admin = await signUpCompany(server);
    const technician = await addUser(admin, 'technician');
    const { id } = await createWorkOrder(admin);
    await launchSignedIn(technician);

    await type('Number, customer or serial', 'WO-00001');
    await press('Cooler is warm', 'Join this job');

    await waitFor(async () => expect((await admin.read('work-orders', id)).assigneeIds).toEqual([technician.user.id]));
  });
});
