import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { ProgressBar } from '#components/atoms/ProgressBar.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { spacing } from '#themes/layout.js';

/** How many of an open work order's `plannedParts` have been used or charged. */
export function PlanProgress({ plannedParts }) {
  const { t } = useTranslation('inventory');
  const usedCount = plannedParts.filter(({ remainingQty }) => remainingQty === '0').length;

  return (
    <Row gap="md" style={styles.row}>
      <ProgressBar segments={[{ fraction: usedCount / plannedParts.length, color: 'success' }]} style={styles.bar} />
      <AppText variant="small" color="textSecondary">
        {t('planned.progress', { usedCount, plannedCount: plannedParts.length })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md }, bar: { flex: 1 } });
