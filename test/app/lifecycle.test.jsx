import { render, screen } from '@testing-library/react-native';
import { DeviceChoicePicker } from '@wrenchbook/mobile/services/device/DeviceChoicePicker.jsx';
import { setUpAssignedWorkOrder } from '../support/app/setUpAssignedWorkOrder.js';
import { createDevice, launchSignedIn, server, waitUntilSynced } from '../support/app/testDevice.jsx';
import { press, resizeWindow, type } from '../support/app/userActions.js';
import { inviteUser, signUpCompany } from '../support/testClients.js';

function CrashingCamera() {
  throw new Error('CameraView failed to render');
}

describe('a rendering error', () => {
  let consoleErrorSpy;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleErrorSpy.mockRestore());

  test('offers a restart, after which the queued note is sent', async () => {
    const { admin, technician } = await setUpAssignedWorkOrder();
    const device = await launchSignedIn(technician);
    device.setOnline(false);
    await press('Cooler is warm', 'Notes', 'Add note');
    await type('Note', 'Gate code 4411');
    device.adapters.media.CameraView = CrashingCamera;
    await press('Save', 'Open camera');

    await press('Restart Wrenchbook');
    await screen.findByText(/1 change saved on this phone/);
    device.setOnline(true);
    await waitUntilSynced();

    expect((await admin.get('/api/v1/notes')).items).toMatchObject([{ body: 'Gate code 4411' }]);
  });
});

test('the link that signed in is ignored when a later launch delivers it again', async () => {
  const { token } = await inviteUser(await signUpCompany(server), 'technician');
  const device = await createDevice();
  device.launch();
  device.emitEvent('link', { token, server: device.serverUrl });
  await screen.findByLabelText('New password');

  device.launch();
  device.emitEvent('link', { token, server: device.serverUrl });

  expect(await screen.findByRole('tab', { name: 'Work orders' })).toBeOnTheScreen();
});

test('a choice picker does not clear a stored value when sync removes its option', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'R134a', label: 'R134a' },
    { value: 'R22', label: 'R22' },
  ];
  render(<DeviceChoicePicker options={options} value="R22" emptyLabel="Choose" onChange={onChange} />);

  screen.rerender(<DeviceChoicePicker options={[options[0]]} value="R22" emptyLabel="Choose" onChange={onChange} />);

  expect(onChange).not.toHaveBeenCalled();
});

test('a tablet keeps the selected work order open when it turns to portrait', async () => {
  const { technician } = await setUpAssignedWorkOrder();
  resizeWindow(1180, 820);
  await launchSignedIn(technician);
  await press('Cooler is warm');

  resizeWindow(820, 1180);

  expect(await screen.findByRole('heading', { name: 'WO-00001' })).toBeOnTheScreen();
});
