import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import { DARK_COLORS, LIGHT_COLORS } from './colorTokens.js';

extend([a11yPlugin, mixPlugin]);

const TEXT_CONTRAST = 4.5;
// Leaves enough margin for secondary text on the toolbar, and for primary text on its own tint.
const PRIMARY_CONTRAST = 7;

/** Darkens `color` on a light background, or lightens it on a dark one, until their contrast is `minContrast`. */
function ensureContrast(color, backgroundColor, minContrast) {
  const step = colord(backgroundColor).isDark() ? 0.01 : -0.01;
  let adjustedColor = color;
  for (let stepCount = 1; colord(adjustedColor).contrast(backgroundColor) < minContrast; stepCount += 1) {
    adjustedColor = colord(color)
      .lighten(step * stepCount)
      .toHex();
  }
  return adjustedColor;
}

function derivePrimaryColors(primaryColor, baseColors, isDark) {
  const primary = ensureContrast(primaryColor, baseColors.surface, PRIMARY_CONTRAST);
  const toolbar = ensureContrast(primaryColor, baseColors.onToolbar, PRIMARY_CONTRAST);
  const tabStrip = colord(toolbar).darken(0.05).toHex();
  const primaryTint = colord(baseColors.surface).mix(primary, 0.12).toHex();
  return { primary, primaryTint, timerBar: tabStrip, ...(isDark ? {} : { toolbar, tabStrip }) };
}

/** Returns the colors of the app, portal, mail and PDFs, with the company's colors adjusted to stay readable. */
export function createColors({ primaryColor, accentColor } = {}, colorScheme = 'light') {
  const isDark = colorScheme === 'dark';
  const baseColors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const colors = { ...baseColors, ...(primaryColor && derivePrimaryColors(primaryColor, baseColors, isDark)) };
  const accent = ensureContrast(accentColor ?? baseColors.accent, colors.onAccent, TEXT_CONTRAST);
  const accentOnToolbar = ensureContrast(accent, colors.toolbar, TEXT_CONTRAST);
  return { ...colors, accent, toolbarAccent: ensureContrast(accentOnToolbar, colors.timerBar, TEXT_CONTRAST) };
}
