import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { usePartFormatters } from '#hooks/usePartFormatters.js';

/** An `amount` in the company's currency, after its `label` and an optional `badge`. */
export function TotalCard({ label, amount, badge }) {
  const { formatAmount } = usePartFormatters();
  return (
    <Panel>
      <Row isWrapping>
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {badge}
        <AppText variant="title">{formatAmount(amount)}</AppText>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1, flexBasis: 100 } });
