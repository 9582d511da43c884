import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '#hooks/useTheme.js';
import { Icon } from './Icon.jsx';

/** An icon on a tinted square, in the primary color unless a `tone` is given. */
export function IconTile({ icon, tone }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tone ? colors.tones[tone].fill : colors.primaryTint }]}>
      <Icon name={icon} size={22} color={tone ?? 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
