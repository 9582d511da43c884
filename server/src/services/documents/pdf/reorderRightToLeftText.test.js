import { reorderRightToLeftText } from './reorderRightToLeftText.js';

// Named, because an editor would show the literals in another order than the strings have.
const MOTOR = 'מנוע';
const REPLACED = 'הוחלף';

/** Returns the words of each line, from left to right. */
function listLineWords(text) {
  const lines = reorderRightToLeftText(text).split('\n');
  return lines.map((line) => line.split(/\s/));
}

test('a right-to-left paragraph starts on the right, and keeps its codes and brackets readable', () => {
  expect(listLineWords(`${MOTOR} (KC-209) ${REPLACED} 12.`)).toEqual([['.12', REPLACED, '(KC-209)', MOTOR]]);
});

test('a left-to-right paragraph keeps its order around right-to-left words', () => {
  expect(listLineWords(`Said ${MOTOR} ${REPLACED} today`)).toEqual([['Said', REPLACED, MOTOR, 'today']]);
});

test('a long passage has its last word on its last line', () => {
  expect(listLineWords(`${MOTOR} `.repeat(5) + REPLACED)).toEqual([Array(5).fill(MOTOR), [REPLACED]]);
});
