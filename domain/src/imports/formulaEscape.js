// Text that already starts with apostrophes gets one more, so that unescaping always restores the original.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Puts an apostrophe before text that a spreadsheet would run as a formula. */
export function escapeFormula(text) {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
