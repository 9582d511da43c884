import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpAssignedWorkOrder } from '../support/app/setUpAssignedWorkOrder.js';
import { launchSignedIn, server, waitUntilSynced } from '../support/app/testDevice.jsx';
import { pickDate, press, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { addUser, createWorkOrder, signUpCompany } from '../support/testClients.js';

const COOLER = { name: 'Dairy walk-in', serial: 'KC-20931' };

async function saveNewEquipment(serial) {
  await press('More', 'Equipment', 'New equipment');
  await type('Serial number', serial);
  await press('Save');
}

/** Gives a technician's open work order a unit, on which someone else has finished "Door will not seal". */
async function setUpEquipmentWithHistory() {
  const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
  const { customerId } = workOrder;
  const equipment = await admin.create('equipment', { ...COOLER, customerId, notes: 'Ladder is by the door' });
  await admin.update('work-orders', workOrder.id, { equipmentId: equipment.id });
  const finished = await createWorkOrder(admin, {
    customerId,
    equipmentId: equipment.id,
    description: 'Door will not seal',
    assigneeIds: [admin.user.id],
  });
  await admin.create('labor-entries', {
    workOrderId: finished.id,
    startedAt: '2025-01-13T09:00:00Z',
    endedAt: '2025-01-13T12:00:00Z',
    billableHours: 2,
    description: 'Replaced the gasket',
  });
  await admin.update('work-orders', finished.id, { status: 'completed' });
  return { admin, technician, workOrder };
}

describe('serial numbers', () => {
  test('a duplicate is refused whatever its letter case, naming the unit that has it', async () => {
    const admin = await signUpCompany(server);
    await admin.create('equipment', COOLER);
    await launchSignedIn(admin);

    await saveNewEquipment(' kc-20931 ');

    expect(await screen.findByText('Another unit already has this serial number.')).toBeOnTheScreen();
    expect(screen.getByText('Dairy walk-in')).toBeOnTheScreen();
  });

  test('the second of two offline devices corrects its duplicate under Needs attention', async () => {
    const admin = await signUpCompany(server);
    const lateDevice = await launchSignedIn(await addUser(admin, 'technician'));
    lateDevice.setOnline(false);
    await saveNewEquipment('KC-1');
    await screen.findByText('Serial KC-1');
    const earlyDevice = await launchSignedIn(admin);
    earlyDevice.setOnline(false);
    await saveNewEquipment('KC-1');
    await screen.findByText('Serial KC-1');
    earlyDevice.setOnline(true);
    await waitUntilSynced();

    lateDevice.setServerReachable(true);
    lateDevice.launch();
    await press('1 change needs attention', 'Edit');
    await type('Serial number', 'KC-2');
    await press('Save and retry');

    await waitFor(async () => {
      const serials = (await admin.list('equipment')).map((equipment) => equipment.serial);
      expect(serials.sort()).toEqual(['KC-1', 'KC-2']);
    });
  });
});

describe('dates', () => {
  test('a warranty end of March 1 stays March 1 when saved in Honolulu, then in Auckland', async () => {
    const admin = await signUpCompany(server);
    await admin.create('equipment', COOLER);
    await launchSignedIn(admin);
    await press('More', 'Equipment', 'Dairy walk-in', 'Edit');
    await pickDate('Warranty ends', '2027-03-01T00:00');
    await press('Save');

    for (const timeZone of ['Pacific/Honolulu', 'Pacific/Auckland']) {
      globalThis.setDeviceTimeZone(timeZone);
      await press('Edit', 'Warranty ends');
      const picker = await screen.findByTestId('date-picker');
      fireEvent(picker, 'change', picker.props.value);
      if (screen.queryByTestId('date-picker')) await press('Done');
      await type('Notes', timeZone);
      await press('Save');

      expect(await screen.findByText(/^End(s|ed) Mar 1, 2027$/)).toBeOnTheScreen();
      await waitForRows(admin, 'equipment', [{ notes: timeZone, warrantyEnd: '2027-03-01' }]);
    }
  });

  test('a schedule is saved with the first date that its preview shows', async () => {
    const admin = await signUpCompany(server);
    await admin.create('equipment', COOLER);
    await launchSignedIn(admin);
    await press('More', 'Equipment', 'Dairy walk-in', 'Add schedule');

    await type('Repeat every', '1');
    await pickDate('Start date', '2099-01-31T00:00');
    await screen.findByText('Next due Jan 31, 2099');
    expect(screen.getByText('Feb 28, 2099')).toBeOnTheScreen();
    await press('Save');

    await waitForRows(admin, 'maintenance-schedules', [{ intervalValue: 1, nextDue: '2099-01-31' }]);
  });
});

describe('history', () => {
  test("a technician reads a colleague's finished work offline", async () => {
    const { technician } = await setUpEquipmentWithHistory();
    const device = await launchSignedIn(technician);
    device.setOnline(false);

    await press('Cooler is warm', 'Dairy walk-in', 'Door will not seal');

    expect(await screen.findByText('Ines Park')).toBeOnTheScreen();
    expect(screen.getByText('Replaced the gasket')).toBeOnTheScreen();
  });

  test('work that the device does not hold is read online', async () => {
    const { admin } = await setUpEquipmentWithHistory();
    await launchSignedIn(await addUser(admin, 'technician'));

    await press('More', 'Equipment', 'Dairy walk-in');

    expect(await screen.findByText('Replaced the gasket')).toBeOnTheScreen();
  });

  test('a subcontractor sees only their own work order', async () => {
    const { admin, workOrder } = await setUpEquipmentWithHistory();
    const subcontractor = await addUser(admin, 'subcontractor');
    await admin.update('work-orders', workOrder.id, { assigneeIds: [subcontractor.user.id] });
    await launchSignedIn(subcontractor);

    await press('More', 'Equipment', 'Dairy walk-in');
    await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());

    expect(screen.getByRole('tab', { name: 'History 1' })).toBeOnTheScreen();
    expect(screen.queryByText('Door will not seal')).not.toBeOnTheScreen();
  });

  test('a portal user sees billable hours, not worked hours', async () => {
    const { admin, workOrder } = await setUpEquipmentWithHistory();
    await launchSignedIn(await addUser(admin, 'portal', { customerId: workOrder.customerId }));

    await press('Equipment', 'Dairy walk-in');

    expect(await screen.findByText(/^WO-00002 · .* · 2 h$/)).toBeOnTheScreen();
  });
});
