import { View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { useAppTheme, useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { resolveColor } from '#themes/resolveColor.js';

const BAR_THICKNESS = 12;

const toWidth = (value, maxValue) => `${maxValue > 0 ? (100 * value) / maxValue : 0}%`;

/** A labeled bar of `value` against `maxValue`, over a lighter one of `baseValue`. `valueText` states the figures. */
export function ReportBar({ label, valueText, value, baseValue = 0, maxValue, color = 'primary' }) {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);

  return (
    <Column gap="xs">
      <Row>
        <AppText variant="label" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {valueText}
        </AppText>
      </Row>
      <View style={styles.track} aria-hidden>
        <View style={[styles.bar, styles.base, { width: toWidth(baseValue, maxValue) }]} />
        <View style={[styles.bar, { width: toWidth(value, maxValue), backgroundColor: resolveColor(colors, color) }]} />
      </View>
    </Column>
  );
}

export function ReportBarLegend({ label, baseLabel }) {
  const styles = useStyles(buildStyles);

  return (
    <Row aria-hidden>
      <View style={[styles.dot, styles.main]} />
      <AppText variant="small" color="textSecondary" style={styles.legendLabel}>
        {label}
      </AppText>
      <View style={[styles.dot, styles.base]} />
      <AppText variant="small" color="textSecondary">
        {baseLabel}
      </AppText>
    </Row>
  );
}

const buildStyles = (colors) => ({
  label: { flex: 1 },
  track: { height: BAR_THICKNESS },
  bar: { position: 'absolute', height: BAR_THICKNESS, borderRadius: 4 },
  main: { backgroundColor: colors.primary },
  base: { backgroundColor: colors.primary, opacity: 0.3 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  legendLabel: { marginRight: spacing.sm },
});
