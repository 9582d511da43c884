import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedInputScroll } from '#hooks/useFocusedInputScroll.js';
import { spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';
import { Column } from '../atoms/Column.jsx';
import { ActionBar, ACTION_BAR_HEIGHT } from '../molecules/ActionBar.jsx';
import { SheetFrame } from './SheetFrame.jsx';

/**
 * A sheet as tall as its content, which scrolls when that is too tall. Its actions, as in ActionBar, stay pinned above
 * the keyboard. Show it with `useOverlay`.
 */
export function Sheet({ title, message, primaryAction, secondaryAction, onDismiss, canSwipeDown, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(ACTION_BAR_HEIGHT + Math.max(0, insets.bottom - spacing.md));
  const footer = primaryAction && (
    <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      <ActionBar primaryAction={primaryAction} secondaryAction={secondaryAction} isInSheet />
    </View>
  );
  const paddingBottom = footer ? footerHeight + spacing.sm : Math.max(insets.bottom, spacing.lg);
  const { scrollViewProps, contentRef } = useFocusedInputScroll(paddingBottom);

  return (
    <SheetFrame onDismiss={onDismiss} canSwipeDown={canSwipeDown} footer={footer}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps}>
        <View ref={contentRef} style={[styles.content, { paddingBottom }]} collapsable={false}>
          <Column gap="xs">
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
          </Column>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
