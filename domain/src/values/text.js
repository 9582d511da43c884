const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const STROKED_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };

/** Lowercases `text` and removes accents, so that `helene` matches `Hélène`. */
export function normalizeSearchText(text) {
  // Unicode normalization is costly, and changes no ASCII text.
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/[łøđßæœ’]/g, (letter) => STROKED_LETTERS[letter]);
}

/** Joins the non-empty `values` into one normalized string. */
export function buildSearchText(values) {
  return normalizeSearchText(values.flat().filter(Boolean).join(' '));
}

export function splitSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

export function includesAllTerms(searchText, terms) {
  return terms.every((term) => searchText.includes(term));
}

/** Returns the key by which serials and SKUs are compared: trimmed, without letter case. */
export function toComparisonKey(text) {
  return text.normalize('NFC').trim().toLowerCase();
}

export function extractDigits(text) {
  return text?.replace(/\D/g, '') ?? '';
}
