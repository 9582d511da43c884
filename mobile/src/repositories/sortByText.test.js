import { sortByText } from './sortByText.js';

const sortTexts = (texts) => sortByText(texts, (text) => text);

test('sorts numbers in numeric order', () => {
  expect(sortTexts(['Filter 19', 'Filter drier', 'Filter 100', 'Filter 2'])).toEqual([
    'Filter 2',
    'Filter 19',
    'Filter 100',
    'Filter drier',
  ]);
});

test('sorts without regard to letter case and accents', () => {
  expect(sortTexts(['Zinc', 'Éclair', 'anode'])).toEqual(['anode', 'Éclair', 'Zinc']);
});

test('keeps items with equal keys in their order', () => {
  expect(sortTexts(['valve', 'Anode', 'Valve'])).toEqual(['Anode', 'valve', 'Valve']);
});
