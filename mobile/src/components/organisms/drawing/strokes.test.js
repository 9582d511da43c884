import { isValidSignature } from './strokes.js';

const buildStroke = (...points) => ({ points: points.map(([x, y]) => ({ x, y })) });

test('a blank pad is no signature', () => {
  expect(isValidSignature([])).toBe(false);
});

test('dots that lie far apart are no signature', () => {
  expect(isValidSignature([buildStroke([10, 10]), buildStroke([200, 90], [203, 92])])).toBe(false);
});

test('a small cross is a signature', () => {
  expect(isValidSignature([buildStroke([10, 10], [30, 30]), buildStroke([30, 10], [10, 30])])).toBe(true);
});
