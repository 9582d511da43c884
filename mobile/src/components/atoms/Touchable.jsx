import { Pressable, StyleSheet } from 'react-native';

/** Everything that can be tapped dims while it is pressed. `onPress` receives no event. */
export function Touchable({ style, onPress, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={Boolean(disabled)}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
