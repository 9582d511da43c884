import { View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { AppText } from './AppText.jsx';

export function CountBadge({ count, style }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="caption" weight="semibold" color="onAccent" maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const buildStyles = (colors) => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
