import { View } from 'react-native';
import { useAppTheme, useStyles } from '#hooks/useTheme.js';
import { radius } from '#themes/layout.js';
import { resolveColor } from '#themes/resolveColor.js';

/** `segments` is `[{ fraction, color }]`, drawn from the left. Text beside the bar must state the same figures. */
export function ProgressBar({ segments, height = 6, style }) {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.track, { height }, style]} aria-hidden>
      {segments.map(({ fraction, color = 'primary' }, index) => {
        const width = `${Math.min(1, Math.max(0, fraction || 0)) * 100}%`;
        return <View key={index} style={[styles.segment, { width, backgroundColor: resolveColor(colors, color) }]} />;
      })}
    </View>
  );
}

const buildStyles = (colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  segment: { borderRadius: radius.pill },
});
