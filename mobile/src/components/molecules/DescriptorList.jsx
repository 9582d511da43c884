import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDescriptorSummary } from '#hooks/formatting/useDescriptorSummary.js';
import { moveItem } from '#repositories/ordering.js';
import { spacing } from '#themes/layout.js';
import { IconButton } from '../atoms/IconButton.jsx';
import { ListRow } from './ListRow.jsx';
import { RowGroup } from './RowGroup.jsx';

/** Tasks, questions or custom fields in an editor. It calls `onEdit(index)`, and `onReorder(items)` with the new order. */
export function DescriptorList({ items, onEdit, onReorder }) {
  const { t } = useTranslation('checklists');
  const summarizeDescriptor = useDescriptorSummary();

  function handleMove(fromIndex, toIndex) {
    Haptics.selectionAsync();
    onReorder(moveItem(items, fromIndex, toIndex));
  }

  const renderMoveButtons = ({ label }, index) => (
    <View style={styles.buttons}>
      <IconButton
        icon="arrow-up"
        label={t('moveUp', { label })}
        disabled={index === 0}
        onPress={() => handleMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('moveDown', { label })}
        disabled={index === items.length - 1}
        onPress={() => handleMove(index, index + 1)}
      />
    </View>
  );

  return (
    <RowGroup>
      {items.map((item, index) => (
        <ListRow
          key={item.id ?? index}
          title={item.label}
          subtitle={summarizeDescriptor(item)}
          accessory={items.length > 1 && renderMoveButtons(item, index)}
          onPress={() => onEdit(index)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginRight: -spacing.md } });
