import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const PRESSABLE_ROLES = /^(button|tab|radio|checkbox|switch)$/;

/** Presses each control in turn, once it is on screen and enabled. A name is a label, a text inside it, or a RegExp. */
export async function press(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole(PRESSABLE_ROLES, { name, disabled: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date or time field `label` and picks `date` in the platform's picker. */
export async function pickDate(label, date) {
  await press(label);
  fireEvent(await screen.findByTestId('date-picker'), 'change', new Date(date));
  // Android's dialog closes by itself.
  if (screen.queryByTestId('date-picker')) await press('Done');
}

const INITIAL_WINDOW = Dimensions.get('window');

afterEach(() => resizeWindow(INITIAL_WINDOW.width, INITIAL_WINDOW.height));

export function resizeWindow(width, height) {
  act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, width, height } }));
}

const TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

afterEach(() => jest.useRealTimers());

/** Stops the phone's clock at `instant`. Timers keep running. */
export function setDeviceTime(instant) {
  jest.useFakeTimers({ now: new Date(instant), doNotFake: TIMER_APIS });
}
