import { screen } from '@testing-library/react-native';
import { setUpAssignedWorkOrder } from '../support/app/setUpAssignedWorkOrder.js';
import { launchSignedIn } from '../support/app/testDevice.jsx';
import { pickDate, press, setDeviceTime } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { addUser, createWorkOrder } from '../support/testClients.js';

/** Returns the instant of a local `time` on the day of these tests, a Monday. */
const toInstant = (time) => new Date(`2037-01-12T${time}`).toISOString();

function createVisit(admin, workOrder, { user }, [start, end]) {
  const times = { startsAt: toInstant(start), endsAt: toInstant(end) };
  return admin.create('visits', { workOrderId: workOrder.id, technicianId: user.id, ...times });
}

/** Marco Ortiz visits "Cooler is warm" from 8:00 to 11:00. */
async function setUpVisit() {
  const { admin, technician, workOrder } = await setUpAssignedWorkOrder();
  await admin.request('PATCH', '/api/v1/company', { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  await createVisit(admin, workOrder, technician, ['08:00', '11:00']);
  return { admin, technician, workOrder };
}

function waitForTechnician(name) {
  return screen.findByRole('button', { name: 'Technician', value: { text: name } });
}

beforeEach(() => setDeviceTime(toInstant('07:00')));

test("a visit booked offline takes the technician's first free hour, and syncs on reconnecting", async () => {
  const { admin, technician } = await setUpVisit();
  const workOrder = await createWorkOrder(admin, { description: 'Door sticks' });
  const device = await launchSignedIn(admin);
  device.setOnline(false);

  await press('Schedule', '1 job needs a visit', 'Door sticks', 'Technician', 'Marco Ortiz');
  await waitForTechnician('Marco Ortiz');
  await press('Book visit');
  await screen.findByText('Nothing left to book');
  device.setOnline(true);

  const expectedVisit = { technicianId: technician.user.id, startsAt: toInstant('11:00'), endsAt: toInstant('12:00') };
  await waitForRows(admin, 'visits', [expectedVisit], { workOrderId: workOrder.id });
});

test('a Sunday without visits does not call the technician free', async () => {
  const { admin } = await setUpVisit();
  setDeviceTime(new Date('2037-01-11T07:00').toISOString());
  await launchSignedIn(admin);

  await press('Schedule');

  expect(await screen.findByRole('button', { name: /^Marco Ortiz/ })).toHaveTextContent(/No visits/);
  expect(screen.queryAllByText(/Free/)).toEqual([]);
});

test('the sheet names the visit that a new one would overlap', async () => {
  const { admin } = await setUpVisit();
  await launchSignedIn(admin);

  await press('Cooler is warm', 'Book another');
  await pickDate('Start time', toInstant('10:30'));

  expect(
    await screen.findByText(/^Marco Ortiz is already booked 8:00 – 11:00.AM for “Cooler is warm”/),
  ).toBeOnTheScreen();
});

test("a technician's collapsed row warns of overlapping visits", async () => {
  const { admin, technician, workOrder } = await setUpVisit();
  await createVisit(admin, workOrder, technician, ['10:00', '12:00']);
  await launchSignedIn(admin);

  await press('Schedule');

  expect(await screen.findByRole('button', { name: 'Marco Ortiz' })).toHaveTextContent(/Visits overlap/);
});

test('reassigning the only visit hands the work order over', async () => {
  const { admin, workOrder } = await setUpVisit();
  const { user } = await addUser(admin, 'technician', { name: 'Priya Nair' });
  await launchSignedIn(admin);

  await press('Schedule', 'Marco Ortiz', 'Cooler is warm', 'Technician', 'Priya Nair');
  await waitForTechnician('Priya Nair');
  await press('Save');

  await waitForRows(admin, 'visits', [{ technicianId: user.id, startsAt: toInstant('08:00') }]);
  expect(await admin.read('work-orders', workOrder.id)).toMatchObject({ assigneeIds: [user.id] });
});

test('a visit that its technician moves keeps its duration', async () => {
  const { admin, technician } = await setUpVisit();
  await launchSignedIn(technician);

  await press('Schedule', 'Change visit: Cooler is warm');
  await pickDate('Start time', toInstant('13:00'));
  await screen.findByText(/^1:00.PM$/);
  await press('Save');

  await waitForRows(admin, 'visits', [{ startsAt: toInstant('13:00'), endsAt: toInstant('16:00') }]);
});

test('a removed visit puts its work order among those that need one', async () => {
  const { admin } = await setUpVisit();
  await launchSignedIn(admin);

  await press('Schedule', 'Cooler is warm', 'Remove', 'Remove visit');

  expect(await screen.findByText('1 job needs a visit')).toBeOnTheScreen();
});

test("a subcontractor's schedule has only their own visit", async () => {
  const { admin, workOrder } = await setUpVisit();
  const subcontractor = await addUser(admin, 'subcontractor', { name: 'Theo Brandt' });
  await createVisit(admin, workOrder, subcontractor, ['14:00', '15:00']);
  await launchSignedIn(subcontractor);

  await press('Schedule');

  expect(await screen.findByRole('button', { name: 'Cooler is warm' })).toHaveTextContent(/^2:00.PM/);
  expect(screen.queryByText('Book visit')).toBeNull();
});
