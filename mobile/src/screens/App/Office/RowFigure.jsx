import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';

/** The figure at the end of a row, over an optional `note`. */
export function RowFigure({ value, note }) {
  return (
    <Column style={styles.figure}>
      <AppText weight="semibold" align="right">
        {value}
      </AppText>
      {Boolean(note) && (
        <AppText variant="small" color="textSecondary" align="right">
          {note}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '42%' } });
