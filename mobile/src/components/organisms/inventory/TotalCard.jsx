import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';

/** An `amount` in the company's currency, after its `label` and an optional `badge`. */
export function TotalCard({ label, amount, badge }) {
  const { formatAmount } = usePartFormatters();
  return (
    <Panel>
      <Row>
        <Row isWrapping style={styles.labels}>
          <AppText color="textSecondary">{label}</AppText>
          {badge}
        </Row>
        <AppText variant="title">{formatAmount(amount)}</AppText>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
