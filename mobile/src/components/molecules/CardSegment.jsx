import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';

/** One row of a card whose rows are rendered separately. `isFirst` and `isLast` draw the card's top and bottom. */
export function CardSegment({ isFirst, isLast, style, children }) {
  const styles = useStyles(buildStyles);

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

const buildStyles = (colors) => ({
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
