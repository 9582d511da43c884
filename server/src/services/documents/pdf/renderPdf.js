import pdfmake from 'pdfmake';
import { applyFallbackFonts } from './applyFallbackFonts.js';
import { DEFAULT_FONT, FONT_PATHS, FONTS } from './fonts.js';

pdfmake.setFonts(Object.fromEntries(FONTS.map(({ name, styles }) => [name, styles])));
// Images are passed as data, so a document has no reason to fetch a URL or to read any file but the fonts.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((filePath) => FONT_PATHS.has(filePath));

/** Returns the bytes of a pdfmake document definition. Its `footer`, if any, must be a function. */
export function renderPdf({ content, footer, defaultStyle, ...settings }) {
  const definition = {
    ...settings,
    defaultStyle: { ...defaultStyle, font: DEFAULT_FONT.name },
    content: applyFallbackFonts(content),
    footer: footer && ((pageNumber, pageCount) => applyFallbackFonts(footer(pageNumber, pageCount))),
  };
  return pdfmake.createPdf(definition).getBuffer();
}
