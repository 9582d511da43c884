import { AppText } from '#components/atoms/AppText.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { useStyles } from '#hooks/useTheme.js';
import { spacing } from '#themes/layout.js';

export function SummaryLine({ label, value }) {
  const styles = useStyles(buildStyles);
  return (
    <Row gap="lg" accessible style={styles.line}>
      <AppText style={styles.label}>{label}</AppText>
      {Boolean(value) && (
        <AppText weight="semibold" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
    </Row>
  );
}

const buildStyles = (colors) => ({
  line: { alignItems: 'flex-start', paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 1 },
  value: { maxWidth: '55%' },
});
