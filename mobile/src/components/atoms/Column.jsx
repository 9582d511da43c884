import { View } from 'react-native';
import { spacing } from '#themes/layout.js';

/** Lays its children out vertically. `gap` is a key of `spacing`; `flex` takes a share of the parent's free space. */
export function Column({ gap, flex, style, ...props }) {
  return <View style={[{ gap: spacing[gap], flex }, style]} {...props} />;
}
