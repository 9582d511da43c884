import { StyleSheet } from 'react-native';
import { AppText } from '../atoms/AppText.jsx';
import { LinkButton } from '../atoms/LinkButton.jsx';
import { Row } from '../atoms/Row.jsx';

/** `action` is an optional `{ label, onPress }`. */
export function SectionHeader({ title, action, style }) {
  return (
    <Row gap="lg" style={style}>
      <AppText role="heading" variant="small" weight="semibold" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {action && <LinkButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
