import { StyleSheet } from 'react-native';
import { useNow } from '#hooks/useNow.js';
import { formatDuration } from '#i18n/formatDuration.js';
import { AppText } from '../../atoms/AppText.jsx';

/** The time since `startedAt`. It is the only component that renders on a timer's tick. */
export function ElapsedTime({ startedAt, ...textProps }) {
  const now = useNow(1000);
  return (
    <AppText role="timer" style={styles.digits} {...textProps}>
      {formatDuration(Date.parse(now) - Date.parse(startedAt))}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
