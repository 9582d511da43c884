import { Text } from 'react-native';
import { useAppTheme } from '#hooks/useTheme.js';
import { resolveColor } from '#themes/resolveColor.js';
import { fontFamilies, MAX_FONT_SCALE, typography } from '#themes/typography.js';

/** `variant` is a key of `typography`, `weight` one of `fontFamilies`, and `color` a color token or a tone. */
export function AppText({ variant = 'body', weight, color = 'text', align, style, ...props }) {
  const { colors } = useAppTheme();
  const textStyle = { color: resolveColor(colors, color), textAlign: align };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], textStyle, weight && { fontFamily: fontFamilies[weight] }, style]}
      {...props}
    />
  );
}
