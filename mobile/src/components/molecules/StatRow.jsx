import { StyleSheet, View } from 'react-native';
import { spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';

/** Figures side by side. `stats` is `[{ value, label, color }]`, where falsy items are skipped. */
export function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.filter(Boolean).map(({ value, label, color }) => (
        <View key={label} style={styles.stat} accessible aria-label={`${label} ${value}`}>
          <AppText variant="title" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1 },
});
