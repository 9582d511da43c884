/** Joins the non-empty `parts` of a line of details: `Harbor Market · 210 Pier Street`. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
