const LINE_PATTERNS = {
  heading: /^(#{1,6})\s+(.+)/,
  step: /^(\d{1,3})[.)]\s+(.+)/,
  bullet: /^([-*•])\s+(.+)/,
};

function parseLine(line) {
  for (const [type, pattern] of Object.entries(LINE_PATTERNS)) {
    const match = line.match(pattern);
    if (match) return { type, marker: match[1], text: match[2] };
  }
  return { type: 'paragraph', text: line };
}

/** Returns one `{ type, marker, text }` per non-empty line of `body`. `type` is heading, step, bullet or paragraph. */
export function parseArticleBody(body) {
  const lines = (body ?? '').split(/[\r\n\u2028\u2029]/).map((line) => line.trim());
  return lines.filter(Boolean).map(parseLine);
}
