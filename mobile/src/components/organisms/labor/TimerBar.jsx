import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomInsetContext } from '#context/contexts.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useRow } from '#hooks/useRows.js';
import { useStyles } from '#hooks/useTheme.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { sizes, spacing } from '#themes/layout.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Icon } from '../../atoms/Icon.jsx';
import { Touchable } from '../../atoms/Touchable.jsx';
import { ElapsedTime } from './ElapsedTime.jsx';
import { useTimer } from './useTimer.js';

/** The running timer, if there is one. Pressing it opens its work order. */
export function TimerBar() {
  const { t } = useTranslation('labor');
  const styles = useStyles(buildStyles);
  const navigation = useNavigation();
  const bottomInset = useContext(BottomInsetContext);
  const { runningEntry, stopTimer } = useTimer();
  const [handleStop] = useAsyncAction(stopTimer);
  const workOrder = useRow('workOrder', runningEntry?.workOrderId);
  const customer = useRow('customer', workOrder?.customerId);
  if (!workOrder) return null;

  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <Touchable
        aria-label={t('openRunning')}
        onPress={() => navigation.navigate('WorkOrder', { workOrderId: workOrder.id })}
        style={styles.summary}
      >
        <Icon name="timer-outline" color="toolbarAccent" />
        <ElapsedTime startedAt={runningEntry.startedAt} weight="semibold" color="onToolbar" />
        <AppText variant="small" color="onToolbarSecondary" numberOfLines={1} style={styles.subject}>
          {joinDetails(workOrder.number, customer?.name)}
        </AppText>
      </Touchable>
      <Touchable onPress={handleStop} style={styles.stopTouchTarget}>
        <View style={styles.stopButton}>
          <AppText weight="semibold" color="toolbarAccent">
            {t('stop')}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const buildStyles = (colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.timerBar },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: spacing.lg },
  subject: { flex: 1 },
  stopTouchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  stopButton: {
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.toolbarAccent,
    borderRadius: 10,
  },
});
