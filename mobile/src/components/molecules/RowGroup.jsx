import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Panel } from '../atoms/Panel.jsx';

/** A card of rows with dividers between them. It renders nothing without rows. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Panel style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: 0 } });
