import { DEFAULT_ACCENT_COLOR, DEFAULT_PRIMARY_COLOR } from '@wrenchbook/domain/branding/colorTokens.js';
import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';

export const DEFAULT_COLORS = { primaryColor: DEFAULT_PRIMARY_COLOR, accentColor: DEFAULT_ACCENT_COLOR };

/** Returns typed or pasted `text` with the leading number sign that a color needs; null when it has no digits. */
export function normalizeColorText(text) {
  const digits = text.replace(/[#\s]/g, '');
  return digits === '' ? null : `#${digits}`;
}

const parseColor = (text) => (text && types.color.isValidSync(text) ? types.color.cast(text) : null);

/** Returns the colors of the form `values`, with null for one that is empty or still being typed. */
export function parseBrandColors({ primaryColor, accentColor }) {
  return { primaryColor: parseColor(primaryColor), accentColor: parseColor(accentColor) };
}
