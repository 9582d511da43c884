import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { readableWidth, sizes, spacing } from '#themes/layout.js';
import { ACTION_BAR_HEIGHT } from '../molecules/ActionBar.jsx';
import { SyncRefreshControl } from './SyncRefreshControl.jsx';

/** A screen's scrolling content, at a readable width, which keeps the focused input above the keyboard. */
export function ScrollContent({ ref, isRefreshable = false, hasFloatingButton = false, gap = 'md', children }) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      bottomOffset={ACTION_BAR_HEIGHT + spacing.xxl}
      extraKeyboardSpace={ACTION_BAR_HEIGHT}
      refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
    >
      <View style={[styles.content, { gap: spacing[gap] }, hasFloatingButton && styles.aboveFloatingButton]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...readableWidth, padding: spacing.lg, paddingTop: spacing.md },
  aboveFloatingButton: { paddingBottom: sizes.floatingButtonClearance },
});
