import { parseArticleBody } from './articleBody.js';

test.each([
  ['# Safety', { type: 'heading', text: 'Safety' }],
  ['2) Open the panel', { type: 'step', marker: '2', text: 'Open the panel' }],
  ['- Gloves', { type: 'bullet', text: 'Gloves' }],
  ['-18 °C is normal', { type: 'paragraph', text: '-18 °C is normal' }],
  ['2.5 bar is too low', { type: 'paragraph', text: '2.5 bar is too low' }],
])('parses the line %s', (line, expectedBlock) => {
  expect(parseArticleBody(line)).toMatchObject([expectedBlock]);
});

test('skips blank lines, with Windows line endings too', () => {
  expect(parseArticleBody('First\r\n\r\nSecond').map((block) => block.text)).toEqual(['First', 'Second']);
});
