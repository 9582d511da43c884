import { colord } from 'colord';
import fc from 'fast-check';
import { createColors } from './createColors.js';

/** Each pair is a text color and a color that it is drawn on. */
const TEXT_PAIRS = [
  ['onToolbar', 'toolbar'],
  ['onToolbarSecondary', 'toolbar'],
  ['onToolbarSecondary', 'tabStrip'],
  ['onToolbarSecondary', 'timerBar'],
  ['toolbarAccent', 'toolbar'],
  ['toolbarAccent', 'tabStrip'],
  ['toolbarAccent', 'timerBar'],
  ['primary', 'surface'],
  ['primary', 'background'],
  ['primary', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['text', 'primaryTint'],
  ['textSecondary', 'primaryTint'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
];

const channel = fc.nat(255);
const color = fc.record({ r: channel, g: channel, b: channel }).map((rgb) => colord({ ...rgb }).toHex());

function listLowContrastPairs(colors) {
  return TEXT_PAIRS.filter(([text, background]) => colord(colors[text]).contrast(colors[background]) < 4.5);
}

describe.each(['light', 'dark'])('in the %s scheme', (colorScheme) => {
  test('text has a contrast of 4.5 with the default colors', () => {
    expect(listLowContrastPairs(createColors({}, colorScheme))).toEqual([]);
  });

  test('each tone has a contrast of 4.5', () => {
    const tones = Object.values(createColors({}, colorScheme).tones);

    expect(tones.filter(({ text, fill }) => colord(text).contrast(fill) < 4.5)).toEqual([]);
  });

  test('text has a contrast of 4.5 with any company colors', () => {
    const property = fc.property(color, color, (primaryColor, accentColor) => {
      expect(listLowContrastPairs(createColors({ primaryColor, accentColor }, colorScheme))).toEqual([]);
    });
    const examples = ['#000000', '#FFFFFF', '#FFFF00', '#0000FF'].map((extreme) => [extreme, extreme]);

    fc.assert(property, { seed: 20270111, numRuns: 200, examples });
  });
});

test('readable company colors are kept as they are', () => {
  const colors = createColors({ primaryColor: '#14532D', accentColor: '#FACC15' });

  expect(colors).toMatchObject({ primary: '#14532D', toolbar: '#14532D', accent: '#FACC15' });
});
