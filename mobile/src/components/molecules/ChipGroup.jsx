import { StyleSheet, View } from 'react-native';
import { spacing } from '#themes/layout.js';

/** Chips that wrap onto several lines. Their touch targets provide the space between the lines. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
});
