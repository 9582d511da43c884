import { DEFAULT_FONT, listPreferredFonts } from './fonts.js';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** Line breaks, joiners and variation selectors need no glyph. */
const VISIBLE_CHARACTER_PATTERN = /[^\p{Control}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}]/gu;
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

function listVisibleCharacters(text) {
  return text.match(VISIBLE_CHARACTER_PATTERN) ?? [];
}

export function needsFallbackFont(text) {
  return !listVisibleCharacters(text).every(DEFAULT_FONT.hasCharacter);
}

/** A grapheme stays in one font, so that its marks attach and an emoji sequence forms one picture. */
function buildRun(grapheme, fonts) {
  const characters = listVisibleCharacters(grapheme);
  const font =
    fonts.find(({ hasCharacter }) => characters.every(hasCharacter)) ??
    fonts.find(({ hasCharacter }) => hasCharacter(characters[0]));
  return font ? { text: grapheme, font: font.name } : { text: REPLACEMENT_CHARACTER, font: DEFAULT_FONT.name };
}

/** Returns `text` as `[{ text, font }]`, with U+FFFD for each character that no font has. */
export function splitIntoFontRuns(text) {
  const fonts = listPreferredFonts(text);
  const runs = [];
  for (const { segment } of graphemeSegmenter.segment(text.normalize())) {
    const run = buildRun(segment, fonts);
    if (runs.at(-1)?.font === run.font) runs.at(-1).text += run.text;
    else runs.push(run);
  }
  return runs;
}
