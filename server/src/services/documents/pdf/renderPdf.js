import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';

const require = createRequire(import.meta.url);

const FONT_PATHS = {
  normal: require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
};

pdfmake.setFonts({ IBMPlexSans: FONT_PATHS });
// Images are passed as data, so a document has no reason to fetch a URL or to read any file but the fonts.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((filePath) => Object.values(FONT_PATHS).includes(filePath));

/** Returns the bytes of a pdfmake document definition. */
export function renderPdf(definition) {
  const defaultStyle = { ...definition.defaultStyle, font: 'IBMPlexSans' };
  return pdfmake.createPdf({ ...definition, defaultStyle }).getBuffer();
}
