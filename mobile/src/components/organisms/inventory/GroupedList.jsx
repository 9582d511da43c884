import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Divider } from 'react-native-paper';
import { ACTION_BAR_HEIGHT } from '#components/molecules/ActionBar.jsx';
import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { SectionedList } from './SectionedList.jsx';

const renderScrollView = (props) => (
  <KeyboardAwareScrollView
    bottomOffset={ACTION_BAR_HEIGHT + sizes.touchTarget}
    extraKeyboardSpace={ACTION_BAR_HEIGHT}
    {...props}
  />
);

/** A SectionedList that draws each section as one card of rows, and keeps a focused input above the keyboard. */
export function GroupedList({ sections, renderEntry, ...listProps }) {
  const styles = useStyles(buildStyles);

  function renderRow(entry) {
    const isFirst = sections.some(({ entries }) => entries[0] === entry);
    const isLast = sections.some(({ entries }) => entries.at(-1) === entry);
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider bold />}
        {renderEntry(entry)}
      </View>
    );
  }

  return (
    <SectionedList
      sections={sections}
      renderEntry={renderRow}
      renderScrollComponent={renderScrollView}
      {...listProps}
    />
  );
}

const buildStyles = (colors) => ({
  row: {
    // Cancels the gap that RecordList leaves below each item.
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    marginBottom: 0,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
