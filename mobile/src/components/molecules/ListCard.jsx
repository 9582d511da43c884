import { StyleSheet } from 'react-native';
import { Panel } from '#components/atoms/Panel.jsx';
import { ListRow } from './ListRow.jsx';

/** A ListRow as a card of its own, for a RecordList. */
export function ListCard({ isSelected, ...rowProps }) {
  return (
    <Panel isSelected={isSelected} style={styles.card}>
      <ListRow aria-selected={isSelected} {...rowProps} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
