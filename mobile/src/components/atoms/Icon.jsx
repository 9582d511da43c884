import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useAppTheme } from '#hooks/useTheme.js';
import { resolveColor } from '#themes/resolveColor.js';

/** A decorative Material Design icon. The control around it carries the label. */
export function Icon({ name, size = 24, color = 'textSecondary', style }) {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons name={name} size={size} color={resolveColor(colors, color)} style={style} aria-hidden />;
}
