import { StyleSheet, View } from 'react-native';
import { spacing } from '#themes/layout.js';
import { Icon } from '../atoms/Icon.jsx';
import { Row } from '../atoms/Row.jsx';
import { Touchable } from '../atoms/Touchable.jsx';

/**
 * The layout of a row in a RowGroup. A pressable row ends in a chevron unless `trailing` is given (null for nothing).
 * `accessory` is for controls of their own, such as a call button: it stays outside the pressable area.
 */
export function RowFrame({ leading, trailing, accessory, onPress, children, ...touchableProps }) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>{children}</View>
      {trailing === undefined && onPress && !accessory ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
