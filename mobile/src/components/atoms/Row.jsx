import { View } from 'react-native';
import { spacing } from '#themes/layout.js';

/** Lays its children out horizontally, centered vertically. `gap` is a key of `spacing`. */
export function Row({ gap = 'sm', isWrapping = false, style, ...props }) {
  const rowStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[gap],
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <View style={[rowStyle, style]} {...props} />;
}
