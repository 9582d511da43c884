import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { ElapsedTime } from '#components/organisms/labor/ElapsedTime.jsx';
import { useTimer } from '#components/organisms/labor/useTimer.js';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { formatDuration } from '#i18n/formatDuration.js';

const DIGIT_PROPS = { variant: 'timer', align: 'center', maxFontSizeMultiplier: 1 };

export function TimerCard({ workOrderId }) {
  const { t } = useTranslation('labor');
  const { formatInstant } = useFormatters();
  const { runningEntry, startTimer, stopTimer } = useTimer();
  const [handleStop] = useAsyncAction(stopTimer);
  const isRunningHere = runningEntry?.workOrderId === workOrderId;
  const idleText = t(runningEntry ? 'runningElsewhere' : 'notRunning');

  return (
    <Panel>
      <Column>
        <AppText variant="label" color="textSecondary" align="center">
          {isRunningHere ? t('startedAt', { time: formatInstant(runningEntry.startedAt) }) : idleText}
        </AppText>
        {isRunningHere ? (
          <ElapsedTime startedAt={runningEntry.startedAt} {...DIGIT_PROPS} />
        ) : (
          <AppText color="outline" aria-hidden {...DIGIT_PROPS}>
            {formatDuration(0)}
          </AppText>
        )}
      </Column>
      <ActionButton
        variant="primary"
        icon={isRunningHere ? 'stop' : 'play'}
        label={t(isRunningHere ? 'stopTimer' : 'start')}
        onPress={isRunningHere ? handleStop : () => startTimer(workOrderId)}
        style={styles.button}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 64 } });
