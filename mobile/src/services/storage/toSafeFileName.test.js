import { toSafeFileName } from './toSafeFileName.js';

test.each([
  ['Kälte Süd 1.pdf', 'Kälte Süd 1.pdf'],
  ['../WO/1 #2?.pdf', '-.-WO-1 -2-.pdf'],
  ['..', '-.'],
])('stores %s as %s', (fileName, expectedName) => {
  expect(toSafeFileName(fileName)).toBe(expectedName);
});

test('shortens a long name and keeps its extension', () => {
  expect(toSafeFileName(`${'я'.repeat(250)}.pdf`)).toBe(`${'я'.repeat(59)}.pdf`);
});
