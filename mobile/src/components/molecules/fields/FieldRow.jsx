import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '#themes/layout.js';

/** Short fields side by side. They stack on a narrow screen. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={styles.field}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  field: { flexGrow: 1, flexBasis: 156 },
});
