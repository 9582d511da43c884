import { createRequire } from 'node:module';
import * as fontkit from 'fontkit';

const require = createRequire(import.meta.url);

/** `styles` is pdfmake's description of the font. The file is read when `hasCharacter` is first called. */
function defineFont(name, filePath, styles) {
  let codePoints;
  function hasCharacter(character) {
    codePoints ??= new Set(fontkit.openSync(filePath).characterSet);
    return codePoints.has(character.codePointAt(0));
  }
  return { name, filePath, styles, hasCharacter };
}

/** Bold text gets the regular weight, because PDFKit takes two weights of one variable font for the same font. */
function defineNotoFont(family, subset = family) {
  const name = `noto-sans-${family}-${subset}`;
  const filePath = require.resolve(`@fontsource-variable/noto-sans-${family}/files/${name}-wght-normal.woff2`);
  const regular = [filePath, { wght: 400 }];
  return defineFont(name, filePath, { normal: regular, bold: regular });
}

/** A CJK family has about 100 numbered subsets. The last ones hold the most frequent characters. */
function defineCjkFonts(family) {
  const subsetKeys = Object.keys(require(`@fontsource-variable/noto-sans-${family}/unicode.json`));
  const subsets = subsetKeys.flatMap((key) => key.match(/\d+/) ?? []);
  return subsets.reverse().map((subset) => defineNotoFont(family, subset));
}

const REGULAR_PATH = require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf');
const BOLD_PATH = require.resolve('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf');
const EMOJI_PATH = require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');

export const DEFAULT_FONT = defineFont('ibm-plex-sans', REGULAR_PATH, { normal: REGULAR_PATH, bold: BOLD_PATH });

const NON_CJK_FONTS = [
  DEFAULT_FONT,
  defineFont('noto-emoji', EMOJI_PATH, { normal: EMOJI_PATH, bold: EMOJI_PATH }),
  ...['arabic', 'devanagari', 'hebrew', 'thai'].map((family) => defineNotoFont(family)),
];
const CHINESE_FONTS = [...defineCjkFonts('sc'), ...defineCjkFonts('tc')];
const JAPANESE_FONTS = defineCjkFonts('jp');
const KOREAN_FONTS = defineCjkFonts('kr');

export const FONTS = [...NON_CJK_FONTS, ...CHINESE_FONTS, ...JAPANESE_FONTS, ...KOREAN_FONTS];
export const FONT_PATHS = new Set([BOLD_PATH, ...FONTS.map((font) => font.filePath)]);

const FONTS_FOR_JAPANESE = [...NON_CJK_FONTS, ...JAPANESE_FONTS, ...CHINESE_FONTS, ...KOREAN_FONTS];
const KANA_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;

/** Returns all fonts in order of preference for `text`. Japanese draws some Han characters differently. */
export function listPreferredFonts(text) {
  return KANA_PATTERN.test(text) ? FONTS_FOR_JAPANESE : FONTS;
}
