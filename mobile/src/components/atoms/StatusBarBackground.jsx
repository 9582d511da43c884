import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '#hooks/useTheme.js';

/** Keeps the light text of the status bar legible where no toolbar is behind it. */
export function StatusBarBackground() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return <View style={{ height: insets.top, backgroundColor: colors.toolbar }} />;
}
