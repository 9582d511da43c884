import { View } from 'react-native';
import { useBackHandler } from '#hooks/routing/useBackHandler.js';
import { useStyles } from '#hooks/useTheme.js';
import { AppBar } from '../molecules/AppBar.jsx';

/** An overlay that covers the screen, with a toolbar that closes it. */
export function FullScreenOverlay({ onDismiss, children, ...appBarProps }) {
  const styles = useStyles(buildStyles);
  useBackHandler(onDismiss);
  return (
    <View style={styles.overlay}>
      <AppBar onClose={onDismiss} {...appBarProps} />
      {children}
    </View>
  );
}

const buildStyles = (colors) => ({ overlay: { flex: 1, backgroundColor: colors.background } });
