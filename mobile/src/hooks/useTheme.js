import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { AppThemeContext } from '#context/contexts.js';

const styleSheetsByColors = new WeakMap();

/** Returns `{ colors, isDark }`. */
export function useAppTheme() {
  return useContext(AppThemeContext);
}

/** Returns the style sheet of `buildStyles(colors)`, built once per theme. */
export function useStyles(buildStyles) {
  const { colors } = useAppTheme();
  if (!styleSheetsByColors.has(colors)) styleSheetsByColors.set(colors, new Map());
  const styleSheets = styleSheetsByColors.get(colors);
  if (!styleSheets.has(buildStyles)) styleSheets.set(buildStyles, StyleSheet.create(buildStyles(colors)));
  return styleSheets.get(buildStyles);
}
