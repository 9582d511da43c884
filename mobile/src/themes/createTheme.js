import { createColors } from '@wrenchbook/domain/branding/createColors.js';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { fontFamilies } from './typography.js';

// Each weight is a font family of its own, so `fontWeight` stays normal.
const defineFont = (weight) => ({ fontFamily: fontFamilies[weight], fontWeight: '400' });

function createPaperTheme(colors, isDark) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { primary, onPrimary, primaryTint, surface, background, outline } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { ...defineFont('regular'), letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary,
      onPrimary,
      background,
      surface,
      outline,
      primaryContainer: primaryTint,
      onPrimaryContainer: primary,
      secondary: primary,
      secondaryContainer: primaryTint,
      onSecondaryContainer: primary,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.border,
      error: colors.tones.error.text,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createNavigationTheme({ primary, background, surface, text, border, accent }, isDark) {
  return {
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: accent },
    fonts: {
      regular: defineFont('regular'),
      medium: defineFont('medium'),
      bold: defineFont('semibold'),
      heavy: defineFont('semibold'),
    },
  };
}

/** Derives the themes of Paper and React Navigation from the one set of colors. */
export function createTheme(branding, colorScheme) {
  const colors = createColors(branding, colorScheme);
  const isDark = colorScheme === 'dark';
  return { colors, isDark, paper: createPaperTheme(colors, isDark), navigation: createNavigationTheme(colors, isDark) };
}
