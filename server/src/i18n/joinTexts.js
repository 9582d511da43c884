/** Joins those of `texts` that are present into one line. */
export function joinTexts(...texts) {
  return texts.filter(Boolean).join(' · ');
}
