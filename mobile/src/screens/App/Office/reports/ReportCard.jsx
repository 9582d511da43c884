import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { spacing } from '#themes/layout.js';

/** A titled card, which leads to its report when it has `onPress`. */
export function ReportCard({ title, onPress, children }) {
  return (
    <Panel onPress={onPress} style={styles.card}>
      <Row>
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
        {onPress && <Icon name="chevron-right" />}
      </Row>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, title: { flex: 1 } });
