import { StyleSheet } from 'react-native';
import { useNow } from '#hooks/useNow.js';
import { AppText } from '../../atoms/AppText.jsx';

export function formatDuration(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const padNumber = (value) => String(value).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${padNumber(Math.floor(totalSeconds / 60) % 60)}:${padNumber(totalSeconds % 60)}`;
}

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
