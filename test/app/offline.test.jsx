import { screen } from '@testing-library/react-native';
import { setUpAssignedWorkOrder } from '../support/app/setUpAssignedWorkOrder.js';
import { launchSignedIn, waitUntilSynced } from '../support/app/testDevice.jsx';
import { press, setDeviceTime, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';

async function launchOffline() {
  const company = await setUpAssignedWorkOrder();
  const device = await launchSignedIn(company.technician);
  device.setOnline(false);
  return { ...company, device };
}

async function addNote(body) {
  await press('Cooler is warm', 'Notes', 'Add note');
  await type('Note', body);
  await press('Save');
}

test('a note added in airplane mode is queued, then visible on another device', async () => {
  const { admin, device } = await launchOffline();
  await addNote('Gate code 4411');
  await screen.findByText('Offline · 1 change saved on this phone');

  device.setOnline(true);
  await waitUntilSynced();

  await launchSignedIn(admin);
  await press('Cooler is warm', 'Notes');
  expect(await screen.findByText('Gate code 4411')).toBeOnTheScreen();
});

test('a running timer survives a restart without signal', async () => {
  const { device } = await launchOffline();
  setDeviceTime('2025-01-13T09:00:00Z');
  await press('Cooler is warm', 'Start timer');
  await screen.findByText('Timer started');

  setDeviceTime('2025-01-13T09:42:17Z');
  device.launch();

  expect(await screen.findByText('0:42:17')).toBeOnTheScreen();
});

test('a work order created offline has a pending number until it syncs', async () => {
  const { device } = await launchOffline();
  await press('New work order', 'Customer', 'Harbor Market');
  await type('Description', 'Door will not seal');
  await press('Save');
  await screen.findByRole('heading', { name: 'Number pending' });

  device.setOnline(true);

  expect(await screen.findByRole('heading', { name: 'WO-00002' })).toBeOnTheScreen();
});

test('an offline edit that overwrites a colleague shows the lost value in the inbox', async () => {
  const { admin, workOrder, device } = await launchOffline();
  await press('Cooler is warm', 'More actions', 'Edit details');
  await type('Description', 'Cooler fan has stopped');
  await press('Save', 'Back');
  await admin.update('work-orders', workOrder.id, { description: 'Cooler leaks water' });

  device.setOnline(true);
  await press(/^Inbox/);

  expect(await screen.findByText(/Cooler leaks water/)).toBeOnTheScreen();
});

describe('work that the server rejects', () => {
  async function addNoteToCancelledWorkOrder() {
    const company = await launchOffline();
    await addNote('Gate code 4411');
    await company.admin.update('work-orders', company.workOrder.id, { status: 'cancelled' });
    company.device.setOnline(true);
    await press('1 change needs attention');
    return company;
  }

  test('is listed under Needs attention with its text and the reason', async () => {
    await addNoteToCancelledWorkOrder();

    expect(await screen.findByText(/Gate code 4411/)).toBeOnTheScreen();
    expect(screen.getByText(/This work order is closed or cancelled/)).toBeOnTheScreen();
  });

  test('is retried automatically after the work order is reopened', async () => {
    const { admin, workOrder } = await addNoteToCancelledWorkOrder();

    await admin.update('work-orders', workOrder.id, { status: 'assigned', statusReason: 'Cancelled by mistake' });

    await waitForRows(admin, 'notes', [{ body: 'Gate code 4411' }]);
  });

  test('can be discarded', async () => {
    await addNoteToCancelledWorkOrder();

    await press('Discard');
    await screen.findByText('Discard this change?');
    await press('Discard');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

test.each([
  ['cancels', { status: 'cancelled' }, /cancelled/],
  ['unassigns', { assigneeIds: [] }, /You are not on this job/],
])(
  'a note being typed while the office %s its work order is kept under Needs attention',
  async (verb, fields, text) => {
    const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
    await launchSignedIn(technician);
    await press('Cooler is warm', 'Notes', 'Add note');
    await type('Note', 'Gate code 4411');
    await admin.update('work-orders', workOrder.id, fields);
    await screen.findAllByText(text, { includeHiddenElements: true });

    await press('Save');
    await screen.findByText(/Your entry is kept under Needs attention/);
    await press('1 change needs attention');

    expect(await screen.findByText(/Gate code 4411/)).toBeOnTheScreen();
  },
);

test('a save that the phone cannot store keeps the form open with its text', async () => {
  const { device } = await launchOffline();
  jest.spyOn(device.adapters.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await addNote('Gate code 4411');

  expect(await screen.findByText(/This couldn't be saved on the phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate code 4411');
});

test('a work order leaves the list when the office unassigns it', async () => {
  const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
  await launchSignedIn(technician);

  await admin.update('work-orders', workOrder.id, { assigneeIds: [] });

  expect(await screen.findByText('Nothing assigned to you')).toBeOnTheScreen();
});
