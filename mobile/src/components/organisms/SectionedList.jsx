import { StyleSheet } from 'react-native';
import { flattenSections } from '#repositories/listSections.js';
import { spacing } from '#themes/layout.js';
import { SectionHeader } from '../molecules/SectionHeader.jsx';
import { RecordList } from './RecordList.jsx';

const getItemType = (item) => (item.sectionTitle ? 'header' : 'entry');

/** A RecordList of `sections` (`[{ id, entries }]`). A section has no header when `getSectionTitle(id)` is falsy. */
export function SectionedList({ sections, getSectionTitle = () => null, renderEntry, ...listProps }) {
  const renderItem = (item) =>
    item.sectionTitle ? <SectionHeader title={item.sectionTitle} style={styles.header} /> : renderEntry(item);

  return (
    <RecordList
      items={flattenSections(sections, getSectionTitle)}
      renderItem={renderItem}
      getItemType={getItemType}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: -spacing.xs } });
