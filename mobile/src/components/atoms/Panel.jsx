import { View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { Touchable } from './Touchable.jsx';

/** A card: a bordered, padded surface, which is a button when it has `onPress`. */
export function Panel({ onPress, isSelected, style, ...props }) {
  const styles = useStyles(buildStyles);
  const panelStyle = [styles.panel, isSelected && styles.selected, style];
  if (!onPress) return <View style={panelStyle} {...props} />;
  return <Touchable onPress={onPress} aria-selected={isSelected} style={panelStyle} {...props} />;
}

const buildStyles = (colors) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
