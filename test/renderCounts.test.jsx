import { act, screen } from '@testing-library/react-native';
import { AppText } from '@wrenchbook/mobile/components/atoms/AppText.jsx';
import { launchSignedIn, server } from './support/app/testDevice.jsx';
import { setDeviceTime } from './support/app/userActions.js';
import { createWorkOrder, signUpCompany } from './support/testClients.js';

// AppText is not memoized, so it renders whenever a component that shows text does.
jest.mock('@wrenchbook/mobile/components/atoms/AppText.jsx', () => ({
  AppText: jest.fn(jest.requireActual('@wrenchbook/mobile/components/atoms/AppText.jsx').AppText),
}));

// Shorter intervals are the testing library's polling.
const MIN_CLOCK_INTERVAL_MS = 1000;

const listRenderedTexts = () => AppText.mock.calls.map(([props]) => props.children);

/** Sets the clock to `instant`, and runs once, synchronously, each interval that the app has started. */
function tickClocks(instant) {
  jest.setSystemTime(new Date(instant));
  const clockCalls = setInterval.mock.calls.filter(([, intervalMs]) => intervalMs >= MIN_CLOCK_INTERVAL_MS);
  act(() => clockCalls.forEach(([callback]) => callback()));
}

describe('the work order list', () => {
  beforeEach(() => void jest.spyOn(globalThis, 'setInterval'));
  afterEach(() => setInterval.mockRestore());

  test('renders only the elapsed time when the clocks tick', async () => {
    const admin = await signUpCompany(server);
    const { id: workOrderId } = await createWorkOrder(admin, { assigneeIds: [admin.user.id] });
    await admin.create('labor-entries', { workOrderId, startedAt: '2025-01-13T09:00:00Z' });
    setDeviceTime('2025-01-13T09:00:00Z');
    await launchSignedIn(admin);
    await screen.findByText('Cooler is warm');
    // The first tick also flushes the renders that the launch has left pending.
    tickClocks('2025-01-13T09:00:01Z');
    AppText.mockClear();

    tickClocks('2025-01-13T09:01:00Z');

    expect(listRenderedTexts()).toEqual(['0:01:00']);
  });

  test('renders only the card of a work order that changes', async () => {
    const admin = await signUpCompany(server);
    await createWorkOrder(admin);
    const { id } = await createWorkOrder(admin, { description: 'Door sticks' });
    await createWorkOrder(admin, { description: 'Oven fan rattles' });
    await launchSignedIn(admin);
    await screen.findByText('Oven fan rattles');
    AppText.mockClear();

    await admin.update('work-orders', id, { description: 'Door will not seal' });
    await screen.findByText('Door will not seal');

    expect(listRenderedTexts().filter((text) => /^WO-/.test(text))).toEqual(['WO-00002']);
  });
});
