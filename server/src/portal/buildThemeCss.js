import { DEFAULT_ACCENT_COLOR } from '@wrenchbook/domain/branding/colorTokens.js';
import { createColors } from '@wrenchbook/domain/branding/createColors.js';

function toCssName(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function buildSchemeCss(company, colorScheme) {
  const { tones, ...brandColors } = createColors(company, colorScheme);
  // A status keeps its color whatever the company's accent is.
  const colors = { ...brandColors, inProgressStripe: DEFAULT_ACCENT_COLOR };
  const declarations = Object.entries(colors).map(([name, color]) => `--${toCssName(name)}: ${color};`);
  const toneRules = Object.entries(tones).map(
    ([name, { text, fill }]) => `.tone-${name} { --tone-text: ${text}; --tone-fill: ${fill}; }`,
  );
  return [`:root { color-scheme: ${colorScheme}; ${declarations.join(' ')} }`, ...toneRules].join('\n');
}

/** Returns the company's colors as CSS variables, for the light and the dark color scheme. */
export function buildThemeCss(company) {
  return `${buildSchemeCss(company, 'light')}
@media screen and (prefers-color-scheme: dark) {
${buildSchemeCss(company, 'dark')}
}`;
}
