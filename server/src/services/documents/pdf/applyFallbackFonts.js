import { reorderRightToLeftText } from './reorderRightToLeftText.js';
import { needsFallbackFont, splitIntoFontRuns } from './splitIntoFontRuns.js';

/** pdfmake drops the style of a nested list of inlines, so each run gets a copy of it. */
function convertInline(inline) {
  const { text, ...style } = typeof inline === 'string' ? { text: inline } : inline;
  if (!needsFallbackFont(text)) return inline;
  return splitIntoFontRuns(reorderRightToLeftText(text)).map((run) => ({ ...style, ...run }));
}

/** Returns the pdfmake content `node` with a font named for all text that the default font cannot print. */
export function applyFallbackFonts(node) {
  if (Array.isArray(node)) return node.map(applyFallbackFonts);
  if (typeof node === 'string') return needsFallbackFont(node) ? { text: convertInline(node) } : node;
  if (node.text) return { ...node, text: [node.text].flat().flatMap(convertInline) };
  if (node.stack) return { ...node, stack: applyFallbackFonts(node.stack) };
  if (node.columns) return { ...node, columns: applyFallbackFonts(node.columns) };
  if (node.table) return { ...node, table: { ...node.table, body: applyFallbackFonts(node.table.body) } };
  return node;
}
