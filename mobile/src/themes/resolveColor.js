/** Returns the color of a token (`primary`) or the text color of a tone (`error`). Other values pass through. */
export function resolveColor(colors, name) {
  return colors[name] ?? colors.tones[name]?.text ?? name;
}
