import createBidi from 'bidi-js';

// pdfmake draws the letters of an Arabic or Hebrew word from right to left, but places the words from left to right.

const bidi = createBidi();

const RTL_CHARACTER = String.raw`[\p{Script_Extensions=Arabic}\p{Script=Hebrew}]`;
const NON_LETTERS = String.raw`[^\p{Letter}\n]*`;
const WORD_PATTERN = new RegExp(`${RTL_CHARACTER}+`, 'gu');
/** A paragraph that starts with a right-to-left word, or consecutive such words within any other paragraph. */
const PASSAGE_PATTERN = new RegExp(
  `^${NON_LETTERS}${RTL_CHARACTER}.*|${RTL_CHARACTER}(?:${NON_LETTERS}${RTL_CHARACTER})*`,
  'gmu',
);
/** Up to 28 characters, which fit in a panel, ending with a word where possible. */
const LINE_PATTERN = /\S.{0,27}(?=\s|$)|\S{28}/gu;
const NO_BREAK_SPACE = '\u00A0';

function reorderLine(line) {
  const visualLine = bidi.getReorderedString(line, bidi.getEmbeddingLevels(line, 'rtl'));
  const restoreLetterOrder = (word) => [...word].reverse().join('');
  return visualLine.replace(WORD_PATTERN, restoreLetterOrder).replaceAll(' ', NO_BREAK_SPACE);
}

/**
 * Returns `text` with the words of its right-to-left passages in visual order. The passages are broken into lines
 * first, because wrapping reordered words would put a sentence's end above its start.
 */
export function reorderRightToLeftText(text) {
  return text.replace(PASSAGE_PATTERN, (passage) => passage.match(LINE_PATTERN).map(reorderLine).join('\n'));
}
