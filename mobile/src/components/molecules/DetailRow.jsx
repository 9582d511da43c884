import { StyleSheet, View } from 'react-native';
import { AppText } from '../atoms/AppText.jsx';
import { Icon } from '../atoms/Icon.jsx';
import { Row } from '../atoms/Row.jsx';
import { RowFrame } from './RowFrame.jsx';

/** An icon, a small label and its value. A `badge` moves below them when space is short. */
export function DetailRow({ icon, label, value, valueColor, badge, ...frameProps }) {
  return (
    <RowFrame leading={icon && <Icon name={icon} size={22} />} trailing={badge ? null : undefined} {...frameProps}>
      <Row gap="xs" isWrapping>
        <View style={styles.texts}>
          <AppText variant="small" color="textSecondary">
            {label}
          </AppText>
          <AppText color={valueColor} selectable={!frameProps.onPress}>
            {value}
          </AppText>
        </View>
        {badge}
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
