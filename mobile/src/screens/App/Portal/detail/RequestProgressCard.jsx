import { getProgressStep, PROGRESS_STEPS } from '@wrenchbook/domain/workOrders/customerProgress.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { useRows } from '#hooks/useRows.js';
import { useStyles } from '#hooks/useTheme.js';
import { spacing } from '#themes/layout.js';
import { useProgressText } from '../useProgressText.js';

function ProgressStep({ label, index, currentIndex }) {
  const styles = useStyles(buildStyles);
  const isReached = index <= currentIndex;
  const isCurrent = index === currentIndex;
  const isLast = index === PROGRESS_STEPS.length - 1;
  return (
    <Column gap="xs" flex={1}>
      <Row gap="xs">
        <View style={[styles.line, isReached && styles.reached, index === 0 && styles.hidden]} />
        <Icon name={isReached ? 'check-circle' : 'circle-outline'} color={isReached ? 'primary' : 'outline'} />
        <View style={[styles.line, index < currentIndex && styles.reached, isLast && styles.hidden]} />
      </Row>
      <AppText
        variant="caption"
        weight={isCurrent ? 'semibold' : 'regular'}
        color={isCurrent ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Column>
  );
}

export function RequestProgressCard({ workOrder }) {
  const { t } = useTranslation('portal');
  const styles = useStyles(buildStyles);
  const progressText = useProgressText(workOrder);
  const laborEntries = useRows('laborEntry', { workOrderId: workOrder.id });
  const currentStep = getProgressStep({ workOrder, laborEntries });
  const currentIndex = PROGRESS_STEPS.indexOf(currentStep);

  return (
    <Panel>
      <AppText weight="medium">{progressText}</AppText>
      <View
        accessible
        role="progressbar"
        aria-label={t('progress.title')}
        aria-valuetext={t(`step.${currentStep}`)}
        style={styles.steps}
      >
        {PROGRESS_STEPS.map((step, index) => (
          <ProgressStep key={step} label={t(`step.${step}`)} index={index} currentIndex={currentIndex} />
        ))}
      </View>
    </Panel>
  );
}

const buildStyles = (colors) => ({
  steps: { flexDirection: 'row', marginTop: spacing.xs, marginHorizontal: -spacing.sm },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  hidden: { opacity: 0 },
});
