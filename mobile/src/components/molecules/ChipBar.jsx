import { ScrollView, StyleSheet } from 'react-native';
import { readableWidth, spacing } from '#themes/layout.js';

/** A horizontally scrolling line of chips below a toolbar. */
export function ChipBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { ...readableWidth, flexGrow: 0, flexShrink: 0, marginBottom: -6 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 6 },
});
