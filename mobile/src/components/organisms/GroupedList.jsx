import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '#themes/layout.js';
import { ACTION_BAR_HEIGHT } from '../molecules/ActionBar.jsx';
import { CardSegment } from '../molecules/CardSegment.jsx';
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
  function renderRow(entry) {
    const isFirst = sections.some(({ entries }) => entries[0] === entry);
    const isLast = sections.some(({ entries }) => entries.at(-1) === entry);
    return (
      <CardSegment isFirst={isFirst} isLast={isLast} style={!isLast && styles.innerRow}>
        {renderEntry(entry)}
      </CardSegment>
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

// Cancels the gap that RecordList leaves below each item.
const styles = StyleSheet.create({ innerRow: { marginBottom: -spacing.md } });
