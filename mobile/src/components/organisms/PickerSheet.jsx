import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '#hooks/useOverlay.js';
import { filterByQuery } from '#repositories/search.js';
import { spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';
import { Avatar } from '../atoms/Avatar.jsx';
import { Icon } from '../atoms/Icon.jsx';
import { ListRow } from '../molecules/ListRow.jsx';
import { SearchBar } from '../molecules/SearchBar.jsx';
import { SheetFrame } from './SheetFrame.jsx';

const SNAP_POINTS = ['92%'];

/**
 * A searchable list of `options` (`[{ value, title, subtitle, searchText }]`) that closes with the chosen value.
 * `creation` (`{ label, Sheet, props }`) adds a row that opens `Sheet` with the query as `initialText`; the id that
 * this sheet closes with becomes the choice.
 */
export function PickerSheet({ title, options, selectedValue, canScan, hasAvatars, creation, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const showOverlay = useOverlay();
  const [query, setQuery] = useState('');

  async function handleCreate() {
    const id = await showOverlay(creation.Sheet, { ...creation.props, initialText: query.trim() });
    if (id) onClose(id);
  }

  function renderOption({ item }) {
    const isSelected = item.value === selectedValue;
    const trailing = isSelected ? <Icon name="check" color="primary" /> : null;
    return (
      <ListRow
        leading={hasAvatars && <Avatar name={item.title} size={40} />}
        title={item.title}
        subtitle={item.subtitle}
        aria-selected={isSelected}
        trailing={trailing}
        onPress={() => onClose(item.value)}
      />
    );
  }

  return (
    <SheetFrame onDismiss={onClose} snapPoints={SNAP_POINTS}>
      <View style={styles.header}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <SearchBar value={query} onChange={setQuery} placeholder={t('search')} canScan={canScan} isOnSurface />
        {creation && (
          <ListRow
            icon="plus"
            title={creation.label}
            titleColor="primary"
            subtitle={query.trim()}
            trailing={null}
            onPress={handleCreate}
          />
        )}
      </View>
      <BottomSheetFlatList
        data={filterByQuery(options, query)}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            {t(query ? 'noMatches.title' : 'nothingToChoose')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
      />
    </SheetFrame>
  );
}

function Separator() {
  return <Divider bold />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  emptyText: { paddingVertical: spacing.xxl },
});
