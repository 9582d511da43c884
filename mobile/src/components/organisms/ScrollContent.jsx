import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { BottomInsetContext } from '#context/contexts.js';
import { readableWidth, sizes, spacing } from '#themes/layout.js';
import { ACTION_BAR_HEIGHT } from '../molecules/ActionBar.jsx';
import { SyncRefreshControl } from './SyncRefreshControl.jsx';

/** A screen's scrolling content, at a readable width, which keeps the focused input above the keyboard. */
export function ScrollContent({ ref, isRefreshable = false, hasFloatingButton = false, gap = 'md', children }) {
  const bottomInset = useContext(BottomInsetContext);
  const paddingBottom = (hasFloatingButton ? sizes.floatingButtonClearance : spacing.lg) + bottomInset;
  return (
    <KeyboardAwareScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      bottomOffset={ACTION_BAR_HEIGHT + spacing.xxl}
      extraKeyboardSpace={ACTION_BAR_HEIGHT}
      refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
    >
      <View style={[styles.content, { gap: spacing[gap], paddingBottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...readableWidth, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
