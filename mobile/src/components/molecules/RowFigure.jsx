import { StyleSheet } from 'react-native';
import { AppText } from '../atoms/AppText.jsx';
import { Column } from '../atoms/Column.jsx';

/** The quantity or amount at the end of a row, above an optional `caption`. */
export function RowFigure({ value, caption, color }) {
  return (
    <Column style={styles.figure}>
      <AppText weight="semibold" color={color} align="right">
        {value}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="small" color="textSecondary" align="right">
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '45%' } });
