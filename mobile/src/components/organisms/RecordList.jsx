import { FlashList } from '@shopify/flash-list';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomInsetContext } from '#context/contexts.js';
import { readableWidth, sizes, spacing } from '#themes/layout.js';
import { SyncRefreshControl } from './SyncRefreshControl.jsx';

// A row that is added at the top must come into view instead of being scrolled past.
const CONTENT_POSITION = { disabled: true };

const getId = (item) => item.id;

function ItemFrame({ children }) {
  return children ? <View style={styles.itemFrame}>{children}</View> : null;
}

/**
 * A virtualized list of cards with pull to refresh and room for a floating button. Items need an `id`.
 * `renderItem(item)` renders one; `header`, `footer` and `empty` are elements. Other props go to FlashList.
 */
export function RecordList({ items, renderItem, header, footer, empty, ...listProps }) {
  const bottomInset = useContext(BottomInsetContext);
  return (
    <FlashList
      data={items}
      keyExtractor={getId}
      renderItem={({ item }) => <ItemFrame>{renderItem(item)}</ItemFrame>}
      ListHeaderComponent={<ItemFrame>{header}</ItemFrame>}
      ListFooterComponent={<ItemFrame>{footer}</ItemFrame>}
      ListEmptyComponent={<ItemFrame>{empty}</ItemFrame>}
      refreshControl={<SyncRefreshControl />}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingTop: spacing.md, paddingBottom: sizes.floatingButtonClearance + bottomInset }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  itemFrame: { ...readableWidth, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
